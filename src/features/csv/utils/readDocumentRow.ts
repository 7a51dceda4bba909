import {
  BLANK_FIELDS,
  type ReviewMarks,
  suggestIsElectronic,
  suggestVisaKind,
} from '@/features/documents/headless';
import { SCHENGEN_AREA } from '@/lib/countries';
import { type IsoDate, isLikelyExpiry, nearestTo } from '@/lib/dates';

import { reasons } from '../reasons';
import type { DocumentRow } from '../types';
import type { DocumentColumn } from './documentLayout';
import { categoryIn, findDocumentType, saysVisaFree } from './documentTypes';
import { readName } from './readName';
import type { RowCells } from '../table/rowCells';

type Cells = RowCells<DocumentColumn>;

const SEXES = { F: /^(f|female)$/i, M: /^(m|male)$/i, X: /^x$/i };
const ENTRIES = {
  single: /^(single|(s|one|0?1)$)/,
  double: /^(double|(two|0?2)$)/,
  multiple: /^(mult|m$|unlimited)/,
};
const VISA_KINDS = { short: /^short/, long: /^long/ };
const YES_OR_NO = { yes: /^(yes|y|true|1)$/, no: /^(no|n|false|0)$/ };
const LOST_TYPES = /\b(lost|stolen)\b/i;
const TYPES_OF_THE_USA = /\besta\b|green ?card/i;
// 1.23E+08, 123456789.00 or 123,456,789.
const NUMBER_AS_FIGURE = /^\d([.,]\d+E[+-]?|E\+)\d+$|^\d{5,}[.,]00?$|^\d{1,3}(,\d{3})+(\.00)?$/i;
// A spreadsheet takes a typed 31 for 1931.
const CENTURY_TOO_EARLY = /^19[34]/;

function isInNearestCentury(date: IsoDate, today: IsoDate): boolean {
  return nearestTo(date.slice(2), today) === date;
}

function readIssuer(cells: Cells, isPassport: boolean): string {
  if (cells.isBlank('issuingCountry') && TYPES_OF_THE_USA.test(cells.text('type'))) return 'USA';
  // Passenger lists give a passport's country only as the nationality.
  const isOnlyNationality = isPassport && !cells.has('issuingCountry');
  return cells.country(isOnlyNationality ? 'nationality' : 'issuingCountry');
}

/** Lists have many other words for it, and none is worth losing a passport over. */
function readSex(cells: Cells): DocumentRow['sex'] {
  return (['F', 'M', 'X'] as const).find((sex) => SEXES[sex].test(cells.text('sex'))) ?? null;
}

function readDaysAllowed(cells: Cells): number | null {
  if (cells.isBlank('daysAllowed')) return null;
  const days = /^(\d+)([.,]0+| ?days?)?$/i.exec(cells.text('daysAllowed'))?.[1];
  return days ? Number(days) : cells.refuse('daysAllowed', reasons.cell.notDays);
}

function readVisaFields(cells: Cells, { issuingCountry }: DocumentRow): Partial<DocumentRow> {
  const visaCategory = cells.text('visaCategory') || categoryIn(cells.text('type')) || null;
  const words = `${cells.text('type')} ${cells.text('visaCategory')} ${cells.text('issuingCountry')}`;
  const saysSchengen =
    /schengen|etias/i.test(words) &&
    SCHENGEN_AREA.has(issuingCountry) &&
    suggestVisaKind(visaCategory) === 'short';
  const isSchengen = cells.oneOf('isSchengen', YES_OR_NO);
  const isElectronic = cells.oneOf('isElectronic', YES_OR_NO);

  return {
    visaCategory,
    visaKind: cells.oneOf('visaKind', VISA_KINDS),
    entries: cells.oneOf('entries', ENTRIES),
    daysAllowed: readDaysAllowed(cells),
    validFrom: cells.has('issueDate') ? cells.date('validFrom') : null,
    isSchengen: isSchengen ? isSchengen === 'yes' : saysSchengen,
    isElectronic: isElectronic ? isElectronic === 'yes' : suggestIsElectronic(words),
    passportEndedOn: cells.date('passportEndedOn'),
    inPassportId: cells.text('inPassportId'),
  };
}

function readTitle(cells: Cells): string | null {
  const typeText = cells.text('type');
  return cells.text('title') || (/^other/i.test(typeText) ? null : typeText);
}

function refuseRewrittenCells(cells: Cells, { number, issueDate, expiryDate }: DocumentRow): void {
  if (NUMBER_AS_FIGURE.test(number)) cells.refuse('number', reasons.cell.mangledNumber);
  if (!issueDate && CENTURY_TOO_EARLY.test(expiryDate ?? '')) {
    cells.refuse('expiryDate', reasons.cell.centuryTooEarly);
  }
}

/** A list of visas often has the passport's expiry too, and the other way round. */
function refuseOthersExpiry(cells: Cells, { type, expiryDate }: DocumentRow): void {
  const heading = cells.heading('expiryDate');
  const isOthers =
    type === 'passport'
      ? /^visa/i.test(heading)
      : (type === 'visa' || type === 'residence_permit') && /^passport/i.test(heading);
  if (expiryDate && isOthers) cells.refuse('expiryDate', reasons.cell.notItsOwn(heading));
}

/** "Country" may be where someone lives, and the state "CA" may be California. */
function isIssuerInDoubt(
  cells: Cells,
  { type, nationality, issuingCountry }: DocumentRow,
): boolean {
  const heading = cells.heading('issuingCountry');
  if (type === 'passport') {
    return /^country$/i.test(heading) && nationality !== '' && nationality !== issuingCountry;
  }
  const mayBeState = /^([a-z]{2}|georgia)$/i.test(cells.text('issuingCountry'));
  return (type === 'driver_licence' || type === 'id_card') && /state/i.test(heading) && mayBeState;
}

function markGuesses(cells: Cells, row: DocumentRow, today: IsoDate): ReviewMarks {
  const { issueDate, expiryDate } = row;
  const marks: ReviewMarks = {};
  if (expiryDate && cells.hasShortYear('expiryDate') && !isLikelyExpiry(expiryDate, today)) {
    marks.expiryDate = 'unsure';
  }
  if (issueDate && cells.hasShortYear('issueDate') && !isInNearestCentury(issueDate, today)) {
    marks.issueDate = 'unsure';
  }
  if (isIssuerInDoubt(cells, row)) marks.issuingCountry = 'unsure';
  return marks;
}

export function readDocumentRow(cells: Cells, today: IsoDate): DocumentRow {
  const type = findDocumentType(cells.text('type'));
  if (!type && saysVisaFree(cells.text('type'))) cells.problems.push(reasons.document.visaFree);
  if (!type) cells.refuse('type', reasons.cell.unknownType);

  const { surname, givenNames, isGuess } = readName(cells);
  const row: DocumentRow = {
    line: cells.line,
    ...BLANK_FIELDS,
    type: type ?? 'other',
    title: type === 'other' ? readTitle(cells) : null,
    number: cells.name('number'),
    surname,
    givenNames,
    nationality: cells.isBlank('nationality') ? '' : cells.country('nationality'),
    issuingCountry: readIssuer(cells, type === 'passport'),
    sex: readSex(cells),
    birthDate: cells.date('birthDate'),
    // In a list without issue dates, "Valid from" stands for them.
    issueDate: cells.date(cells.has('issueDate') ? 'issueDate' : 'validFrom'),
    expiryDate: cells.date('expiryDate'),
    profile: cells.text('profile'),
    lostOn: cells.date('lostOn') ?? (LOST_TYPES.test(cells.text('type')) ? today : null),
    passportEndedOn: null,
    stampfoldId: cells.text('stampfoldId'),
    replacedById: cells.text('replacedById'),
    inPassportId: '',
    reviewMarks: isGuess ? { surname: 'unsure', givenNames: 'unsure' } : {},
  };
  refuseRewrittenCells(cells, row);
  refuseOthersExpiry(cells, row);
  Object.assign(row.reviewMarks, markGuesses(cells, row, today));
  return type === 'visa' ? { ...row, ...readVisaFields(cells, row) } : row;
}
