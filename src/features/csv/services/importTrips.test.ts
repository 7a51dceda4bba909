import { listVisits, readTravellers } from '@/features/visits/headless';
import { storeDocument, storeDocuments } from '@test/builders';
import { createTestServices, type TestServices } from '@test/services';

import { importTrips } from './csvStorage';
import { readTripsCsv } from '../utils/readTripsCsv';
import { writeTripsCsv } from '../utils/writeTripsCsv';

async function aCouple() {
  const services = await createTestServices();
  const maya = await storeDocument(services);
  const jorg = await storeDocument(services, { givenNames: 'JOERG', birthDate: '1985-03-04' });
  return { services, maya, jorg };
}

async function importFile(services: TestServices, bytes: Uint8Array, whoIs = {}) {
  const contents = readTripsCsv(bytes, services.clock.today());
  const plan = await importTrips(services, { contents, whoIs: new Map(Object.entries(whoIs)) });
  return { ...plan, stored: await listVisits(services.database) };
}

const fileOf = (...lines: string[]) => new TextEncoder().encode(lines.join('\n'));
const importRows = (services: TestServices, rows: string[], whoIs = {}) =>
  importFile(services, fileOf('Who;Country;From;To', ...rows), whoIs);

it.each(['Arrival,Departure', 'Departure date,Return date', 'Entry,Exit', 'Out,Back'])(
  'reads the dates under "%s"',
  (headings) => {
    const file = fileOf(`Destination,${headings}`, 'Japan,14 Mar 26,28 Mar 26');

    expect(readTripsCsv(file, '2027-01-07').rows).toMatchObject([
      { country: 'JPN', entryDate: '2026-03-14', exitDate: '2026-03-28' },
    ]);
  },
);

it.each([
  ['2026-03-14;2026-03-01', 'Exit date:'],
  [';2026-03-01', 'Entry date is empty.'],
  ['2027-06-01;', 'Exit date:'],
])('skips a trip dated "%s"', async (dates, reason) => {
  const { skipped } = await importRows((await aCouple()).services, [`Maya;Japan;${dates}`]);

  expect(skipped).toEqual([{ line: 2, reason: expect.stringContaining(reason) }]);
});

describe('who went', () => {
  it.each(['Jörg', 'Joerg Raman', 'Raman, Jörg'])('is found from "%s"', async (name) => {
    const { services, jorg } = await aCouple();

    const { stored } = await importRows(services, [`${name};Japan;2026-03-01;2026-03-14`]);

    expect(stored).toMatchObject([{ documentId: jorg.id }]);
  });

  it.each(['Maya & Jörg', 'Maya and Jörg', 'Maya, Jörg'])('is both of "%s"', async (names) => {
    const { services, maya, jorg } = await aCouple();

    const { stored } = await importRows(services, [`${names};Japan;2026-03-01;2026-03-14`]);

    expect(stored).toMatchObject([{ documentId: maya.id }, { documentId: jorg.id }]);
  });

  it.each(['Raman', 'Mum', 'Maya & Mum', ''])('is asked, not guessed, for "%s"', async (name) => {
    const { services } = await aCouple();

    const result = await importRows(services, [`${name};Japan;2026-03-01;2026-03-14`]);

    expect(result).toMatchObject({ stored: [], unknownNames: [name] });
  });

  it('is whoever the user ticks for an unknown name', async () => {
    const { services, maya } = await aCouple();

    const { stored } = await importRows(services, ['Mum;Japan;2026-03-01;2026-03-14'], {
      Mum: [maya.holderId],
    });

    expect(stored).toMatchObject([{ documentId: maya.id }]);
  });

  it('need not be said in a wallet of one person', async () => {
    const services = await createTestServices();
    await storeDocument(services);

    expect((await importRows(services, [';Japan;2026-03-01;2026-03-14'])).stored).toHaveLength(1);
  });
});

it('gives a single-entry visa to the earlier trip, whatever the order of the rows', async () => {
  const { services, maya } = await aCouple();
  const visa = await storeDocument(services, {
    type: 'visa',
    issuingCountry: 'CHN',
    entries: 'single',
  });

  const { stored } = await importRows(services, [
    'Maya;China;2026-09-01;2026-09-05',
    'Maya;China;2026-03-01;2026-03-14',
  ]);

  expect(stored).toMatchObject([{ documentId: visa.id }, { documentId: maya.id }]);
});

it('skips a trip that overlaps another, and stores the rest', async () => {
  const rows = ['Maya;Japan;2026-03-01;2026-03-14', 'Maya;Peru;2026-03-10;2026-03-20'];

  expect(await importRows((await aCouple()).services, rows)).toMatchObject({
    stored: [{ country: 'JPN' }],
    skipped: [{ line: 3, reason: expect.stringContaining('Japan') }],
  });
});

it('skips an old trip without an exit, and not the trips after it', async () => {
  const rows = ['Maya;Japan;2024-03-01;', 'Maya;Peru;2026-03-10;2026-03-20'];

  const { stored } = await importRows((await aCouple()).services, rows);

  expect(stored).toMatchObject([{ country: 'PER' }]);
});

it('adds nothing when a file is imported twice', async () => {
  const { services } = await aCouple();
  await importRows(services, ['Maya;Japan;2026-03-01;2026-03-01']);

  const { skipped } = await importRows(services, ['Maya;Japan;2026-03-01;2026-03-01']);

  expect(skipped).toEqual([{ line: 2, reason: 'Maya Raman: This trip is there already.' }]);
});

it('skips a trip on a document that is read-only on Free', async () => {
  const services = await createTestServices();
  await storeDocuments(services, 10);
  await storeDocument(services, { type: 'visa', issuingCountry: 'CHN' });

  const { skipped } = await importRows(services, ['Maya;China;2026-03-01;2026-03-14']);

  expect(skipped[0].reason).toContain('read-only without Pro');
});

it('gives exported trips back on the documents that they were made on', async () => {
  const { services, maya } = await aCouple();
  await storeDocument(services, { type: 'visa', issuingCountry: 'USA' });
  await importFile(
    services,
    fileOf(
      'Who,Country,From,To,Allowed until,Note,Document no.',
      `Maya,USA,2026-12-20,,2027-06-19,=Work,${maya.number}`,
    ),
  );
  const exported = writeTripsCsv(await readTravellers(services.database));
  await services.database.run('DELETE FROM visits');

  expect((await importFile(services, exported)).stored).toMatchObject([
    {
      documentId: maya.id,
      country: 'USA',
      entryDate: '2026-12-20',
      exitDate: null,
      allowedUntil: '2027-06-19',
      note: '=Work',
    },
  ]);
});
