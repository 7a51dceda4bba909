import { findCountryCode } from '@/lib/countries';
import { LAYOUTS, type MrzFormat, type Part, positionsOf, textAt } from '@/lib/mrzFormats';

import { checksOf } from './checks';
import { ALLOWED } from './pixels/allowed';
import type { Zone } from './pixels/fitLayout';
import { CHARACTERS } from './pixels/network';

/** A cost is the natural logarithm of how much less likely something is: 4 is one in 55. */
interface Costed {
  text: string;
  cost: number;
}

export interface Decision {
  /** The lines, joined. */
  text: string;
  /** Other texts that are nearly as likely. */
  rivals: string[];
  /** The positions whose character is a guess. */
  unreadable: number[];
}

const RIVAL_COST = 3.5;
// A check digit decides between near ties. It never outweighs a character that is plain to see.
const FAILED_CHECK_COST = 6;
const FAILED_COMPOSITE_COST = 3;
const UNKNOWN_COUNTRY_COST = 5;
const FOREIGN_HOLDER_COST = 2;
// Most issuers leave it out of their numbers, because it looks like 0.
const LETTER_O_COST = 1.5;
const MAX_OPTION_COST = 9;
const MAX_VARIANTS = 24;
const MIN_READABLE = 0.6;

const [ZERO, LETTER_O] = [CHARACTERS.indexOf('0'), CHARACTERS.indexOf('O')];

/** What may stand at a position, likeliest first, and how likely it is that any of it does. */
function optionsAt(
  { format, cells }: Zone,
  position: number,
): { options: Costed[]; share: number } {
  const { probabilities } = cells[position];
  const allowed = ALLOWED[format][position];
  const allowsBoth = allowed.includes(ZERO) && allowed.includes(LETTER_O);
  const shares = allowed.map((answer) =>
    !allowsBoth && (answer === ZERO || answer === LETTER_O)
      ? probabilities[ZERO] + probabilities[LETTER_O]
      : probabilities[answer],
  );
  const highest = Math.max(...shares);
  const options: Costed[] = [];
  allowed.forEach((answer, index) => {
    if (shares[index] < highest * Math.exp(-MAX_OPTION_COST)) return;
    const cost = highest > 0 ? Math.log(highest / shares[index]) : 0;
    const extra = allowsBoth && answer === LETTER_O ? LETTER_O_COST : 0;
    options.push({ text: CHARACTERS[answer], cost: cost + extra });
  });
  return { options: cheapestFirst(options), share: shares.reduce((sum, share) => sum + share) };
}

function cheapestFirst(all: Costed[]): Costed[] {
  return all.sort((a, b) => a.cost - b.cost);
}

/** The likeliest texts that differ from this one only at these positions. */
function variantsOf(text: string, positions: number[], options: Costed[][]): Costed[] {
  let variants = [{ text, cost: 0 }];
  for (const position of positions.filter((one) => options[one].length > 1)) {
    const all = variants.flatMap((variant) =>
      options[position].slice(0, 10).map((option) => ({
        text: variant.text.slice(0, position) + option.text + variant.text.slice(position + 1),
        cost: variant.cost + option.cost,
      })),
    );
    const [{ cost: lowest }] = cheapestFirst(all);
    variants = all.filter(({ cost }) => cost < lowest + MAX_OPTION_COST).slice(0, MAX_VARIANTS);
  }
  return variants;
}

/** How unusual it would be for a real zone to have this text in this part. */
function oddity(format: MrzFormat, part: Part, text: string): number {
  const partText = (name: Part): string => textAt(text, positionsOf(format, name));
  if (part === 'issuer' || part === 'nationality') {
    if (findCountryCode(partText(part)) === null) return UNKNOWN_COUNTRY_COST + FOREIGN_HOLDER_COST;
    return partText('issuer') === partText('nationality') ? 0 : FOREIGN_HOLDER_COST;
  }
  if (part === 'name' && format !== 'French card') return /<<<[A-Z]/.test(partText(part)) ? 8 : 0;
  return checksOf(format, text)
    .filter(({ holds }) => !holds)
    .reduce((sum, { field }) => sum + (field ? FAILED_CHECK_COST : FAILED_COMPOSITE_COST), 0);
}

/** Takes the likeliest character for each cell, then weighs the near ties one part at a time. */
export function decideText(zone: Zone): Decision {
  const { format } = zone;
  const seen = zone.cells.map((_, position) => optionsAt(zone, position));
  const options = seen.map((one) => one.options);
  let text = options.map(([likeliest]) => likeliest.text).join('');
  const rivals: string[] = [];

  const closeCalls: { positions: number[]; text: string }[] = [];
  for (const part of new Set(LAYOUTS[format].parts)) {
    const positions = positionsOf(format, part);
    const variants = variantsOf(text, positions, options);
    if (variants.length === 1) continue;
    const [best, ...others] = cheapestFirst(
      variants.map((one) => ({ ...one, cost: one.cost + oddity(format, part, one.text) })),
    );
    text = best.text;
    for (const other of others) {
      if (other.cost < best.cost + RIVAL_COST) closeCalls.push({ positions, text: other.text });
    }
  }
  for (const call of closeCalls) {
    rivals.push(
      [...text].map((one, at) => (call.positions.includes(at) ? call.text[at] : one)).join(''),
    );
  }
  const unreadable = seen.flatMap(({ share }, position) => (share < MIN_READABLE ? position : []));
  return { text, rivals, unreadable };
}
