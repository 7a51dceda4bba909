import fc from 'fast-check';

import { COUNTRIES } from '@/lib/countries';
import { addDays } from '@/lib/dates';

export const TODAY = '2027-01-07';
export const ICAO_FORMATS = ['TD1', 'TD2', 'TD3', 'MRV-A', 'MRV-B'] as const;

type IcaoFormat = (typeof ICAO_FORMATS)[number];

export const HOLDER = {
  number: 'GK4827319',
  surname: 'MACALLUM',
  givenNames: 'IONA MAY',
  nationality: 'CAN',
  issuingCountry: 'CAN',
  birthDate: '1988-08-01',
  sex: 'F',
  expiryDate: '2031-03-14',
};

export type Holder = typeof HOLDER;

// Written apart from the reader's own, so that a mistake there cannot cancel itself out.
function digitFor(text: string) {
  const values = [...text].map((character) => (character === '<' ? 0 : parseInt(character, 36)));
  return values.reduce((sum, value, index) => sum + value * [7, 3, 1][index % 3], 0) % 10;
}

const checked = (text: string) => text + digitFor(text);
const pad = (text: string, length: number) =>
  text.replace(/ /g, '<').padEnd(length, '<').slice(0, length);
export const sixDigits = (date: string) => date.slice(2).replace(/-/g, '');

/** The lines of a valid zone, laid out as in ICAO Doc 9303. */
export function zoneLines(format: IcaoFormat, changes: Partial<Holder> = {}, optional = '') {
  const holder = { ...HOLDER, ...changes };
  const name = `${holder.surname}<<${holder.givenNames}`;
  const number = checked(pad(holder.number, 9));
  const birth = checked(sixDigits(holder.birthDate));
  const expiry = checked(sixDigits(holder.expiryDate));
  const dates = birth + holder.sex.replace('X', '<') + expiry;
  const heading = (code: string, width: number) => pad(code + holder.issuingCountry + name, width);
  const data = number + holder.nationality + dates;
  const closed = (tail: string) => data + tail + digitFor(number + birth + expiry + tail);

  const upper = number + pad(optional, 15);
  return {
    TD1: [
      `I<${holder.issuingCountry}${upper}`,
      pad(dates + holder.nationality, 29) + digitFor(upper + birth + expiry),
      pad(name, 30),
    ],
    TD2: [heading('I<', 36), closed(pad(optional, 7))],
    TD3: [heading('P<', 44), closed(checked(pad(optional, 14)))],
    'MRV-A': [heading('V<', 44), pad(data + optional, 44)],
    'MRV-B': [heading('V<', 36), pad(data + optional, 36)],
  }[format];
}

const anyCountry = fc.constantFrom(...COUNTRIES.map(({ code }) => code));
const anyName = fc.stringMatching(/^[A-Z]{1,8}( [A-Z]{1,4})?$/);
const anyDay = (min: number, max: number) =>
  fc.integer({ min, max }).map((days) => addDays(TODAY, days));

export const anyOptionalData = fc.stringMatching(/^[A-Z0-9]{0,7}$/);

export const anyHolder: fc.Arbitrary<Holder> = fc.record({
  number: fc.stringMatching(/^[A-Z0-9]{5,9}$/),
  surname: anyName,
  givenNames: anyName,
  nationality: anyCountry,
  issuingCountry: anyCountry,
  birthDate: anyDay(-99 * 365, 0),
  sex: fc.constantFrom('F', 'M', 'X'),
  expiryDate: anyDay(-10 * 365, 20 * 365),
});
