import type { Services } from '@/lib/services';
import { UserError } from '@/shared/errors';

import { strings } from '../strings';

const ONE_PIXEL = { left: 0, top: 0, width: 1, height: 1 };

/** Opens the photo picker, and refuses a file that does not open as an image. Null on cancel. */
export async function choosePhoto({ photos, tempFiles }: Services): Promise<string | null> {
  const uri = await photos.pick();
  if (uri === null) return null;

  const sample = await photos.edit(uri, { crop: ONE_PIXEL }).catch(async (cause: unknown) => {
    await tempFiles.remove(uri);
    throw new UserError(strings.notAPhoto, { cause });
  });
  await tempFiles.remove(sample.uri);
  return uri;
}
