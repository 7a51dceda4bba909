'worklet';

import type { Point } from '@/lib/textLines';

/** The middle of a character that was seen. Columns count from anywhere, and may be negative. */
export interface Anchor extends Point {
  column: number;
}

// Few enough to follow perspective and a bent page, and enough to even out single characters.
const FITTED_ANCHORS = 18;
// Keeps a few anchors from suggesting a sharp bend.
const STIFFNESS = 400;

export function moved(point: Point, step: Point, times: number): Point {
  return { x: point.x + step.x * times, y: point.y + step.y * times };
}

/** The value that this share of the others lie below. */
export function quantile(values: number[], share: number): number {
  return values.slice().sort((a, b) => a - b)[Math.floor(values.length * share)];
}

/** Where a row passes this column, by a least-squares parabola through its anchors around there. */
export function rowAt(anchors: Anchor[], column: number): { centre: Point; across: Point } {
  const count = Math.min(FITTED_ANCHORS, anchors.length);
  let end = count;
  while (end < anchors.length && anchors[end - (count >> 1)].column < column) end += 1;

  // Sums of each power of the distance from this column: alone, times x, and times y.
  // prettier-ignore
  let d1 = 0, d2 = 0, d3 = 0, d4 = STIFFNESS, x0 = 0, x1 = 0, x2 = 0, y0 = 0, y1 = 0, y2 = 0;
  for (let index = end - count; index < end; index += 1) {
    const { x, y, column: own } = anchors[index];
    const distance = own - column;
    const squared = distance * distance;
    d1 += distance;
    d2 += squared;
    d3 += squared * distance;
    d4 += squared * squared;
    x0 += x;
    x1 += x * distance;
    x2 += x * squared;
    y0 += y;
    y1 += y * distance;
    y2 += y * squared;
  }

  // Cramer's rule, for the parabola's value and its slope.
  const value = [d2 * d4 - d3 * d3, d2 * d3 - d1 * d4, d1 * d3 - d2 * d2];
  const slope = [value[1], count * d4 - d2 * d2, d1 * d2 - count * d3];
  const determinant = count * value[0] + d1 * value[1] + d2 * value[2];
  const [centre, across] = [value, slope].map((factors) => ({
    x: (factors[0] * x0 + factors[1] * x1 + factors[2] * x2) / determinant,
    y: (factors[0] * y0 + factors[1] * y1 + factors[2] * y2) / determinant,
  }));
  return { centre, across };
}
