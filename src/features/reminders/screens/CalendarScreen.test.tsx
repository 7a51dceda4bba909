import { screen } from '@testing-library/react-native';

import { launchApp, leaveAppFor, tap } from '@test/app';
import { storeDocument } from '@test/builders';
import { agreeToCalendar, makeAndroid } from '@test/reminders/calendar';
import { createTestServices, type TestServices } from '@test/services';
import { moveToNewPhone } from '@test/wallets';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await storeDocument(services, { expiryDate: '2027-04-17' });
});

it('shows an event’s words before it asks for access', async () => {
  await launchApp(services, '/calendar');

  expect(screen.getByText('Maya’s passport (Canada) expires in 90 days')).toBeOnTheScreen();
  expect(services.calendars.permission).toBe('undecided');
});

it('shows an example, and offers no file, while the wallet is empty', async () => {
  await launchApp(await createTestServices(), '/calendar');

  expect(screen.getByText('Anna’s passport (Canada) expires in 90 days')).toBeOnTheScreen();
  expect(screen.queryByText('Share a calendar file')).toBeNull();
});

it('writes to the calendar that an Android user picks', async () => {
  makeAndroid(services);
  await launchApp(services, '/calendar');

  await tap('Add to my calendar');
  await tap(/^Family/);

  expect(services.calendars.synced.map(({ events }) => events.length)).toEqual([0, 4]);
});

it('offers the file on a phone with no synced calendar', async () => {
  services.calendars.system = 'android';
  await launchApp(services, '/calendar');

  await tap('Add to my calendar');
  await tap('Share the file');

  expect(services.system.sharedFiles).toMatchObject([{ mime: 'text/calendar' }]);
});

it('leads to Settings when access is refused', async () => {
  services.calendars.answer = 'denied';
  await launchApp(services, '/calendar');

  await tap('Add to my calendar');
  await tap('Open Settings');

  expect(services.system.settingsOpened).toBe(1);
});

it('removes the events when it is turned off', async () => {
  await agreeToCalendar(services);
  await launchApp(services, '/calendar');

  await tap('Turn off and remove events');

  expect(services.calendars.events).toEqual([]);
  expect(screen.queryByText(/may still hold/)).toBeNull();
});

it('says what is left when it is turned off without access', async () => {
  await agreeToCalendar(services);
  services.calendars.permission = 'denied';
  await launchApp(services, '/calendar');

  await tap('Turn off and remove events');

  expect(screen.getByText(/may still hold 4 events/)).toBeOnTheScreen();
});

describe('the Wallet', () => {
  it('says so when the calendar has been deleted', async () => {
    await agreeToCalendar(services);
    await launchApp(services);

    services.calendars.synced = [];
    await leaveAppFor(services, 5000);

    expect(screen.getByText('Your calendar can’t be found')).toBeOnTheScreen();
  });

  it('asks on a new phone, and leaves the events to someone who declines', async () => {
    await agreeToCalendar(services);
    const newPhone = await moveToNewPhone(services);
    newPhone.calendars.permission = 'granted';
    await launchApp(newPhone);

    await tap('Set up the calendar');
    await tap('Leave it as it is');

    expect(screen.queryByText('Your calendar isn’t being updated')).toBeNull();
    expect(newPhone.calendars.events).toHaveLength(4);
  });
});
