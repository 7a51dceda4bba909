import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Photos } from '../services/photos';

const JPEG_QUALITY = 0.85;

export const phonePhotos: Photos = {
  async pick() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0].uri ?? null;
  },

  async edit(uri, { rotate, crop, width, maxSide = Infinity }) {
    const context = ImageManipulator.manipulate(uri);
    if (rotate) context.rotate(rotate);
    if (crop) {
      context.crop({
        originX: crop.left,
        originY: crop.top,
        width: crop.width,
        height: crop.height,
      });
    }
    if (width) context.resize({ width });

    let image = await context.renderAsync();
    try {
      if (Math.max(image.width, image.height) > maxSide) {
        context.resize(image.width > image.height ? { width: maxSide } : { height: maxSide });
        const larger = image;
        image = await context.renderAsync();
        larger.release();
      }
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      // A decoded photo takes tens of megabytes that the garbage collector does not see.
      image.release();
      context.release();
    }
  },
};
