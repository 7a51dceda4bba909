import { ASCII, COST, likeliestCharacter, swapCosts } from './lookAlikes';
import { costOverFrames } from './ranking';

/** No line of a zone comes near this length, even with noise around it. */
export const MAX_LINE_LENGTH = 80;

const DROPPED_CHARACTER = 5.5;
// Glare and the page's edge take a line's first characters more often than any others.
const DROPPED_AT_START = 3;
const EXTRA_CHARACTER = 6;
const EXTRA_LOWER_CASE = 4;
const EXTRA_SPECK = 2;
// An OCR often reads one character as two that look alike: G6, 5S, and above all <K.
const ECHO = 1.5;
const FILLER_ECHO = 1.2;
// In a text of the right length an insertion needs a drop, so swaps up to this cost are taken as they are.
const CHEAP_SWAPS = FILLER_ECHO + DROPPED_CHARACTER;
// How far insertions and drops may move a character from its place in a line.
const MAX_SHIFT = 5;
const OUT_OF_REACH = Infinity;
// Past this cost a frame is garbled, and says nothing for one candidate over another.
const GARBLED = 30;

// Reused by every call, since one reading aligns hundreds of short texts.
const STRIDE = MAX_LINE_LENGTH + 2;
const table = new Float64Array(STRIDE * STRIDE);
const extraCosts = new Float64Array(STRIDE);
const extraCostsAfterFiller = new Float64Array(STRIDE);

const STRAY_COSTS = new Float64Array(ASCII.map(strayCost));
const extraCostsByNeighbour: (Float64Array | undefined)[] = ASCII.map(() => undefined);

function strayCost(character: string): number {
  if (/[A-Z0-9<]/.test(character)) return EXTRA_CHARACTER;
  return /[a-z]/.test(character) ? EXTRA_LOWER_CASE : EXTRA_SPECK;
}

function extraCostBeside(neighbour: string, character: string): number {
  if (neighbour === '<' && character === '<') return COST.close;
  if (neighbour === '<' && 'KX'.includes(character)) return FILLER_ECHO;
  const code = character.charCodeAt(0);
  const isLowerCase = neighbour >= 'a';
  if (character === neighbour || isLowerCase) return STRAY_COSTS[code];
  return Math.min(STRAY_COSTS[code], Math.max(COST.close, ECHO + swapCosts(neighbour)[code]));
}

/** By character code, the cost of an extra character beside the one with the code `neighbour`. */
function extraCostsBeside(neighbour: number): Float64Array {
  return (extraCostsByNeighbour[neighbour] ??= new Float64Array(
    ASCII.map((character) => extraCostBeside(ASCII[neighbour], character)),
  ));
}

function fillExtraCosts(seen: string): void {
  const besideFiller = extraCostsBeside('<'.charCodeAt(0));
  for (let index = 0; index < seen.length; index += 1) {
    const code = seen.charCodeAt(index);
    const before = index > 0 ? extraCostsBeside(seen.charCodeAt(index - 1)) : STRAY_COSTS;
    const after =
      index + 1 < seen.length ? extraCostsBeside(seen.charCodeAt(index + 1)) : STRAY_COSTS;
    extraCosts[index] = Math.min(before[code], after[code]);
    extraCostsAfterFiller[index] = Math.min(extraCosts[index], besideFiller[code]);
  }
}

/** The cost of reading `seen` as the pattern by swaps alone. */
export function swapsCost(pattern: string, seen: string): number {
  if (pattern.length !== seen.length) return Infinity;
  let cost = 0;
  for (let index = 0; index < pattern.length; index += 1) {
    cost += swapCosts(pattern[index])[seen.charCodeAt(index)];
  }
  return cost;
}

function extraCostsAfter(symbol: string): Float64Array {
  return symbol === '<' ? extraCostsAfterFiller : extraCosts;
}

/**
 * Edit distance: each cell is the cost of seeing that much of `seen` for that much of `pattern`.
 * Cells more than `maxShift` off the diagonal are skipped.
 */
function fillTable(pattern: string, seen: string, maxShift: number = MAX_LINE_LENGTH): void {
  fillExtraCosts(seen);
  for (let column = 0; column < seen.length; column += 1) {
    table[column + 1] = table[column] + extraCosts[column];
  }
  for (let row = 0; row < pattern.length; row += 1) {
    const swaps = swapCosts(pattern[row]);
    const extras = extraCostsAfter(pattern[row]);
    const above = row * STRIDE;
    const here = above + STRIDE;
    const first = Math.max(0, Math.min(row + 1, seen.length) - maxShift - 1);
    const last = Math.min(row + 1 + maxShift, seen.length);
    table[here + first] = first === 0 ? table[above] + DROPPED_AT_START : OUT_OF_REACH;
    table[here + last + 1] = OUT_OF_REACH;
    for (let column = first; column < last; column += 1) {
      const swapped = table[above + column] + swaps[seen.charCodeAt(column)];
      const dropped = table[above + column + 1] + DROPPED_CHARACTER;
      const inserted = table[here + column] + extras[column];
      const lesser = swapped < dropped ? swapped : dropped;
      table[here + column + 1] = lesser < inserted ? lesser : inserted;
    }
  }
}

/** The cost of the swaps, drops and insertions that turn `pattern` into all of `seen`. */
export function misreadCost(pattern: string, seen: string): number {
  const bySwaps = swapsCost(pattern, seen);
  if (bySwaps <= CHEAP_SWAPS) return bySwaps;
  fillTable(pattern, seen);
  return table[pattern.length * STRIDE + seen.length];
}

/** The cost of believing that `text` was printed, given what each frame saw. */
export function voteCost(text: string, seen: string[]): number {
  return costOverFrames(seen, (one) => Math.min(GARBLED, misreadCost(text, one)));
}

/** Where in `seen` the pattern best ends, if leaving the rest from `end` on costs `restCost(end)`. */
export function matchStart(
  pattern: string,
  seen: string,
  restCost?: (end: number) => number,
): { cost: number; end: number } {
  const inPlace = restCost ? Infinity : swapsCost(pattern, seen.slice(0, pattern.length));
  if (inPlace <= FILLER_ECHO) return { cost: inPlace, end: pattern.length };

  const reach = Math.min(seen.length, pattern.length + MAX_SHIFT);
  fillTable(pattern, seen.slice(0, reach), MAX_SHIFT);
  const best = { cost: Infinity, end: 0 };
  const earliest = Math.max(0, Math.min(pattern.length, reach) - MAX_SHIFT);
  for (let end = earliest; end <= reach; end += 1) {
    const cost = table[pattern.length * STRIDE + end] + (restCost?.(end) ?? 0);
    if (cost >= best.cost) continue;
    best.cost = cost;
    best.end = end;
  }
  return best;
}

/** For each position of the pattern, the index of its character in `seen`, or -1 if it was dropped. */
export function align(pattern: string, seen: string): number[] {
  const indexes: number[] = new Array(pattern.length).fill(-1);
  if (swapsCost(pattern, seen) <= CHEAP_SWAPS) return indexes.map((_, index) => index);
  fillTable(pattern, seen);
  let row = pattern.length;
  let column = seen.length;
  while (row > 0 && column > 0) {
    const here = row * STRIDE + column;
    const symbol = pattern[row - 1];
    if (table[here] === table[here - STRIDE - 1] + swapCosts(symbol)[seen.charCodeAt(column - 1)]) {
      row -= 1;
      column -= 1;
      indexes[row] = column;
    } else if (table[here] === table[here - 1] + extraCostsAfter(symbol)[column - 1]) {
      column -= 1;
    } else {
      row -= 1;
    }
  }
  return indexes;
}

/** `seen` in the pattern's length, with look-alikes fixed by what each position may hold. */
export function fitToPattern(pattern: string, seen: string): string {
  if (swapsCost(pattern, seen) === 0) return seen;
  return align(pattern, seen)
    .map((index, position) => likeliestCharacter(pattern[position], index < 0 ? '<' : seen[index]))
    .join('');
}
