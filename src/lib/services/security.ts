/** iOS may carry any of them to a new phone, except `phoneSettings`. */
export type SecretName = 'walletKey' | 'deviceToken' | 'appLock' | 'pinAttempts' | 'phoneSettings';

/** The device's keystore. */
export interface Secrets {
  get(name: SecretName): Promise<string | null>;
  set(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}

/**
 * AES-GCM. Sealed bytes are a random 12-byte nonce, the ciphertext and a 16-byte tag. `context` is
 * authenticated and not stored. Opening rejects when the key, the context or any byte differs.
 */
export interface Cipher {
  seal(key: Uint8Array, plain: Uint8Array, context: Uint8Array): Promise<Uint8Array>;
  open(key: Uint8Array, sealed: Uint8Array, context: Uint8Array): Promise<Uint8Array>;
  /** For images, which would take a visible moment to encode in JavaScript. */
  openAsBase64(key: Uint8Array, sealed: Uint8Array, context: Uint8Array): Promise<string>;
}

export interface Random {
  /** A UUID. */
  id(): string;
  bytes(length: number): Promise<Uint8Array>;
}
