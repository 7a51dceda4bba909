import { hexToBytes, numberToBytesBE } from '@noble/curves/utils.js';

import type { Command } from './apdu';

// The SELECT commands of ICAO 9303-10 §3.

export const SELECT_PASSPORT_APPLICATION: Command = {
  header: [0x00, 0xa4, 0x04, 0x0c],
  data: hexToBytes('A0000002471001'),
};

/** Chips accept one form or the other. */
export const SELECT_MASTER_FILE_FORMS: Command[] = [
  { header: [0x00, 0xa4, 0x00, 0x0c], data: hexToBytes('3F00') },
  { header: [0x00, 0xa4, 0x00, 0x0c] },
];

export function selectFile(fileId: number): Command {
  return { header: [0x00, 0xa4, 0x02, 0x0c], data: numberToBytesBE(fileId, 2) };
}
