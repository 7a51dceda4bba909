import type { Services } from '../services';

// Enough to read the small print on a passport page, at a few hundred kilobytes.
const STORED_PHOTO_SIDE = 2000;

/** Stores a plain photo without its metadata, removes the plain one, and gives the sealed name. */
export async function sealPhoto(
  { photos, tempFiles, files }: Pick<Services, 'photos' | 'tempFiles' | 'files'>,
  uri: string,
  rotate: number = 0,
): Promise<string> {
  const plainFiles = [uri];
  try {
    const copy = await photos.edit(uri, { rotate, maxSide: STORED_PHOTO_SIDE });
    plainFiles.push(copy.uri);
    return await files.save(await tempFiles.read(copy.uri));
  } finally {
    await Promise.all(plainFiles.map((plainFile) => tempFiles.remove(plainFile)));
  }
}
