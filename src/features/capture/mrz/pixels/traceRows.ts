'worklet';

import type { Pixels } from '@/lib/pixels';

import { type Anchor, moved, quantile, rowAt } from './geometry';
import { locate, type Sighting } from './locate';
import type { Place } from './patch';

/** One line of print, followed through the image. */
export interface Row {
  /** In the order of their columns. */
  anchors: Anchor[];
  /** Its taller characters have this height where its pitch is this. Both are in pixels. */
  height: number;
  pitch: number;
  contrast: number;
}

const MIN_CHARACTERS = 12;
const MAX_CHARACTERS = 52;
// In characters.
const MAX_MISS = 0.3;
const MAX_GAP = 7;
// Zones measure up to 0.03, even in poor photos, and ordinary print mostly over 0.05.
const MAX_UNEVENNESS = 0.05;
const MIN_CONTRAST = 10;
const MIN_SHARE_OF_CONTRAST = 0.3;
// From one line to the next, in character heights. The standard has 1.6 on cards and 2.4 in books.
const LINE_SPACINGS = [1.4, 1.8, 2.2, 2.6, 3, 3.4];

export function endsOf({ anchors }: Row): { first: number; last: number } {
  return { first: anchors[0].column, last: anchors[anchors.length - 1].column };
}

export function placeIn(row: Row, column: number): Place {
  const { centre, across } = rowAt(row.anchors, column);
  // Along a line that recedes, the height shrinks as the square root of the pitch.
  const tallness = row.height / Math.sqrt(row.pitch * Math.hypot(across.x, across.y));
  return { centre, across, down: { x: -across.y * tallness, y: across.x * tallness } };
}

export function upsideDown(row: Row): Row {
  const anchors = row.anchors.map(({ x, y, column }) => ({ x, y, column: 0 - column }));
  return { ...row, anchors: anchors.reverse() };
}

function minContrastOf(row: Row): number {
  return Math.max(MIN_CONTRAST, row.contrast * MIN_SHARE_OF_CONTRAST);
}

function sightAt(pixels: Pixels, row: Row, column: number): Sighting | null {
  const sighting = locate(pixels, placeIn(row, column), minContrastOf(row));
  return sighting && sighting.miss <= MAX_MISS ? sighting : null;
}

function hasEvenPitch(anchors: Anchor[]): boolean {
  const offsets = anchors.map(({ x, y, column }) => {
    const { centre, across } = rowAt(anchors, column);
    return (
      Math.abs((x - centre.x) * across.x + (y - centre.y) * across.y) /
      (across.x ** 2 + across.y ** 2)
    );
  });
  return quantile(offsets, 0.6) <= MAX_UNEVENNESS;
}

/** Follows the row to its end. Past a gap it takes three characters together to go on. */
function extended(pixels: Pixels, row: Row): Row {
  const longer = { ...row, anchors: row.anchors.slice() };
  let pending: Anchor[] = [];
  for (let column = endsOf(row).last + 1; longer.anchors.length < MAX_CHARACTERS; column += 1) {
    const gap = column - endsOf(longer).last - 1 - pending.length;
    if (gap > MAX_GAP) break;
    const sighting = sightAt(pixels, longer, column);
    pending = sighting ? [...pending, { x: sighting.centre.x, y: sighting.centre.y, column }] : [];
    if (gap === 0 || pending.length === 3) longer.anchors.push(...pending.splice(0));
  }
  return longer;
}

/** The whole row that a rough guess lies on, measured from the pixels. Null if short or uneven. */
export function traceRow(pixels: Pixels, guess: Row): Row | null {
  const { first, last } = endsOf(guess);
  const anchors: Anchor[] = [];
  const heights: number[] = [];
  const contrasts: number[] = [];
  for (let column = first; column <= last && anchors.length < MAX_CHARACTERS; column += 1) {
    const sighting = sightAt(pixels, guess, column);
    if (!sighting) continue;
    anchors.push({ x: sighting.centre.x, y: sighting.centre.y, column });
    heights.push(sighting.height * guess.height);
    contrasts.push(sighting.contrast);
  }
  if (anchors.length < MIN_CHARACTERS / 2 || !hasEvenPitch(anchors)) return null;

  const measured = {
    anchors,
    pitch: guess.pitch,
    height: quantile(heights, 0.8),
    contrast: quantile(contrasts, 0.5),
  };
  const row = upsideDown(extended(pixels, upsideDown(extended(pixels, measured))));
  return row.anchors.length >= MIN_CHARACTERS && hasEvenPitch(row.anchors) ? row : null;
}

/** A copy of the row, moved onto the characters that lie this far below it at this column. */
function guessBeside(pixels: Pixels, row: Row, column: number, spacing: number): Row | null {
  const { centre, across, down } = placeIn(row, column);
  const beside = { centre: moved(centre, down, spacing), across, down };
  const rough = locate(pixels, beside, minContrastOf(row));
  const exact = rough && locate(pixels, { centre: rough.centre, across, down }, minContrastOf(row));
  if (!exact) return null;

  const shift = moved(exact.centre, centre, -1);
  if (Math.hypot(shift.x, shift.y) < Math.hypot(down.x, down.y)) return null;
  const anchors = row.anchors.map((one) => ({
    x: one.x + shift.x,
    y: one.y + shift.y,
    column: one.column,
  }));
  const guess = { ...row, anchors };
  return [-1, 1, -2, 2].every((step) => sightAt(pixels, guess, column + step)) ? guess : null;
}

/** Under a strong slant, the character straight below another belongs to the next column. */
function withColumnsOf(model: Row, row: Row): Row {
  const shift = endsOf(model).first - endsOf(row).first;
  if (Math.abs(shift) !== 1 || shift !== endsOf(model).last - endsOf(row).last) return row;
  return {
    ...row,
    anchors: row.anchors.map(({ x, y, column }) => ({ x, y, column: column + shift })),
  };
}

/** The next row below (`side` 1) or above (-1) that passes the test. */
export function rowBeside(
  pixels: Pixels,
  row: Row,
  side: number,
  isWanted: (row: Row) => boolean,
): Row | null {
  for (const spacing of LINE_SPACINGS) {
    for (const share of [0.5, 0.15, 0.85, 0.33, 0.67]) {
      const { column } = row.anchors[Math.floor(row.anchors.length * share)];
      const guess = guessBeside(pixels, row, column, side * spacing);
      const found = guess && traceRow(pixels, guess);
      if (found && isWanted(found)) return withColumnsOf(row, found);
      if (found) break;
    }
  }
  return null;
}
