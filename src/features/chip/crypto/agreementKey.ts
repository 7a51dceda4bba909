import { bitLen, numberToVarBytesBE } from '@noble/curves/utils.js';

import { readCurve } from './curves';
import { curveGroup, findKeyGroup, type KeyGroup, primeGroup } from './keyAgreement';
import { KEY_OIDS } from './publicKey';
import { UnsupportedError } from '../ber/errors';
import { type BerNode, childrenOf, readBer } from '../ber/readBer';
import { type Algorithm, readAlgorithm, readBits, readInteger } from '../ber/values';

/** A lasting Diffie-Hellman public key. */
export interface AgreementKey {
  group: KeyGroup;
  element: Uint8Array;
}

export const GROUP_OIDS = {
  /** One of the numbered groups of ICAO 9303-11 §9.5.1. */
  standardized: '0.4.0.127.0.7.1.2',
  /** A prime and a generator. */
  pkcs3: '1.2.840.113549.1.3.1',
  /** A prime, a generator and its order (RFC 3279 §2.3.3). */
  x942: '1.2.840.10046.2.1',
};

// The upper limit keeps a hostile key from tying up the phone.
const MIN_PRIME_BITS = 1000;
const MAX_PRIME_BITS = 4096;
const MIN_ORDER_BITS = 160;

function readPrimeGroup(numbers: BerNode[]): KeyGroup {
  const [prime, generator, order] = numbers.map(readInteger);
  const bits = bitLen(prime);
  if (bits < MIN_PRIME_BITS || bits > MAX_PRIME_BITS) {
    throw new UnsupportedError(`A prime of ${bits} bits is not supported.`);
  }
  if (order !== undefined && (bitLen(order) < MIN_ORDER_BITS || order >= prime)) {
    throw new UnsupportedError("The group's order is out of range.");
  }
  return primeGroup(prime, generator, order);
}

function readGroup({ oid, parameters }: Algorithm): KeyGroup | undefined {
  if (!parameters) return undefined;
  switch (oid) {
    case KEY_OIDS.ec:
      return curveGroup(readCurve(parameters));
    case GROUP_OIDS.standardized:
      return findKeyGroup(Number(readInteger(parameters)));
    case GROUP_OIDS.pkcs3:
      return readPrimeGroup(childrenOf(parameters, 2).slice(0, 2));
    case GROUP_OIDS.x942:
      return readPrimeGroup(childrenOf(parameters, 2).slice(0, 3));
    default:
      return undefined;
  }
}

/** A SubjectPublicKeyInfo (ICAO 9303-11 §9.1). */
export function readAgreementKey(publicKeyInfo: BerNode): AgreementKey {
  const [algorithm, key] = childrenOf(publicKeyInfo, 2);
  const group = readGroup(readAlgorithm(algorithm));
  if (!group) throw new UnsupportedError("The key's group is not a known one.");

  const bits = readBits(key);
  const element = group.kind === 'dh' ? numberToVarBytesBE(readInteger(readBer(bits))) : bits;
  return { group, element: group.validate(element) };
}
