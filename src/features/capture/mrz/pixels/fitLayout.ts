'worklet';

import { LAYOUTS, type MrzFormat } from '@/lib/mrzFormats';
import type { Pixels } from '@/lib/pixels';
import type { Point } from '@/lib/textLines';

import { ALLOWED, FORMATS } from './allowed';
import { type Block, blockOf } from './block';
import { type Cell, isInView } from './classify';
import { moved } from './geometry';
import { UNREADABLE } from './network';
import { endsOf, type Row } from './traceRows';

/** A machine-readable zone as it was seen, before any character is decided. */
export interface Zone {
  format: MrzFormat;
  /** Line after line. */
  cells: Cell[];
  /** Its corners, clockwise from the first character's. */
  outline: Point[];
  /** About the number of its cells that plainly hold what the format allows there. */
  fit: number;
}

// What a cell takes off the fit, where a good one adds 1.
const UNREADABLE_COST = 0.25;
const FORBIDDEN_COST = 4;
const PAST_THE_END_COST = 3;
const PLAINLY_FORBIDDEN = -2;
const MIN_FIT = 0.55;
const GOOD_FIT = 0.9;

export function fitsWell(zone: Zone | null): boolean {
  return zone !== null && zone.fit >= zone.cells.length * GOOD_FIT;
}

function fitOf({ probabilities }: Cell, allowed: number[]): number {
  let good = 0;
  for (let index = 0; index < allowed.length; index += 1) good += probabilities[allowed[index]];
  const unreadable = probabilities[UNREADABLE];
  const forbidden = 1 - good - unreadable;
  // Squared, so that mere doubt between 0 and O costs little.
  return 1 - unreadable * (1 + UNREADABLE_COST) - forbidden ** 2 * (1 + FORBIDDEN_COST);
}

function zoneAt(pixels: Pixels, block: Block, format: MrzFormat, first: number): Zone {
  const { columns, rows } = LAYOUTS[format];
  const last = first + columns - 1;
  const cells = ALLOWED[format].map((_, position) =>
    block.cellAt(Math.floor(position / columns), first + (position % columns)),
  );
  let fit = cells.reduce((sum, cell, position) => sum + fitOf(cell, ALLOWED[format][position]), 0);

  for (let line = 0; line < rows; line += 1) {
    for (const column of [first - 1, last + 1]) {
      // A small visa starts as a large one does, so only blank paper past its end tells them apart.
      const mayGoOn = format === 'MRV-B' && !isInView(pixels, block.placeAt(line, column));
      const blank = mayGoOn ? 0 : block.cellAt(line, column).probabilities[UNREADABLE];
      fit -= (1 - blank) * PAST_THE_END_COST;
    }
  }

  const corner = (line: number, column: number, downwards: number): Point => {
    const { centre, down } = block.placeAt(line, column);
    return moved(centre, down, downwards);
  };
  const outline = [
    corner(0, first - 1, -1),
    corner(0, last + 1, -1),
    corner(rows - 1, last + 1, 1),
    corner(rows - 1, first - 1, 1),
  ];
  return { format, cells, outline, fit };
}

/** Each format and first column that the rows could have, those that match their ends first. */
function placings(rows: Row[]): { format: MrzFormat; first: number; mismatch: number }[] {
  const seenFirst = Math.min(...rows.map((row) => endsOf(row).first));
  const seenLast = Math.max(...rows.map((row) => endsOf(row).last));
  return FORMATS.filter((format) => LAYOUTS[format].rows === rows.length)
    .flatMap((format) => {
      const firstByEnd = seenLast - LAYOUTS[format].columns + 1;
      return Array.from({ length: Math.abs(firstByEnd - seenFirst) + 3 }, (_, step) => {
        const first = Math.min(seenFirst, firstByEnd) - 1 + step;
        return {
          format,
          first,
          mismatch: Math.abs(first - seenFirst) + Math.abs(first - firstByEnd),
        };
      });
    })
    .sort((a, b) => a.mismatch - b.mismatch);
}

/** The zone that exactly these rows make. Null if no format fits them. */
export function fitLayout(pixels: Pixels, rows: Row[]): Zone | null {
  const block = blockOf(pixels, rows);
  let best: Zone | null = null;
  let bestMismatch = 0;
  for (const { format, first, mismatch } of placings(rows)) {
    if (fitsWell(best) && mismatch > bestMismatch) break;
    // But for its P or V, a passport or visa whose end is out of view would pass for this card.
    const opening = fitOf(block.cellAt(0, first), ALLOWED[format][0]);
    if (format === 'TD2' && opening < PLAINLY_FORBIDDEN) continue;
    const zone = zoneAt(pixels, block, format, first);
    if (best && best.fit >= zone.fit) continue;
    best = zone;
    bestMismatch = mismatch;
  }
  return best && best.fit >= best.cells.length * MIN_FIT ? best : null;
}
