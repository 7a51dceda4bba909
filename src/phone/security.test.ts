import { SharedObject } from 'expo';
import { aesDecryptAsync, aesEncryptAsync, AESSealedData } from 'expo-crypto';

import { nodeCipher } from '@test/fakes/security';

import { phoneCipher } from './security';

jest.mock('expo', () => ({ SharedObject: class {} }));
jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { import: async (key) => key },
  AESSealedData: { fromCombined: jest.fn() },
  aesEncryptAsync: jest.fn(),
  aesDecryptAsync: jest.fn(),
}));

const KEY = new Uint8Array(32).fill(7);
const NAME = Uint8Array.of(1);

const nativeCopies = new Map();

class SealedData extends SharedObject {
  constructor(bytes) {
    super();
    nativeCopies.set(this, bytes);
  }

  async combined() {
    return nativeCopies.get(this);
  }

  release() {
    nativeCopies.delete(this);
  }
}

jest.mocked(AESSealedData.fromCombined).mockImplementation((bytes) => new SealedData(bytes));
jest.mocked(aesEncryptAsync).mockImplementation(async (plain, key, { additionalData }) => {
  return new SealedData(await nodeCipher.seal(key, plain, additionalData));
});

describe.each([
  ['a current phone', 0],
  ['Android 8 and 9, which add 16 zero bytes', 16],
])('on %s', (_, spareBytes) => {
  beforeEach(() => {
    jest.mocked(aesDecryptAsync).mockImplementation(async (sealed, key, options) => {
      const plain = await nodeCipher.open(key, await sealed.combined(), options.additionalData);
      const buffer = Buffer.concat([plain, Buffer.alloc(spareBytes)]);
      return options.output === 'base64' ? buffer.toString('base64') : new Uint8Array(buffer);
    });
  });

  it.each([0, 5])('opens exactly the %d bytes that were sealed', async (length) => {
    const plain = new Uint8Array(length).fill(255);
    const sealed = await phoneCipher.seal(KEY, plain, NAME);

    expect(await phoneCipher.open(KEY, sealed, NAME)).toEqual(plain);
  });

  it.each([
    [1, '/w=='],
    [2, '//8='],
    [3, '////'],
  ])('opens %d bytes as the base64 %s', async (length, base64) => {
    const sealed = await phoneCipher.seal(KEY, new Uint8Array(length).fill(255), NAME);

    expect(await phoneCipher.openAsBase64(KEY, sealed, NAME)).toBe(base64);
  });

  it('opens nothing under another context', async () => {
    const sealed = await phoneCipher.seal(KEY, Uint8Array.of(9), NAME);

    await expect(phoneCipher.open(KEY, sealed, Uint8Array.of(2))).rejects.toThrow('authenticate');
  });

  it('leaves no native copy of a file behind', async () => {
    const sealed = await phoneCipher.seal(KEY, Uint8Array.of(9), NAME);
    await phoneCipher.open(KEY, sealed, NAME);
    await phoneCipher.openAsBase64(KEY, sealed, NAME);

    expect(nativeCopies.size).toBe(0);
  });
});
