import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Cipher } from './services/security';

const FORMAT_VERSION = Uint8Array.of(1);
const KEY_BYTES = 32;

function wrappingKey(recoveryKey: Uint8Array): Uint8Array {
  return hkdf(sha256, recoveryKey, undefined, utf8ToBytes('stampfold wallet key'), KEY_BYTES);
}

export async function wrapKey(
  cipher: Cipher,
  walletKey: string,
  recoveryKey: Uint8Array,
): Promise<Uint8Array> {
  const sealed = await cipher.seal(wrappingKey(recoveryKey), hexToBytes(walletKey), FORMAT_VERSION);
  return concatBytes(FORMAT_VERSION, sealed);
}

/** Gives the wallet's key, or null when it was wrapped under another recovery key. */
export function unwrapKey(
  cipher: Cipher,
  wrapped: Uint8Array,
  recoveryKey: Uint8Array,
): Promise<string | null> {
  return cipher
    .open(wrappingKey(recoveryKey), wrapped.slice(1), wrapped.slice(0, 1))
    .then(bytesToHex, () => null);
}
