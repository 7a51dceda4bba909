import { fitToPattern } from './align';
import { blend, toColumns, wasSeen } from './blend';
import type { Sightings } from './types';

const MAX_OPTIONS = 6;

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
  const columns = toColumns(pattern, evened);
  const [voted, ...others] = blend(pattern, columns, MAX_OPTIONS);
  // A character that no frame saw needs two checks behind it.
  const options = [
    voted,
    ...others.filter((text) =>
      checks > 1 ? text.endsWith(voted.slice(-checks)) : wasSeen(text, pattern, columns),
    ),
  ];
  if (isClean) return { options: [fitToPattern(pattern, seen[0]), voted], isLegible: true };

  const agreeing = evened.filter((one) => one === options[0]);
  return { options, isLegible: agreeing.length > seen.length / 2 };
}
