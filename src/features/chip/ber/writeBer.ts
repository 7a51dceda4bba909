import { concatBytes, numberToVarBytesBE } from '@noble/curves/utils.js';

import { TAG } from './tags';

function writeLength(length: number): Uint8Array {
  if (length < 0x80) return Uint8Array.of(length);
  const digits = numberToVarBytesBE(length);
  return Uint8Array.of(0x80 + digits.length, ...digits);
}

/** One value with the shortest definite length, as DER asks. */
export function writeBer(tag: number, ...parts: Uint8Array[]): Uint8Array {
  const value = concatBytes(...parts);
  return concatBytes(numberToVarBytesBE(tag), writeLength(value.length), value);
}

function writeArc(arc: number): number[] {
  const bytes = [arc & 0x7f];
  for (let rest = arc >> 7; rest > 0; rest >>= 7) bytes.unshift(0x80 | (rest & 0x7f));
  return bytes;
}

export function writeOid(dotted: string): Uint8Array {
  const [root, second, ...rest] = dotted.split('.').map(Number);
  return writeBer(TAG.oid, Uint8Array.from([root * 40 + second, ...rest].flatMap(writeArc)));
}
