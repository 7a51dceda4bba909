import type { IsoDate } from '@/lib/dates';
import type { Pixels } from '@/lib/pixels';

import type { MrzReading } from './parseMrz';
import { findZone, type Search } from './pixels/findZone';
import type { Point } from './pixels/geometry';
import { readZone } from './readZone';

export interface ImageReading {
  reading: MrzReading;
  /** The zone's corners, clockwise from the first character's. */
  outline: Point[];
  /** Degrees clockwise that turn the image upright: 0, 90, 180 or 270. */
  rotation: number;
}

/** Scale a larger photo down to this side first. More pixels take longer and read no better. */
export const MAX_PHOTO_SIDE = 2000;

const FIRST_SEARCH_SIDE = 800;
const DARKNESSES = [0.45, 0.62, 0.3];

/** From coarse to fine, as most zones are large and a coarse search is quick. */
export function searchesFor({ width, height }: Pixels): Search[] {
  const coarsest = Math.ceil(Math.max(width, height) / FIRST_SEARCH_SIDE);
  const steps = [...new Set([coarsest, Math.ceil(coarsest / 2), Math.ceil(coarsest / 4)])];
  return DARKNESSES.flatMap((darkness) => steps.map((step) => ({ step, darkness, margin: 0 })));
}

export function rotationOf([start, end]: Point[]): number {
  const quarterTurns = Math.round(Math.atan2(end.y - start.y, end.x - start.x) / (Math.PI / 2));
  return ((4 - quarterTurns) % 4) * 90;
}

/** Reads the machine-readable zone of a still image, at any angle. Null if it shows none. */
export function readImage(pixels: Pixels, today: IsoDate): ImageReading | null {
  const zone = findZone(pixels, searchesFor(pixels));
  const read = zone && readZone(zone, today);
  return (
    read && { reading: read.reading, outline: zone.outline, rotation: rotationOf(zone.outline) }
  );
}
