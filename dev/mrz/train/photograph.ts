import sharp, { type Kernel } from 'sharp';

import { inkOf, samplePatch } from '@/features/capture/mrz/pixels/patch';
import { packedPixels, type Pixels } from '@/lib/pixels';

import type { Random } from '../random';
import { CELLS, HEIGHT, WIDTH } from './printLine';

const KERNEL_SIDE = 9;

/** A lens out of focus and, at times, a hand that moves. */
function blurKernel(pitch: number, random: Random): Kernel {
  const focus =
    pitch * (random.chance(0.55) ? random.between(0.01, 0.05) : random.between(0.04, 0.15));
  const shake = focus + (random.chance(0.25) ? pitch * random.between(0, 0.09) : 0);
  const angle = random.between(0, Math.PI);
  const kernel = Array.from({ length: KERNEL_SIDE ** 2 }, (_, index) => {
    const x = (index % KERNEL_SIDE) - (KERNEL_SIDE - 1) / 2;
    const y = Math.floor(index / KERNEL_SIDE) - (KERNEL_SIDE - 1) / 2;
    const along = (x * Math.cos(angle) + y * Math.sin(angle)) / shake;
    const aside = (y * Math.cos(angle) - x * Math.sin(angle)) / focus;
    return Math.exp(-(along ** 2 + aside ** 2) / 2);
  });
  return {
    width: KERNEL_SIDE,
    height: KERNEL_SIDE,
    kernel: kernel.map((share) => Math.round(share * 1000)),
  };
}

/** A printed line as a camera gives it: small, blurred, dim, grainy and compressed. */
export async function photograph(page: Float32Array, random: Random): Promise<Pixels> {
  const pitch = Math.exp(random.between(Math.log(6), Math.log(22)));
  const size = {
    width: Math.round(pitch * CELLS),
    height: Math.round(pitch * 2),
    channels: 1 as const,
  };
  const contrast = random.between(35, 230);
  const black = random.between(0, 255 - contrast);
  const grain = random.between(0, 1) ** 2 * (3 + contrast * 0.06);

  const lit = new Uint8ClampedArray(page.map((tone) => black + tone * contrast));
  const blurred = await sharp(lit, { raw: { width: WIDTH, height: HEIGHT, channels: 1 } })
    .resize(size.width, size.height, {
      fit: 'fill',
      kernel: random.pick(['lanczos3', 'lanczos3', 'cubic', 'linear', 'nearest'] as const),
    })
    .convolve(blurKernel(pitch, random))
    .toColourspace('b-w')
    .raw()
    .toBuffer();
  const grainy = new Uint8ClampedArray(blurred).map((value) => value + random.spread(grain));
  const file = await sharp(grainy, { raw: size })
    .toColourspace('b-w')
    .jpeg({ quality: 30 + random.below(66) })
    .toBuffer();
  return packedPixels(await sharp(file).toColourspace('b-w').raw().toBuffer(), size);
}

/** The ink at one cell, taken a little off its place, as the reader will. */
export function inkAt(photo: Pixels, cell: number, random: Random): Int32Array {
  const [pitch, height] = [photo.width / CELLS, photo.height / 2];
  const place = {
    centre: {
      x: (cell + 0.5 + random.spread(0.06)) * pitch - 0.5,
      y: (1 + random.spread(0.055)) * height - 0.5,
    },
    across: { x: pitch * (1 + random.spread(0.025)), y: pitch * random.spread(0.02) },
    down: { x: pitch * random.spread(0.07), y: height * (1 + random.spread(0.06)) },
  };
  return inkOf(samplePatch(photo, place)).ink;
}
