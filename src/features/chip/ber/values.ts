import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { bytesToNumberBE } from '@noble/curves/utils.js';

import { type IsoDate, isIsoDate } from '@/lib/dates';

import { ChipDataError } from './errors';
import { type BerNode, childrenOf, expectTag } from './readBer';
import { TAG } from './tags';

// Twice the largest RSA modulus. Hermes refuses very long BigInts with an error of its own.
const MAX_INTEGER_BYTES = 2048;

const TEXT_ENCODINGS: Record<number, string> = {
  [TAG.teletexString]: 'latin1',
  [TAG.bmpString]: 'utf-16be',
};

/** An object identifier in dotted form (X.690 §8.19). */
export function readOid(node: BerNode): string {
  const arcs: number[] = [];
  let arc = 0;
  for (const byte of expectTag(node, TAG.oid).value) {
    arc = arc * 128 + (byte & 0x7f);
    if (byte & 0x80) continue;
    arcs.push(arc);
    arc = 0;
  }
  if (arcs.length === 0 || arc !== 0) throw new ChipDataError('An identifier is cut short.');
  const root = Math.min(2, Math.floor(arcs[0] / 40));
  return [root, arcs[0] - root * 40, ...arcs.slice(1)].join('.');
}

/** Read without a sign: nothing here is negative, and some issuers leave out the leading zero. */
export function readInteger(node: BerNode): bigint {
  const { value } = expectTag(node, TAG.integer);
  if (value.length > MAX_INTEGER_BYTES) throw new ChipDataError('A number is too long.');
  return bytesToNumberBE(value);
}

/** BER lets an octet string come in parts (X.690 §8.7.3). */
export function readOctets(node: BerNode): Uint8Array {
  if (node.tag !== TAG.octetStringInParts) return expectTag(node, TAG.octetString).value;
  const joined = new Uint8Array(node.value.length);
  let length = 0;
  for (const part of childrenOf(node)) {
    joined.set(expectTag(part, TAG.octetString).value, length);
    length += part.value.length;
  }
  return joined.subarray(0, length);
}

/** A bit string's bytes, without the count of unused bits that precedes them. */
export function readBits(node: BerNode): Uint8Array {
  return expectTag(node, TAG.bitString).value.subarray(1);
}

export function readText(node: BerNode): string {
  return new TextDecoder(TEXT_ENCODINGS[node.tag] ?? 'utf-8').decode(node.value);
}

/** The UTC day of a UTCTime or a GeneralizedTime (RFC 5280 §4.1.2.5). */
export function readDate(node: BerNode): IsoDate {
  let digits = readText(node);
  if (node.tag === TAG.utcTime) digits = (digits < '50' ? '20' : '19') + digits;
  const date = `${digits.slice(0, 4)}-${digits.slice(4, 6)}-${digits.slice(6, 8)}`;
  if (!isIsoDate(date)) throw new ChipDataError('A date is not on the calendar.');
  return date;
}

export interface Algorithm {
  oid: string;
  parameters: BerNode | undefined;
}

/** An AlgorithmIdentifier (RFC 5280 §4.1.1.2). */
export function readAlgorithm(node: BerNode): Algorithm {
  const [oid, parameters] = childrenOf(expectTag(node, TAG.sequence), 1);
  return { oid: readOid(oid), parameters };
}
