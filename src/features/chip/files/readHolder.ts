import { parseMrz } from '@/features/capture/headless';
import type { DocumentFields } from '@/features/documents/headless';
import { addYears, type IsoDate, latestUpTo, nearestTo, type ShortDate } from '@/lib/dates';

import { CHIP_FILES, openFile } from './chipFiles';
import { ChipDataError, nullIfUnreadable } from '../ber/errors';
import { descend } from '../ber/readBer';
import { readText } from '../ber/values';

/** The MRZ in DG1. Names and countries are as a record holds them. */
export interface ChipMrz {
  number: string;
  surname: string;
  givenNames: string;
  /** The names fill their field, so the issuer may have cut them short. */
  namesMayBeCut: boolean;
  issuingCountry: string;
  nationality: string;
  /** Null for a filler, which stands both for X and for not recorded. */
  sex: DocumentFields['sex'];
  birthDate: ShortDate;
  expiryDate: ShortDate;
}

/** A date is null where the issuer left part of it unknown. */
export interface ChipHolder extends Omit<ChipMrz, 'birthDate' | 'expiryDate'> {
  birthDate: IsoDate | null;
  expiryDate: IsoDate | null;
}

export const MRZ_TAG = 0x5f1f;

const TD1_LENGTH = 90;
const OLDEST_AGE = 120;
// The parser wants today only to choose centuries, which `readHolder` does for itself.
const ANY_DAY = '2000-01-01';

/** DG1 runs its lines together. A TD1 has three, and the other formats two. */
function splitLines(text: string): string[] {
  const count = text.length === TD1_LENGTH ? 3 : 2;
  const length = text.length / count;
  return Array.from({ length: count }, (_, line) => text.slice(line * length, (line + 1) * length));
}

/** Throws a ChipDataError unless the file holds an MRZ. */
export function readChipMrz(dg1: Uint8Array): ChipMrz {
  const text = readText(descend(openFile(CHIP_FILES.mrz, dg1), MRZ_TAG));
  const reading = parseMrz(splitLines(text), ANY_DAY);
  if (!reading) throw new ChipDataError(`DG1 holds ${text.length} characters, which are no MRZ.`);

  const { fields, asWritten, cutNames } = reading;
  return {
    number: fields.number,
    surname: fields.surname,
    givenNames: fields.givenNames,
    namesMayBeCut: cutNames.length > 0,
    issuingCountry: fields.issuingCountry,
    nationality: fields.nationality,
    sex: asWritten.sex === '<' ? null : fields.sex,
    birthDate: asWritten.birthDate,
    expiryDate: asWritten.expiryDate,
  };
}

/** A chip gives no century, so the record's stands if a living holder can have it. */
function wholeBirthDate(
  onChip: ShortDate,
  readOn: IsoDate,
  recorded: IsoDate | null,
): IsoDate | null {
  const isPossible =
    recorded?.endsWith(onChip) && recorded <= readOn && recorded >= addYears(readOn, -OLDEST_AGE);
  return isPossible ? recorded : latestUpTo(onChip, readOn);
}

/**
 * DG1 with whole dates, or null if it holds no MRZ. Pass the day of the read, so that the centuries
 * never change later.
 */
export function readHolder(
  dg1: Uint8Array,
  readOn: IsoDate,
  recordedBirthDate: IsoDate | null = null,
): ChipHolder | null {
  const mrz = nullIfUnreadable(() => readChipMrz(dg1));
  if (!mrz) return null;
  return {
    ...mrz,
    birthDate: wholeBirthDate(mrz.birthDate, readOn, recordedBirthDate),
    expiryDate: nearestTo(mrz.expiryDate, readOn),
  };
}
