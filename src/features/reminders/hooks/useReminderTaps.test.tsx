import { act } from '@testing-library/react-native';

import { turnOnLock } from '@/features/lock/services/lockStorage';
import { launchApp, leaveAppFor, settle, tap } from '@test/app';
import { storeDocument } from '@test/builders';
import { createTestServices, type TestServices } from '@test/services';

import { syncReminders } from '../services/syncReminders';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await storeDocument(services, { id: 'passport' });
  await syncReminders(services, 'change');
});

const tapNotification = () => services.notifications.tap(services.notifications.pending[0]);

it('opens the document of a tapped notification', async () => {
  const app = await launchApp(services);

  act(tapNotification);
  await settle();

  expect(app.getPathname()).toBe('/document/passport');
});

it('opens the document from a cold start', async () => {
  tapNotification();

  const app = await launchApp(services);

  expect(app.getPathname()).toBe('/document/passport');
});

it('opens it only once, with the Wallet behind it', async () => {
  tapNotification();
  const app = await launchApp(services);

  await tap('Back');
  await leaveAppFor(services, 5000);

  expect(app.getPathname()).toBe('/');
});

describe('with the lock on', () => {
  async function unlock() {
    for (const digit of '2468') await tap(digit);
  }

  beforeEach(() => turnOnLock(services, '2468'));

  it('opens the document from a cold start, after the PIN', async () => {
    tapNotification();
    const app = await launchApp(services);

    await unlock();

    expect(app.getPathname()).toBe('/document/passport');
  });

  it('holds a tap until the app is unlocked again', async () => {
    const app = await launchApp(services);
    await unlock();
    await leaveAppFor(services, 90_000);
    act(tapNotification);
    await settle();
    expect(app.getPathname()).toBe('/');

    await unlock();

    expect(app.getPathname()).toBe('/document/passport');
  });
});
