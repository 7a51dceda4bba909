import { ecdsa } from '@noble/curves/abstract/weierstrass.js';
import { bytesToNumberBE } from '@noble/curves/utils.js';

import { pointsOf } from './curves';
import { type Hash, HASHES } from './hashes';
import type { EcKey } from './publicKey';
import { nullIfUnreadable } from '../ber/errors';
import { childrenOf, expectTag, readBer } from '../ber/readBer';
import { TAG } from '../ber/tags';
import { readInteger } from '../ber/values';

/** r and s, from a DER sequence or from the two side by side (BSI TR-03111's plain form). */
function readPair(signature: Uint8Array, numberLength: number): bigint[] | null {
  if (signature.length === numberLength * 2) {
    const halves = [signature.subarray(0, numberLength), signature.subarray(numberLength)];
    return halves.map((half) => bytesToNumberBE(half));
  }
  return nullIfUnreadable(() =>
    childrenOf(expectTag(readBer(signature), TAG.sequence), 2).map(readInteger),
  );
}

export function verifyEcdsa(
  key: EcKey,
  hash: Hash,
  message: Uint8Array,
  signature: Uint8Array,
): boolean {
  const Point = pointsOf(key.curve);
  // The hash given here serves only signing: the message is hashed below.
  const scheme = ecdsa(Point, HASHES.sha256.digest);
  const pair = readPair(signature, Point.Fn.BYTES);
  if (!pair?.every((number) => Point.Fn.isValidNot0(number))) return false;
  if (!scheme.utils.isValidPublicKey(key.point)) return false;

  const compact = new scheme.Signature(pair[0], pair[1]).toBytes();
  // Issuers sign with either s. Accepting only the lower one is a rule of cryptocurrencies.
  return scheme.verify(compact, hash.digest(message), key.point, { prehash: false, lowS: false });
}
