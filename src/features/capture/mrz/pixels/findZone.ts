'worklet';

import { cropped, type Pixels } from '@/lib/pixels';

import { classify } from './classify';
import { findBlots } from './findBlots';
import { findChains } from './findChains';
import { fitLayout, fitsWell, type Zone } from './fitLayout';
import { rowAt } from './geometry';
import { UNREADABLE } from './network';
import { placeIn, type Row, rowBeside, traceRow, upsideDown } from './traceRows';

/** One way to look for a zone's lines. Whichever finds them, they are read from all the pixels. */
export interface Search {
  /** Looks at every pixel (1), every second one (2), and so on. */
  step: number;
  darkness: number;
  /** The share of the image's width and height to leave out on each side. */
  margin?: number;
}

/** Where ink begins. Higher parts characters that have run together; lower keeps thin ones whole. */
export const DARKNESS = { usual: 0.45, blurred: 0.62, faint: 0.3 };

const CHAINS_TRIED = 3;
const SHORTEST_FIRST_ROW = 19;
// Only cards have three rows, of 30 characters and perhaps a few specks.
const LONGEST_OF_THREE_ROWS = 35;
// A zone that is partly hidden fits poorly however it is found.
const MOST_POOR_FITS = 3;
const SAMPLED_CELLS = 6;
const MIN_LEGIBILITY = 0.45;

function roughRows(pixels: Pixels, { step, darkness, margin = 0 }: Search): Row[] {
  const [left, top] = [Math.floor(pixels.width * margin), Math.floor(pixels.height * margin)];
  const width = Math.floor((pixels.width - 2 * left) / step);
  const height = Math.floor((pixels.height - 2 * top) / step);
  const area = cropped(pixels, { left, top, width, height });
  const sparse = {
    ...area,
    // In any order of colours, the second is green.
    origin: area.origin + (pixels.isColour ? 1 : 0),
    columnStep: pixels.columnStep * step,
    rowStep: pixels.rowStep * step,
  };
  const chains = findChains(findBlots(sparse, darkness), width, height);
  return chains.slice(0, CHAINS_TRIED).map(({ anchors, blotSize }) => {
    const { across } = rowAt(anchors, anchors[anchors.length >> 1].column);
    const pitch = Math.hypot(across.x, across.y) * step;
    return {
      anchors: anchors.map(({ x, y, column }) => ({
        x: left + x * step,
        y: top + y * step,
        column,
      })),
      height: Math.max(0.9 * pitch, blotSize * step),
      pitch,
      contrast: 0,
    };
  });
}

/** From 0 to 1: how surely a few of the row's characters are a zone's, this way up. */
function legibility(pixels: Pixels, row: Row): number {
  let doubt = 0;
  for (let sample = 0; sample < SAMPLED_CELLS && doubt <= 1 - MIN_LEGIBILITY; sample += 1) {
    const { column } =
      row.anchors[Math.floor(((sample + 0.5) / SAMPLED_CELLS) * row.anchors.length)];
    const { probabilities } = classify(pixels, placeIn(row, column));
    doubt += (1 - Math.max(...probabilities.subarray(0, UNREADABLE))) / SAMPLED_CELLS;
  }
  return 1 - doubt;
}

function rightWayUp(pixels: Pixels, row: Row): Row | null {
  const turned = upsideDown(row);
  const [asItIs, ifTurned] = [legibility(pixels, row), legibility(pixels, turned)];
  if (Math.max(asItIs, ifTurned) < MIN_LEGIBILITY) return null;
  return asItIs >= ifTurned ? row : turned;
}

/** Up to two legible rows on one side of this one, the nearest first. */
function rowsBeside(pixels: Pixels, row: Row, side: number): Row[] {
  const isLegible = (other: Row): boolean => legibility(pixels, other) >= MIN_LEGIBILITY;
  const next = rowBeside(pixels, row, side, isLegible);
  if (!next) return [];
  if (row.anchors.length > LONGEST_OF_THREE_ROWS) return [next];
  const afterNext = rowBeside(pixels, next, side, isLegible);
  return afterNext ? [next, afterNext] : [next];
}

function better(one: Zone | null, other: Zone | null): Zone | null {
  return !one || (other && other.fit > one.fit) ? other : one;
}

function zoneAround(pixels: Pixels, rough: Row): Zone | null {
  const traced = traceRow(pixels, rough);
  const row = traced && traced.anchors.length >= SHORTEST_FIRST_ROW && rightWayUp(pixels, traced);
  if (!row) return null;

  const rows = [...rowsBeside(pixels, row, -1).reverse(), row, ...rowsBeside(pixels, row, 1)];
  let best: Zone | null = null;
  for (const count of [3, 2]) {
    for (let top = 0; top + count <= rows.length; top += 1) {
      best = better(best, fitLayout(pixels, rows.slice(top, top + count)));
      if (fitsWell(best)) return best;
    }
  }
  return best;
}

function search(pixels: Pixels, way: Search): Zone | null {
  for (const rough of roughRows(pixels, way)) {
    const zone = zoneAround(pixels, rough);
    if (zone) return zone;
  }
  return null;
}

/** Tries the searches in turn, until one finds a zone that fits well. */
export function findZone(pixels: Pixels, searches: Search[]): Zone | null {
  const found: Zone[] = [];
  for (const way of searches) {
    const zone = search(pixels, way);
    if (zone) found.push(zone);
    if (fitsWell(zone) || found.length === MOST_POOR_FITS) break;
  }
  return found.reduce(better, null);
}
