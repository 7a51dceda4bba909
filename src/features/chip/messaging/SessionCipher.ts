import { concatBytes, numberToBytesBE } from '@noble/curves/utils.js';

import type { Command } from './apdu';
import type { BerNode } from '../ber/readBer';
import { writeBer } from '../ber/writeBer';
import type { Keys } from '../crypto/keyDerivation';
import { pad, unpad } from '../crypto/padding';

/** The data objects of a protected message (ICAO 9303-11 §9.8.4). */
export const MESSAGE_TAG = {
  oddInstructionData: 0x85,
  data: 0x87,
  mac: 0x8e,
  expectedLength: 0x97,
  status: 0x99,
};

const PADDING_INDICATOR = Uint8Array.of(0x01);

/** A session's keys, and the counter that ties each message to its place in the session. */
export class SessionCipher {
  private readonly keys: Keys;
  private counter: bigint;

  constructor(keys: Keys, counter: bigint = 0n) {
    this.keys = keys;
    this.counter = counter;
  }

  /** Call before each command and before each response. */
  advance(): void {
    this.counter += 1n;
  }

  mac(...parts: Uint8Array[]): Uint8Array {
    return this.keys.suite.messageMac(this.keys.mac, concatBytes(this.counterBlock(), ...parts));
  }

  commandMac(header: Command['header'], objects: Uint8Array[]): Uint8Array {
    return this.mac(pad(Uint8Array.from(header), this.keys.suite.blockSize), ...objects);
  }

  /** The data object that carries `data` for this instruction. */
  encrypt(data: Uint8Array, instruction: number): Uint8Array {
    const { suite, encryption } = this.keys;
    const encrypted = suite.encrypt(encryption, pad(data, suite.blockSize), this.iv());
    return instruction % 2 === 1
      ? writeBer(MESSAGE_TAG.oddInstructionData, encrypted)
      : writeBer(MESSAGE_TAG.data, PADDING_INDICATOR, encrypted);
  }

  /** The data that a message's objects carry, which may be none. */
  decrypt(objects: BerNode[]): Uint8Array {
    const encrypted =
      objects.find(({ tag }) => tag === MESSAGE_TAG.oddInstructionData)?.value ??
      objects.find(({ tag }) => tag === MESSAGE_TAG.data)?.value.subarray(PADDING_INDICATOR.length);
    if (!encrypted) return new Uint8Array();
    return unpad(this.keys.suite.decrypt(this.keys.encryption, encrypted, this.iv()));
  }

  private counterBlock(): Uint8Array {
    const { blockSize } = this.keys.suite;
    return numberToBytesBE(BigInt.asUintN(blockSize * 8, this.counter), blockSize);
  }

  private iv(): Uint8Array | undefined {
    return this.keys.suite.messageIv(this.keys.encryption, this.counterBlock());
  }
}
