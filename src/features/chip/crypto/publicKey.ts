import { bitLen } from '@noble/curves/utils.js';

import { type Curve, readCurve } from './curves';
import { UnsupportedError } from '../ber/errors';
import { type BerNode, childrenOf, readBer } from '../ber/readBer';
import { readAlgorithm, readBits, readInteger } from '../ber/values';

export const KEY_OIDS = {
  rsa: '1.2.840.113549.1.1.1',
  rsaPss: '1.2.840.113549.1.1.10',
  ec: '1.2.840.10045.2.1',
};

// The upper limits keep a hostile key from tying up the phone.
const MIN_MODULUS_BITS = 1000;
const MAX_MODULUS_BITS = 8192;
const MAX_EXPONENT_BITS = 256;

export interface RsaKey {
  kind: 'rsa';
  modulus: bigint;
  exponent: bigint;
  /** Of the modulus, and so of a signature, in bytes. */
  length: number;
}

export interface EcKey {
  kind: 'ec';
  curve: Curve;
  point: Uint8Array;
}

export type PublicKey = RsaKey | EcKey;

function readRsaKey(bytes: Uint8Array): RsaKey {
  const [modulus, exponent] = childrenOf(readBer(bytes), 2).map(readInteger);
  const bits = bitLen(modulus);
  if (bits < MIN_MODULUS_BITS || bits > MAX_MODULUS_BITS) {
    throw new UnsupportedError(`An RSA key of ${bits} bits is not supported.`);
  }
  if (exponent < 3n || bitLen(exponent) > MAX_EXPONENT_BITS) {
    throw new UnsupportedError("The RSA key's exponent is out of range.");
  }
  return { kind: 'rsa', modulus, exponent, length: Math.ceil(bits / 8) };
}

/** A SubjectPublicKeyInfo (RFC 5280 §4.1.2.7). */
export function readPublicKey(publicKeyInfo: BerNode): PublicKey {
  const [algorithm, key] = childrenOf(publicKeyInfo, 2);
  const { oid, parameters } = readAlgorithm(algorithm);
  if (oid === KEY_OIDS.rsa || oid === KEY_OIDS.rsaPss) return readRsaKey(readBits(key));
  if (oid === KEY_OIDS.ec && parameters) {
    return { kind: 'ec', curve: readCurve(parameters), point: readBits(key) };
  }
  throw new UnsupportedError(`Key type ${oid} is not supported.`);
}
