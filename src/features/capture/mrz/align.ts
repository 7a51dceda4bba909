import { COST, likeliestCharacter, swapCost } from './lookAlikes';

/** No line of a zone comes near this length, even with noise around it. */
export const MAX_LINE_LENGTH = 80;

const DROPPED_CHARACTER = 6.5;
const DROPPED_FILLER = 5;
const EXTRA_CHARACTER = 5;
const EXTRA_SPECK = 2;
const FILLER = '<'.charCodeAt(0);
const ANY_CHARACTER = 'n'.charCodeAt(0);

// Reused by every call, since a reading aligns hundreds of short strings.
const STRIDE = MAX_LINE_LENGTH + 1;
const table = new Float64Array(2 * STRIDE * STRIDE);
const extraCosts = new Float64Array(STRIDE);

/** The OCR makes characters of specks, and often reads one filler as two: `<K`. */
function extraCost(seen: string, index: number): number {
  const code = seen.charCodeAt(index);
  if (swapCost(ANY_CHARACTER, code) > 0) return EXTRA_SPECK;
  const touchesFiller = seen[index - 1] === '<' || seen[index + 1] === '<';
  return touchesFiller && swapCost(FILLER, code) <= COST.close ? COST.close : EXTRA_CHARACTER;
}

function dropCost(symbol: string): number {
  return symbol === '<' ? DROPPED_FILLER : DROPPED_CHARACTER;
}

/** Edit distance: each cell is the cost of seeing that much of `seen` for that much of `pattern`. */
function fillTable(pattern: string, seen: string): void {
  for (let column = 0; column < seen.length; column += 1) {
    extraCosts[column] = extraCost(seen, column);
    table[column + 1] = table[column] + extraCosts[column];
  }
  for (let row = 0; row < pattern.length; row += 1) {
    const symbol = pattern.charCodeAt(row);
    const drop = dropCost(pattern[row]);
    const above = row * STRIDE;
    const here = above + STRIDE;
    table[here] = table[above] + drop;
    for (let column = 0; column < seen.length; column += 1) {
      table[here + column + 1] = Math.min(
        table[above + column] + swapCost(symbol, seen.charCodeAt(column)),
        table[above + column + 1] + drop,
        table[here + column] + extraCosts[column],
      );
    }
  }
}

/** The cost of the swaps, drops and insertions that turn `pattern` into all of `seen`. */
export function misreadCost(pattern: string, seen: string): number {
  fillTable(pattern, seen);
  return table[pattern.length * STRIDE + seen.length];
}

/** Where in `seen` the pattern best ends, if leaving the rest from `end` on costs `restCosts[end]`. */
export function matchStart(
  pattern: string,
  seen: string,
  restCosts?: number[],
): { cost: number; end: number } {
  fillTable(pattern, seen);
  const best = { cost: Infinity, end: 0 };
  for (let end = 0; end <= seen.length; end += 1) {
    const cost = table[pattern.length * STRIDE + end] + (restCosts?.[end] ?? 0);
    if (cost > best.cost) continue;
    best.cost = cost;
    best.end = end;
  }
  return best;
}

/** For each position of the pattern, the index of its character in `seen`, or -1 if it was dropped. */
export function align(pattern: string, seen: string): number[] {
  fillTable(pattern, seen);
  const indexes: number[] = new Array(pattern.length).fill(-1);
  let row = pattern.length;
  let column = seen.length;
  while (row > 0 && column > 0) {
    const here = row * STRIDE + column;
    const swap = swapCost(pattern.charCodeAt(row - 1), seen.charCodeAt(column - 1));
    if (table[here] === table[here - STRIDE - 1] + swap) {
      row -= 1;
      column -= 1;
      indexes[row] = column;
    } else if (table[here] === table[here - 1] + extraCosts[column - 1]) {
      column -= 1;
    } else {
      row -= 1;
    }
  }
  return indexes;
}

/** `seen` in the pattern's length, with look-alikes fixed by what each position may hold. */
export function fitToPattern(pattern: string, seen: string): string {
  return align(pattern, seen)
    .map((index, position) => likeliestCharacter(pattern[position], seen[index] ?? '<'))
    .join('');
}
