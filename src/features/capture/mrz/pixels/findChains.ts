'worklet';

import type { Blot } from './findBlots';
import { type Anchor, quantile } from './geometry';

/** Blots of one size at an even pitch, as in a line of a zone. */
export interface Chain {
  anchors: Anchor[];
  blotSize: number;
  /** Its length, where a blot counts for less the further it is off its place. */
  evenLength: number;
}

/** Blots by the square of the image that they lie in. */
interface Grid {
  squares: (Blot[] | undefined)[];
  squaresAcross: number;
}

const SQUARE = 16;
const MAX_SIZE_RATIO = 1.65;
// In blot sizes.
const MIN_PITCH = 0.5;
const MAX_PITCH = 1.7;
// In pitches.
const MAX_MISS = 0.3;
const MIN_EVEN_LENGTH = 5;

function gridOf(blots: Blot[], width: number, height: number): Grid {
  const squaresAcross = Math.ceil(width / SQUARE);
  const squares = new Array(squaresAcross * Math.ceil(height / SQUARE)).fill(undefined);
  for (const blot of blots) {
    const square = Math.floor(blot.y / SQUARE) * squaresAcross + Math.floor(blot.x / SQUARE);
    if (squares[square]) squares[square].push(blot);
    else squares[square] = [blot];
  }
  return { squares, squaresAcross };
}

/** The blots within reach of this one that have about its size. */
function blotsLike({ squares, squaresAcross }: Grid, { x, y, size }: Blot, reach: number): Blot[] {
  const found: Blot[] = [];
  const left = ((x - reach) / SQUARE) | 0;
  const right = ((x + reach) / SQUARE) | 0;
  const bottom = ((y + reach) / SQUARE) | 0;
  for (let row = ((y - reach) / SQUARE) | 0; row <= bottom; row += 1) {
    for (let column = left; column <= right; column += 1) {
      const square = squares[row * squaresAcross + column];
      for (let index = 0; square && index < square.length; index += 1) {
        const blot = square[index];
        const offX = blot.x - x;
        const offY = blot.y - y;
        if (offX * offX + offY * offY > reach * reach) continue;
        if (blot.size < size * MAX_SIZE_RATIO && size < blot.size * MAX_SIZE_RATIO)
          found.push(blot);
      }
    }
  }
  return found;
}

/** Goes on from two blots in their direction. The longer it gets, the more gaps it may cross. */
function follow(grid: Grid, first: Blot, second: Blot, taken: Set<Blot>): Chain | null {
  const blots = [first, second];
  const columns = [0, 1];
  let evenLength = 1;
  for (let gap = 1; gap <= 1 + Math.min(3, blots.length >> 2); gap += 1) {
    const last = blots.length - 1;
    const earlier = last > 8 ? last - 8 : 0;
    const stepX = (blots[last].x - blots[earlier].x) / (columns[last] - columns[earlier]);
    const stepY = (blots[last].y - blots[earlier].y) / (columns[last] - columns[earlier]);
    const steps = gap + (columns[last] - columns[last - 1]) / 2;
    const expected = {
      x: (blots[last].x + blots[last - 1].x) / 2 + stepX * steps,
      y: (blots[last].y + blots[last - 1].y) / 2 + stepY * steps,
      size: (blots[last].size + blots[last - 1].size) >> 1,
    };
    const reach = Math.sqrt(stepX * stepX + stepY * stepY) * MAX_MISS;
    const next = blotsLike(grid, expected, reach)[0];
    if (!next) continue;
    blots.push(next);
    columns.push(columns[last] + gap);
    evenLength += (1 - Math.hypot(next.x - expected.x, next.y - expected.y) / reach) / gap;
    gap = 0;
  }
  if (evenLength < MIN_EVEN_LENGTH) return null;

  blots.forEach((blot) => taken.add(blot));
  const anchors = blots.map(({ x, y }, index) => ({ x, y, column: columns[index] }));
  const sizes = blots.map(({ size }) => size);
  return { anchors, blotSize: quantile(sizes, 0.75), evenLength };
}

/** The chains in an image of this size, at any angle, with the longest and most even first. */
export function findChains(blots: Blot[], width: number, height: number): Chain[] {
  const grid = gridOf(blots, width, height);
  const taken = new Set<Blot>();
  const chains: Chain[] = [];
  // From the top left corner on, so that a line is met at one of its ends.
  for (const first of blots.sort((a, b) => a.x + a.y - b.x - b.y)) {
    if (taken.has(first)) continue;
    for (const second of blotsLike(grid, first, first.size * MAX_PITCH)) {
      if (second.x + second.y < first.x + first.y) continue;
      if (Math.hypot(second.x - first.x, second.y - first.y) < first.size * MIN_PITCH) continue;
      const chain = follow(grid, first, second, taken);
      if (chain) chains.push(chain);
    }
  }
  return chains.sort((a, b) => b.evenLength - a.evenLength);
}
