import { screen, within } from '@testing-library/react-native';

import { listDocuments } from '@/features/documents';
import { listVisits } from '@/features/visits';
import { launchApp, pickCountry, pickDate, tap } from '@test/app';
import { storeDocument, storeProfile } from '@test/builders';
import { createTestServices } from '@test/services';
import { storeVisa } from '@test/visits/builders';

async function checkJapan(services, leaving = '2027-06-20') {
  const app = await launchApp(services, '/trip-check');
  await pickCountry('Destination', 'Japan');
  await pickDate('Arriving', '2027-06-01');
  await pickDate('Leaving', leaving);
  await tap('Check the trip');
  return app;
}

it('gives each person a stamp of their own', async () => {
  const services = await createTestServices({ pro: true });
  const maya = await storeProfile(services, { name: 'Maya' });
  await storeDocument(services);
  await storeDocument(services, { profileId: maya.id, expiryDate: '2027-04-17' });

  await checkJapan(services);

  expect(
    within(screen.getByTestId('traveller-Me')).getByText('No problem found'),
  ).toBeOnTheScreen();
  expect(within(screen.getByTestId('traveller-Maya')).getByText('Will not work')).toBeOnTheScreen();
});

it('asks for the dates when they are left out', async () => {
  await launchApp(await createTestServices(), '/trip-check');

  await tap('Check the trip');

  expect(screen.getAllByText('Pick a date')).toHaveLength(2);
});

it('refuses a trip that ends before it starts', async () => {
  await checkJapan(await createTestServices(), '2027-05-31');

  expect(screen.getByText('This is before the day you arrive')).toBeOnTheScreen();
});

it('starts a renewal plan that is due two weeks before the trip', async () => {
  const services = await createTestServices();
  const { id } = await storeDocument(services, { expiryDate: '2027-10-01' });
  const app = await checkJapan(services);

  await tap('Plan renewal');

  expect(app.getPathnameWithParams()).toBe(`/plan/new?documentId=${id}&neededBy=2027-05-18`);
});

it('saves the trip as a planned visit on the visa', async () => {
  const services = await createTestServices();
  const visa = await storeDocument(services, { type: 'visa', issuingCountry: 'JPN' });
  await checkJapan(services);

  await tap('Save as a planned visit');

  expect(await listVisits(services.database)).toMatchObject([
    { documentId: visa.id, entryDate: '2027-06-01', exitDate: '2027-06-20' },
  ]);
});

it('saves it on a visa-free record for someone who holds no visa', async () => {
  const services = await createTestServices();
  await storeDocument(services);
  await checkJapan(services);

  await tap('Save as a visa-free visit');

  expect((await listDocuments(services.database))[1]).toMatchObject({ visaCategory: 'Visa-free' });
  expect(screen.getByText('Saved as a planned visit')).toBeOnTheScreen();
});

it('adds no visa-free record when the trip overlaps another visit', async () => {
  const services = await createTestServices();
  await storeDocument(services);
  await storeVisa(services, {}, [['2027-06-10', '2027-06-12']]);
  await checkJapan(services);

  await tap('Save as a visa-free visit');

  expect(screen.getByText(/^This overlaps another visit/)).toBeOnTheScreen();
  expect(await listDocuments(services.database)).toHaveLength(2);
});

it('does not ask who is going in a wallet of one person', async () => {
  await launchApp(await createTestServices(), '/trip-check');

  expect(screen.getByText('Can I go?')).toBeOnTheScreen();
  expect(screen.queryByText('Who is going?')).toBeNull();
});
