import type { Services } from '@/lib/services';

import { MAX_PHOTO_SIDE, readImage } from '../mrz/readImage';
import type { ImageReading } from '../mrz/readZone';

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
