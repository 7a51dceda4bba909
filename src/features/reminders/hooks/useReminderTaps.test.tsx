import { act } from '@testing-library/react-native';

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
