// Keys that sign through node:crypto, and so share no arithmetic with the reader.
import crypto from 'node:crypto';

import { constructedTag } from '@/features/chip/ber/tags';
import { writeBer } from '@/features/chip/ber/writeBer';
import { HASHES } from '@/features/chip/crypto/hashes';
import { algorithm, integer, sequence } from '@dev/chip/issuer/der';
import type { ChipKey, SigningKey } from '@dev/chip/issuer/keys';

type HashName = keyof typeof HASHES;

// Written out again on purpose: a wrong number in the reader's table must not also be here.
const NUMBERS = {
  sha1: { rsa: '1.2.840.113549.1.1.5', ecdsa: '1.2.840.10045.4.1', trailer: 'bc' },
  sha224: { rsa: '1.2.840.113549.1.1.14', ecdsa: '1.2.840.10045.4.3.1', trailer: '38cc' },
  sha256: { rsa: '1.2.840.113549.1.1.11', ecdsa: '1.2.840.10045.4.3.2', trailer: '34cc' },
  sha384: { rsa: '1.2.840.113549.1.1.12', ecdsa: '1.2.840.10045.4.3.3', trailer: '36cc' },
  sha512: { rsa: '1.2.840.113549.1.1.13', ecdsa: '1.2.840.10045.4.3.4', trailer: '35cc' },
};

export const HASH_NAMES = Object.keys(NUMBERS) as HashName[];

const SPKI = { type: 'spki', format: 'der' } as const;
const rsaPairs: Record<number, crypto.KeyPairKeyObjectResult> = {};

function rsaPair(modulusLength: number) {
  rsaPairs[modulusLength] ??= crypto.generateKeyPairSync('rsa', { modulusLength });
  const { publicKey, privateKey } = rsaPairs[modulusLength];
  return { publicKeyInfo: publicKey.export(SPKI), key: privateKey };
}

export function rsaSigner(hash: HashName, bits = 2048): SigningKey {
  const { publicKeyInfo, key } = rsaPair(bits);
  return {
    publicKeyInfo,
    hash: HASHES[hash],
    algorithm: algorithm(NUMBERS[hash].rsa),
    sign: (message) => crypto.sign(hash, message, key),
  };
}

export function pssSigner(hash: HashName, saltLength: number, bits = 2048): SigningKey {
  const { publicKeyInfo, key } = rsaPair(bits);
  const hashAlgorithm = algorithm(HASHES[hash].oid);
  const fields = [
    hashAlgorithm,
    algorithm('1.2.840.113549.1.1.8', hashAlgorithm),
    integer(saltLength),
  ].map((field, number) => writeBer(constructedTag(number), field));
  const padding = crypto.constants.RSA_PKCS1_PSS_PADDING;
  return {
    publicKeyInfo,
    hash: HASHES[hash],
    algorithm: algorithm('1.2.840.113549.1.1.10', sequence(...fields)),
    sign: (message) => crypto.sign(hash, message, { key, padding, saltLength }),
  };
}

export function ecdsaSigner(
  namedCurve: string,
  hash: HashName,
  paramEncoding: 'named' | 'explicit' = 'explicit',
  dsaEncoding: crypto.DSAEncoding = 'der',
): SigningKey {
  const { publicKey, privateKey } = crypto.generateKeyPairSync('ec', { namedCurve, paramEncoding });
  return {
    publicKeyInfo: publicKey.export(SPKI),
    hash: HASHES[hash],
    algorithm: algorithm(NUMBERS[hash].ecdsa),
    sign: (message) => crypto.sign(hash, message, { key: privateKey, dsaEncoding }),
  };
}

/** Signs whatever block it is given, which must be as long as the modulus. */
export function rawRsaKey(bits: number): ChipKey {
  const { publicKeyInfo, key } = rsaPair(bits);
  const padding = crypto.constants.RSA_NO_PADDING;
  return { publicKeyInfo, sign: (block) => crypto.privateEncrypt({ key, padding }, block) };
}

/** Signs a challenge by ISO/IEC 9796-2 scheme 1. */
export function rsaChipKey(bits: number, hash: HashName): ChipKey {
  const { publicKeyInfo, sign } = rawRsaKey(bits);
  const trailer = Buffer.from(NUMBERS[hash].trailer, 'hex');
  return {
    publicKeyInfo,
    sign(challenge) {
      const own = crypto.randomBytes(bits / 8 - 1 - HASHES[hash].length - trailer.length);
      const digest = crypto.createHash(hash).update(own).update(challenge).digest();
      return sign(Buffer.concat([Buffer.of(0x6a), own, digest, trailer]));
    },
  };
}
