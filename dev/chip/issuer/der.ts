import { asciiToBytes, concatBytes, numberToVarBytesBE } from '@noble/curves/utils.js';

import { TAG } from '@/features/chip/ber/tags';
import { writeBer, writeOid } from '@/features/chip/ber/writeBer';

export function sequence(...parts: Uint8Array[]): Uint8Array {
  return writeBer(TAG.sequence, ...parts);
}

export function set(...parts: Uint8Array[]): Uint8Array {
  return writeBer(TAG.set, ...parts);
}

export function integer(number: number | bigint): Uint8Array {
  const digits = numberToVarBytesBE(number);
  const sign = new Uint8Array(digits[0] >= 0x80 ? 1 : 0);
  return writeBer(TAG.integer, sign, digits);
}

export function octets(bytes: Uint8Array): Uint8Array {
  return writeBer(TAG.octetString, bytes);
}

export function bits(bytes: Uint8Array): Uint8Array {
  return writeBer(TAG.bitString, Uint8Array.of(0), bytes);
}

export function text(tag: number, ascii: string): Uint8Array {
  return writeBer(tag, asciiToBytes(ascii));
}

export function algorithm(oid: string, ...parameters: Uint8Array[]): Uint8Array {
  return sequence(writeOid(oid), ...parameters);
}

/** BER's indefinite length, which DER forbids and some issuers use. */
export function writeIndefinite(tag: number, ...parts: Uint8Array[]): Uint8Array {
  return concatBytes(Uint8Array.of(tag, 0x80), ...parts, Uint8Array.of(0, 0));
}
