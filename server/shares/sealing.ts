import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

import type { SharedFields } from '@/features/sharing/contract';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

// The token is never stored, so a copy of the database opens nothing.
function keyFrom(token: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', token, '', 'stampfold share fields', KEY_BYTES));
}

/** The nonce, the ciphertext and the tag, in that order. */
export function sealFields(fields: SharedFields, token: string): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, keyFrom(token), nonce);
  const ciphertext = [cipher.update(JSON.stringify(fields)), cipher.final()];
  return Buffer.concat([nonce, ...ciphertext, cipher.getAuthTag()]);
}

export function unsealFields(sealed: Buffer, token: string): SharedFields {
  const decipher = createDecipheriv(CIPHER, keyFrom(token), sealed.subarray(0, NONCE_BYTES));
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  const plaintext = [decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()];
  return JSON.parse(Buffer.concat(plaintext).toString());
}
