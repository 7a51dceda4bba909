'worklet';

import type { Pixels } from '@/lib/pixels';
import type { Point } from '@/lib/textLines';

/** Where a character stands. `across` leads to the next one, and `down` spans a digit's height. */
export interface Place {
  centre: Point;
  across: Point;
  down: Point;
}

/** A patch has this many samples to `across` and to `down`, and a margin around them. */
export const SAMPLES_PER_STEP = 12;
export const PATCH_WIDTH = 14;
export const PATCH_HEIGHT = 18;
/** The ink of a sample that is one standard deviation darker than the paper. */
export const INK_UNIT = 16;

// Keeps the grain of blank paper from being stretched into ink.
const GRAIN = 3;

function brightestColour(data: Uint8Array, at: number): number {
  return Math.max(data[at], data[at + 1], data[at + 2]);
}

/**
 * The brightness around a character, row by row. A zone's ink is black, so a pixel counts by its
 * brightest colour, which drops stamps and coloured print.
 */
export function samplePatch(pixels: Pixels, { centre, across, down }: Place): Uint8Array {
  const { data, origin, columnStep, rowStep, isColour } = pixels;
  // Each sample blends four pixels, which lie further apart in large print.
  const reach = Math.max(1, Math.round(Math.hypot(across.x, across.y) / SAMPLES_PER_STEP / 1.5));
  const [toRight, toBelow] = [reach * columnStep, reach * rowStep];
  // Positions are whole 256ths of a pixel, as Hermes and other interpreters are slow at fractions.
  const [maxX, maxY] = [(pixels.width - 1 - reach) * 256, (pixels.height - 1 - reach) * 256];
  const stepX = Math.round((across.x * 256) / SAMPLES_PER_STEP);
  const stepY = Math.round((across.y * 256) / SAMPLES_PER_STEP);
  const left = -(PATCH_WIDTH - 1) / 2 / SAMPLES_PER_STEP;
  const inset = (reach - 1) * 128;

  const patch = new Uint8Array(PATCH_WIDTH * PATCH_HEIGHT);
  for (let row = 0; row < PATCH_HEIGHT; row += 1) {
    const top = (row - (PATCH_HEIGHT - 1) / 2) / SAMPLES_PER_STEP;
    let nextX = Math.round((centre.x + across.x * left + down.x * top) * 256) - inset;
    let nextY = Math.round((centre.y + across.y * left + down.y * top) * 256) - inset;
    for (let index = row * PATCH_WIDTH, end = index + PATCH_WIDTH; index < end; index += 1) {
      let x = nextX < 0 ? 0 : nextX;
      let y = nextY < 0 ? 0 : nextY;
      if (x > maxX) x = maxX;
      if (y > maxY) y = maxY;
      const upper = origin + (x >> 8) * columnStep + (y >> 8) * rowStep;
      const lower = upper + toBelow;
      const upperLeft = isColour ? brightestColour(data, upper) : data[upper];
      const upperRight = isColour ? brightestColour(data, upper + toRight) : data[upper + toRight];
      const lowerLeft = isColour ? brightestColour(data, lower) : data[lower];
      const lowerRight = isColour ? brightestColour(data, lower + toRight) : data[lower + toRight];
      const shareRight = reach > 1 ? 128 : x & 255;
      const shareBelow = reach > 1 ? 128 : y & 255;
      const above = upperLeft * (256 - shareRight) + upperRight * shareRight;
      const below = lowerLeft * (256 - shareRight) + lowerRight * shareRight;
      patch[index] = (above * (256 - shareBelow) + below * shareBelow) >> 16;
      nextX += stepX;
      nextY += stepY;
    }
  }
  return patch;
}

/** How much darker than its paper each sample is, whatever the light and the contrast. */
export function inkOf(patch: Uint8Array): { ink: Int32Array; lightest: number } {
  const count = patch.length;
  let [sum, squares] = [0, 0];
  for (let index = 0; index < count; index += 1) {
    const sample = patch[index];
    sum += sample;
    squares += sample * sample;
  }
  const mean = Math.floor(sum / count);
  const deviation = Math.sqrt(squares * count - sum * sum) / count;

  let [paperSum, paperCount, lightest] = [0, 0, 0];
  for (let index = 0; index < count; index += 1) {
    if (patch[index] < mean) continue;
    paperSum += patch[index];
    paperCount += 1;
    if (patch[index] > lightest) lightest = patch[index];
  }
  const paper = Math.round(paperSum / paperCount);
  const gain = Math.round((INK_UNIT * 256) / (deviation + GRAIN));

  const ink = new Int32Array(count);
  for (let index = 0; index < count; index += 1) {
    if (patch[index] < paper) ink[index] = ((paper - patch[index]) * gain) >> 8;
  }
  return { ink, lightest };
}
