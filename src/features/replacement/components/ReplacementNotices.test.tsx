import { screen } from '@testing-library/react-native';

import type { TravelDocument } from '@/features/documents';
import { listHolders } from '@/features/holders/headless';
import { launchApp, tap } from '@test/app';
import { storeDocument } from '@test/builders';
import { createTestServices, type TestServices } from '@test/services';

let services: TestServices;
let older: TravelDocument;
let newer: TravelDocument;

beforeEach(async () => {
  services = await createTestServices();
  older = await storeDocument(services, { number: 'AT204817', expiryDate: '2027-04-17' });
  newer = await storeDocument(services, { number: 'ZK770412', expiryDate: '2037-01-04' });
});

function open({ id }: TravelDocument) {
  return launchApp(services, `/document/${id}`);
}

it('sinks the replaced passport to the end of the Wallet', async () => {
  const app = await open(newer);
  await tap('Replace it');
  app.unmount();

  await launchApp(services);

  expect(screen.getAllByTestId('document-card')[1]).toHaveTextContent(/4817.*Replaced/);
});

it('does not offer to read a lost passport’s chip', async () => {
  await open(older);
  expect(screen.getByText('Verify with NFC')).toBeOnTheScreen();
  await tap('Lost or stolen');
  await tap('Mark as lost or stolen');

  await tap('Back');

  expect(screen.getByText(/^Marked as lost or stolen/)).toBeOnTheScreen();
  expect(screen.queryByText('Verify with NFC')).toBeNull();
});

it('links the new passport to the old one', async () => {
  const app = await open(newer);
  await tap('Replace it');

  await tap(/^Replaces an older passport/);

  expect(app.getPathname()).toBe(`/document/${older.id}`);
});

it('links the old passport to the new one', async () => {
  const app = await open(older);
  await tap('Mark as replaced');

  await tap('Open the new one');

  expect(app.getPathname()).toBe(`/document/${newer.id}`);
});

it('asks again after Undo', async () => {
  await open(older);
  await tap('Mark as replaced');

  await tap('Undo');

  expect(screen.getByText('Has this passport been replaced?')).toBeOnTheScreen();
});

it('remembers "Keep both" at the next launch', async () => {
  const app = await open(newer);
  await tap('Keep both');
  app.unmount();

  await open(newer);

  expect(screen.getByText('ZK770412')).toBeOnTheScreen();
  expect(screen.queryByText('Replace the old passport?')).toBeNull();
});

it('mentions the valid visas that may be in the old passport', async () => {
  await storeDocument(services, { type: 'visa', issuingCountry: 'IND' });
  await storeDocument(services, { type: 'visa', issuingCountry: 'JPN' });
  await open(newer);

  await tap('Replace it');

  expect(screen.getByText(/2 valid visas may be in it: India and Japan/)).toBeOnTheScreen();
});

it('does not ask to keep the old passport for an ESTA that ended with it', async () => {
  await storeDocument(services, { type: 'visa', isElectronic: true, passportId: older.id });
  await open(newer);

  await tap('Replace it');

  expect(screen.getByText(/1 electronic visa ended with the old passport/)).toBeOnTheScreen();
  expect(screen.queryByText('Keep the old passport')).toBeNull();
});

it('marks a replacement by hand after "Keep both"', async () => {
  await open(older);
  await tap('Keep both');

  await tap('Replaced by another');
  await tap(/0412/);

  expect(screen.getByText('Replaced by a newer passport')).toBeOnTheScreen();
});

it('makes one person of two when the new passport has a changed name', async () => {
  await storeDocument(services, { givenNames: 'MAX' });
  await open(older);

  await tap('Replaced by another');
  await tap(/Max Raman/);
  await tap('Same person');

  expect(await listHolders(services.database)).toHaveLength(1);
});

it('opens a plan of what to do when a passport is marked as lost', async () => {
  await open(newer);

  await tap('Lost or stolen');
  await tap('Mark as lost or stolen');

  expect(screen.getByText(/ask the consulate for an emergency passport/)).toBeOnTheScreen();
});
