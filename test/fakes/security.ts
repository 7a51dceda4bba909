import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

import type { Cipher, Random, SecretName, Secrets } from '@/lib/services/security';

export const nodeRandom: Random = {
  id: randomUUID,
  bytes: async (length) => new Uint8Array(randomBytes(length)),
};

function open(key: Uint8Array, sealed: Uint8Array, context: Uint8Array): Buffer {
  const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12), {
    authTagLength: 16,
  });
  decipher.setAAD(context).setAuthTag(sealed.subarray(-16));
  return Buffer.concat([decipher.update(sealed.subarray(12, -16)), decipher.final()]);
}

export const nodeCipher: Cipher = {
  async seal(key, plain, context) {
    const nonce = randomBytes(12);
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(context);
    return new Uint8Array(
      Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]),
    );
  },
  open: async (key, sealed, context) => new Uint8Array(open(key, sealed, context)),
  openAsBase64: async (key, sealed, context) => open(key, sealed, context).toString('base64'),
};

export class FakeSecrets implements Secrets {
  stored = new Map<SecretName, string>();

  async get(name: SecretName) {
    return this.stored.get(name) ?? null;
  }

  async set(name: SecretName, value: string) {
    this.stored.set(name, value);
  }

  async remove(name: SecretName) {
    this.stored.delete(name);
  }
}
