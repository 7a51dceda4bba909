import { bytesToNumberBE, concatBytes, equalBytes } from '@noble/curves/utils.js';

import { AccessDeniedError } from './accessKey';
import { ChipDataError } from '../ber/errors';
import { CIPHER_SUITES, MAC_LENGTH } from '../crypto/cipherSuites';
import { deriveKeys, type Keys } from '../crypto/keyDerivation';
import type { RandomBytes } from '../crypto/random';
import { xor } from '../crypto/xor';
import { type Command, MAX_SHORT_LENGTH, type Send, STATUS } from '../messaging/apdu';
import { SecureChannel } from '../messaging/SecureChannel';

const NONCE_LENGTH = 8;
const KEY_LENGTH = 16;
const CRYPTOGRAM_LENGTH = 2 * NONCE_LENGTH + KEY_LENGTH;

const GET_CHALLENGE: Command = { header: [0x00, 0x84, 0x00, 0x00], expectedLength: NONCE_LENGTH };
const EXTERNAL_AUTHENTICATE: Command['header'] = [0x00, 0x82, 0x00, 0x00];

const suite = CIPHER_SUITES.tripleDes;

/** What each side sends: its nonce, the other's nonce, and its half of the session's secret. */
export interface BacMessage {
  nonce: Uint8Array;
  echo: Uint8Array;
  keyPart: Uint8Array;
}

export function bacKeys(accessKey: Uint8Array): Keys {
  return deriveKeys(suite, accessKey.subarray(0, KEY_LENGTH));
}

export function sealBacMessage(keys: Keys, { nonce, echo, keyPart }: BacMessage): Uint8Array {
  const cryptogram = suite.encrypt(keys.encryption, concatBytes(nonce, echo, keyPart));
  return concatBytes(cryptogram, suite.messageMac(keys.mac, cryptogram));
}

/** Null unless it was sealed with these keys. */
export function openBacMessage(keys: Keys, sealed: Uint8Array): BacMessage | null {
  const cryptogram = sealed.subarray(0, CRYPTOGRAM_LENGTH);
  const mac = sealed.subarray(CRYPTOGRAM_LENGTH);
  if (!equalBytes(mac, suite.messageMac(keys.mac, cryptogram))) return null;
  const plain = suite.decrypt(keys.encryption, cryptogram);
  return {
    nonce: plain.subarray(0, NONCE_LENGTH),
    echo: plain.subarray(NONCE_LENGTH, -KEY_LENGTH),
    keyPart: plain.subarray(-KEY_LENGTH),
  };
}

export function bacSession(chip: BacMessage, reader: BacMessage): { keys: Keys; counter: bigint } {
  const halves = [chip, reader].map(({ nonce }) => nonce.subarray(NONCE_LENGTH / 2));
  return {
    keys: deriveKeys(suite, xor(chip.keyPart, reader.keyPart)),
    counter: bytesToNumberBE(concatBytes(...halves)),
  };
}

async function authenticate(send: Send, data: Uint8Array): Promise<Uint8Array> {
  const command = { header: EXTERNAL_AUTHENTICATE, data };
  let response = await send({ ...command, expectedLength: CRYPTOGRAM_LENGTH + MAC_LENGTH });
  if (response.status === STATUS.wrongLength) {
    response = await send({ ...command, expectedLength: MAX_SHORT_LENGTH });
  }
  if (response.status !== STATUS.ok) throw new AccessDeniedError(response.status);
  return response.data;
}

/** Basic Access Control (ICAO 9303-11 §4.3). The passport application must be selected. */
export async function performBac(
  send: Send,
  accessKey: Uint8Array,
  randomBytes: RandomBytes,
): Promise<SecureChannel> {
  const { data: challenge, status } = await send(GET_CHALLENGE);
  if (status !== STATUS.ok) throw new AccessDeniedError(status);
  if (challenge.length !== NONCE_LENGTH) throw new ChipDataError('The challenge is not 8 bytes.');

  const documentKeys = bacKeys(accessKey);
  const nonce = await randomBytes(NONCE_LENGTH);
  const reader = { nonce, echo: challenge, keyPart: await randomBytes(KEY_LENGTH) };
  const answer = await authenticate(send, sealBacMessage(documentKeys, reader));
  const chip = openBacMessage(documentKeys, answer);
  if (!chip || !equalBytes(chip.echo, nonce)) {
    throw new AccessDeniedError(STATUS.authenticationFailed);
  }

  const { keys, counter } = bacSession(chip, reader);
  return new SecureChannel(send, keys, counter);
}
