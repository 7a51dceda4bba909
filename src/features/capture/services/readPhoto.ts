import type { Services } from '@/lib/services';

import { MAX_PHOTO_SIDE, type ImageReading, readImage } from '../mrz/readImage';

/** Reads a plain photo's zone. It leaves the file at `uri`, and no other, behind. */
export async function readPhoto(
  { photos, tempFiles, clock }: Pick<Services, 'photos' | 'tempFiles' | 'clock'>,
  uri: string,
): Promise<ImageReading | null> {
  const copy = await photos.edit(uri, { maxSide: MAX_PHOTO_SIDE });
  try {
    return readImage(await photos.readPixels(copy.uri), clock.today());
  } finally {
    await tempFiles.remove(copy.uri);
  }
}
