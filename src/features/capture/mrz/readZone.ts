import type { DocumentField } from '@/features/documents/headless';
import type { IsoDate } from '@/lib/dates';
import { LAYOUTS, type MrzFormat } from '@/lib/mrzFormats';
import type { Point } from '@/lib/textLines';

import { checksOf, failedFieldsOf } from './checks';
import { choicesAt } from './choices';
import { decideText } from './decideText';
import { hiddenFields } from './hiddenFields';
import { marksOf, type MrzReading, parseMrz, unlikelyFields } from './parseMrz';
import { cellsAboveCover, cellsInGlare, doubtedForLostStroke } from './partlyHidden';
import type { Zone } from './pixels/fitLayout';

export interface ImageReading {
  reading: MrzReading;
  /** Every field was plain to see, so a better image would change nothing. */
  isClear: boolean;
  /** The zone's corners, clockwise from the first character's. */
  outline: Point[];
  /** Degrees clockwise that turn the image upright: 0, 90, 180 or 270. */
  rotation: number;
}

// Below the first a character is a guess, and below the second not even that.
const READABLE = 0.5;
const GUESSABLE = 0.05;
const TELLING_FIELDS: DocumentField[] = [
  'number',
  'birthDate',
  'expiryDate',
  'issuingCountry',
  'nationality',
];
const READ_FIELDS: DocumentField[] = [...TELLING_FIELDS, 'type', 'surname', 'givenNames', 'sex'];
const OPENING_FIELDS: DocumentField[] = ['type', 'issuingCountry', 'number', 'nationality'];
const VISA_FIELDS: DocumentField[] = ['visaCategory', 'entries', 'daysAllowed', 'validFrom'];

function differences({ fields }: MrzReading, other: MrzReading | null): DocumentField[] {
  const names = fields.isSchengen ? [...READ_FIELDS, ...VISA_FIELDS] : READ_FIELDS;
  return other ? names.filter((name) => other.fields[name] !== fields[name]) : [];
}

/** Evenly spaced print, such as a table's column, can fit a layout without being a zone. */
function isConvincing({ fields }: MrzReading, marked: DocumentField[]): boolean {
  const hasSoundField = TELLING_FIELDS.some((field) => fields[field] && !marked.includes(field));
  return hasSoundField && (fields.birthDate ?? fields.expiryDate) !== null;
}

/** 44 columns that have lost their first eight fit a layout of 36, with each field in another's place. */
function mayBeShifted(format: MrzFormat, marked: DocumentField[]): boolean {
  const doubts = OPENING_FIELDS.filter((field) => marked.includes(field));
  return LAYOUTS[format].columns === LAYOUTS.TD2.columns && doubts.length > 1;
}

function rotationOf([start, end]: Point[]): number {
  const quarterTurns = Math.round(Math.atan2(end.y - start.y, end.x - start.x) / (Math.PI / 2));
  return ((4 - quarterTurns) % 4) * 90;
}

/** The fields of a zone that was seen, with a mark on each that the image leaves in doubt. */
export function readZone(zone: Zone, today: IsoDate): ImageReading | null {
  const { format, outline } = zone;
  const linesOf = (text: string): string[] =>
    text.match(new RegExp(`.{${LAYOUTS[format].columns}}`, 'g')) ?? [];
  const partlyHidden = [...cellsInGlare(zone), ...cellsAboveCover(zone)];
  const seen = zone.cells.map((cell, position) =>
    choicesAt(format, position, partlyHidden.includes(cell) ? doubtedForLostStroke(cell) : cell),
  );
  const { text, rivals } = decideText(
    format,
    seen.map(({ choices }) => choices),
  );
  const reading = parseMrz(linesOf(text), today);
  if (!reading) return null;

  const hidden = [...seen.keys()].filter((position) => seen[position].readability < READABLE);
  const doubted = [
    ...rivals.flatMap((rival) => differences(reading, parseMrz(linesOf(rival), today))),
    ...hiddenFields(reading, hidden),
  ];
  // A composite check over hidden characters has not failed: it could not be made.
  const checks = checksOf(format, text).filter(
    ({ field, positions }) => field || !positions.some((position) => hidden.includes(position)),
  );
  const failed = failedFieldsOf(checks);
  const unsure = [
    ...reading.unsureFields,
    // They are missing there if that composite check failed them.
    ...unlikelyFields(reading.fields, today),
    ...doubted,
  ];
  const marked = [...failed, ...unsure];
  if (!isConvincing(reading, marked)) return null;
  const marks = marksOf(
    failed,
    mayBeShifted(format, marked) ? [...unsure, ...READ_FIELDS] : unsure,
  );

  const asSeen = seen.map(({ readability }, position) =>
    readability < GUESSABLE ? '?' : text[position],
  );
  const mayFailByMisreading = marks.failedFields.length > 0 && rivals.length + hidden.length > 0;
  return {
    reading: {
      ...reading,
      ...marks,
      mrzRaw: linesOf(asSeen.join('')).join('\n'),
    },
    isClear: doubted.length === 0 && !mayFailByMisreading,
    outline,
    rotation: rotationOf(outline),
  };
}
