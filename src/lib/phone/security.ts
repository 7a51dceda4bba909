import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomBytesAsync,
  randomUUID,
} from 'expo-crypto';

import type { Cipher, Random } from '../services/security';

export const phoneRandom: Random = {
  id: randomUUID,
  // Not getRandomBytes, which may fall back on Math.random in development.
  bytes: getRandomBytesAsync,
};

export const phoneCipher: Cipher = {
  async seal(key, plain, additionalData) {
    const sealed = await aesEncryptAsync(plain, await AESEncryptionKey.import(key), {
      additionalData,
    });
    return sealed.combined();
  },
  async open(key, sealed, additionalData) {
    return aesDecryptAsync(AESSealedData.fromCombined(sealed), await AESEncryptionKey.import(key), {
      additionalData,
      output: 'bytes',
    });
  },
  async openAsBase64(key, sealed, additionalData) {
    return aesDecryptAsync(AESSealedData.fromCombined(sealed), await AESEncryptionKey.import(key), {
      additionalData,
      output: 'base64',
    });
  },
};
