import { isCountryCode } from '@/lib/countries';
import { LAYOUTS, type MrzFormat, type Part, positionsOf, textAt } from '@/lib/mrzFormats';

import { checksOf } from './checks';
import { cheapestFirst, type Costed } from './choices';

export interface Decision {
  /** The lines, joined. */
  text: string;
  /** Other texts that are nearly as likely. */
  rivals: string[];
}

const RIVAL_COST = 3.5;
// No check digit would catch a name's misread letter.
const NAME_RIVAL_COST = 5;
// A check digit decides between near ties. It never outweighs a character that is plain to see.
const FAILED_CHECK_COST = 4.5;
const FAILED_COMPOSITE_COST = 3;
const UNKNOWN_COUNTRY_COST = 8;
const FOREIGN_HOLDER_COST = 4;
const LETTER_IN_PADDING_COST = 8;
// Enough for all that one hidden cell could be, beside a doubtful one.
const MAX_VARIANTS = 100;
const SHORT_CODES = ['D<<', 'SI<'];

/** The likeliest texts that differ from this one only at these positions. */
function variantsOf(
  text: string,
  positions: number[],
  choices: Costed[][],
  maxCost: number,
): Costed[] {
  let variants = [{ text, cost: 0 }];
  for (const position of positions.filter((one) => choices[one].length > 1)) {
    const all = variants.flatMap((variant, rank) =>
      // The tenth variant's tenth choice has 99 better texts ahead of it.
      choices[position].slice(0, MAX_VARIANTS / (rank + 1)).map((choice) => ({
        text: variant.text.slice(0, position) + choice.text + variant.text.slice(position + 1),
        cost: variant.cost + choice.cost,
      })),
    );
    const [{ cost: lowest }] = cheapestFirst(all);
    variants = all.filter(({ cost }) => cost < lowest + maxCost).slice(0, MAX_VARIANTS);
  }
  return variants;
}

/** How unusual it would be for a real zone to have this text in this part. */
function oddity(format: MrzFormat, part: Part, text: string): number {
  const partText = (name: Part): string => textAt(text, positionsOf(format, name));
  if (part === 'issuer' || part === 'nationality') {
    const code = partText(part);
    if (!isCountryCode(code) && !SHORT_CODES.includes(code)) return UNKNOWN_COUNTRY_COST;
    return partText('issuer') === partText('nationality') ? 0 : FOREIGN_HOLDER_COST;
  }
  if (part === 'name' && format !== 'French card') {
    return /(<<<|<<.+<<)[A-Z]/.test(partText(part)) ? LETTER_IN_PADDING_COST : 0;
  }
  return checksOf(format, text)
    .filter(({ holds }) => !holds)
    .reduce((sum, { field }) => sum + (field ? FAILED_CHECK_COST : FAILED_COMPOSITE_COST), 0);
}

/** Takes the likeliest choice for each cell, then weighs the near ties one part at a time. */
export function decideText(format: MrzFormat, choices: Costed[][]): Decision {
  const { parts } = LAYOUTS[format];
  let text = choices.map(([likeliest]) => likeliest.text).join('');
  const runnersUp: { part: Part; text: string }[] = [];

  for (const part of new Set(parts)) {
    const rivalCost = part === 'name' ? NAME_RIVAL_COST : RIVAL_COST;
    // A costlier variant could neither beat this text nor come close to it.
    const maxCost = oddity(format, part, text) + rivalCost;
    const variants = variantsOf(text, positionsOf(format, part), choices, maxCost);
    if (variants.length === 1) continue;
    const [best, ...others] = cheapestFirst(
      variants.map((one) => ({ ...one, cost: one.cost + oddity(format, part, one.text) })),
    );
    text = best.text;
    const close = others.filter(({ cost }) => cost < best.cost + rivalCost);
    runnersUp.push(...close.map((one) => ({ part, text: one.text })));
  }

  const rivals = runnersUp.map((rival) =>
    parts.map((part, position) => (part === rival.part ? rival.text : text)[position]).join(''),
  );
  return { text, rivals };
}
