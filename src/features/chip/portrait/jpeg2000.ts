import type { Bitmap } from './png';
import { ChipDataError, UnsupportedError } from '../ber/errors';

/** The markers SOC and SIZ, which open a codestream. */
export const CODESTREAM_START = [0xff, 0x4f, 0xff, 0x51];

// A few bytes can claim a huge image. Portraits are about 500 by 600.
const MAX_PIXELS = 2_000_000;
const OPENJPEG_SYCC = 3;
/** Offsets from the codestream's start (ITU-T T.800 §A.5.1). */
const SIZ = { right: 8, bottom: 12, left: 16, top: 20, channelCount: 40, channels: 42 };
/** Unsigned 8-bit samples, with one for every pixel across and down. */
const PLAIN_CHANNEL = [7, 1, 1];

export function hasBytesAt(bytes: Uint8Array, offset: number, expected: number[]): boolean {
  return expected.every((byte, index) => bytes[offset + index] === byte);
}

// The decoder gives wrong pixels and no error for other layouts, so they are refused first.
function readLayout(image: Uint8Array): Omit<Bitmap, 'samples'> {
  const start = image.findIndex((_, offset) => hasBytesAt(image, offset, CODESTREAM_START));
  if (start < 0 || start + SIZ.channels > image.length) {
    throw new ChipDataError('The JPEG 2000 image has no codestream.');
  }

  const view = new DataView(image.buffer, image.byteOffset + start, SIZ.channels);
  const width = view.getUint32(SIZ.right) - view.getUint32(SIZ.left);
  const height = view.getUint32(SIZ.bottom) - view.getUint32(SIZ.top);
  if (width < 1 || height < 1 || width * height > MAX_PIXELS) {
    throw new UnsupportedError(`A portrait of ${width} by ${height} pixels is not supported.`);
  }

  const channels = view.getUint16(SIZ.channelCount);
  const plainChannels = Array.from({ length: channels }, () => PLAIN_CHANNEL).flat();
  if (![1, 3].includes(channels) || !hasBytesAt(image, start + SIZ.channels, plainChannels)) {
    throw new UnsupportedError('The portrait is neither 8-bit grey nor 24-bit colour.');
  }
  return { width, height, channels };
}

function yccToRgb(samples: Uint8ClampedArray): void {
  for (let index = 0; index < samples.length; index += 3) {
    const luma = samples[index];
    const blue = samples[index + 1] - 128;
    const red = samples[index + 2] - 128;
    samples[index] = luma + 1.402 * red;
    samples[index + 1] = luma - 0.344136 * blue - 0.714136 * red;
    samples[index + 2] = luma + 1.772 * blue;
  }
}

function discardLog(): void {}

/** Decodes a JP2 file or a bare codestream. */
export async function decodeJpeg2000(image: Uint8Array): Promise<Bitmap> {
  const { width, height, channels } = readLayout(image);
  const { default: createOpenJpeg } = await import('@cornerstonejs/codec-openjpeg/decode');
  // Not kept between portraits, so that its 50 MB heap is freed.
  const openJpeg = await createOpenJpeg({ print: discardLog, printErr: discardLog });

  const decoder = new openJpeg.J2KDecoder();
  decoder.getEncodedBuffer(image.length).set(image);
  decoder.decode();
  const samples = new Uint8ClampedArray(decoder.getDecodedBuffer());
  if (samples.length !== width * height * channels) {
    throw new ChipDataError('The JPEG 2000 image is damaged.');
  }
  if (channels === 3 && decoder.getColorSpace() === OPENJPEG_SYCC) yccToRgb(samples);
  return { width, height, channels, samples: new Uint8Array(samples.buffer) };
}
