'worklet';

import type { Pixels } from '@/lib/pixels';

import { moved } from './geometry';
import { ANSWERS, type Layer, runNetwork, toProbabilities, UNREADABLE } from './network';
import { INK_UNIT, inkOf, type Place, samplePatch } from './patch';
import storedLayers from './weights.json';

export interface Cell {
  /** Of each of CHARACTERS, and last of UNREADABLE. */
  probabilities: Float32Array;
  /** The brightness of its lightest spot. */
  lightest: number;
}

function decode(base64: string): Int16Array {
  return new Int16Array(Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)).buffer);
}

const LAYERS: Layer[] = storedLayers.map(({ weights, biases }) => ({
  weights: decode(weights),
  biases: Int32Array.from(decode(biases), (bias) => bias * INK_UNIT),
}));

/** Whether a character at this place would lie wholly inside the image. */
export function isInView({ width, height }: Pixels, { centre, across, down }: Place): boolean {
  return [-0.36, 0.36].every((sideways) =>
    [-0.43, 0.43].every((downwards) => {
      const { x, y } = moved(moved(centre, across, sideways), down, downwards);
      return x > -1 && y > -1 && x < width && y < height;
    }),
  );
}

/** What the network makes of the character at this place. */
export function classify(pixels: Pixels, place: Place): Cell {
  const { ink, lightest } = inkOf(samplePatch(pixels, place));
  const probabilities = toProbabilities(runNetwork(LAYERS, ink), INK_UNIT);
  if (isInView(pixels, place)) return { probabilities, lightest };

  // An E that the edge of the image cuts is a perfect F.
  for (let answer = 0; answer < ANSWERS; answer += 1) probabilities[answer] /= 4;
  probabilities[UNREADABLE] += 3 / 4;
  return { probabilities, lightest };
}
