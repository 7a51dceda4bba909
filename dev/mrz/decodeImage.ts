import sharp from 'sharp';

import { MAX_PHOTO_SIDE } from '@/features/capture/headless';
import { packedPixels, type Pixels } from '@/lib/pixels';

/** A file's pixels, upright and at the size that Import photo reads. */
export async function decodeImage(file: string | Uint8Array): Promise<Pixels> {
  const { data, info } = await sharp(file)
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return packedPixels(data, info);
}
