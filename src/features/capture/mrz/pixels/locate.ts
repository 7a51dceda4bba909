'worklet';

import type { Pixels } from '@/lib/pixels';
import type { Point } from '@/lib/textLines';

import { moved } from './geometry';
import { PATCH_HEIGHT, PATCH_WIDTH, type Place, samplePatch, SAMPLES_PER_STEP } from './patch';

export interface Sighting {
  centre: Point;
  /** How far it is from where it was expected, in characters. */
  miss: number;
  /** As a share of the expected height. */
  height: number;
  contrast: number;
}

const [COLUMNS, ROWS, STEP] = [PATCH_WIDTH, PATCH_HEIGHT, SAMPLES_PER_STEP];
const SIDE_MARGIN = (COLUMNS - STEP) / 2;
const TOP_MARGIN = (ROWS - STEP) / 2;
const MIN_HEIGHT = 0.5;

/** Ink and gaps take turns once a character, so the phase of that wave is the character's middle. */
function middleAcross(darkestByColumn: Uint8Array): number {
  let [sines, cosines] = [0, 0];
  for (let column = 0; column < STEP; column += 1) {
    const angle = ((column + 0.5) / STEP - 0.5) * 2 * Math.PI;
    sines -= darkestByColumn[column] * Math.sin(angle);
    cosines -= darkestByColumn[column] * Math.cos(angle);
  }
  return Math.atan2(sines, cosines) / (2 * Math.PI);
}

/** The true middle of the character at about this place, whichever it is. Null if there is none. */
export function locate(pixels: Pixels, place: Place, minContrast: number): Sighting | null {
  const patch = samplePatch(pixels, place);
  const darkestByRow = new Uint8Array(ROWS).fill(255);
  const darkestByColumn = new Uint8Array(STEP).fill(255);
  let [ink, paper] = [255, 0];
  for (let row = 0; row < ROWS; row += 1) {
    const isInMargin = row < TOP_MARGIN || row >= ROWS - TOP_MARGIN;
    const rowStart = row * COLUMNS + SIDE_MARGIN;
    for (let column = 0; column < STEP; column += 1) {
      const value = patch[rowStart + column];
      if (value < darkestByRow[row]) darkestByRow[row] = value;
      if (!isInMargin && value < darkestByColumn[column]) darkestByColumn[column] = value;
    }
    if (!isInMargin) ink = Math.min(ink, darkestByRow[row]);
    paper = Math.max(paper, darkestByRow[row]);
  }
  const contrast = paper - ink;
  if (contrast < minContrast) return null;

  let [inkedRows, moment] = [0, 0];
  for (let row = 0; row < ROWS; row += 1) {
    // A row at half the contrast counts half, as that is where a blurred edge lies.
    const share = Math.min(1, Math.max(0, ((paper - darkestByRow[row]) / contrast - 0.3) / 0.4));
    inkedRows += share;
    moment += share * (row - (ROWS - 1) / 2);
  }
  const height = inkedRows / STEP;
  if (height < MIN_HEIGHT) return null;

  const across = middleAcross(darkestByColumn);
  const down = moment / inkedRows / STEP;
  const centre = moved(moved(place.centre, place.across, across), place.down, down);
  return { centre, miss: Math.hypot(across, down), height, contrast };
}
