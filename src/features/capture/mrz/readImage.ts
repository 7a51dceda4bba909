import type { IsoDate } from '@/lib/dates';
import type { Pixels } from '@/lib/pixels';

import { DARKNESS, findZone, type Search } from './pixels/findZone';
import { type ImageReading, readZone } from './readZone';

/** Scale a larger photo down to this side first. More pixels take longer and read no better. */
export const MAX_PHOTO_SIDE = 2000;

const FIRST_SEARCHED_SIDE = 800;
const LARGEST_SIDE_SEARCHED_AGAIN = 1400;

/** From coarse to fine, as most zones are large and a coarse search is quick. */
function searchesFor({ width, height }: Pixels): Search[] {
  const side = Math.max(width, height);
  const coarsest = Math.ceil(side / FIRST_SEARCHED_SIDE);
  const steps = [...new Set([coarsest, Math.ceil(coarsest / 2), Math.ceil(coarsest / 4)])];
  const quickSteps = steps.filter((step) => side / step <= LARGEST_SIDE_SEARCHED_AGAIN);
  return [
    ...steps.map((step) => ({ step, darkness: DARKNESS.usual })),
    ...quickSteps.map((step) => ({ step, darkness: DARKNESS.blurred })),
    ...quickSteps.map((step) => ({ step, darkness: DARKNESS.faint })),
  ];
}

/** Reads the machine-readable zone of a still image, at any angle. Null if it shows none. */
export function readImage(pixels: Pixels, today: IsoDate): ImageReading | null {
  const zone = findZone(pixels, searchesFor(pixels));
  return zone && readZone(zone, today);
}
