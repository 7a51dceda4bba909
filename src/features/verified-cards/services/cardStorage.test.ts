import { removeMasterList } from '@/features/chip/services/issuerCertificates';
import { keepRead } from '@/features/chip/services/keptReads';
import { deleteDocument, editDocument, type TravelDocument } from '@/features/documents/headless';
import { NeedsProError } from '@/features/subscription/headless';
import { storeDocument } from '@test/builders';
import {
  goodReadOf,
  importTestIssuers,
  keptFilePath,
  storedDocument,
  storeVerifiedPassport,
} from '@test/chip/wallet';
import { createTestServices, setTier, type TestServices } from '@test/services';

import { choosePaper, deleteCard, exportCard, issueCard, openCard } from './cardStorage';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ pro: true });
});

async function storePassportWithCard(changes: Partial<TravelDocument> = {}) {
  const passport = await storeVerifiedPassport(services, changes);
  await issueCard(services, passport.id);
  return passport;
}

async function voidReasonOf({ id }: TravelDocument) {
  return (await openCard(services, id))!.voidReason;
}

describe('issuing a card', () => {
  it('needs Pro', async () => {
    const passport = await storeVerifiedPassport(services);
    await setTier(services, { pro: false });

    await expect(issueCard(services, passport.id)).rejects.toThrow(NeedsProError);
  });

  it('needs a verified chip', async () => {
    const passport = await storeDocument(services);

    await expect(issueCard(services, passport.id)).rejects.toThrow('has to be read first');
  });

  it('needs a passport', async () => {
    const passport = await storeVerifiedPassport(services);
    await editDocument(services, passport.id, { type: 'id_card' });

    await expect(issueCard(services, passport.id)).rejects.toThrow('a passport’s chip');
  });

  it('needs the chip’s files, and not only the mark on the record', async () => {
    const passport = await storeDocument(services, {
      nfcVerified: true,
      nfcVerifiedAt: '2027-01-01T10:00:00.000Z',
    });

    await expect(issueCard(services, passport.id)).rejects.toThrow('Read the chip again');
  });

  it('refuses a passport that expired yesterday', async () => {
    const passport = await storeVerifiedPassport(services, { expiryDate: '2027-01-06' });

    await expect(issueCard(services, passport.id)).rejects.toThrow('has expired');
  });

  it('refuses an expired passport whose record is a century out', async () => {
    const passport = await storeVerifiedPassport(services, { expiryDate: '2126-05-01' });

    await expect(issueCard(services, passport.id)).rejects.toThrow('has expired');
  });

  it('accepts a passport that expires today', async () => {
    const passport = await storePassportWithCard({ expiryDate: '2027-01-07' });

    expect(await voidReasonOf(passport)).toBeNull();
  });

  it('takes its details from the chip and not from the record', async () => {
    const passport = await storeVerifiedPassport(services, {
      surname: 'RAMAN',
      nationality: 'CAN',
    });
    await editDocument(services, passport.id, { surname: 'Windsor', nationality: 'GBR' });

    const card = await issueCard(services, passport.id);

    expect(card.facts.holder).toMatchObject({ surname: 'RAMAN', nationality: 'CAN' });
  });

  it('does without a portrait', async () => {
    const passport = await storeVerifiedPassport(services, {}, { missingGroups: [2] });

    await issueCard(services, passport.id);

    expect(await openCard(services, passport.id)).toMatchObject({
      voidReason: null,
      photoPath: null,
    });
  });
});

describe('a card is void', () => {
  it('from the day after the passport expires', async () => {
    const passport = await storePassportWithCard({ expiryDate: '2027-03-01' });

    services.clock.set(new Date(2027, 2, 2));

    expect(await voidReasonOf(passport)).toBe('expired');
  });

  it('once an edit resets the verification', async () => {
    const passport = await storePassportWithCard();

    await editDocument(services, passport.id, { number: 'ZZ999999' });

    expect(await voidReasonOf(passport)).toBe('reset');
  });

  it('even after the edit is undone and the chip is read afresh', async () => {
    const passport = await storePassportWithCard();
    await editDocument(services, passport.id, { number: 'ZZ999999' });
    await editDocument(services, passport.id, { number: passport.number });

    await keepRead(services, await goodReadOf(services, passport));

    expect(await voidReasonOf(passport)).toBe('reset');
  });

  it('when a stored fact was changed', async () => {
    const passport = await storePassportWithCard();

    await services.database.run(
      `UPDATE verifiedCards SET facts = json_set(facts, '$.issuer', 'signed')`,
    );

    expect(await voidReasonOf(passport)).toBe('hashDiffers');
  });

  it.each(['SOD', 'DG1', 'DG2', 'DG15'])('when %s was changed', async (name) => {
    const passport = await storePassportWithCard();

    await services.files.write(await keptFilePath(services, name), Uint8Array.of(1));

    expect(await voidReasonOf(passport)).toBe('hashDiffers');
  });

  it('when the portrait was swapped, and then shows none', async () => {
    const passport = await storePassportWithCard();

    await services.files.write(passport.chipPhotoPath!, Uint8Array.of(1));

    expect(await openCard(services, passport.id)).toMatchObject({
      voidReason: 'hashDiffers',
      photoPath: null,
    });
  });

  it('when a chip file is gone', async () => {
    const passport = await storePassportWithCard();

    await services.files.remove(await keptFilePath(services, 'DG2'));

    expect(await voidReasonOf(passport)).toBe('hashDiffers');
  });
});

describe('a card stays valid', () => {
  it('after the record’s name is edited', async () => {
    const passport = await storePassportWithCard();

    await editDocument(services, passport.id, { surname: 'Windsor' });

    expect(await voidReasonOf(passport)).toBeNull();
  });

  it('after the same chip is read again', async () => {
    const passport = await storePassportWithCard();
    services.clock.advance(60_000);

    await keepRead(services, await goodReadOf(services, passport));

    expect(await voidReasonOf(passport)).toBeNull();
  });

  it('on another paper', async () => {
    const passport = await storePassportWithCard();

    await choosePaper(services, { documentId: passport.id, paper: 'midnight' });

    expect(await voidReasonOf(passport)).toBeNull();
  });

  it('though hidden, while Pro is away', async () => {
    const passport = await storePassportWithCard();
    await setTier(services, { pro: false });
    expect(await openCard(services, passport.id)).toBeNull();

    await setTier(services, { pro: true });

    expect(await voidReasonOf(passport)).toBeNull();
  });
});

describe('a card that says “Signed by Canada”', () => {
  let passport: TravelDocument;

  beforeEach(async () => {
    await importTestIssuers(services, ['CAN']);
    passport = await storePassportWithCard({ issuingCountry: 'CAN' });
  });

  it('is void once the list is removed', async () => {
    await removeMasterList(services);

    expect(await voidReasonOf(passport)).toBe('issuerLost');
  });

  it('is void under a newer list without its certificate', async () => {
    await importTestIssuers(services, ['SWE']);

    expect(await voidReasonOf(passport)).toBe('issuerLost');
  });

  it('stays valid under a newer list with its certificate', async () => {
    await importTestIssuers(services, ['SWE', 'CAN']);

    expect(await voidReasonOf(passport)).toBeNull();
  });
});

describe('issuing again', () => {
  it('mends a card that was reset, after a fresh read', async () => {
    const passport = await storePassportWithCard();
    const edited = await editDocument(services, passport.id, { number: 'ZZ999999' });
    await keepRead(services, await goodReadOf(services, edited));

    await issueCard(services, passport.id);

    expect(await voidReasonOf(passport)).toBeNull();
  });

  it('checks the issuer against certificates imported after the read', async () => {
    const passport = await storePassportWithCard({ issuingCountry: 'CAN' });
    await importTestIssuers(services, ['CAN']);
    expect((await openCard(services, passport.id))!.facts.issuer).toBe('noCertificates');

    const card = await issueCard(services, passport.id);

    expect(card.facts.issuer).toBe('signed');
  });

  it('keeps the paper', async () => {
    const passport = await storePassportWithCard();
    await choosePaper(services, { documentId: passport.id, paper: 'sage' });

    expect((await issueCard(services, passport.id)).paper).toBe('sage');
  });
});

describe('deleting', () => {
  it('removes a card and leaves the verification', async () => {
    const passport = await storePassportWithCard();

    await deleteCard(services, passport.id);

    expect(await openCard(services, passport.id)).toBeNull();
    expect(await storedDocument(services, passport.id)).toEqual(passport);
  });

  it('takes a card along with its document', async () => {
    const passport = await storePassportWithCard();

    await deleteDocument(services, passport.id);

    expect(await services.database.all('SELECT * FROM verifiedCards')).toEqual([]);
  });
});

describe('exporting', () => {
  function exportCardOf({ id }: TravelDocument) {
    return exportCard(services, { documentId: id, capture: async () => 'AQID' });
  }

  it('shares the image from the folder that is swept', async () => {
    await exportCardOf(await storePassportWithCard());

    const [{ uri }] = services.system.sharedFiles;
    expect([...(await services.tempFiles.read(uri))]).toEqual([1, 2, 3]);
  });

  it('refuses a void card', async () => {
    const passport = await storePassportWithCard({ expiryDate: '2027-03-01' });
    services.clock.set(new Date(2027, 2, 2));

    await expect(exportCardOf(passport)).rejects.toThrow('no valid card');
  });

  it('refuses without Pro', async () => {
    const passport = await storePassportWithCard();
    await setTier(services, { pro: false });

    await expect(exportCardOf(passport)).rejects.toThrow('no valid card');
  });
});
