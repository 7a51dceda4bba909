import type { Services } from '../services';

// Enough to read the small print on a passport page, at a few hundred kilobytes.
const STORED_PHOTO_SIDE = 2000;
// A scrolling screenshot would be too narrow to read. Older Android phones draw no longer side.
const LONG_PICTURE = { fromRatio: 2.5, maxSide: 4096 };

/** Stores a plain photo without its metadata, removes the plain one, and gives the sealed name. */
export async function sealPhoto(
  { photos, tempFiles, files }: Pick<Services, 'photos' | 'tempFiles' | 'files'>,
  uri: string,
  rotate: number = 0,
): Promise<string> {
  const plainFiles = [uri];
  try {
    let copy = await photos.edit(uri, { rotate, maxSide: STORED_PHOTO_SIDE });
    plainFiles.push(copy.uri);
    if (copy.height > copy.width * LONG_PICTURE.fromRatio) {
      copy = await photos.edit(uri, { rotate, maxSide: LONG_PICTURE.maxSide });
      plainFiles.push(copy.uri);
    }
    return await files.save(await tempFiles.read(copy.uri));
  } finally {
    await Promise.all(plainFiles.map((plainFile) => tempFiles.remove(plainFile)));
  }
}
