import isoCodes from 'i18n-iso-countries/codes.json';
import english from 'i18n-iso-countries/langs/en.json';
import englishNationalities from 'i18n-nationality/langs/en.json';

import { foldText } from '../text';
import { CODE_ALIASES, DOCUMENT_CODE_NAMES, EVERYDAY_NAMES, INFORMAL_NAMES } from './names';

export interface Country {
  /** Three letters, as records hold it. */
  code: string;
  name: string;
  /** Its two-letter code and its other English names. */
  otherNames: string[];
  /** Such as "Canadian". */
  adjectives: string[];
}

const isoNames: Record<string, string | string[]> = english.countries;
const nationalities: Record<string, string | undefined> = {
  ...englishNationalities.nationalities,
  // The list has "Welsh" for Wallis and Futuna.
  WF: undefined,
};

function isoCountry([twoLetters, code]: string[]): Country {
  const names = [isoNames[twoLetters]].flat();
  return {
    code,
    name: EVERYDAY_NAMES[code] ?? names[0],
    otherNames: [twoLetters, ...names],
    adjectives: nationalities[twoLetters]?.split(' or ') ?? [],
  };
}

/** Every issuer and nationality that a document can name, in no order. */
export const COUNTRIES: Country[] = [
  ...isoCodes.map(isoCountry).filter(({ code }) => !(code in CODE_ALIASES)),
  ...Object.entries(DOCUMENT_CODE_NAMES).map(([code, name]) => ({
    code,
    name,
    otherNames: [],
    adjectives: [],
  })),
];

const namesByCode = new Map(COUNTRIES.map(({ code, name }) => [code, name]));

function spellingKey(text: string): string {
  return foldText(text).replace(/[\s.,'’()<-]/g, '');
}

function indexSpellings(): Map<string, string | null> {
  const codes = new Map<string, string | null>();
  for (const { code, otherNames, adjectives } of COUNTRIES) {
    // A word that two countries answer to, such as "Congo", names neither.
    for (const key of new Set([...otherNames, ...adjectives].map(spellingKey)))
      codes.set(key, codes.has(key) ? null : code);
  }
  for (const { code, name } of COUNTRIES)
    codes.set(spellingKey(name), code).set(spellingKey(code), code);
  for (const [alias, code] of Object.entries(CODE_ALIASES)) codes.set(spellingKey(alias), code);
  return codes;
}

const codesBySpelling = indexSpellings();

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

const codesByInformalName = new Map(
  Object.entries(INFORMAL_NAMES).flatMap(([code, names]) =>
    names.map((name) => [spellingKey(name), code]),
  ),
);

/** As `findCountryCode`, and also NLD for "Holland". */
export function findSearchedCountry(text: string): string | null {
  return findCountryCode(text) ?? codesByInformalName.get(spellingKey(text)) ?? null;
}
