import { SharedObject } from 'expo';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomBytesAsync,
  randomUUID,
} from 'expo-crypto';

import type { Cipher, Random } from '@/lib/services/security';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const phoneRandom: Random = {
  id: randomUUID,
  // Not getRandomBytes, which may fall back on Math.random in development.
  bytes: getRandomBytesAsync,
};

// Before Android 10 the system asks for a buffer 16 bytes longer than what it decrypts, and
// expo-crypto hands back the whole buffer. So whatever is opened is cut to this length.
function plainLength(sealed: Uint8Array): number {
  return sealed.length - NONCE_BYTES - TAG_BYTES;
}

/** Exact only where the bytes that are cut off are zero, as they share a digit with the last kept. */
function cutBase64(base64: string, byteCount: number): string {
  const digits = Math.ceil((byteCount * 4) / 3);
  return base64.slice(0, digits).padEnd(Math.ceil(digits / 4) * 4, '=');
}

/** It holds a native copy of the whole file, which would wait for JavaScript's garbage collector. */
function release(data: AESSealedData): void {
  // On both platforms it is one, though its type does not say so.
  if (data instanceof SharedObject) data.release();
}

export const phoneCipher: Cipher = {
  async seal(key, plain, additionalData) {
    const data = await aesEncryptAsync(plain, await AESEncryptionKey.import(key), {
      additionalData,
    });
    return data.combined().finally(() => release(data));
  },
  async open(key, sealed, additionalData) {
    const data = AESSealedData.fromCombined(sealed);
    const plain = await aesDecryptAsync(data, await AESEncryptionKey.import(key), {
      additionalData,
      output: 'bytes',
    }).finally(() => release(data));
    return plain.subarray(0, plainLength(sealed));
  },
  async openAsBase64(key, sealed, additionalData) {
    const data = AESSealedData.fromCombined(sealed);
    const base64 = await aesDecryptAsync(data, await AESEncryptionKey.import(key), {
      additionalData,
      output: 'base64',
    }).finally(() => release(data));
    return cutBase64(base64, plainLength(sealed));
  },
};
