import { hexToBytes } from '@noble/curves/utils.js';

import exampleI from '@test/cases/chip/icao-i-pace-ecdh-cam.json';
import { copyCheckOf } from '@test/chip/passport';
import { replayChip, replayRandom } from '@test/chip/replay';

import { provesKey } from './mappingProof';
import { accessKeys } from '../access/accessKey';
import { performPace } from '../access/pace';
import { readPaceOffers } from '../access/paceOffers';
import { findKeyGroup } from '../crypto/keyAgreement';

describe('ICAO 9303-11 Appendix I', () => {
  const group = findKeyGroup(13);

  async function replayExample() {
    const chip = replayChip(exampleI.apdus);
    const [key] = accessKeys({ number: 'C11T002JM', birthDate: '960812', expiryDate: '231031' });
    const offers = readPaceOffers(hexToBytes(exampleI.cardAccess));
    const random = replayRandom(exampleI.mappingPrivateKey, exampleI.agreementPrivateKey);
    return { ...(await performPace(chip.send, offers, key, random)), commands: chip.commands };
  }

  it('is reproduced byte for byte', async () => {
    const { commands } = await replayExample();

    expect(commands).toEqual(exampleI.apdus.map(({ command }) => command));
  });

  it('proves the chip’s key', async () => {
    const { mappingProof } = await replayExample();

    expect(provesKey(mappingProof, { group, element: hexToBytes(exampleI.chipPublicKey) })).toBe(
      true,
    );
  });

  it('proves no other key', async () => {
    const { mappingProof } = await replayExample();

    expect(provesKey(mappingProof, { group, element: group.generator })).toBe(false);
  });
});

describe.each(['DG14', 'EF.CardSecurity'])('with the key in %s', (mappingKeyIn) => {
  function chipWith(parameterId = 13, cipher = 'aes128') {
    return { chipKey: null, pace: [{ parameterId, cipher, mappingKeyIn }] };
  }

  it.each([
    [13, 'aes128'],
    [16, 'aes256'],
  ])('passes the original on curve %d under %s', async (parameterId, cipher) => {
    expect(await copyCheckOf(chipWith(parameterId, cipher))).toBe('passed');
  });

  it.each([
    ['has a key of its own', {}],
    ['offers only generic mapping', { hidesMapping: true }],
    ['signs its own EF.CardSecurity', { forgesCardSecurity: true }],
  ])('refuses a copy that %s', async (_, trick) => {
    expect(await copyCheckOf({ ...chipWith(), copied: true, ...trick })).toBe('notProved');
  });
});
