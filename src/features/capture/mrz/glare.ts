import type { Cell } from './pixels/classify';
import type { Zone } from './pixels/fitLayout';
import { quantile } from './pixels/geometry';

const NEARLY_WHITE = 220;
const LEAST_ABOVE_PAPER = 8;
const SOFTENING = 0.7;

/** The cells whose paper is nearly white, when the rest of the zone's is not. */
export function cellsInGlare({ cells }: Zone): Cell[] {
  const papers = cells.map(({ paper }) => paper);
  const limit = Math.max(NEARLY_WHITE, quantile(papers, 0.4) + LEAST_ABOVE_PAPER);
  return cells.filter(({ paper }) => paper >= limit);
}

function lessSure(cell: Cell): Cell {
  const softened = cell.probabilities.map((share) => share ** SOFTENING);
  const total = softened.reduce((sum, share) => sum + share);
  return { ...cell, probabilities: softened.map((share) => share / total) };
}

/** Glare can wipe out one stroke and leave a good J of a U, so cells in or beside it are trusted less. */
export function withGlareDoubted(zone: Zone): Zone {
  const inGlare = new Set(cellsInGlare(zone));
  const cells = zone.cells.map((cell, position, all) =>
    [-1, 0, 1].some((step) => inGlare.has(all[position + step])) ? lessSure(cell) : cell,
  );
  return { ...zone, cells };
}
