import { byId, documentTable, lifeOf, listDocuments } from '@/features/documents/headless';
import { listProfiles } from '@/features/profiles/headless';
import { aDocument, storeDocument, storeDocuments } from '@test/builders';
import { createTestServices, type TestServices } from '@test/services';

import { importDocuments } from './csvStorage';
import { readDocumentsCsv } from '../utils/readDocumentsCsv';
import { writeDocumentsCsv } from '../utils/writeDocumentsCsv';

/** Exports the documents, and imports the file into a wallet that is empty unless one is given. */
async function roundTrip(documents, wallet?: TestServices) {
  const services = wallet ?? (await createTestServices());
  const contents = readDocumentsCsv(writeDocumentsCsv(documents, []), services.clock.today());
  const [{ id }] = await listProfiles(services.database);
  const plan = await importDocuments(services, {
    contents,
    updatesExisting: true,
    fallbackProfileId: id,
  });
  const stored = await listDocuments(services.database);
  const endings = stored.map((each) => [each.number, lifeOf(each, byId(stored)).ending]);
  return { ...plan, stored, endings: Object.fromEntries(endings) };
}

const anEsta = (changes) =>
  aDocument({ type: 'visa', number: 'E1', issuingCountry: 'USA', isElectronic: true, ...changes });

it.each([
  { type: 'other', title: 'Travel insurance', number: '', sex: 'F' },
  { type: 'visa', visaCategory: 'D', visaKind: 'short', entries: 'single', daysAllowed: 15 },
  { type: 'visa', issuingCountry: 'FRA', isSchengen: true, validFrom: '2027-06-01' },
  { type: 'visa', issuingCountry: 'FRA', visaCategory: 'Schengen', isSchengen: false },
  { type: 'visa', visaCategory: 'ESTA', isElectronic: false },
  { type: 'visa', isElectronic: true, passportEndedOn: '2026-12-01' },
  { lostOn: '2026-12-01' },
])('gives back %j', async (fields) => {
  expect((await roundTrip([aDocument(fields)])).stored).toMatchObject([fields]);
});

it('keeps a replaced passport, and its ESTA, out of use', async () => {
  const newer = aDocument({ number: 'P2' });
  const older = aDocument({ number: 'P1', replacedById: newer.id });

  const { endings } = await roundTrip([anEsta({ passportId: older.id }), older, newer]);

  expect(endings).toEqual({ E1: 'passportEnded', P1: 'replaced', P2: null });
});

it('keeps a lost licence apart from the one reissued under its number', async () => {
  const licence = { type: 'driver_licence', number: 'L1' };

  const { stored } = await roundTrip([
    aDocument({ ...licence, lostOn: '2026-12-01' }),
    aDocument(licence),
  ]);

  expect(stored).toMatchObject([{ lostOn: '2026-12-01' }, { lostOn: null }]);
});

it('skips a replaced passport whose replacement was taken out of the file', async () => {
  const { skipped } = await roundTrip([aDocument({ replacedById: 'gone' })]);

  expect(skipped[0].reason).toContain('replaced by a document that isn’t being imported');
});

it('skips an ESTA whose passport was taken out of the file', async () => {
  expect((await roundTrip([anEsta({ passportId: 'gone' })])).stored).toEqual([]);
});

it('does not give a passport’s holder the visa of a row that was copied for someone else', async () => {
  const passport = aDocument();
  const copy = anEsta({ passportId: passport.id, givenNames: 'Arjun', birthDate: '1988-01-02' });

  const { stored } = await roundTrip([passport, copy]);

  expect(stored[1].holderId).not.toBe(stored[0].holderId);
});

it('gives Free’s last place to the passport in use', async () => {
  const services = await createTestServices();
  await storeDocuments(services, 9);
  const newer = aDocument({ number: 'P2' });

  const { added } = await roundTrip([aDocument({ replacedById: newer.id }), newer], services);

  expect(added).toMatchObject([{ document: { number: 'P2' } }]);
});

describe('an export that is imported over a wallet', () => {
  it('changes nothing in the wallet that it came from', async () => {
    const services = await createTestServices();
    const newer = await storeDocument(services);
    const older = await storeDocument(services, { replacedById: newer.id, lostOn: '2026-12-01' });
    const visa = await storeDocument(services, { type: 'visa', passportId: older.id });

    expect(await roundTrip([newer, older, visa], services)).toMatchObject({
      added: [],
      updated: [],
    });
  });

  it('does not bring back a passport that was lost since', async () => {
    const services = await createTestServices();
    const lost = await storeDocument(services, { number: 'P1', lostOn: '2026-12-01' });

    const { endings } = await roundTrip([{ ...lost, lostOn: null, sex: 'F' }], services);

    expect(endings).toEqual({ P1: 'lost' });
  });

  it('marks a passport that the file knows to be lost', async () => {
    const services = await createTestServices();
    const passport = await storeDocument(services, { number: 'P1' });

    const { endings } = await roundTrip([{ ...passport, lostOn: '2026-12-01' }], services);

    expect(endings).toEqual({ P1: 'lost' });
  });

  it('does not let two passports replace each other', async () => {
    const services = await createTestServices();
    const first = await storeDocument(services, { number: 'P1' });
    const second = await storeDocument(services, { number: 'P2' });
    await documentTable.update(services.database, first.id, { replacedById: second.id });

    const { endings } = await roundTrip([first, { ...second, replacedById: first.id }], services);

    expect(endings).toEqual({ P1: 'replaced', P2: null });
  });
});
