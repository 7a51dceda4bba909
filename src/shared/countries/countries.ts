import isoCodes from 'i18n-iso-countries/codes.json';
import english from 'i18n-iso-countries/langs/en.json';

import { foldText } from '../text';
import { CODE_ALIASES, DOCUMENT_CODE_NAMES, EVERYDAY_NAMES } from './names';

export interface Country {
  /** Three letters, as records hold it. */
  code: string;
  name: string;
  /** Its two-letter code and its other English names. */
  otherNames: string[];
}

const isoNames: Record<string, string | string[]> = english.countries;

function isoCountry([twoLetters, code]: string[]): Country {
  const names = [isoNames[twoLetters]].flat();
  return { code, name: EVERYDAY_NAMES[code] ?? names[0], otherNames: [twoLetters, ...names] };
}

/** Every issuer and nationality that a document can name, in no order. */
export const COUNTRIES: Country[] = [
  ...isoCodes.map(isoCountry).filter(({ code }) => !(code in CODE_ALIASES)),
  ...Object.entries(DOCUMENT_CODE_NAMES).map(([code, name]) => ({ code, name, otherNames: [] })),
];

const namesByCode = new Map(COUNTRIES.map(({ code, name }) => [code, name]));

function spellingKey(text: string): string {
  return foldText(text).replace(/[\s.,'’()<-]/g, '');
}

const codesBySpelling = new Map(
  [
    ...COUNTRIES.flatMap(({ code, otherNames }) => otherNames.map((name) => [name, code])),
    ...COUNTRIES.map(({ code, name }) => [name, code]),
    ...COUNTRIES.map(({ code }) => [code, code]),
    ...Object.entries(CODE_ALIASES),
  ].map(([spelling, code]) => [spellingKey(spelling), code]),
);
// Two countries answer to this name, so it names neither.
codesBySpelling.delete('congo');

export function isCountryCode(code: string): boolean {
  return namesByCode.has(code);
}

/** "Canada" for CAN. A code that nobody has been assigned is shown as it is. */
export function countryName(code: string): string {
  return namesByCode.get(code) ?? code;
}

/** CAN for "Canada", "ca" or "CAN"; null for anything that names no country. */
export function findCountryCode(text: string): string | null {
  return codesBySpelling.get(spellingKey(text)) ?? null;
}
