import { type IsoDate, isIsoDate, yearOf } from './calendar';

/** A date whose year has two digits, as `YY-MM-DD`. */
export type ShortDate = string;

const HALF_A_CENTURY = 50;
const EXPIRY_YEARS_BACK = 10;
const EXPIRY_YEARS_AHEAD = 20;

/** The latest such day up to `limit`, as for a birth or an issue date. Null if there is no such day. */
export function latestUpTo(short: ShortDate, limit: IsoDate): IsoDate | null {
  const century = Math.floor(yearOf(limit) / 100);
  const date = `${century}${short}` <= limit ? `${century}${short}` : `${century - 1}${short}`;
  return isIsoDate(date) ? date : null;
}

/** Such a day in the nearest century, as for an expiry date. Null if there is no such day. */
export function nearestTo(short: ShortDate, today: IsoDate): IsoDate | null {
  return latestUpTo(short, `${yearOf(today) + HALF_A_CENTURY}-12-31`);
}

/** Outside these years, the century of an expiry date is a guess. */
export function isLikelyExpiry(date: IsoDate, today: IsoDate): boolean {
  const yearsAhead = yearOf(date) - yearOf(today);
  return yearsAhead >= -EXPIRY_YEARS_BACK && yearsAhead <= EXPIRY_YEARS_AHEAD;
}
