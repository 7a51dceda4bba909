import { screen } from '@testing-library/react-native';

import { listDocuments, type TravelDocument } from '@/features/documents';
import { launchApp, pickDate, tap, typeInto } from '@test/app';
import { storeDocument, storeDocuments, storeProfile } from '@test/builders';
import { showCamera, specimenRows } from '@test/camera';
import { storeFullPlan } from '@test/planBuilders';
import { createTestServices, type TestServices } from '@test/services';
import { storeVisa } from '@test/visits/builders';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function finishRenewalOf(changes: Partial<TravelDocument> = {}) {
  const older = await storeDocument(services, { expiryDate: '2027-04-17', ...changes });
  const plan = await storeFullPlan(services, { documentId: older.id });
  const app = await launchApp(services, `/plan/${plan.id}`);
  await tap('Mark as done');
  return app;
}

async function typeInTheNewOne() {
  await tap('Type it in');
  await typeInto('Document number', 'ZK770412');
  await pickDate('Expiry date', '2037-01-04');
  await tap('Save');
}

it.each([
  ['passport', 'Scan the new passport', '/scan'],
  ['driver_licence', 'Scan the new driver’s licence', '/smart-fill'],
] as const)('offers to scan the new %s when its plan is finished', async (type, button, path) => {
  const app = await finishRenewalOf({ type });

  await tap(button);

  expect(app.getPathname()).toBe(path);
});

it('saves a scanned passport in the old one’s profile', async () => {
  const theo = await storeProfile(services, { name: 'Theo' });
  await finishRenewalOf({ profileId: theo.id });

  await tap('Scan the new passport');
  await showCamera(services, specimenRows('td3.jpg'));
  await tap('Save');

  const [, added] = await listDocuments(services.database);
  expect(added).toMatchObject({ number: '09HG29079', profileId: theo.id });
});

it('starts a typed document from the old one’s holder and profile', async () => {
  const theo = await storeProfile(services, { name: 'Theo' });
  await finishRenewalOf({ profileId: theo.id, givenNames: 'THEO' });

  await typeInTheNewOne();

  const [, added] = await listDocuments(services.database);
  expect(added).toMatchObject({ number: 'ZK770412', givenNames: 'THEO', profileId: theo.id });
});

it('offers the replacement once the new card is saved', async () => {
  await finishRenewalOf({ type: 'id_card' });

  await typeInTheNewOne();

  expect(screen.getByText('Replace the old ID card?')).toBeOnTheScreen();
});

it('leads to the new passport when that was added first', async () => {
  await storeDocument(services, { expiryDate: '2037-01-04' });
  await finishRenewalOf();

  await tap('Open the new one');

  expect(screen.getByText('Replace the old passport?')).toBeOnTheScreen();
});

it('keeps the offer on the finished plan after "Not now"', async () => {
  await finishRenewalOf();

  await tap('Not now');

  expect(screen.getByRole('button', { name: 'Add the new passport' })).toBeOnTheScreen();
});

it('stops asking for a renewed card that kept its number', async () => {
  await finishRenewalOf({ type: 'driver_licence', number: 'ZK770412' });
  await typeInTheNewOne();
  await tap('Update existing');

  await tap('Back');

  expect(screen.getByText('Renewal plan')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Add the new/ })).toBeNull();
});

it('lets the new passport take the old one’s place in a full Free wallet', async () => {
  await storeDocuments(services, 9);
  await finishRenewalOf({ givenNames: 'THEO' });
  await typeInTheNewOne();

  await tap('Delete it and save');

  const wallet = await listDocuments(services.database);
  expect(wallet.filter(({ givenNames }) => givenNames === 'THEO')).toMatchObject([
    { number: 'ZK770412' },
  ]);
});

it('says how many counted days go with the visa that makes room', async () => {
  await storeDocuments(services, 9);
  const visa = await storeVisa(services, {}, [['2026-11-01', '2026-11-10']]);
  await launchApp(services, `/document/${visa.id}/renewed`);

  await typeInTheNewOne();

  expect(screen.getByText(/10 days that still count/)).toBeOnTheScreen();
});

it('opens the scanner for a renewal in a full Free wallet', async () => {
  await storeDocuments(services, 9);
  const app = await finishRenewalOf({ givenNames: 'THEO' });

  await tap('Scan the new passport');

  expect(app.getPathname()).toBe('/scan');
});
