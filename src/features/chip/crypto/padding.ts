import { ChipDataError } from '../ber/errors';

const PADDING_MARK = 0x80;

/** ISO/IEC 9797-1 padding method 2: one set bit, then zeros to the end of the block. */
export function pad(data: Uint8Array, blockSize: number): Uint8Array {
  const padded = new Uint8Array((Math.floor(data.length / blockSize) + 1) * blockSize);
  padded.set(data);
  padded[data.length] = PADDING_MARK;
  return padded;
}

export function unpad(padded: Uint8Array): Uint8Array {
  let end = padded.length - 1;
  while (padded[end] === 0) end -= 1;
  if (padded[end] !== PADDING_MARK) throw new ChipDataError('Decrypted data is not padded.');
  return padded.subarray(0, end);
}
