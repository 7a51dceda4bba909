import { fireEvent, screen } from '@testing-library/react-native';

import { listDocuments } from '@/features/documents';
import { launchApp, settle, tap } from '@test/app';
import { storeDocument, storeDocuments } from '@test/builders';
import { createTestServices, type TestServices } from '@test/services';

import { readDocumentsCsv } from './utils/readDocumentsCsv';

const FILE = `type,number,surname,issuingCountry,expiryDate,profile
passport,ZE000509,RAMAN,CAN,2032-01-01,Maya`;

async function preview(services: TestServices, text = FILE) {
  await services.tempFiles.willPick('family.csv', new TextEncoder().encode(text));
  await launchApp(services, '/settings');
  await tap(/^Import CSV/);
  await tap('Choose a file');
}

async function sharedFile({ system, tempFiles, clock }: TestServices) {
  return readDocumentsCsv(await tempFiles.read(system.sharedFiles[0].uri), clock.today());
}

it('shows what a file would do, and stores nothing yet', async () => {
  const services = await createTestServices();

  await preview(services);

  expect(screen.getByLabelText('To add: 1')).toBeOnTheScreen();
  expect(await listDocuments(services.database)).toEqual([]);
});

it('leads from the report to the new document in Wallet', async () => {
  await preview(await createTestServices());

  await tap('Import');
  await tap('Go to Wallet');

  expect(screen.getByText(/0509/)).toBeOnTheScreen();
});

it('says why a file is refused', async () => {
  await preview(await createTestServices(), 'Milk, eggs, bread');

  expect(screen.getByText(/The file has no header row/)).toBeOnTheScreen();
});

it('notes on Free where another profile’s documents go', async () => {
  await preview(await createTestServices());

  expect(screen.getByText(/the documents of Maya go to “Me”/)).toBeOnTheScreen();
});

it('offers the Paywall for rows past the cap', async () => {
  const services = await createTestServices();
  await storeDocuments(services, 10);
  await preview(services);

  await tap('See Pro');

  expect(screen.getByText('You’ve reached the 10 documents that Free holds.')).toBeOnTheScreen();
});

it('warns before an update removes a chip verification', async () => {
  const services = await createTestServices({ pro: true });
  await storeDocument(services, { number: 'ZE000509', nfcVerified: true });

  await preview(services);

  expect(screen.getByText(/removes the chip verification of 1 passport/)).toBeOnTheScreen();
});

it('skips a duplicate once "Update existing?" is switched off', async () => {
  const services = await createTestServices();
  await storeDocument(services, { number: 'ZE000509' });
  await preview(services);

  fireEvent(screen.getByLabelText('Update existing?'), 'valueChange', false);
  await settle();

  expect(screen.getByText('Already in your wallet.')).toBeOnTheScreen();
});

it('keeps the preview when storing fails', async () => {
  const services = await createTestServices();
  await preview(services);
  jest.spyOn(services.database, 'transaction').mockRejectedValueOnce(new Error('disk is full'));

  await tap('Import');

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('To add: 1')).toBeOnTheScreen();
});

it('exports the wallet through the share sheet', async () => {
  const services = await createTestServices();
  await storeDocument(services, { number: 'ZE000509' });
  await launchApp(services, '/settings');

  await tap(/^Export CSV/);
  await tap('Export');

  expect((await sharedFile(services)).rows).toMatchObject([{ number: 'ZE000509', profile: 'Me' }]);
});

it('shares a blank template whose header the import knows', async () => {
  const services = await createTestServices();
  await launchApp(services, '/import-csv');

  await tap('Get a blank template');

  expect(await sharedFile(services)).toMatchObject({ rows: [], skipped: [], unmatched: [] });
});
