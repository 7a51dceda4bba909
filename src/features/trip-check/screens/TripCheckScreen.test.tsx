import { screen } from '@testing-library/react-native';

import { listDocuments } from '@/features/documents/headless';
import { listVisits } from '@/features/visits/headless';
import { launchApp, pickCountry, pickDate, tap } from '@test/app';
import { storeDocument } from '@test/builders';
import { createTestServices } from '@test/services';

let services;

beforeEach(async () => {
  services = await createTestServices({ pro: true });
  await storeDocument(services, { issueDate: '2021-11-10' });
});

async function checkDates(entryDate, exitDate) {
  await pickDate('Arriving', entryDate);
  await pickDate('Leaving', exitDate);
  await tap('Check the trip');
}

async function checkEightyDaysInSpain() {
  const app = await launchApp(services, '/trip-check');
  await pickCountry('Destination', 'Spain');
  await checkDates('2027-03-01', '2027-05-19');
  return app;
}

async function saveAndCheckForJune() {
  await checkEightyDaysInSpain();
  await tap('Save as a planned visit');
  await tap('Change trip');
  await checkDates('2027-06-01', '2027-08-19');
}

const headline = (name) => screen.getByRole('heading', { name });

it('stays grey until the user says that no visa is needed', async () => {
  await checkEightyDaysInSpain();
  expect(headline('Not everything was checked')).toBeOnTheScreen();

  await tap('Mark as visa-free');

  expect(headline('No problem found')).toBeOnTheScreen();
});

it('saves a visit for everyone who is going, and no document', async () => {
  await storeDocument(services, { givenNames: 'LEO' });
  await checkEightyDaysInSpain();

  await tap('Save as a planned visit');

  expect(await listVisits(services.database)).toHaveLength(2);
  expect(await listDocuments(services.database)).toHaveLength(2);
});

it('moves a saved trip whose dates are changed', async () => {
  await saveAndCheckForJune();

  await tap('Update the planned visit');

  expect(await listVisits(services.database)).toMatchObject([{ entryDate: '2027-06-01' }]);
});

it('counts both once the user says that it is a second trip', async () => {
  await saveAndCheckForJune();
  expect(screen.queryByText(/The trip takes 80 days/)).toBeNull();

  await tap('It is a second trip');

  expect(
    screen.getByText(
      'The trip takes 80 days, and the 90/180 rule leaves 10. It would fit from 18 Aug 2027.',
    ),
  ).toBeOnTheScreen();
});

it('leads from a passport that will not last to a plan for renewing it', async () => {
  await storeDocument(services, { givenNames: 'LEO', expiryDate: '2027-04-01' });
  const app = await checkEightyDaysInSpain();

  await tap('Plan renewal');

  expect(app.getPathname()).toMatch(/^\/plan\//);
});

it('saves a visit also for those who are past the first page of results', async () => {
  for (const letter of 'BCDEFGHIJKL') await storeDocument(services, { givenNames: `${letter}EO` });
  await checkEightyDaysInSpain();

  await tap('Save as a planned visit');

  expect(await listVisits(services.database)).toHaveLength(12);
});
