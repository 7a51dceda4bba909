import { fireEvent, screen } from '@testing-library/react-native';

import { turnOnLock } from '@/features/lock/services/lockStorage';
import { launchApp, settle, tap } from '@test/app';
import { storeDocument } from '@test/builders';
import { createTestServices, type TestServices } from '@test/services';

let services: TestServices;
beforeEach(async () => {
  services = await createTestServices();
  await storeDocument(services);
});

const theSwitch = () => screen.queryByRole('switch', { name: 'Voice and watch' });

async function flip(isOn: boolean) {
  fireEvent(theSwitch(), 'valueChange', isOn);
  await settle();
}

it('is off in a new install, which publishes no document', async () => {
  await launchApp(services, '/settings');

  expect(theSwitch()).not.toBeChecked();
  expect(services.voiceAndWatch.summary).toEqual([]);
});

it('empties the summary as soon as it is turned off', async () => {
  await launchApp(services, '/settings');
  await flip(true);

  await flip(false);

  expect(services.voiceAndWatch.summary).toEqual([]);
});

it('is off behind the app lock until the user turns it on', async () => {
  await turnOnLock(services, '2468');
  await launchApp(services, '/settings');
  for (const digit of '2468') await tap(digit);
  expect(theSwitch()).not.toBeChecked();

  await flip(true);

  expect(theSwitch()).toBeChecked();
  expect(services.voiceAndWatch.summary).toHaveLength(1);
});

it('is not offered where nothing reads the summary', async () => {
  services.voiceAndWatch.needsSummary = false;

  await launchApp(services, '/settings');

  expect(theSwitch()).toBeNull();
});
