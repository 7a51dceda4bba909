import sharp from 'sharp';

import { LARGEST_IMAGE_MEGAPIXELS } from '@/features/smart-fill/extract';

import { Refusal } from '../refusal';
import { type RawImage, toRawImage } from './rawImage';

export interface Upload {
  side: string;
  bytes: Buffer;
}

// Enough for the narrowest bars of a PDF417 code on a card that fills half the photo.
const LONGEST_SIDE = 2400;
const WIDEST_ASPECT_RATIO = 15;

// Strangers' bytes reach three decoders and no others, and no cache holds on to an image.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((name) => `VipsForeignLoad${name}Buffer`) });
sharp.cache(false);

/** Reads only the header, so a refusal is quick. */
export async function checkImage({ side, bytes }: Upload): Promise<void> {
  if (bytes.length === 0) throw new Refusal(415, `${side}: the file is empty.`);
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => {
      throw new Refusal(415, `${side}: this is not a JPEG, PNG or WebP image.`);
    });
  if (width * height > LARGEST_IMAGE_MEGAPIXELS * 1_000_000) {
    throw new Refusal(413, `${side}: the image is over ${LARGEST_IMAGE_MEGAPIXELS} megapixels.`);
  }
  if (Math.max(width / height, height / width) > WIDEST_ASPECT_RATIO) {
    throw new Refusal(400, `${side}: the image is too narrow to show a card.`);
  }
}

/** Decodes on libuv's threads, turning the image as its EXIF tag says. */
export function decodeImage({ side, bytes }: Upload): Promise<RawImage> {
  const image = sharp(bytes, { autoOrient: true, failOn: 'truncated' })
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
  return toRawImage(image).catch(() => {
    throw new Refusal(415, `${side}: the image is damaged or incomplete.`);
  });
}
