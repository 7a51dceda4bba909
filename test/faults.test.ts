import { pickCsvFile } from '@/features/csv/services/csvFiles';
import { importDocuments } from '@/features/csv/services/csvStorage';
import { readDocumentsCsv } from '@/features/csv/utils/readDocumentsCsv';
import {
  addDocument,
  deleteDocument,
  editDocument,
  listDocuments,
} from '@/features/documents/headless';
import { addPlan, renewalDraft } from '@/features/plans/headless';
import { describeError } from '@/lib/errors';
import { sealPhoto } from '@/lib/files/sealPhoto';
import { sweepFiles } from '@/lib/files/sweepFiles';
import { aDocument } from '@test/builders';
import { aFullWallet, backUp, contentsOf, reopen, restore } from '@test/wallets';

const CSV_ROWS = Array.from(
  { length: 250 },
  (_, row) => `passport,N${row},Roy,Ana,CAN,2031-01-01,Ana`,
);
const CSV = ['type,number,surname,givenNames,issuingCountry,expiryDate,profile', ...CSV_ROWS].join(
  '\n',
);

let backup;
beforeAll(async () => {
  backup = await backUp(await aFullWallet());
});

const WORK = {
  async 'saving a scan'(services, [{ profileId }]) {
    const photo = await sealPhoto(
      services,
      await services.tempFiles.write('scan.jpg', Uint8Array.of(1)),
    );
    await addDocument(services, aDocument({ profileId, images: [photo] }));
  },
  'editing a verified passport': (services, [passport]) =>
    editDocument(services, passport.id, { number: 'X1' }),
  'deleting a visa with visits': (services, [, visa]) => deleteDocument(services, visa.id),
  'saving a plan': (services, [passport]) => addPlan(services, renewalDraft(services, passport)),
  async 'importing 250 rows'(services, [{ profileId }]) {
    await services.tempFiles.willPick('wallet.csv', new TextEncoder().encode(CSV));
    const contents = await pickCsvFile(services, readDocumentsCsv);
    await importDocuments(services, {
      contents,
      updatesExisting: true,
      fallbackProfileId: profileId,
    });
  },
  'restoring a backup': (services) => restore(services, backup),
};

async function countWrites(work) {
  const services = await aFullWallet();
  const documents = await listDocuments(services.database);
  services.disk.writesLeft = 1000;
  await work(services, documents);
  return 1000 - services.disk.writesLeft;
}

describe.each(Object.entries(WORK))('%s', (_, work) => {
  it('changes nothing and names the cause, whichever write finds the disk full', async () => {
    const services = await aFullWallet();
    const documents = await listDocuments(services.database);
    const before = await contentsOf(services);
    const writes = await countWrites(work);
    expect.hasAssertions();

    for (let allowed = 0; allowed < writes; allowed += 1) {
      services.disk.writesLeft = allowed;

      expect(await work(services, documents).catch(describeError)).toMatch('out of storage');
      expect(await contentsOf(services)).toEqual(before);
    }
  });

  it('leaves the old wallet and no stray file, at whichever write the app is killed', async () => {
    let services = await aFullWallet();
    const documents = await listDocuments(services.database);
    const before = await contentsOf(services);
    const writes = await countWrites(work);
    expect.hasAssertions();

    for (let allowed = 0; allowed < writes; allowed += 1) {
      await Promise.race([services.disk.killAppAfter(allowed), work(services, documents)]);
      services = await reopen(services);
      await sweepFiles(services);

      expect(await contentsOf(services)).toEqual(before);
      expect(await services.files.list()).toHaveLength(before.files.length);
    }
  });
});
