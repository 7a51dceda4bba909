import type { TravelDocument } from '@/features/documents/headless';
import { checkDigit } from '@/lib/checkDigit';
import type { IsoDate } from '@/lib/dates';

import type { ChipAccess } from '../access/accessKey';

/** In a passport's second MRZ line: the birth date, its check digit, the sex, and the expiry. */
const SCANNED_DATES = /\n.{13}(.{6})(.).(.{6})/;
const UNKNOWN_DAY = /(<<|00|XX)$/;

function toMrzDate(date: IsoDate | null): string | null {
  return date && date.slice(2).replace(/-/g, '');
}

/** A scanned birth date such as 71<<<<, which opens the chip though no record can hold it. */
export function partialBirthDate({ mrzRaw, expiryDate }: TravelDocument): string | null {
  const scanned = mrzRaw?.match(SCANNED_DATES);
  if (!scanned) return null;

  const [, birth, digit, expiry] = scanned;
  // A record that was edited to describe the renewed passport still has the old one's scan.
  if (expiry !== toMrzDate(expiryDate)) return null;
  return UNKNOWN_DAY.test(birth) && checkDigit(birth) === digit ? birth : null;
}

/** Null while the record lacks a date. A passport's record always has a number. */
export function chipAccessOf(document: TravelDocument): ChipAccess | null {
  const birthDate = partialBirthDate(document) ?? toMrzDate(document.birthDate);
  const expiryDate = toMrzDate(document.expiryDate);
  return birthDate && expiryDate ? { number: document.number, birthDate, expiryDate } : null;
}

/** Whether two states of a record hold the same three details, as a chip knows them. */
export function opensSameChip(one: TravelDocument, other: TravelDocument): boolean {
  const [first, second] = [chipAccessOf(one), chipAccessOf(other)];
  return (
    first?.number.toUpperCase() === second?.number.toUpperCase() &&
    first?.birthDate === second?.birthDate &&
    first?.expiryDate === second?.expiryDate
  );
}
