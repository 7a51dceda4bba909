import {
  BLANK_FIELDS,
  type DocumentField,
  type DocumentFields,
  type DocumentType,
  SEXES,
} from '@/features/documents/headless';
import { findCountryCode, isCountryCode } from '@/lib/countries';
import { isLikelyExpiry, type IsoDate, latestUpTo, nearestTo, type ShortDate } from '@/lib/dates';
import {
  formatOf,
  type MrzFormat,
  numberPositions,
  type Part,
  positionsOf,
  textAt,
} from '@/lib/mrzFormats';

import { checksOf, failedFieldsOf } from './checks';
import { type NameField, parseFrenchNames, parseNames } from './parseNames';
import { parseSchengenVisa } from './parseSchengenVisa';

export interface MrzReading {
  format: MrzFormat;
  /** A field that the zone leaves blank, or a date that does not exist, is empty. */
  fields: DocumentFields;
  /** Their check digit does not hold. */
  failedFields: DocumentField[];
  /** They may be wrong or incomplete. No field is in both lists. */
  unsureFields: DocumentField[];
  /** Some field is failed or unsure. */
  needsReview: boolean;
  /** The names that fill their line, so that the issuer may have cut them short. */
  cutNames: NameField[];
  /** Before a century was chosen, and a filler taken for X. */
  asWritten: { birthDate: ShortDate; expiryDate: ShortDate; sex: string };
  /** The lines, joined by line feeds. */
  mrzRaw: string;
}

const PERMIT_CODES = ['IR', 'AR', 'CR', 'RP', 'RT', 'C1', 'C2'];
const ZONE_CHARACTERS = /^[A-Z][A-Z\d<]+$/;
// An unknown month or day is written with fillers, or by some issuers with X.
const LOOKS_LIKE_A_DATE = /^[\d<X-]{8}$/;

function documentType(code: string): DocumentType {
  if (code.startsWith('P')) return 'passport';
  if (code.startsWith('V')) return 'visa';
  return PERMIT_CODES.includes(code) ? 'residence_permit' : 'id_card';
}

/** Germany writes D, and old Slovenian cards SI. A code that names no country is kept as it is. */
function toCountry(text: string): string {
  const code = text.replace(/</g, '');
  // C<N has lost a letter, and is not China's CN.
  return text.startsWith(code) ? (findCountryCode(code) ?? code) : code;
}

function toShortDate(text: string): ShortDate {
  return text.replace(/O/g, '0').replace(/(..)(..)(..)./, '$1-$2-$3');
}

function toSex(text: string, zone: string): DocumentFields['sex'] {
  // German identity cards do not record sex, so their filler does not mean "unspecified".
  if (text === '<') return zone.startsWith('IDD<<') ? null : 'X';
  return SEXES.find((sex) => sex === text) ?? null;
}

export function unlikelyFields(fields: DocumentFields, today: IsoDate): DocumentField[] {
  const { number, issuingCountry, nationality, birthDate, expiryDate } = fields;
  const isLikely: [DocumentField, boolean][] = [
    ['number', number !== ''],
    ['nationality', nationality === '' || isCountryCode(nationality)],
    ['issuingCountry', isCountryCode(issuingCountry)],
    ['birthDate', birthDate !== null],
    ['expiryDate', expiryDate !== null && isLikelyExpiry(expiryDate, today)],
  ];
  return isLikely.filter(([, likely]) => !likely).map(([field]) => field);
}

/** A reading's marks. A failed field is not also unsure. */
export function marksOf(
  failedFields: DocumentField[],
  doubted: DocumentField[],
): Pick<MrzReading, 'failedFields' | 'unsureFields' | 'needsReview'> {
  const unsureFields = [...new Set(doubted)].filter((field) => !failedFields.includes(field));
  return { failedFields, unsureFields, needsReview: failedFields.length + unsureFields.length > 0 };
}

/** The fields of a machine-readable zone, exactly as its lines give them. Null if they are no zone. */
export function parseMrz(lines: string[], today: IsoDate): MrzReading | null {
  const format = formatOf(lines);
  const zone = lines.join('');
  if (!format || !ZONE_CHARACTERS.test(zone)) return null;

  const part = (name: Part): string => textAt(zone, positionsOf(format, name));
  const asWritten = {
    birthDate: toShortDate(part('birth')),
    expiryDate: toShortDate(part('expiry')),
    sex: part('sex'),
  };
  const { birthDate, expiryDate } = asWritten;
  if (!LOOKS_LIKE_A_DATE.test(birthDate) && !LOOKS_LIKE_A_DATE.test(expiryDate)) return null;

  const isFrenchCard = format === 'French card';
  const names = isFrenchCard
    ? parseFrenchNames({ surname: part('name'), givenNames: part('givenNames') })
    : parseNames(part('name'));
  const issuingCountry = toCountry(part('issuer'));
  const fields: DocumentFields = {
    ...BLANK_FIELDS,
    type: documentType(part('code')),
    number: textAt(zone, numberPositions(format, zone).slice(0, -1)).replace(/</g, ''),
    surname: names.surname,
    givenNames: names.givenNames,
    // The old French card names no nationality, as only citizens hold it.
    nationality: isFrenchCard ? issuingCountry : toCountry(part('nationality')),
    issuingCountry,
    birthDate: latestUpTo(birthDate, today),
    sex: toSex(asWritten.sex, zone),
    expiryDate: nearestTo(expiryDate, today),
  };
  const doubted = [...names.malformed, ...names.cut, ...unlikelyFields(fields, today)];
  if (fields.sex === null && asWritten.sex !== '<') doubted.push('sex');
  return {
    format,
    fields: { ...fields, ...parseSchengenVisa(fields, part('code'), part('optional'), today) },
    ...marksOf(failedFieldsOf(checksOf(format, zone)), doubted),
    cutNames: names.cut,
    asWritten,
    mrzRaw: lines.join('\n'),
  };
}
