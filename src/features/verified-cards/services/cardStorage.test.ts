import { keepRead } from '@/features/chip/services/keepRead';
import { deleteDocument, editDocument, type TravelDocument } from '@/features/documents/headless';
import { NeedsProError } from '@/features/subscription/headless';
import { storeDocument } from '@test/builders';
import { storePassportWithCard, voidReasonOf } from '@test/chip/cards';
import {
  goodReadOf,
  importTestIssuers,
  storedDocument,
  storeVerifiedPassport,
} from '@test/chip/wallet';
import { createTestServices, setTier, type TestServices } from '@test/services';

import { choosePaper, deleteCard, exportCard, issueCard, openCard } from './cardStorage';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ pro: true });
});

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
    const passport = await storePassportWithCard(services, { expiryDate: '2027-01-07' });

    expect(await voidReasonOf(services, passport)).toBeNull();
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

  it('gives a holder born in 1925 that year', async () => {
    const passport = await storeVerifiedPassport(services, { birthDate: '1925-03-04' });

    expect((await issueCard(services, passport.id)).facts.holder.birthDate).toBe('1925-03-04');
  });

  it('refuses a lost passport', async () => {
    const passport = await storeVerifiedPassport(services, { lostOn: '2027-01-06' });

    await expect(issueCard(services, passport.id)).rejects.toThrow('lost or replaced');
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

describe('issuing again', () => {
  it('mends a card that was reset, after a fresh read', async () => {
    const passport = await storePassportWithCard(services);
    const edited = await editDocument(services, passport.id, { number: 'ZZ999999' });
    await keepRead(services, await goodReadOf(services, edited));

    await issueCard(services, passport.id);

    expect(await voidReasonOf(services, passport)).toBeNull();
  });

  it('checks the issuer against certificates imported after the read', async () => {
    const passport = await storePassportWithCard(services, { issuingCountry: 'CAN' });
    await importTestIssuers(services, ['CAN']);
    expect((await openCard(services, passport.id))!.facts.issuer).toBe('noCertificates');

    const card = await issueCard(services, passport.id);

    expect(card.facts.issuer).toBe('signed');
  });

  it('keeps the paper', async () => {
    const passport = await storePassportWithCard(services);
    await choosePaper(services, { documentId: passport.id, paper: 'sage' });

    expect((await issueCard(services, passport.id)).paper).toBe('sage');
  });
});

describe('deleting', () => {
  it('removes a card and leaves the verification', async () => {
    const passport = await storePassportWithCard(services);

    await deleteCard(services, passport.id);

    expect(await openCard(services, passport.id)).toBeNull();
    expect(await storedDocument(services, passport.id)).toEqual(passport);
  });

  it('takes a card along with its document', async () => {
    const passport = await storePassportWithCard(services);

    await deleteDocument(services, passport.id);

    expect(await services.database.all('SELECT * FROM verifiedCards')).toEqual([]);
  });
});

describe('exporting', () => {
  function exportCardOf({ id }: TravelDocument) {
    return exportCard(services, { documentId: id, capture: async () => 'AQID' });
  }

  it('shares the image from the folder that is swept', async () => {
    await exportCardOf(await storePassportWithCard(services));

    const [{ uri }] = services.system.sharedFiles;
    expect([...(await services.tempFiles.read(uri))]).toEqual([1, 2, 3]);
  });

  it('refuses a void card', async () => {
    const passport = await storePassportWithCard(services, { expiryDate: '2027-03-01' });
    services.clock.set(new Date(2027, 2, 2));

    await expect(exportCardOf(passport)).rejects.toThrow('no valid card');
  });

  it('refuses without Pro', async () => {
    const passport = await storePassportWithCard(services);
    await setTier(services, { pro: false });

    await expect(exportCardOf(passport)).rejects.toThrow('no valid card');
  });
});
