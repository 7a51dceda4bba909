import { packedPixels, type Pixels } from '@/lib/pixels';

export async function readPixels(uri: string): Promise<Pixels> {
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = image;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('This browser cannot draw off screen');
  context.drawImage(image, 0, 0);
  const { data } = context.getImageData(0, 0, width, height);
  return packedPixels(new Uint8Array(data.buffer), { width, height, channels: 4 });
}
