import { listDocuments } from '@/features/documents/headless';
import { listProfiles } from '@/features/profiles/headless';
import { storeDocument, storeDocuments, storeProfile } from '@test/builders';
import { createTestServices, type TestServices } from '@test/services';

import { importDocuments } from './csvStorage';
import { readDocumentsCsv } from '../utils/readDocumentsCsv';

const ROW = {
  type: 'passport',
  number: 'ZE000509',
  surname: 'RAMAN',
  givenNames: '',
  issuingCountry: 'CAN',
  birthDate: '',
  expiryDate: '2031-11-09',
  profile: '',
};

/** Imports a file with one row for each set of changes to Maya's passport. */
async function importRows(services: TestServices, rows: object[], { updatesExisting = true } = {}) {
  const lines = [Object.keys(ROW), ...rows.map((row) => Object.values({ ...ROW, ...row }))];
  const contents = readDocumentsCsv(
    new TextEncoder().encode(lines.join('\n')),
    services.clock.today(),
  );
  const [{ id }] = await listProfiles(services.database);
  const plan = await importDocuments(services, {
    contents,
    updatesExisting,
    fallbackProfileId: id,
  });
  return { ...plan, stored: await listDocuments(services.database) };
}

it('gives rows of one person one holder, and another person another', async () => {
  const rows = [
    { number: 'A1', surname: 'Müller' },
    { number: 'A2', surname: 'MUELLER' },
    { number: 'A3' },
  ];

  const { stored } = await importRows(await createTestServices(), rows);

  expect(stored.map(({ holderId }) => holderId === stored[0].holderId)).toEqual([
    true,
    true,
    false,
  ]);
});

it.each(['N/A', 'TBC', '-', '000000'])(
  'keeps two people’s visas numbered %s apart',
  async (number) => {
    const rows = ['Ann', 'Bob'].map((givenNames) => ({ type: 'visa', number, givenNames }));

    const { stored } = await importRows(await createTestServices(), rows);

    expect(stored).toMatchObject([{ givenNames: 'Ann' }, { givenNames: 'Bob' }]);
  },
);

it('links an ESTA to its holder’s passport, even one further down the file', async () => {
  const rows = [{ type: 'ESTA', number: 'E1', issuingCountry: 'USA' }, {}];

  const { stored } = await importRows(await createTestServices(), rows);

  expect(stored[1]).toMatchObject({ isElectronic: true, passportId: stored[0].id });
});

describe('a document that is already in the wallet', () => {
  async function walletWith(changes = {}) {
    const services = await createTestServices({ pro: true });
    await storeDocument(services, { number: 'ZE000509', expiryDate: '2031-11-09', ...changes });
    return services;
  }

  it('takes new details and keeps what the row leaves empty', async () => {
    const services = await walletWith({ birthDate: '1990-04-23', images: ['photo'] });

    const { stored } = await importRows(services, [
      { number: 'ze 000509', expiryDate: '2032-01-01' },
    ]);

    expect(stored).toMatchObject([
      { expiryDate: '2032-01-01', birthDate: '1990-04-23', images: ['photo'] },
    ]);
  });

  it('is left alone when "Update existing?" is off', async () => {
    const result = await importRows(await walletWith(), [{ expiryDate: '2032-01-01' }], {
      updatesExisting: false,
    });

    expect(result.skipped).toEqual([{ line: 2, reason: 'Already in your wallet.' }]);
    expect(result.stored).toMatchObject([{ expiryDate: '2031-11-09' }]);
  });

  it('is not handed to someone else whose row has its number', async () => {
    const { skipped } = await importRows(await walletWith(), [{ givenNames: 'Arjun' }]);

    expect(skipped[0].reason).toContain('Maya Raman has a document with this number');
  });

  it('shows a visa with its number and no expiry date to be a visa-free stay', async () => {
    const stay = { type: 'visa', issuingCountry: 'THA', expiryDate: '' };

    const { skipped } = await importRows(await walletWith(), [stay]);

    expect(skipped[0].reason).toContain('visa-free stay');
  });

  it('is not counted as updated by a row with nothing new', async () => {
    expect(await importRows(await walletWith(), [{}])).toMatchObject({
      updated: [],
      skipped: [{ line: 2 }],
    });
  });

  it('is recognised, and keeps its number, after a spreadsheet dropped its zeros', async () => {
    const services = await walletWith({ number: '004817290' });

    const { stored } = await importRows(services, [{ number: '4817290' }]);

    expect(stored).toMatchObject([{ number: '004817290' }]);
  });

  it('loses its chip verification to a new expiry date', async () => {
    const services = await walletWith({ nfcVerified: true });

    const { stored } = await importRows(services, [{ expiryDate: '2032-01-01' }]);

    expect(stored[0].nfcVerified).toBe(false);
  });

  it('still needs review when the row only repeats the doubtful number', async () => {
    const services = await walletWith({ needsReview: true, reviewMarks: { number: 'failed' } });

    const { stored } = await importRows(services, [{ surname: 'Okafor' }]);

    expect(stored).toMatchObject([{ surname: 'Okafor', needsReview: true }]);
  });

  it('refuses an expiry before the issue date that it keeps', async () => {
    const services = await walletWith({ issueDate: '2021-11-10' });

    const { skipped } = await importRows(services, [{ expiryDate: '2020-01-01' }]);

    expect(skipped[0].reason).toContain('before the issue date');
  });

  it('is recognised without a number when every column agrees', async () => {
    const services = await createTestServices();
    await importRows(services, [{ type: 'other', number: '' }]);

    const { stored } = await importRows(services, [{ type: 'other', number: '' }]);

    expect(stored).toHaveLength(1);
  });
});

describe('a document that is twice in the file', () => {
  const rows = [{ expiryDate: '2031-11-09' }, { expiryDate: '2032-01-01' }];

  it('is stored once, updated by the later row', async () => {
    const { stored } = await importRows(await createTestServices(), rows);

    expect(stored).toMatchObject([{ expiryDate: '2032-01-01', source: 'csv' }]);
  });

  it('has the later row skipped when "Update existing?" is off', async () => {
    const { skipped } = await importRows(await createTestServices(), rows, {
      updatesExisting: false,
    });

    expect(skipped).toEqual([{ line: 3, reason: 'The same document as line 2.' }]);
  });
});

describe('on Free', () => {
  it('fills the wallet to 10 and reports the rest', async () => {
    const services = await createTestServices();
    await storeDocuments(services, 9);

    const { stored, skipped } = await importRows(services, [{ number: 'A1' }, { number: 'A2' }]);

    expect(stored).toHaveLength(10);
    expect(skipped).toEqual([{ line: 3, reason: 'Past the 10 documents that Free holds.' }]);
  });

  it('updates the tenth document of a full wallet', async () => {
    const services = await createTestServices();
    await storeDocuments(services, 9);
    await storeDocument(services, { number: 'ZE000509' });

    const { stored } = await importRows(services, [{ surname: 'Okafor' }]);

    expect(stored[9].surname).toBe('Okafor');
  });

  it('refuses to update an eleventh, read-only document', async () => {
    const services = await createTestServices();
    await storeDocuments(services, 10);
    await storeDocument(services, { number: 'ZE000509' });

    const { stored, skipped } = await importRows(services, [{ surname: 'Okafor' }]);

    expect(skipped[0].reason).toContain('read-only without Pro');
    expect(stored[10].surname).toBe('RAMAN');
  });

  it('puts an unknown profile’s documents in the one profile', async () => {
    const services = await createTestServices();

    const { stored, refusedProfiles } = await importRows(services, [{ profile: 'Maya' }]);

    expect(await listProfiles(services.database)).toMatchObject([{ id: stored[0].profileId }]);
    expect(refusedProfiles).toEqual(['Maya']);
  });
});

describe('on Pro', () => {
  it('makes an unknown profile once, however it is capitalised', async () => {
    const services = await createTestServices({ pro: true });

    const { stored } = await importRows(services, [
      { number: 'A1', profile: 'Maya' },
      { number: 'A2', profile: 'MAYA' },
    ]);

    const [, maya] = await listProfiles(services.database);
    expect(stored).toMatchObject([{ profileId: maya.id }, { profileId: maya.id }]);
  });

  it('uses a profile that is there', async () => {
    const services = await createTestServices({ pro: true });
    const maya = await storeProfile(services, { name: 'Maya' });

    const { stored } = await importRows(services, [{ profile: 'maya' }]);

    expect(stored[0].profileId).toBe(maya.id);
  });

  it('keeps no new profile when storing a document fails', async () => {
    const services = await createTestServices({ pro: true });
    await services.database.run(
      "CREATE TRIGGER failing BEFORE INSERT ON documents BEGIN SELECT RAISE(FAIL, 'disk is full'); END",
    );

    await expect(importRows(services, [{ profile: 'Maya' }])).rejects.toThrow('disk is full');

    expect(await listProfiles(services.database)).toHaveLength(1);
  });
});
