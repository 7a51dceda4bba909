import { Images } from 'react-native-nitro-image';

import { packedPixels, type Pixels } from '@/lib/pixels';

export async function readPixels(uri: string): Promise<Pixels> {
  const image = await Images.loadFromFileAsync(decodeURI(uri.replace('file://', '')));
  try {
    const { buffer, width, height, pixelFormat } = await image.toRawPixelDataAsync();
    const pixels = packedPixels(new Uint8Array(buffer), { width, height, channels: 4 });
    // Both platforms give four bytes a pixel. The one that is no colour may come first.
    return { ...pixels, origin: /^[AX]/.test(pixelFormat) ? 1 : 0 };
  } finally {
    image.dispose();
  }
}
