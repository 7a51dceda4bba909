import { CHIP_SCENARIOS } from '@dev/chip';
import { ecdhKey } from '@test/chip/nodeAgreementKeys';
import { copyCheckOf, readThrough, transportFor } from '@test/chip/passport';

const BY_CHALLENGE = CHIP_SCENARIOS.pace.behaviour;
const BY_KEY_AGREEMENT = CHIP_SCENARIOS.chipAuthentication.behaviour;
const BY_BOTH = { keyAgreement: BY_KEY_AGREEMENT.keyAgreement };

it.each([
  ['leaves out DG15', { ...BY_CHALLENGE, missingGroups: [15] }],
  ['answers the challenge with 6D00', { ...BY_CHALLENGE, refusesCopyCheck: true }],
  ['has a DG15 that the issuer did not sign', { ...BY_CHALLENGE, alteredGroup: 15 }],
  ['leaves out DG14', { ...BY_KEY_AGREEMENT, missingGroups: [14] }],
  ['answers the key agreement with 6D00', { ...BY_KEY_AGREEMENT, refusesCopyCheck: true }],
  ['has a DG14 that the issuer did not sign', { ...BY_KEY_AGREEMENT, alteredGroup: 14 }],
  ['fails both of its checks', { ...BY_BOTH, copied: true }],
])('refuses a chip that %s', async (_, behaviour) => {
  expect(await copyCheckOf(behaviour)).toBe('notProved');
});

it('takes one proof from a chip that offers two', async () => {
  expect(await copyCheckOf({ ...BY_BOTH, missingGroups: [15] })).toBe('passed');
});

it.each([
  ['neither DG14 nor DG15', { chipKey: null }],
  ['a DG14 that holds no key', { ...BY_CHALLENGE, chipKey: null }],
])('finds no offer in a passport with %s', async (_, behaviour) => {
  expect(await copyCheckOf(behaviour)).toBe('notOffered');
});

it('does not blame the chip for a signed key on an unknown curve', async () => {
  const keyAgreement = [{ key: ecdhKey('secp256k1'), cipher: 'aes128' }];

  expect(await copyCheckOf({ chipKey: null, keyAgreement })).toBe('unknownKey');
});

it.each(['bac', 'pace', 'chipAuthentication', 'paceCam'])(
  'takes at most 130 APDUs for %s with a 20 KB portrait',
  async (scenario) => {
    const portrait = new Uint8Array(20 * 1024);
    const transport = transportFor({ ...CHIP_SCENARIOS[scenario].behaviour, portrait });

    await readThrough(transport);

    expect(transport.commands.length).toBeLessThanOrEqual(130);
  },
);
