import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { UserError } from '@/lib/errors';
import type { Box, PhotoEdits, Photos } from '@/lib/services/photos';

const JPEG_QUALITY = 0.85;
const UNREADABLE = 'That file can’t be opened as a photo. It may be damaged or too large.';

async function withImage<Result>(
  context: ImageManipulatorContext,
  work: (image: ImageRef) => Result | Promise<Result>,
): Promise<Result> {
  const image = await context.renderAsync();
  try {
    return await work(image);
  } finally {
    // A decoded photo takes tens of megabytes that the garbage collector does not see.
    image.release();
  }
}

function measure(context: ImageManipulatorContext): Promise<{ width: number; height: number }> {
  return withImage(context, ({ width, height }) => ({ width, height }));
}

/** Android refuses a box that juts out by a pixel, and iOS can lose a pixel when it rotates. */
async function cropWithin(context: ImageManipulatorContext, box: Box): Promise<void> {
  const { width, height } = await measure(context);
  const originX = Math.max(0, Math.round(box.left));
  const originY = Math.max(0, Math.round(box.top));
  context.crop({
    originX,
    originY,
    width: Math.min(width, Math.round(box.left + box.width)) - originX,
    height: Math.min(height, Math.round(box.top + box.height)) - originY,
  });
}

async function applyEdits(
  context: ImageManipulatorContext,
  { rotate, crop, width, maxSide = Infinity }: PhotoEdits,
): Promise<void> {
  if (rotate) context.rotate(rotate);
  if (crop) await cropWithin(context, crop);
  if (width) context.resize({ width });

  const size = await measure(context);
  if (Math.max(size.width, size.height) > maxSide) {
    context.resize(size.width > size.height ? { width: maxSide } : { height: maxSide });
  }
}

export const phonePhotos: Omit<Photos, 'readPixels'> = {
  async pick() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0].uri ?? null;
  },

  async edit(uri, edits) {
    // Both platforms turn the photo upright, by its EXIF tag, as they decode it.
    const context = ImageManipulator.manipulate(uri);
    try {
      await measure(context).catch((cause: unknown) => {
        throw new UserError(UNREADABLE, { cause });
      });
      await applyEdits(context, edits);
      return await withImage(context, (image) =>
        image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
      );
    } finally {
      context.release();
    }
  },
};
