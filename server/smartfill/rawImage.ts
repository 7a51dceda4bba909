import sharp, { type Channels, type Sharp } from 'sharp';

/** One byte a channel, row by row. */
export interface RawImage {
  data: Uint8Array;
  width: number;
  height: number;
  channels: Channels;
}

export async function toRawImage(image: Sharp): Promise<RawImage> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels: info.channels };
}

export function edit({ data, ...raw }: RawImage): Sharp {
  return sharp(data, { raw });
}
