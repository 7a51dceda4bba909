'worklet';

import type { Box } from './services/photos';

/** A view of an image's bytes. Cropping or turning it copies nothing. */
export interface Pixels {
  data: Uint8Array;
  width: number;
  height: number;
  /** Where the top left pixel starts in `data`. */
  origin: number;
  /** Bytes from a pixel to the one on its right. */
  columnStep: number;
  /** Bytes from a pixel to the one below it. */
  rowStep: number;
  /** A pixel starts with three colours, in any order. Otherwise it is one grey byte. */
  isColour: boolean;
}

/** Rows without gaps, of grey (1 channel), RGB (3) or RGBA (4) pixels. */
export function packedPixels(
  data: Uint8Array,
  { width, height, channels }: { width: number; height: number; channels: number },
): Pixels {
  const rowStep = width * channels;
  return { data, width, height, origin: 0, columnStep: channels, rowStep, isColour: channels > 2 };
}

/** The box is in whole pixels, and inside the image. */
export function cropped(pixels: Pixels, { left, top, width, height }: Box): Pixels {
  const origin = pixels.origin + left * pixels.columnStep + top * pixels.rowStep;
  return { ...pixels, width, height, origin };
}

export function turnedClockwise(pixels: Pixels, quarterTurns: number): Pixels {
  let turned = pixels;
  for (let turn = 0; turn < quarterTurns; turn += 1) {
    const { width, height, origin, columnStep, rowStep } = turned;
    turned = {
      ...turned,
      width: height,
      height: width,
      origin: origin + (height - 1) * rowStep,
      columnStep: -rowStep,
      rowStep: columnStep,
    };
  }
  return turned;
}
