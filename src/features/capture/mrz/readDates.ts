import { checkHolds } from '@/lib/checkDigit';
import { type IsoDate, isIsoDate } from '@/lib/dates';

import { misreadCost } from './align';
import { PATTERNS } from './layouts';
import type { PrintedZone } from './printedZone';
import { readChecked } from './readChecked';
import type { Part, Sightings } from './types';
import { unsureIf } from './verdicts';

const EXPIRY_YEARS_BACK = 10;
const EXPIRY_YEARS_AHEAD = 20;
const NOT_PRINTED = 5;
const IMPLAUSIBLE = 8;
const MAX_COST_FROM_PRINT = 14;

function yearOf(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** YYMMDD in the next century, this one and the last. */
function inEachCentury(text: string, today: IsoDate): string[] {
  const century = Math.floor(yearOf(today) / 100);
  const rest = `${text.slice(0, 2)}-${text.slice(2, 4)}-${text.slice(4, 6)}`;
  return [century + 1, century, century - 1].map((hundreds) => hundreds + rest);
}

/** The latest such day that is not in the future. Null if it is unknown or does not exist. */
export function toBirthDate(text: string, today: IsoDate): IsoDate | null {
  const date = inEachCentury(text, today).find((one) => one <= today);
  return date && isIsoDate(date) ? date : null;
}

/** Such a day in the nearest century. Null if it is unknown or does not exist. */
export function toExpiryDate(text: string, today: IsoDate): IsoDate | null {
  const date = inEachCentury(text, today).find((one) => yearOf(one) <= yearOf(today) + 50);
  return date && isIsoDate(date) ? date : null;
}

function toSixDigits(date: IsoDate): string {
  return date.slice(2).replace(/-/g, '');
}

/** `meaningOf` gives null for six digits that are no plausible date for this field. */
function readDate(
  sightings: Sightings,
  { dateMeanings }: PrintedZone,
  meaningOf: (value: string) => IsoDate | null,
): Part {
  const isPlausible = (value: string): boolean => meaningOf(value) !== null;
  // No two digits weigh the same, so a date that all frames show and that checks out has no rival.
  const [first = ''] = sightings.seen;
  const isUnanimous =
    (sightings.isClean || sightings.seen.length > 1) &&
    sightings.seen.every((one) => one === first);
  if (isUnanimous && /^\d{7}$/.test(first) && checkHolds(first) && isPlausible(first)) {
    return { text: first, verdict: 'sure' };
  }

  const printed = [...new Set(dateMeanings.flat())]
    .filter((date) => meaningOf(toSixDigits(date)) === date)
    .map(toSixDigits)
    .filter((value) =>
      sightings.seen.some((one) => misreadCost(`${value}d`, one) <= MAX_COST_FROM_PRINT),
    );
  const part = readChecked(sightings, {
    pattern: PATTERNS.birth,
    holds: checkHolds,
    printed,
    priorCost: (value) =>
      (printed.includes(value) ? 0 : NOT_PRINTED) + (isPlausible(value) ? 0 : IMPLAUSIBLE),
  });
  return unsureIf(!isPlausible(part.text), part);
}

export function readBirth(sightings: Sightings, printed: PrintedZone, today: IsoDate): Part {
  return readDate(sightings, printed, (value) => toBirthDate(value, today));
}

export function readExpiry(sightings: Sightings, printed: PrintedZone, today: IsoDate): Part {
  return readDate(sightings, printed, (value) => {
    const date = toExpiryDate(value, today);
    if (!date) return null;
    const yearsAhead = yearOf(date) - yearOf(today);
    return yearsAhead >= -EXPIRY_YEARS_BACK && yearsAhead <= EXPIRY_YEARS_AHEAD ? date : null;
  });
}
