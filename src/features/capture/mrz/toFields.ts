import { BLANK_FIELDS, type DocumentFields } from '@/features/documents/headless';
import { findCountryCode, SCHENGEN_STATES } from '@/lib/countries';
import type { IsoDate } from '@/lib/dates';

import { documentType } from './readCodes';
import { toBirthDate, toExpiryDate } from './readDates';
import type { Part, Zone } from './types';

const ENTRIES: Record<string, DocumentFields['entries']> = {
  1: 'single',
  2: 'double',
  M: 'multiple',
};

function toName({ text }: Part): string {
  return text.replace(/<+/g, ' ').trim();
}

function toCountry({ text }: Part): string {
  return findCountryCode(text) ?? text.replace(/</g, '');
}

function toSex({ sex, code, issuer, format }: Zone): DocumentFields['sex'] {
  if (sex.text === 'F' || sex.text === 'M') return sex.text;
  // German identity cards do not record sex, so their filler does not mean "unspecified".
  const isGermanCard = format === 'TD1' && code.text === 'ID' && issuer.text === 'D<<';
  return isGermanCard && sex.text === '<' ? null : 'X';
}

/** A Schengen visa's zone ends in its territory, entries, days of stay and first day. */
function toEntries({ format, lines }: Zone): DocumentFields['entries'] {
  const match = format === 'MRV-B' && /[T<]([12M])[\d<]{2}\d{4}$/.exec(lines[1]);
  return match ? ENTRIES[match[1]] : null;
}

/** Turns the zone's own spellings into a document's fields. */
export function toFields(zone: Zone, today: IsoDate): DocumentFields {
  const type = documentType(zone.code.text);
  const issuingCountry = toCountry(zone.issuer);
  const isSchengen = type === 'visa' && SCHENGEN_STATES.has(issuingCountry);
  return {
    ...BLANK_FIELDS,
    type,
    number: zone.number.text.slice(0, -1).replace(/</g, ''),
    surname: toName(zone.surname),
    givenNames: toName(zone.givenNames),
    nationality: toCountry(zone.nationality),
    issuingCountry,
    birthDate: toBirthDate(zone.birth.text, today),
    sex: toSex(zone),
    issueDate: null,
    expiryDate: toExpiryDate(zone.expiry.text, today),
    visaCategory: isSchengen && /^V[ACD]$/.test(zone.code.text) ? zone.code.text[1] : null,
    entries: isSchengen ? toEntries(zone) : null,
    isSchengen,
  };
}
