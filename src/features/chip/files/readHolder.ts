import { SEXES } from '@/features/documents/headless';
import { findCountryCode } from '@/lib/countries';
import { addYears, type IsoDate, isIsoDate } from '@/lib/dates';

import { CHIP_FILES, openFile } from './chipFiles';
import { NUMBER_FIELD_LENGTH } from '../access/accessKey';
import { ChipDataError } from '../ber/errors';
import { descend } from '../ber/readBer';
import { readText } from '../ber/values';

/** The MRZ in DG1. Names and countries are as a record holds them, and dates are YYMMDD. */
export interface ChipMrz {
  number: string;
  surname: string;
  givenNames: string;
  /** The names fill their field, so the issuer may have cut them short. */
  namesMayBeCut: boolean;
  issuingCountry: string;
  nationality: string;
  /** Null for a filler, which stands both for X and for not recorded. */
  sex: (typeof SEXES)[number] | null;
  birthDate: string;
  expiryDate: string;
}

/** A date is null where the issuer left part of it unknown. */
export interface ChipHolder extends Omit<ChipMrz, 'birthDate' | 'expiryDate'> {
  birthDate: IsoDate | null;
  expiryDate: IsoDate | null;
}

type Span = [start: number, end: number];

interface Layout {
  names: Span;
  optional: Span;
  number: number;
  nationality: number;
  /** Followed by its check digit, the sex and the expiry date. */
  birthDate: number;
}

export const MRZ_TAG = 0x5f1f;

/** TD1, TD2 and TD3 (ICAO 9303 parts 5, 6 and 4), by the length of their joined lines. */
const LAYOUTS: Record<number, Layout | undefined> = {
  90: { names: [60, 90], optional: [15, 30], number: 5, nationality: 45, birthDate: 30 },
  72: { names: [5, 36], optional: [64, 71], number: 36, nationality: 46, birthDate: 49 },
  88: { names: [5, 44], optional: [72, 86], number: 44, nationality: 54, birthDate: 57 },
};

const ISSUER_START = 2;
const MAX_YEARS_TO_EXPIRY = 50;

function words(field: string): string {
  return field.replace(/<+/g, ' ').trim();
}

function countryAt(mrz: string, start: number): string {
  const code = words(mrz.slice(start, start + 3));
  return findCountryCode(code) ?? code;
}

function readNumber(mrz: string, layout: Layout): string {
  const end = layout.number + NUMBER_FIELD_LENGTH;
  const field = mrz.slice(layout.number, end);
  if (mrz[end] !== '<') return field.replace(/</g, '');
  // A filler in place of the check digit: the rest, and then the digit, are in the optional data.
  const [rest] = mrz.slice(...layout.optional).split('<');
  return (field + rest.slice(0, -1)).replace(/</g, '');
}

/** Throws a ChipDataError unless the file holds an MRZ. */
export function readChipMrz(dg1: Uint8Array): ChipMrz {
  const mrz = readText(descend(openFile(CHIP_FILES.mrz, dg1), MRZ_TAG));
  const layout = LAYOUTS[mrz.length];
  if (!layout) throw new ChipDataError(`DG1 holds ${mrz.length} characters, which is no MRZ.`);

  const names = mrz.slice(...layout.names);
  const [surname, ...givenNames] = names.split('<<');
  const sex = mrz[layout.birthDate + 7];
  return {
    number: readNumber(mrz, layout),
    surname: words(surname),
    givenNames: words(givenNames.join('<')),
    namesMayBeCut: !names.endsWith('<'),
    issuingCountry: countryAt(mrz, ISSUER_START),
    nationality: countryAt(mrz, layout.nationality),
    sex: SEXES.find((known) => known === sex) ?? null,
    birthDate: mrz.slice(layout.birthDate, layout.birthDate + 6),
    expiryDate: mrz.slice(layout.birthDate + 8, layout.birthDate + 14),
  };
}

function latestDateUpTo(mrzDate: string, limit: IsoDate): IsoDate | null {
  const withoutCentury = mrzDate.replace(/(..)(..)(..)/, '$1-$2-$3');
  const dates = [`20${withoutCentury}`, `19${withoutCentury}`];
  return dates.find((date) => isIsoDate(date) && date <= limit) ?? null;
}

/** DG1 with whole dates. Pass the day of the read, so that the centuries never change later. */
export function readHolder(dg1: Uint8Array, readOn: IsoDate): ChipHolder {
  const mrz = readChipMrz(dg1);
  return {
    ...mrz,
    birthDate: latestDateUpTo(mrz.birthDate, readOn),
    expiryDate: latestDateUpTo(mrz.expiryDate, addYears(readOn, MAX_YEARS_TO_EXPIRY)),
  };
}
