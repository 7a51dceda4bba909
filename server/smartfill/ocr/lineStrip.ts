import type { Image } from 'paddleocr';

import { distanceBetween, type Point } from '@/lib/textLines';

const HEIGHT = 48;
// The model misreads a lone letter without some room after it.
const NARROWEST = 96;
const WIDEST = 2400;
// In line heights. Such lines are mostly a card's labels, which cost the most time and need the
// least care. Longer ones are sentences, whose close letters are lost if they are squeezed.
const LABEL_LENGTHS = { shortest: 10, longest: 18 };
const LABEL_STRETCH = 0.9;
const CHANNELS = 3;
const MID_GREY = 127.5;

export interface Strip {
  /** A plane each of blue, green and red, from -1 to 1. */
  values: Float32Array;
  shape: number[];
}

/** The model makes other mistakes on another cut of the same line. */
export interface Cut {
  stretch: number;
  /** Above and below, in line heights. */
  margin: number;
}

/** In line heights. The time to read a line grows with it. */
export function lengthOf([topLeft, topRight, , bottomLeft]: Point[]): number {
  return distanceBetween(topLeft, topRight) / distanceBetween(topLeft, bottomLeft);
}

/** Cuts a line out of an RGB image, level and at the height that the recognition model takes. */
export function lineStrip(image: Image, corners: Point[], { stretch, margin }: Cut): Strip {
  const [origin, topRight, , bottomLeft] = corners;
  const aspect = lengthOf(corners);
  const isLikeLabel = aspect > LABEL_LENGTHS.shortest && aspect < LABEL_LENGTHS.longest;
  const length = aspect * (isLikeLabel ? LABEL_STRETCH : stretch);
  const columns = Math.min(WIDEST, Math.ceil((HEIGHT * length) / (1 + 2 * margin)));
  const width = Math.max(NARROWEST, columns);
  const values = new Float32Array(CHANNELS * HEIGHT * width);

  for (let row = 0; row < HEIGHT; row += 1) {
    const down = ((row + 0.5) / HEIGHT) * (1 + 2 * margin) - margin;
    for (let column = 0; column < columns; column += 1) {
      const along = (column + 0.5) / columns;
      const x = origin.x + (topRight.x - origin.x) * along + (bottomLeft.x - origin.x) * down;
      const y = origin.y + (topRight.y - origin.y) * along + (bottomLeft.y - origin.y) * down;
      for (let plane = 0; plane < CHANNELS; plane += 1) {
        const level = sample(image, x, y, CHANNELS - 1 - plane);
        values[(plane * HEIGHT + row) * width + column] = level / MID_GREY - 1;
      }
    }
  }
  return { values, shape: [1, CHANNELS, HEIGHT, width] };
}

/** One channel's level at a point, blended from the four pixels around it. */
function sample({ data, width, height }: Image, x: number, y: number, channel: number): number {
  const left = Math.max(0, Math.min(width - 2, Math.floor(x)));
  const top = Math.max(0, Math.min(height - 2, Math.floor(y)));
  const above = (top * width + left) * CHANNELS + channel;
  const below = above + width * CHANNELS;
  const across = x - Math.floor(x);
  const upper = data[above] + (data[above + CHANNELS] - data[above]) * across;
  const lower = data[below] + (data[below + CHANNELS] - data[below]) * across;
  return upper + (lower - upper) * (y - Math.floor(y));
}
