import { screen } from '@testing-library/react-native';

import { launchApp, tap } from '@test/app';
import { storeDocument, storeDocuments } from '@test/builders';
import { createTestServices, type TestServices } from '@test/services';

import { changeOffsets } from '../services/timingStorage';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ pro: true });
});

it('opens from Settings, and says what to do while nothing is coming', async () => {
  await launchApp(services, '/settings');

  await tap(/^Reminders/);

  expect(screen.getByText(/^Add a document with an expiry date/)).toBeOnTheScreen();
});

it('says why nothing is coming for an expired document', async () => {
  await storeDocument(services, { expiryDate: '2026-01-01' });

  await launchApp(services, '/reminders');

  expect(screen.getByText('Your documents’ reminder days have all passed.')).toBeOnTheScreen();
});

it('says why nothing is coming for a muted document', async () => {
  const { id } = await storeDocument(services);
  await changeOffsets(services, id, () => []);

  await launchApp(services, '/reminders');

  expect(screen.getByText(/^Reminders are turned off for a document/)).toBeOnTheScreen();
});

it('lists what is coming by month, under "All set"', async () => {
  await storeDocument(services, { expiryDate: '2027-04-17' });

  await launchApp(services, '/reminders');

  const lines = screen.getAllByText(/^All set$|^\w+ 2027$|^It expires/);
  expect(lines.map(({ props }) => props.children)).toEqual([
    'All set',
    'January 2027',
    'It expires in 90 days, on 17 Apr 2027.',
    'March 2027',
    'It expires in 30 days, on 17 Apr 2027.',
    'April 2027',
    'It expires in 7 days, on 17 Apr 2027.',
  ]);
});

it('says what blocks delivery in place of "All set"', async () => {
  await storeDocument(services);
  services.notifications.permission = 'muted';

  await launchApp(services, '/reminders');

  expect(screen.getByText('Reminders are muted')).toBeOnTheScreen();
  expect(screen.queryByText('All set')).toBeNull();
});

it('shows the reminders after the first 20 when asked', async () => {
  await storeDocuments(services, 6);
  await launchApp(services, '/reminders');

  await tap('Show more');

  expect(screen.getAllByText(/^It expires/)).toHaveLength(24);
});

it('schedules a new global offset for every document', async () => {
  await storeDocuments(services, 2);
  await launchApp(services, '/reminders');

  await tap('365 days', 'checkbox');

  const yearBefore = { at: new Date(2030, 10, 9, 9) };
  expect(services.notifications.pending.slice(0, 2)).toMatchObject([yearBefore, yearBefore]);
});

it('hands a calendar file to the share sheet', async () => {
  await storeDocument(services);
  await launchApp(services, '/reminders');

  await tap(/^Calendar/);
  await tap(/^Share a calendar file/);

  expect(services.system.sharedFiles).toEqual([
    { uri: expect.stringMatching(/\.ics$/), mime: 'text/calendar' },
  ]);
});
