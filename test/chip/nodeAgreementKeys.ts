// Keys that agree on a secret through node:crypto, and so share no arithmetic with the reader.
import { bytesToNumberBE } from '@noble/curves/utils.js';
import crypto from 'node:crypto';

import { childrenOf, readBer } from '@/features/chip/ber/readBer';
import { algorithm, bits, integer, sequence } from '@dev/chip/issuer/der';
import type { AgreementKey } from '@dev/chip/issuer/keys';

const SPKI = { type: 'spki', format: 'der' } as const;

export function ecdhKey(
  namedCurve: string,
  paramEncoding: 'named' | 'explicit' = 'explicit',
): AgreementKey {
  const pair = crypto.generateKeyPairSync('ec', { namedCurve, paramEncoding });
  const publicKeyInfo = pair.publicKey.export(SPKI);
  const [curve] = childrenOf(readBer(publicKeyInfo));
  return {
    kind: 'ecdh',
    publicKeyInfo,
    agree(readerKey) {
      const key = Buffer.from(sequence(curve.encoded, bits(readerKey)));
      const publicKey = crypto.createPublicKey({ key, ...SPKI });
      return crypto.diffieHellman({ privateKey: pair.privateKey, publicKey });
    },
  };
}

/** In PKCS #3's form, or in X9.42's, which states the generator's order. */
export function dhKey(groupName: string, { statesOrder = false } = {}): AgreementKey {
  const pair = crypto.getDiffieHellman(groupName);
  const publicKey = integer(bytesToNumberBE(pair.generateKeys()));
  const prime = bytesToNumberBE(pair.getPrime());
  const numbers = [integer(prime), integer(bytesToNumberBE(pair.getGenerator()))];
  const group = statesOrder
    ? algorithm('1.2.840.10046.2.1', sequence(...numbers, integer((prime - 1n) / 2n)))
    : algorithm('1.2.840.113549.1.3.1', sequence(...numbers));
  return {
    kind: 'dh',
    publicKeyInfo: sequence(group, bits(publicKey)),
    agree: (readerKey) => pair.computeSecret(readerKey),
  };
}
