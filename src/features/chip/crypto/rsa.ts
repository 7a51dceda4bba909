import { pow } from '@noble/curves/abstract/modular.js';
import {
  bitLen,
  bytesToNumberBE,
  concatBytes,
  equalBytes,
  numberToBytesBE,
  numberToVarBytesBE,
} from '@noble/curves/utils.js';

import { ALL_HASHES, type Hash, HASHES } from './hashes';
import type { RsaKey } from './publicKey';
import { xor } from './xor';
import { TAG } from '../ber/tags';
import { writeBer, writeOid } from '../ber/writeBer';

export interface PssParameters {
  hash: Hash;
  maskHash: Hash;
  saltLength: number;
}

const IMPLICIT_TRAILER = 0xbc;
const EXPLICIT_TRAILER = 0xcc;
const PARTIAL_RECOVERY_HEADER = 0x6a;

/** RFC 8017 §5.2.2. A signature out of range gives zero, which no encoding accepts. */
function recover(key: RsaKey, signature: Uint8Array): bigint {
  // One more byte than the modulus leaves room for a leading zero.
  if (signature.length > key.length + 1) return 0n;
  const number = bytesToNumberBE(signature);
  return number < key.modulus ? pow(number, key.exponent, key.modulus) : 0n;
}

/** RSASSA-PKCS1-v1_5 (RFC 8017 §8.2.2). Whole encodings are compared, so nothing can hide in one. */
export function verifyPkcs1(
  key: RsaKey,
  hash: Hash,
  message: Uint8Array,
  signature: Uint8Array,
): boolean {
  const encoded = numberToBytesBE(recover(key, signature), key.length);
  const digest = writeBer(TAG.octetString, hash.digest(message));
  // Signers differ on whether a hash's absent parameters are written as NULL.
  return [writeBer(TAG.null), new Uint8Array()].some((parameters) => {
    const algorithm = writeBer(TAG.sequence, writeOid(hash.oid), parameters);
    const digestInfo = writeBer(TAG.sequence, algorithm, digest);
    const filler = new Uint8Array(key.length - digestInfo.length - 3).fill(0xff);
    return equalBytes(encoded, Uint8Array.of(0, 1, ...filler, 0, ...digestInfo));
  });
}

/** MGF1 (RFC 8017 §B.2.1). */
function generateMask(hash: Hash, seed: Uint8Array, length: number): Uint8Array {
  const blocks = Array.from({ length: Math.ceil(length / hash.length) }, (_, counter) =>
    hash.digest(concatBytes(seed, numberToBytesBE(counter, 4))),
  );
  return concatBytes(...blocks).subarray(0, length);
}

/** RSASSA-PSS (RFC 8017 §9.1.2). */
export function verifyPss(
  key: RsaKey,
  { hash, maskHash, saltLength }: PssParameters,
  message: Uint8Array,
  signature: Uint8Array,
): boolean {
  const bits = bitLen(key.modulus) - 1;
  const length = Math.ceil(bits / 8);
  const blockLength = length - hash.length - 1;
  const recovered = recover(key, signature);
  if (bitLen(recovered) > bits || saltLength >= blockLength) return false;

  const encoded = numberToBytesBE(recovered, length);
  const digest = encoded.subarray(blockLength, -1);
  const block = xor(encoded.subarray(0, blockLength), generateMask(maskHash, digest, blockLength));
  block[0] &= 0xff >> (length * 8 - bits);
  const filler = block.subarray(0, blockLength - saltLength);
  const salt = block.subarray(filler.length);

  return (
    encoded[length - 1] === IMPLICIT_TRAILER &&
    bytesToNumberBE(filler) === 1n &&
    equalBytes(digest, hash.digest(concatBytes(new Uint8Array(8), hash.digest(message), salt)))
  );
}

function readTrailer(encoded: Uint8Array): { hash: Hash; length: number } | undefined {
  if (encoded.at(-1) === IMPLICIT_TRAILER) return { hash: HASHES.sha1, length: 1 };
  if (encoded.at(-1) !== EXPLICIT_TRAILER) return undefined;
  const hash = ALL_HASHES.find(({ isoNumber }) => isoNumber === encoded.at(-2));
  return hash && { hash, length: 2 };
}

/** ISO/IEC 9796-2 scheme 1, where the signature also carries the chip's part of the message. */
export function verifyIso9796(key: RsaKey, challenge: Uint8Array, signature: Uint8Array): boolean {
  const recovered = recover(key, signature);
  // The scheme lets a signer send the smaller of s and n − s.
  return [recovered, key.modulus - recovered].some((candidate) => {
    const encoded = numberToVarBytesBE(candidate);
    const trailer = readTrailer(encoded);
    if (encoded[0] !== PARTIAL_RECOVERY_HEADER || !trailer) return false;
    // A short encoding could be a plain power, which takes no private key to make.
    if (encoded.length < key.length - 1) return false;
    const digestStart = encoded.length - trailer.length - trailer.hash.length;
    const message = concatBytes(encoded.subarray(1, digestStart), challenge);
    return equalBytes(encoded.subarray(digestStart, -trailer.length), trailer.hash.digest(message));
  });
}
