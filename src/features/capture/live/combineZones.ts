import type { Cell } from '../mrz/pixels/classify';
import type { Zone } from '../mrz/pixels/fitLayout';
import { UNREADABLE } from '../mrz/pixels/network';

const PLAIN = 0.9;
// Even twins' passports differ in more: a first name, and a number with its check digits.
const MOST_MISREAD_CELLS = 2;

/** The character that the cell plainly shows, or -1. */
function plainAnswer({ probabilities }: Cell): number {
  return probabilities.subarray(0, UNREADABLE).findIndex((share) => share > PLAIN);
}

export function showOneDocument(one: Zone, other: Zone): boolean {
  if (one.format !== other.format) return false;
  const conflicts = one.cells.filter((cell, position) => {
    const answers = [plainAnswer(cell), plainAnswer(other.cells[position])];
    return !answers.includes(-1) && answers[0] !== answers[1];
  });
  return conflicts.length <= MOST_MISREAD_CELLS;
}

/** Glare moves with the hand, so a cell counts for less in the frames where it is hidden. */
function combineCells(cells: Cell[]): Cell {
  const weights = cells.map(({ probabilities }) => (1.01 - probabilities[UNREADABLE]) ** 3);
  const total = weights.reduce((sum, weight) => sum + weight);
  const probabilities = new Float32Array(cells[0].probabilities.length);
  cells.forEach((cell, frame) => {
    for (let answer = 0; answer < probabilities.length; answer += 1) {
      probabilities[answer] += (cell.probabilities[answer] * weights[frame]) / total;
    }
  });
  return { probabilities, lightest: Math.min(...cells.map(({ lightest }) => lightest)) };
}

/** The average of several frames of one document, the latest first. */
export function combineZones(zones: Zone[]): Zone {
  const cells = zones[0].cells.map((_, position) =>
    combineCells(zones.map((zone) => zone.cells[position])),
  );
  return { ...zones[0], cells };
}
