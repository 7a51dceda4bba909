import { crc32 } from '@exodus/bytes/crc.js';
import { asciiToBytes, concatBytes, hexToBytes, numberToBytesBE } from '@noble/curves/utils.js';
import { zlibSync } from 'fflate';

/** Rows of 8-bit samples: one a pixel for grey, or three for red, green and blue. */
export interface Bitmap {
  width: number;
  height: number;
  channels: number;
  samples: Uint8Array;
}

const SIGNATURE = hexToBytes('89504E470D0A1A0A');
const BIT_DEPTH = 8;
const COLOUR_TYPE = { grey: 0, rgb: 2 };

function chunk(type: string, ...parts: Uint8Array[]): Uint8Array {
  const body = concatBytes(asciiToBytes(type), ...parts);
  const length = numberToBytesBE(body.length - type.length, 4);
  return concatBytes(length, body, numberToBytesBE(crc32(body), 4));
}

export function encodePng({ width, height, channels, samples }: Bitmap): Uint8Array {
  // Each row starts with its filter, and zero is none.
  const rowLength = width * channels;
  const rows = new Uint8Array((rowLength + 1) * height);
  for (let row = 0; row < height; row += 1) {
    rows.set(samples.subarray(row * rowLength, (row + 1) * rowLength), row * (rowLength + 1) + 1);
  }

  const colourType = channels === 1 ? COLOUR_TYPE.grey : COLOUR_TYPE.rgb;
  const format = Uint8Array.of(BIT_DEPTH, colourType, 0, 0, 0);
  return concatBytes(
    SIGNATURE,
    chunk('IHDR', numberToBytesBE(width, 4), numberToBytesBE(height, 4), format),
    // Photographs gain little from harder compression, and Hermes is slow at it.
    chunk('IDAT', zlibSync(rows, { level: 1 })),
    chunk('IEND'),
  );
}
