import { concatBytes } from '@noble/curves/utils.js';
import { CBC, DES, EDE } from 'des.js';

export const DES_BLOCK_SIZE = 8;

const ZERO_IV = new Uint8Array(DES_BLOCK_SIZE);
const DesCbc = CBC.instantiate(DES);
const TripleDesCbc = CBC.instantiate(EDE);

/** Two-key 3DES in CBC mode, on whole blocks. */
export function tripleDes(
  type: 'encrypt' | 'decrypt',
  key: Uint8Array,
  blocks: Uint8Array,
  iv: Uint8Array = ZERO_IV,
): Uint8Array {
  const threeKeys = concatBytes(key, key.subarray(0, DES_BLOCK_SIZE));
  const cipher = TripleDesCbc.create({ type, key: threeKeys, iv, padding: false });
  return Uint8Array.from(cipher.final(blocks));
}

/** ISO/IEC 9797-1 MAC algorithm 3: single DES along the chain, and 3DES on its last block. */
export function retailMac(key: Uint8Array, blocks: Uint8Array): Uint8Array {
  const firstKey = key.subarray(0, DES_BLOCK_SIZE);
  const cipher = DesCbc.create({ type: 'encrypt', key: firstKey, iv: ZERO_IV, padding: false });
  const chain = cipher.final(blocks.subarray(0, -DES_BLOCK_SIZE));
  const iv = chain.length > 0 ? Uint8Array.from(chain.slice(-DES_BLOCK_SIZE)) : ZERO_IV;
  return tripleDes('encrypt', key, blocks.subarray(-DES_BLOCK_SIZE), iv);
}
