import { equalBytes } from '@noble/curves/utils.js';

import { nullIfUnreadable } from '../ber/errors';
import { readBer } from '../ber/readBer';
import { verifyEcdsa } from '../crypto/ecdsa';
import { ALL_HASHES } from '../crypto/hashes';
import { type PublicKey, readPublicKey } from '../crypto/publicKey';
import type { RandomBytes } from '../crypto/random';
import { verifyIso9796 } from '../crypto/rsa';
import { CHIP_FILES, DATA_GROUP, openFile } from '../files/chipFiles';
import type { SecurityObject } from '../files/securityObject';
import {
  type Command,
  MAX_EXTENDED_LENGTH,
  MAX_SHORT_LENGTH,
  type Send,
  STATUS,
} from '../messaging/apdu';
import { MAX_PROTECTED_LENGTH } from '../messaging/SecureChannel';

/**
 * - `passed`: the chip holds the private half of a key that the security object covers.
 * - `failed`: it answered with another key, as a copy would.
 * - `notOffered`: the security object covers no such key.
 * - `notChecked`: it covers one, but the chip gave no key that we can use, or no answer.
 */
export type ActiveAuthentication = 'passed' | 'failed' | 'notOffered' | 'notChecked';

const INTERNAL_AUTHENTICATE: Command['header'] = [0x00, 0x88, 0x00, 0x00];
const CHALLENGE_LENGTH = 8;

async function requestSignature(
  send: Send,
  key: PublicKey,
  challenge: Uint8Array,
): Promise<Uint8Array | null> {
  const isLong = key.kind === 'rsa' && key.length > MAX_PROTECTED_LENGTH;
  // A chip without extended lengths may still give a long signature in parts.
  const lengths = isLong ? [MAX_EXTENDED_LENGTH, MAX_SHORT_LENGTH] : [MAX_SHORT_LENGTH];
  for (const expectedLength of lengths) {
    const response = await send({ header: INTERNAL_AUTHENTICATE, data: challenge, expectedLength });
    if (response.status === STATUS.ok && response.data.length > 0) return response.data;
  }
  return null;
}

function signedChallenge(key: PublicKey, challenge: Uint8Array, signature: Uint8Array): boolean {
  if (key.kind === 'rsa') return verifyIso9796(key, challenge, signature);
  // DG14 would name the hash, but a signature with any of them takes the private key.
  return ALL_HASHES.some((hash) => verifyEcdsa(key, hash, challenge, signature));
}

/** Active Authentication (ICAO 9303-11 §6.1): the chip signs a fresh challenge with DG15's key. */
export async function authenticateChip(
  send: Send,
  dg15: Uint8Array,
  { hash, digests }: SecurityObject,
  randomBytes: RandomBytes,
): Promise<ActiveAuthentication> {
  const digest = digests.get(DATA_GROUP.chipKey);
  if (!digest || !equalBytes(digest, hash.digest(dg15))) return 'failed';
  const key = nullIfUnreadable(() =>
    readPublicKey(readBer(openFile(CHIP_FILES.chipKey, dg15).value)),
  );
  if (!key) return 'notChecked';

  const challenge = await randomBytes(CHALLENGE_LENGTH);
  const signature = await requestSignature(send, key, challenge);
  if (!signature) return 'notChecked';
  return signedChallenge(key, challenge, signature) ? 'passed' : 'failed';
}
