import { listIssuerSources, removeIssuerSource } from '@/features/chip/services/issuerSources';
import { keepRead } from '@/features/chip/services/keepRead';
import { documentTable, editDocument, type TravelDocument } from '@/features/documents/headless';
import { CHIP_SCENARIOS } from '@dev/chip';
import { storeDocument } from '@test/builders';
import { storePassportWithCard, voidReasonOf } from '@test/chip/cards';
import { goodReadOf, importTestIssuers, keptFilePath } from '@test/chip/wallet';
import { createTestServices, setTier, type TestServices } from '@test/services';

import { choosePaper, openCard } from './cardStorage';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ pro: true });
});

describe('a card is void', () => {
  it('from the day after the passport expires', async () => {
    const passport = await storePassportWithCard(services, { expiryDate: '2027-03-01' });

    services.clock.set(new Date(2027, 2, 2));

    expect(await voidReasonOf(services, passport)).toBe('expired');
  });

  it('while the passport is marked lost', async () => {
    const passport = await storePassportWithCard(services);

    await documentTable.update(services.database, passport.id, { lostOn: '2027-01-07' });

    expect(await voidReasonOf(services, passport)).toBe('lost');
  });

  it('while the passport is marked replaced', async () => {
    const passport = await storePassportWithCard(services);
    const renewed = await storeDocument(services, { number: 'ZZ999999' });

    await documentTable.update(services.database, passport.id, { replacedById: renewed.id });

    expect(await voidReasonOf(services, passport)).toBe('replaced');
  });

  it('once an edit resets the verification', async () => {
    const passport = await storePassportWithCard(services);

    await editDocument(services, passport.id, { number: 'ZZ999999' });

    expect(await voidReasonOf(services, passport)).toBe('reset');
  });

  it('even after the edit is undone and the chip is read afresh', async () => {
    const passport = await storePassportWithCard(services);
    await editDocument(services, passport.id, { number: 'ZZ999999' });
    await editDocument(services, passport.id, { number: passport.number });

    await keepRead(services, await goodReadOf(services, passport));

    expect(await voidReasonOf(services, passport)).toBe('reset');
  });

  it('when a stored fact was changed', async () => {
    const passport = await storePassportWithCard(services);

    await services.database.run(
      `UPDATE verifiedCards SET facts = json_set(facts, '$.issuer', 'signed')`,
    );

    expect(await voidReasonOf(services, passport)).toBe('hashDiffers');
  });

  it.each(['SOD', 'DG1', 'DG2', 'DG15'])('when %s was changed', async (name) => {
    const passport = await storePassportWithCard(services);

    await services.files.write(await keptFilePath(services, name), Uint8Array.of(1));

    expect(await voidReasonOf(services, passport)).toBe('hashDiffers');
  });

  it('when the portrait was swapped, and then shows none', async () => {
    const passport = await storePassportWithCard(services);

    await services.files.write(passport.chipPhotoPath!, Uint8Array.of(1));

    expect(await openCard(services, passport.id)).toMatchObject({
      voidReason: 'hashDiffers',
      photoPath: null,
    });
  });

  it('when a chip file is gone', async () => {
    const passport = await storePassportWithCard(services);

    await services.files.remove(await keptFilePath(services, 'DG2'));

    expect(await voidReasonOf(services, passport)).toBe('hashDiffers');
  });
});

describe('a card stays valid', () => {
  it('after the record’s name is edited', async () => {
    const passport = await storePassportWithCard(services);

    await editDocument(services, passport.id, { surname: 'Windsor' });

    expect(await voidReasonOf(services, passport)).toBeNull();
  });

  it('after the same chip is read again', async () => {
    const passport = await storePassportWithCard(services);
    services.clock.advance(60_000);

    await keepRead(services, await goodReadOf(services, passport));

    expect(await voidReasonOf(services, passport)).toBeNull();
  });

  it.each([
    ['an unreadable portrait', CHIP_SCENARIOS.brokenPortrait.behaviour],
    ['no portrait', { missingGroups: [2] }],
  ])('after a read with %s', async (_, behaviour) => {
    const passport = await storePassportWithCard(services);

    await keepRead(services, await goodReadOf(services, passport, behaviour));

    expect(await voidReasonOf(services, passport)).toBeNull();
  });

  it('on another paper', async () => {
    const passport = await storePassportWithCard(services);

    await choosePaper(services, { documentId: passport.id, paper: 'midnight' });

    expect(await voidReasonOf(services, passport)).toBeNull();
  });

  it('though hidden, while Pro is away', async () => {
    const passport = await storePassportWithCard(services);
    await setTier(services, { pro: false });
    expect(await openCard(services, passport.id)).toBeNull();

    await setTier(services, { pro: true });

    expect(await voidReasonOf(services, passport)).toBeNull();
  });
});

describe('a card that says “Signed by Canada”', () => {
  let passport: TravelDocument;

  beforeEach(async () => {
    await importTestIssuers(services, ['SWE', 'CAN']);
    passport = await storePassportWithCard(services, { issuingCountry: 'CAN' });
  });

  it('is void once the list is removed', async () => {
    const [{ id }] = await listIssuerSources(services.database);

    await removeIssuerSource(services, id);

    expect(await voidReasonOf(services, passport)).toBe('issuerLost');
  });

  it('is void under a newer list without its certificate', async () => {
    await importTestIssuers(services, ['SWE']);

    expect(await voidReasonOf(services, passport)).toBe('issuerLost');
  });

  it('stays valid under a newer list with its certificate', async () => {
    await importTestIssuers(services, ['SWE', 'CAN']);

    expect(await voidReasonOf(services, passport)).toBeNull();
  });
});
