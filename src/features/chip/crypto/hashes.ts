import { sha1 } from '@noble/hashes/legacy.js';
import { sha224, sha256, sha384, sha512 } from '@noble/hashes/sha2.js';

import { UnsupportedError } from '../ber/errors';
import type { BerNode } from '../ber/readBer';
import { readAlgorithm } from '../ber/values';

export interface Hash {
  digest(data: Uint8Array): Uint8Array;
  length: number;
  oid: string;
  /** The signature algorithms that name this hash: RSA PKCS#1, ECDSA, and BSI's plain ECDSA. */
  signatureOids: { rsa: string; ecdsa: string; plainEcdsa: string };
  /** Its number in ISO/IEC 10118-3, which an ISO/IEC 9796-2 signature ends with. */
  isoNumber: number;
}

const NIST = '2.16.840.1.101.3.4.2';
const RSA = '1.2.840.113549.1.1';
const ECDSA = '1.2.840.10045.4';
const PLAIN = '0.4.0.127.0.7.1.1.4.1';

export const HASHES = {
  sha256: {
    digest: sha256,
    length: 32,
    oid: `${NIST}.1`,
    signatureOids: { rsa: `${RSA}.11`, ecdsa: `${ECDSA}.3.2`, plainEcdsa: `${PLAIN}.3` },
    isoNumber: 0x34,
  },
  sha384: {
    digest: sha384,
    length: 48,
    oid: `${NIST}.2`,
    signatureOids: { rsa: `${RSA}.12`, ecdsa: `${ECDSA}.3.3`, plainEcdsa: `${PLAIN}.4` },
    isoNumber: 0x36,
  },
  sha512: {
    digest: sha512,
    length: 64,
    oid: `${NIST}.3`,
    signatureOids: { rsa: `${RSA}.13`, ecdsa: `${ECDSA}.3.4`, plainEcdsa: `${PLAIN}.5` },
    isoNumber: 0x35,
  },
  sha224: {
    digest: sha224,
    length: 28,
    oid: `${NIST}.4`,
    signatureOids: { rsa: `${RSA}.14`, ecdsa: `${ECDSA}.3.1`, plainEcdsa: `${PLAIN}.2` },
    isoNumber: 0x38,
  },
  sha1: {
    digest: sha1,
    length: 20,
    oid: '1.3.14.3.2.26',
    signatureOids: { rsa: `${RSA}.5`, ecdsa: `${ECDSA}.1`, plainEcdsa: `${PLAIN}.1` },
    isoNumber: 0x33,
  },
} satisfies Record<string, Hash>;

export const ALL_HASHES: Hash[] = Object.values(HASHES);

export function findSignatureHash(oid: string): Hash | undefined {
  return ALL_HASHES.find(({ signatureOids }) => Object.values(signatureOids).includes(oid));
}

/** A signature algorithm written where a hash belongs stands for its hash. */
export function readHash(algorithm: BerNode): Hash {
  const { oid } = readAlgorithm(algorithm);
  const hash = ALL_HASHES.find((known) => known.oid === oid) ?? findSignatureHash(oid);
  if (!hash) throw new UnsupportedError(`Hash ${oid} is not supported.`);
  return hash;
}
