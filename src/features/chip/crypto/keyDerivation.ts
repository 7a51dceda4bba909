import { concatBytes } from '@noble/curves/utils.js';

import type { CipherSuite } from './cipherSuites';

const KEY_COUNTERS = { encryption: 1, mac: 2, password: 3 };

export interface Keys {
  suite: CipherSuite;
  encryption: Uint8Array;
  mac: Uint8Array;
}

/** ICAO 9303-11 §9.7.1. DES ignores its parity bits, so they are left as they fall. */
export function deriveKey(
  suite: CipherSuite,
  secret: Uint8Array,
  use: keyof typeof KEY_COUNTERS,
): Uint8Array {
  const counter = Uint8Array.of(0, 0, 0, KEY_COUNTERS[use]);
  return suite.keyHash.digest(concatBytes(secret, counter)).slice(0, suite.keyLength);
}

export function deriveKeys(suite: CipherSuite, secret: Uint8Array): Keys {
  return {
    suite,
    encryption: deriveKey(suite, secret, 'encryption'),
    mac: deriveKey(suite, secret, 'mac'),
  };
}
