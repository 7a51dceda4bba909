import { deleteDocument, editDocument } from '@/features/documents/headless';
import { NeedsProError } from '@/features/subscription/headless';
import { listReferencedFiles } from '@/lib/files/sweepFiles';
import { CHIP_SCENARIOS } from '@dev/chip';
import { JPEG_PORTRAIT } from '@dev/chip/portrait/portraits';
import { storeDocument } from '@test/builders';
import { goodReadOf, keptFilePath, storedDocument, storeVerifiedPassport } from '@test/chip/wallet';
import { createTestServices, setTier, type TestServices } from '@test/services';

import { keepRead } from './keepRead';
import { checkKeptRead, readKeptFiles } from './keptReads';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ pro: true });
});

describe('keeping a read', () => {
  it('marks the passport verified at the time of the read', async () => {
    const passport = await storeVerifiedPassport(services);

    expect(passport).toMatchObject({
      nfcVerified: true,
      nfcVerifiedAt: new Date(2027, 0, 7, 12).toISOString(),
    });
  });

  it('seals the chip’s photo', async () => {
    const passport = await storeVerifiedPassport(services);

    expect(await services.files.read(passport.chipPhotoPath!)).toEqual(JPEG_PORTRAIT);
  });

  it('seals the chip’s files byte for byte', async () => {
    const read = await goodReadOf(services, await storeDocument(services));
    const { sod, dataGroups } = read.files;

    await keepRead(services, read);

    expect(await readKeptFiles(services, read.passport.id)).toEqual({
      SOD: sod,
      DG1: dataGroups[1],
      DG2: dataGroups[2],
      DG15: dataGroups[15],
    });
  });

  it('clears the need for a review', async () => {
    const passport = await storeVerifiedPassport(services, {
      needsReview: true,
      reviewMarks: { number: 'failed' },
    });

    expect([passport.needsReview, passport.reviewMarks]).toEqual([false, {}]);
  });

  it('leaves the need for a review of a name that the chip contradicts', async () => {
    const passport = await storeVerifiedPassport(
      services,
      { surname: 'RAMAH', needsReview: true, reviewMarks: { number: 'failed', surname: 'unsure' } },
      { details: { surname: 'RAMAN' } },
    );

    expect([passport.needsReview, passport.reviewMarks]).toEqual([true, { surname: 'unsure' }]);
  });

  it.each([
    ['an unreadable portrait', CHIP_SCENARIOS.brokenPortrait.behaviour],
    ['no portrait', { missingGroups: [2] }],
  ])('keeps the earlier photo after a read with %s', async (_, behaviour) => {
    const passport = await storeVerifiedPassport(services);

    await keepRead(services, await goodReadOf(services, passport, behaviour));

    const { chipPhotoPath } = await storedDocument(services, passport.id);
    expect(await services.files.read(chipPhotoPath!)).toEqual(JPEG_PORTRAIT);
  });

  it('does not give the earlier chip’s checks the time of another chip’s read', async () => {
    const passport = await storeVerifiedPassport(services);
    services.clock.advance(60_000);

    await keepRead(
      services,
      await goodReadOf(services, passport, { chipKey: null, missingGroups: [2] }),
    );

    expect(await checkKeptRead(services, passport.id)).toMatchObject({
      originalChip: 'passed',
      readAt: passport.nfcVerifiedAt,
    });
  });

  it('lets go of the files of the read before', async () => {
    const passport = await storeVerifiedPassport(services);
    const earlier = await listReferencedFiles(services.database);

    await keepRead(services, await goodReadOf(services, passport));

    const referenced = await listReferencedFiles(services.database);
    expect(referenced.filter((name) => earlier.includes(name))).toEqual([]);
  });

  it('writes nothing on Free', async () => {
    await setTier(services, { pro: false });
    const read = await goodReadOf(services, await storeDocument(services));

    await expect(keepRead(services, read)).rejects.toThrow(NeedsProError);
    expect(await services.files.list()).toEqual([]);
  });

  it('refuses a read of a number that was edited since', async () => {
    const read = await goodReadOf(services, await storeDocument(services));
    await editDocument(services, read.passport.id, { number: 'ZZ999999' });

    await expect(keepRead(services, read)).rejects.toThrow('changed since this read');
  });
});

describe('a kept read', () => {
  it.each([{ number: 'ZZ999999' }, { birthDate: '1991-01-01' }, { expiryDate: '2032-01-01' }])(
    'lets go of its files after the edit %j',
    async (edit) => {
      const passport = await storeVerifiedPassport(services);

      await editDocument(services, passport.id, edit);

      expect(await listReferencedFiles(services.database)).toEqual([]);
    },
  );

  it('outlasts an edit of the name', async () => {
    const passport = await storeVerifiedPassport(services, { surname: 'RAMAN' });

    const edited = await editDocument(services, passport.id, { surname: 'Müller' });

    expect(await checkKeptRead(services, edited.id)).toMatchObject({
      holder: { surname: 'RAMAN' },
    });
  });

  it('goes with its document', async () => {
    const passport = await storeVerifiedPassport(services);

    await deleteDocument(services, passport.id);

    expect(await listReferencedFiles(services.database)).toEqual([]);
  });

  it('says nothing once one of its files is gone', async () => {
    const passport = await storeVerifiedPassport(services);

    await services.files.remove(await keptFilePath(services, 'SOD'));

    expect(await checkKeptRead(services, passport.id)).toBeNull();
  });

  it.each(['SOD', 'DG1', 'DG2'])('says nothing once %s holds other bytes', async (name) => {
    const passport = await storeVerifiedPassport(services);

    await services.files.write(await keptFilePath(services, name), Uint8Array.of(1, 2, 3));

    expect(await checkKeptRead(services, passport.id)).toBeNull();
  });
});
