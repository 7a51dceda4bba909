import { isLinkLost } from '@/lib/services/chipTransport';

import type { ChipUnderCheck, CopyCheck } from './types';
import { verifyEcdsa } from '../crypto/ecdsa';
import { ALL_HASHES } from '../crypto/hashes';
import type { PublicKey } from '../crypto/publicKey';
import { verifyIso9796 } from '../crypto/rsa';
import {
  type Command,
  MAX_EXTENDED_LENGTH,
  MAX_SHORT_LENGTH,
  type Response,
  STATUS,
  STATUS_FAMILY,
} from '../messaging/apdu';
import { MAX_PROTECTED_LENGTH } from '../messaging/SecureChannel';

const INTERNAL_AUTHENTICATE: Command['header'] = [0x00, 0x88, 0x00, 0x00];
const CHALLENGE_LENGTH = 8;

/** Some genuine chips cut a long signature to fit a short response, and still report success. */
function holdsWholeSignature(key: PublicKey, { status, data }: Response): boolean {
  // An RSA signature may lack a leading zero.
  const shortest = key.kind === 'rsa' ? key.length - 1 : 1;
  return status === STATUS.ok && data.length >= shortest;
}

function needsExtendedLength(key: PublicKey): boolean {
  return key.kind === 'rsa' && key.length > MAX_PROTECTED_LENGTH;
}

/** The chip took the challenge, and its signature did not fit the response. */
function lackedRoom({ status }: Response): boolean {
  return (
    status === STATUS.ok ||
    status === STATUS.wrongLength ||
    status >> 8 === STATUS_FAMILY.exactLength
  );
}

async function requestSignature(
  { session, phoneHasExtendedLengths }: ChipUnderCheck,
  key: PublicKey,
  challenge: Uint8Array,
): Promise<Response> {
  function ask(expectedLength: number): Promise<Response> {
    return session.send({ header: INTERNAL_AUTHENTICATE, data: challenge, expectedLength });
  }

  if (needsExtendedLength(key) && phoneHasExtendedLengths) {
    try {
      const extended = await ask(MAX_EXTENDED_LENGTH);
      if (holdsWholeSignature(key, extended)) return extended;
    } catch (error) {
      // A chip without extended lengths may drop the link rather than refuse.
      if (!isLinkLost(error)) throw error;
    }
  }

  // A long signature may still come this way, in parts.
  const response = await ask(MAX_SHORT_LENGTH);
  const namesLength = response.status >> 8 === STATUS_FAMILY.exactLength;
  return namesLength ? ask(response.status & 0xff || MAX_SHORT_LENGTH) : response;
}

function signedChallenge(key: PublicKey, challenge: Uint8Array, signature: Uint8Array): boolean {
  if (key.kind === 'rsa') return verifyIso9796(key, challenge, signature);
  // DG14 would name the hash, but a signature with any of them takes the private key.
  return ALL_HASHES.some((hash) => verifyEcdsa(key, hash, challenge, signature));
}

/** Active Authentication (ICAO 9303-11 §6.1): the chip signs a fresh challenge with DG15's key. */
export async function checkByChallenge(chip: ChipUnderCheck, key: PublicKey): Promise<CopyCheck> {
  const challenge = await chip.randomBytes(CHALLENGE_LENGTH);
  const response = await requestSignature(chip, key, challenge);
  if (holdsWholeSignature(key, response)) {
    return signedChallenge(key, challenge, response.data) ? 'passed' : 'notProved';
  }
  const phoneFallsShort = needsExtendedLength(key) && !chip.phoneHasExtendedLengths;
  return phoneFallsShort && lackedRoom(response) ? 'beyondPhone' : 'notProved';
}
