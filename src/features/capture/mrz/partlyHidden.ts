import { LAYOUTS } from '@/lib/mrzFormats';

import type { Cell } from './pixels/classify';
import type { Zone } from './pixels/fitLayout';
import { quantile } from './pixels/geometry';
import { CHARACTERS, UNREADABLE } from './pixels/network';

const WHITE = 255;
// Glare begins this far along the way from the paper's brightness to white.
const SHARE_OF_WAY_TO_WHITE = 0.5;
const LEAST_ABOVE_PAPER = 8;
/** What each letter may have been before it lost a stroke. */
const FULLER_LETTERS = { C: 'GO', F: 'EP', J: 'U', L: 'E', P: 'BR' };
const SHARE_FOR_FULLER = 0.2;
const COVERED = 0.5;

/** The cells with a spot that is far lighter than the rest of the zone's paper. */
export function cellsInGlare({ cells }: Zone): Cell[] {
  const lights = cells.map(({ lightest }) => lightest);
  const paper = quantile(lights, 0.4);
  const limit = paper + Math.max(LEAST_ABOVE_PAPER, (WHITE - paper) * SHARE_OF_WAY_TO_WHITE);
  return cells.filter(({ lightest }) => lightest >= limit);
}

/** The cells above a covered one, whose foot the same fingertip may reach. */
export function cellsAboveCover({ format, cells }: Zone): Cell[] {
  const { columns } = LAYOUTS[format];
  return cells
    .slice(0, -columns)
    .filter((_, position) => cells[position + columns].probabilities[UNREADABLE] > COVERED);
}

/** One hidden stroke leaves a perfect F of an E, so the E stays a rival. */
export function doubtedForLostStroke(cell: Cell): Cell {
  // Also, the least sign of damage counts for more.
  const hidden = Math.sqrt(cell.probabilities[UNREADABLE]);
  const probabilities = cell.probabilities.map((share) => share / (1 + hidden));
  probabilities[UNREADABLE] = hidden;
  for (const [letter, fullerLetters] of Object.entries(FULLER_LETTERS)) {
    const share = cell.probabilities[CHARACTERS.indexOf(letter)] * SHARE_FOR_FULLER;
    for (const fuller of fullerLetters) probabilities[CHARACTERS.indexOf(fuller)] += share;
  }
  return { ...cell, probabilities };
}
