import { CHIP_SCENARIOS, type ChipBehaviour } from '@dev/chip';
import { JPEG_PORTRAIT } from '@dev/chip/portrait/portraits';
import { aDocument } from '@test/builders';
import { ecdhKey } from '@test/chip/nodeAgreementKeys';
import { rsaChipKey } from '@test/chip/nodeKeys';
import { goodReadOf, importTestIssuers, readPassportOf } from '@test/chip/wallet';
import { createTestServices, type TestServices } from '@test/services';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

describe('a good read', () => {
  it('gives the chip’s photo', async () => {
    const read = await goodReadOf(services, aDocument());

    expect(read.portrait).toEqual(JPEG_PORTRAIT);
  });

  it('stands without a photo that can be shown', async () => {
    const read = await goodReadOf(services, aDocument(), CHIP_SCENARIOS.brokenPortrait.behaviour);

    expect(read.portrait).toBeNull();
  });

  it('matches a number typed with spaces and in lower case', async () => {
    const read = await goodReadOf(services, aDocument({ number: 'l898 902 c3' }));

    expect(read.facts.holder.number).toBe('L898902C3');
  });

  it('stands without the issuer’s certificates', async () => {
    const read = await goodReadOf(services, aDocument());

    expect(read.facts.issuer).toBe('noCertificates');
  });

  it('stands without a test for copies', async () => {
    const read = await goodReadOf(services, aDocument(), { chipKey: null });

    expect(read.facts.originalChip).toBe('notOffered');
  });

  it('is signed by a country whose certificates were imported', async () => {
    await importTestIssuers(services, ['CAN']);

    const read = await goodReadOf(services, aDocument({ issuingCountry: 'CAN' }));

    expect(read.facts.issuer).toBe('signed');
  });
});

describe('a read that verifies nothing', () => {
  it.each<[string, string, ChipBehaviour]>([
    ['no chip', 'notFound', { link: 'absent' }],
    ['a chip that the details do not open', 'accessDenied', { wrongKey: true }],
    ['a chip that leaves for good', 'connectionLost', { link: 'dropsForGood' }],
    ['altered details', 'checksFailed', { alteredGroup: 1 }],
    ['an altered photo', 'checksFailed', { alteredGroup: 2 }],
    ['a copied chip', 'notProved', { copied: true }],
    ['a copy without DG15', 'notProved', { missingGroups: [15] }],
    ['a copy that answers 6D00', 'notProved', { refusesCopyCheck: true }],
    [
      'a check that the phone cannot carry',
      'beyondPhone',
      { chipKey: rsaChipKey(2048, 'sha256'), phoneHasOnlyShortLengths: true },
    ],
    [
      'a key on an unknown curve',
      'unknownKey',
      { chipKey: null, keyAgreement: [{ key: ecdhKey('secp256k1'), cipher: 'aes128' }] },
    ],
    ['a chip without details', 'malformed', { missingGroups: [1] }],
    ['a chip with another number', 'otherPassport', { details: { number: 'X0000001' } }],
    ['a chip with another birth date', 'otherPassport', { details: { birthDate: '400101' } }],
    ['a chip with another expiry', 'otherPassport', { details: { expiryDate: '400101' } }],
  ])('reports %s as %s', async (_, failure, behaviour) => {
    const outcome = await readPassportOf(services, aDocument(), behaviour);

    expect(outcome).toEqual({ status: 'failed', failure });
  });
});
