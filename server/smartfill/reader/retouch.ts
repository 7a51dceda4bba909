import sharp, { type Sharp } from 'sharp';

import { toGreyImage, type GreyImage } from '../images';
import { measureTilt } from './tilt';

const TILT_SIDE = 600;
// At this size, a median over this many pixels wipes out the largest letters of a card.
const PAPER_SIDE = 400;
const PAPER_WINDOW = 21;
const WHITE = 255;
// Or Tesseract's threshold, set by the bold values, would wipe out the faint labels over them.
const INK_GAIN = 2;

export function open({ pixels, width, height }: GreyImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export function scale(image: Sharp, longestSide: number): Sharp {
  return image.resize(longestSide, longestSide, { fit: 'inside' });
}

export function toPng(image: Sharp): Promise<Buffer> {
  return image.toColourspace('b-w').png({ compressionLevel: 0 }).toBuffer();
}

export async function straighten(image: GreyImage): Promise<GreyImage> {
  const tilt = measureTilt(await toGreyImage(scale(open(image), TILT_SIDE)));
  return toGreyImage(open(image).rotate(-tilt, { background: 'white' }));
}

/**
 * Dark wherever the image differs from the paper around it. Shadows and the table go white, and a
 * light title on a dark band reads like any other text.
 */
export async function liftInk(image: GreyImage): Promise<GreyImage> {
  const small = await toGreyImage(scale(open(image), PAPER_SIDE).median(PAPER_WINDOW));
  const paper = await toGreyImage(open(small).resize(image.width, image.height, { fit: 'fill' }));
  const pixels = image.pixels.map((pixel, at) =>
    Math.max(0, WHITE - INK_GAIN * Math.abs(pixel - paper.pixels[at])),
  );
  return { ...image, pixels };
}
