import { equalBytes } from '@noble/curves/utils.js';

import { isLinkLost } from '@/lib/services/chipTransport';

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
  type Response,
  type Send,
  STATUS,
  STATUS_FAMILY,
} from '../messaging/apdu';
import { MAX_PROTECTED_LENGTH } from '../messaging/SecureChannel';

/**
 * - `passed`: the chip holds the private half of a key that the security object covers.
 * - `failed`: it answered with another key, as a copy would.
 * - `notOffered`: the security object covers no such key.
 * - `notChecked`: it covers one, but the chip gave no key that we can use, or no whole answer.
 */
export type ActiveAuthentication = 'passed' | 'failed' | 'notOffered' | 'notChecked';

const INTERNAL_AUTHENTICATE: Command['header'] = [0x00, 0x88, 0x00, 0x00];
const CHALLENGE_LENGTH = 8;

/** Some genuine chips cut a long signature to fit a short response, and still report success. */
function holdsWholeSignature(key: PublicKey, { status, data }: Response): boolean {
  // An RSA signature may lack a leading zero.
  const shortest = key.kind === 'rsa' ? key.length - 1 : 1;
  return status === STATUS.ok && data.length >= shortest;
}

async function requestSignature(
  send: Send,
  key: PublicKey,
  challenge: Uint8Array,
): Promise<Uint8Array | null> {
  function ask(expectedLength: number): Promise<Response> {
    return send({ header: INTERNAL_AUTHENTICATE, data: challenge, expectedLength });
  }

  if (key.kind === 'rsa' && key.length > MAX_PROTECTED_LENGTH) {
    try {
      const extended = await ask(MAX_EXTENDED_LENGTH);
      if (holdsWholeSignature(key, extended)) return extended.data;
    } catch (error) {
      // A chip or a phone without extended lengths may drop the link rather than refuse.
      if (!isLinkLost(error)) throw error;
    }
  }

  // A long signature may still come this way, in parts.
  let response = await ask(MAX_SHORT_LENGTH);
  if (response.status >> 8 === STATUS_FAMILY.exactLength) {
    response = await ask(response.status & 0xff);
  }
  return holdsWholeSignature(key, response) ? response.data : null;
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
