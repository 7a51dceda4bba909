import fc from 'fast-check';

import { writeDg14 } from '@dev/chip/files/securityInfos';
import { damaged, SEED } from '@test/chip/damage';
import { dhKey, ecdhKey } from '@test/chip/nodeAgreementKeys';

import { readSecurityInfos } from './securityInfos';
import { nullIfUnreadable } from '../ber/errors';
import { readBer } from '../ber/readBer';

const INFOS = readBer(
  writeDg14({
    keyAgreement: [
      { key: ecdhKey('brainpoolP256r1'), keyId: 1, cipher: 'aes128' },
      { key: dhKey('modp2'), keyId: 2, cipher: 'tripleDes' },
    ],
  }),
).value;

it('pairs each key with its own cipher', () => {
  expect(readSecurityInfos(INFOS).keys.map(({ id, ciphers }) => [Number(id), ciphers])).toEqual([
    [1, ['aes128']],
    [2, ['tripleDes']],
  ]);
});

it('reads or refuses any damaged file, and throws nothing else', () => {
  const property = fc.property(damaged(INFOS), (bytes) => {
    expect(() => nullIfUnreadable(() => readSecurityInfos(bytes))).not.toThrow();
  });

  fc.assert(property, { seed: SEED, numRuns: 300 });
});
