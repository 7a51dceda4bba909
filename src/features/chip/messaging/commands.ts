import { hexToBytes, numberToBytesBE } from '@noble/curves/utils.js';

import { type Command, MAX_EXTENDED_LENGTH, MAX_SHORT_LENGTH, type Send, STATUS } from './apdu';

export const CHAINED_CLASS = 0x10;
/** Wraps the data of GENERAL AUTHENTICATE, both ways. */
export const AUTHENTICATION_DATA_TAG = 0x7c;

export function generalAuthenticate(data: Uint8Array, { isLast }: { isLast: boolean }): Command {
  return {
    header: [isLast ? 0x00 : CHAINED_CLASS, 0x86, 0x00, 0x00],
    data,
    expectedLength: data.length < MAX_SHORT_LENGTH ? MAX_SHORT_LENGTH : MAX_EXTENDED_LENGTH,
  };
}

// The SELECT commands of ICAO 9303-10 §3.

export const SELECT_PASSPORT_APPLICATION: Command = {
  header: [0x00, 0xa4, 0x04, 0x0c],
  data: hexToBytes('A0000002471001'),
};

/** Chips accept one form or the other. */
const SELECT_MASTER_FILE_FORMS: Command[] = [
  { header: [0x00, 0xa4, 0x00, 0x0c], data: hexToBytes('3F00') },
  { header: [0x00, 0xa4, 0x00, 0x0c] },
];

export async function selectMasterFile(send: Send): Promise<void> {
  for (const command of SELECT_MASTER_FILE_FORMS) {
    if ((await send(command)).status === STATUS.ok) return;
  }
}

export function selectFile(fileId: number): Command {
  return { header: [0x00, 0xa4, 0x02, 0x0c], data: numberToBytesBE(fileId, 2) };
}
