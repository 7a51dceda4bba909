import { concatBytes, equalBytes } from '@noble/curves/utils.js';

import { ChipLinkError } from '@/lib/services/chipTransport';

import {
  type Command,
  decodeResponse,
  encodeLength,
  isExtended,
  MAX_EXTENDED_LENGTH,
  MAX_SHORT_LENGTH,
  type Response,
  type Send,
  STATUS,
} from './apdu';
import { MESSAGE_TAG, SessionCipher } from './SessionCipher';
import { nullIfUnreadable } from '../ber/errors';
import { readBerList } from '../ber/readBer';
import { writeBer } from '../ber/writeBer';
import type { Keys } from '../crypto/keyDerivation';

/** The most data that fits a short response once AES has padded and wrapped it. */
export const MAX_PROTECTED_LENGTH = 223;
export const SECURE_CLASS_BITS = 0x0c;

// Unprotected, these do not answer the command: the two sides have fallen out of step.
const OUT_OF_STEP = [STATUS.ok, STATUS.secureMessagingMissing, STATUS.secureMessagingIncorrect];

/** The chip answered, and not under the session's keys. */
class OutOfStepError extends ChipLinkError {
  constructor() {
    super('lost');
  }
}

/** Secure messaging (ICAO 9303-11 §9.8). */
export class SecureChannel {
  /** A chip that answers with a bare status word has thrown its session keys away. */
  hasEnded = false;

  private readonly sendPlain: Send;
  private cipher: SessionCipher;

  constructor(sendPlain: Send, keys: Keys, counter?: bigint) {
    this.sendPlain = sendPlain;
    this.cipher = new SessionCipher(keys, counter);
  }

  async send(command: Command): Promise<Response> {
    const response = await this.sendPlain(this.wrap(command));
    if (response.data.length > 0) return this.unwrap(response);

    if (OUT_OF_STEP.includes(response.status)) throw new OutOfStepError();
    this.hasEnded = true;
    return response;
  }

  /** Goes on under new keys, and tells whether the chip answers `command` under them too. */
  async switchKeys(keys: Keys, command: Command): Promise<boolean> {
    this.cipher = new SessionCipher(keys);
    try {
      await this.send(command);
    } catch (error) {
      if (!(error instanceof OutOfStepError)) throw error;
      this.hasEnded = true;
    }
    return !this.hasEnded;
  }

  private wrap(command: Command): Command {
    this.cipher.advance();
    const [classByte, instruction, ...parameters] = command.header;
    const header: Command['header'] = [classByte | SECURE_CLASS_BITS, instruction, ...parameters];
    const extended = isExtended(command);

    const objects: Uint8Array[] = [];
    if (command.data) objects.push(this.cipher.encrypt(command.data, instruction));
    if (command.expectedLength) {
      const length = encodeLength(command.expectedLength, extended);
      objects.push(writeBer(MESSAGE_TAG.expectedLength, length));
    }
    const mac = this.cipher.commandMac(header, objects);
    return {
      header,
      data: concatBytes(...objects, writeBer(MESSAGE_TAG.mac, mac)),
      expectedLength: extended ? MAX_EXTENDED_LENGTH : MAX_SHORT_LENGTH,
    };
  }

  private unwrap(response: Response): Response {
    this.cipher.advance();
    const objects = nullIfUnreadable(() => readBerList(response.data)) ?? [];
    const mac = objects.pop();
    const covered = response.data.subarray(0, response.data.length - (mac?.encoded.length ?? 0));
    // A weak field garbles frames, so a wrong MAC is handled like any other broken link.
    if (mac?.tag !== MESSAGE_TAG.mac || !equalBytes(mac.value, this.cipher.mac(covered))) {
      throw new OutOfStepError();
    }

    const protectedStatus = objects.find(({ tag }) => tag === MESSAGE_TAG.status);
    const { status } = protectedStatus ? decodeResponse(protectedStatus.value) : response;
    return { data: this.cipher.decrypt(objects), status };
  }
}
