import { checkHolds } from '@/lib/checkDigit';

import { fitToPattern, swapsCost } from './align';
import { blend, toColumns, wasSeen } from './blend';
import { COST } from './lookAlikes';
import type { Sightings } from './types';

const BLENDS = { count: 6, maxHandicap: 5 };

/** Optional data is no field of the record. It is read for the composite check, which covers it. */
export interface OptionalData {
  /** What it may be, likeliest first. */
  options: string[];
  /** Most frames show the likeliest option, so a check that fails on it really fails. */
  isLegible: boolean;
}

/** Whatever stands between the start of the padding and the check digits is padding too. */
function withEvenPadding(seen: string, length: number, checks: number): string {
  const data = seen.slice(0, seen.length - checks);
  const start = data.search(/<\D*$|<<<|[a-z]{3}/);
  if (start < 0) return seen;
  return data.slice(0, start).padEnd(length - checks, '<') + seen.slice(data.length);
}

/** Reads `length` characters, of which the last `checks` are check digits. */
export function readOptionalData(
  { seen, isClean }: Sightings,
  length: number,
  checks: number,
): OptionalData {
  if (seen.length === 0) return { options: ['<'.repeat(length)], isLegible: false };
  const pattern = 'n'.repeat(length - checks) + 'd'.repeat(checks);
  const evened = seen.map((one) => withEvenPadding(one, length, checks));
  const [first] = evened;
  const isBlank = /^<+\d{0,2}$/.test(first) && swapsCost(pattern, first) === 0;
  if (isBlank && evened.every((one) => one === first)) return { options: [first], isLegible: true };

  const columns = toColumns(pattern, evened);
  const [voted, ...others] = blend(pattern, columns, BLENDS);
  if (isClean) return { options: [fitToPattern(pattern, seen[0]), voted], isLegible: true };

  // Past O for 0 and the like, a character that no frame saw needs two checks behind it.
  const isFairGuess = (text: string): boolean =>
    text.endsWith(voted.slice(length - checks)) &&
    (checks > 1 || swapsCost(text, voted) <= COST.close);
  const options = [
    voted,
    ...others.filter((text) => isFairGuess(text) || wasSeen(text, pattern, columns)),
  ];
  const passing = options.filter((text) => checks < 2 || checkHolds(text.slice(0, -1)));
  const agreeing = evened.filter((one) => one === voted);
  return {
    options: passing.length > 0 ? passing : options,
    isLegible: agreeing.length > seen.length / 2,
  };
}
