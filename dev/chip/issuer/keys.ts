import { p256 } from '@noble/curves/nist.js';
import { asciiToBytes } from '@noble/curves/utils.js';

import { writeOid } from '@/features/chip/ber/writeBer';
import { type Hash, HASHES } from '@/features/chip/crypto/hashes';
import { KEY_OIDS } from '@/features/chip/crypto/publicKey';

import { algorithm, bits, sequence } from './der';

/** A chip's own key, which signs the challenge of Active Authentication. */
export interface ChipKey {
  publicKeyInfo: Uint8Array;
  sign(message: Uint8Array): Uint8Array;
}

/** An issuer's key, with the AlgorithmIdentifier of its signatures. */
export interface SigningKey extends ChipKey {
  algorithm: Uint8Array;
  hash: Hash;
}

const P256_OID = '1.2.840.10045.3.1.7';

/** Derived from its name, so it is the same everywhere and no secret at all. */
function testKey(name: string, format: 'der' | 'compact'): SigningKey {
  const secret = HASHES.sha256.digest(asciiToBytes(`Stampfold test key: ${name}`));
  const point = p256.getPublicKey(secret, false);
  return {
    publicKeyInfo: sequence(algorithm(KEY_OIDS.ec, writeOid(P256_OID)), bits(point)),
    algorithm: algorithm(HASHES.sha256.signatureOids.ecdsa),
    hash: HASHES.sha256,
    sign: (message) => p256.sign(message, secret, { format, lowS: false }),
  };
}

export const AUTHORITY_KEY = testKey('authority', 'der');
export const DOCUMENT_SIGNER_KEY = testKey('document signer', 'der');
export const LIST_SIGNER_KEY = testKey('master list signer', 'der');
export const CHIP_KEY: ChipKey = testKey('chip', 'compact');
export const COPIED_CHIP_KEY: ChipKey = testKey('copied chip', 'compact');
