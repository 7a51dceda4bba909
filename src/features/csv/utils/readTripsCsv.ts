import { visitSchema } from '@/features/visits/headless';
import { daysBetween, type IsoDate } from '@/lib/dates';

import { reasons } from '../reasons';
import { strings } from '../strings';
import type { TripRow } from '../types';
import { findDocumentType } from './documentTypes';
import { readTable } from '../table/readTable';
import type { RowCells } from '../table/rowCells';
import type { Choices, CsvContents, Layout } from '../table/types';

const labels = strings.tripColumns;

export type TripColumn = keyof typeof labels;

// With day and month swapped, a trip of a few days lasts months or ends before it starts.
const SHORTEST_MONTH = 28;
// Beside "Arrival" these mean leaving the country. Beside "Return" they mean leaving home.
// prettier-ignore
const LEAVING = ['departuredate', 'dateofdeparture', 'departure', 'departed', 'depart', 'dateleft', 'left', 'dateout', 'out'];
const STILL_THERE = /^(now|present|ongoing|current|open|still t?here)$/i;

function isUnderAMonth(entryDate: IsoDate, exitDate: IsoDate): boolean {
  return entryDate <= exitDate && daysBetween(entryDate, exitDate) < SHORTEST_MONTH;
}

export const TRIP_LAYOUT: Layout<TripColumn> = {
  // prettier-ignore
  columns: {
    country: { label: labels.country, headings: [
      'country', 'countryvisited', 'destinationcountry', 'destination', 'where', 'place', 'location',
    ] },
    entryDate: { label: labels.entryDate, century: 'nearest', headings: [
      'entrydate', 'dateofentry', 'entry', 'entered', 'arrivaldate', 'dateofarrival', 'arrival', 'arrived',
      'arrive', 'datein', 'in', 'startdate', 'start', 'fromdate', 'datefrom', 'from', ...LEAVING,
    ] },
    exitDate: { label: labels.exitDate, century: 'nearest', headings: [
      'exitdate', 'dateofexit', 'exit', 'exited', 'returndate', 'dateofreturn', 'return', 'returned',
      'datereturned', 'back', ...LEAVING, 'enddate', 'end', 'todate', 'dateto', 'to', 'until',
    ] },
    traveller: { label: labels.traveller, headings: [
      'traveller', 'traveler', 'travellers', 'travelers', 'who', 'whowent', 'person', 'people', 'holder',
      'fullname', 'givennames', 'firstname', 'name', 'names',
    ] },
    surname: { label: labels.surname, isRare: true, headings: ['surname', 'lastname', 'familyname'] },
    allowedUntil: { label: labels.allowedUntil, century: 'nearest', headings: ['alloweduntil', 'admituntil', 'admituntildate'] },
    note: { label: labels.note, headings: ['note', 'notes', 'comment', 'comments', 'purpose', 'reason'] },
    documentNumber: { label: labels.documentNumber, headings: ['documentnumber', 'visanumber'] },
    documentType: { label: labels.documentType, isRare: true, headings: ['documenttype'] },
  },
  needed: [['country'], ['entryDate'], ['exitDate']],
  period: { start: 'entryDate', end: 'exitDate', isLikely: isUnderAMonth },
};

function readTripRow(cells: RowCells<TripColumn>): TripRow {
  if (cells.isBlank('entryDate')) cells.refuse('entryDate', reasons.cell.notADate);
  return {
    line: cells.line,
    traveller: `${cells.text('traveller')} ${cells.text('surname')}`.trim(),
    country: cells.country('country'),
    entryDate: cells.date('entryDate') ?? '',
    exitDate: STILL_THERE.test(cells.text('exitDate')) ? null : cells.date('exitDate'),
    allowedUntil: cells.date('allowedUntil'),
    note: cells.text('note'),
    documentNumber: cells.text('documentNumber'),
    documentType: findDocumentType(cells.text('documentType')),
  };
}

export function readTripsCsv(
  bytes: Uint8Array,
  today: IsoDate,
  choices: Choices<TripColumn> = {},
): CsvContents<TripColumn, TripRow> {
  const visitRules = visitSchema(today);
  return readTable(bytes, {
    layout: TRIP_LAYOUT,
    today,
    choices,
    readRow(cells) {
      const row = readTripRow(cells);
      cells.check(visitRules, row);
      return row;
    },
  });
}
