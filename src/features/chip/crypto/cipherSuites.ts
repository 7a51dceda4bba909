import { cbc, cmac } from '@noble/ciphers/aes.js';

import { type Hash, HASHES } from './hashes';
import { pad } from './padding';
import { DES_BLOCK_SIZE, retailMac, tripleDes } from './tripleDes';
import { ChipDataError } from '../ber/errors';

export const MAC_LENGTH = 8;
const AES_BLOCK_SIZE = 16;

/** A cipher with its MAC (ICAO 9303-11 §9.8.6 and §9.8.7). A missing IV is all zeros. */
export interface CipherSuite {
  blockSize: number;
  keyLength: number;
  keyHash: Hash;
  encrypt(key: Uint8Array, blocks: Uint8Array, iv?: Uint8Array): Uint8Array;
  decrypt(key: Uint8Array, blocks: Uint8Array, iv?: Uint8Array): Uint8Array;
  messageIv(key: Uint8Array, counter: Uint8Array): Uint8Array | undefined;
  messageMac(key: Uint8Array, data: Uint8Array): Uint8Array;
  /** PACE's authentication token, for which AES leaves the padding to CMAC. */
  tokenMac(key: Uint8Array, data: Uint8Array): Uint8Array;
}

function wholeBlocks(data: Uint8Array, blockSize: number): Uint8Array {
  if (data.length > 0 && data.length % blockSize === 0) return data;
  throw new ChipDataError('Encrypted data does not fill its blocks.');
}

function paddedRetailMac(key: Uint8Array, data: Uint8Array): Uint8Array {
  return retailMac(key, pad(data, DES_BLOCK_SIZE));
}

const tripleDesSuite: CipherSuite = {
  blockSize: DES_BLOCK_SIZE,
  keyLength: 16,
  keyHash: HASHES.sha1,
  encrypt: (key, blocks, iv) => tripleDes('encrypt', key, blocks, iv),
  decrypt: (key, blocks, iv) => tripleDes('decrypt', key, wholeBlocks(blocks, DES_BLOCK_SIZE), iv),
  messageIv: () => undefined,
  messageMac: paddedRetailMac,
  tokenMac: paddedRetailMac,
};

function aes(
  key: Uint8Array,
  iv: Uint8Array = new Uint8Array(AES_BLOCK_SIZE),
): ReturnType<typeof cbc> {
  return cbc(key, iv, { disablePadding: true });
}

function shortCmac(key: Uint8Array, data: Uint8Array): Uint8Array {
  return cmac(data, key).subarray(0, MAC_LENGTH);
}

function aesSuite(keyLength: number, keyHash: Hash): CipherSuite {
  return {
    blockSize: AES_BLOCK_SIZE,
    keyLength,
    keyHash,
    encrypt: (key, blocks, iv) => aes(key, iv).encrypt(blocks),
    decrypt: (key, blocks, iv) => aes(key, iv).decrypt(wholeBlocks(blocks, AES_BLOCK_SIZE)),
    messageIv: (key, counter) => aes(key).encrypt(counter),
    messageMac: (key, data) => shortCmac(key, pad(data, AES_BLOCK_SIZE)),
    tokenMac: shortCmac,
  };
}

export const CIPHER_SUITES = {
  tripleDes: tripleDesSuite,
  aes128: aesSuite(16, HASHES.sha1),
  aes192: aesSuite(24, HASHES.sha256),
  aes256: aesSuite(32, HASHES.sha256),
};

export type CipherName = keyof typeof CIPHER_SUITES;

/** In the order in which object identifiers number them. */
export const CIPHER_NAMES: CipherName[] = ['tripleDes', 'aes128', 'aes192', 'aes256'];

/** The identifier of a kind of PACE or Chip Authentication with this cipher (§9.2). */
export function protocolOid(kindOid: string, cipher: CipherName): string {
  return `${kindOid}.${CIPHER_NAMES.indexOf(cipher) + 1}`;
}
