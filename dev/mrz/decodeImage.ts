import sharp from 'sharp';

import { MAX_PHOTO_SIDE } from '@/features/capture/headless';
import { packedPixels, type Pixels } from '@/lib/pixels';

/** A file's pixels, upright and at the size that Import photo reads. */
export async function decodeImage(file: string | Uint8Array): Promise<Pixels> {
  // A phone also shows a photo that has a flaw or has lost its end.
  const { data, info } = await sharp(file, { failOn: 'none' })
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return packedPixels(data, info);
}
