import { act, screen } from '@testing-library/react-native';

import { launchApp, settle, tap } from '@test/app';
import { storeFullPlan } from '@test/planBuilders';
import { createTestServices, type TestServices } from '@test/services';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await storeFullPlan(services, { id: 'japan', remindAt: '2027-02-01' });
});

it('schedules a plan’s reminder for 09:00 on its day', async () => {
  await launchApp(services);

  expect(services.notifications.pending).toMatchObject([{ at: new Date(2027, 1, 1, 9) }]);
});

it('opens the plan when its reminder is tapped', async () => {
  await launchApp(services);

  act(() => services.notifications.tap(services.notifications.pending[0]));
  await settle();

  expect(screen.getByRole('heading', { name: 'Visa for Japan' })).toBeOnTheScreen();
});

it.each(['Mark as done', 'Archive'])('cancels the reminder after "%s"', async (action) => {
  await launchApp(services, '/plan/japan');

  await tap(action);

  expect(services.notifications.pending).toEqual([]);
});

it('offers to turn notifications on for a plan that has a reminder', async () => {
  services.notifications.permission = 'undecided';
  await launchApp(services, '/plan/japan');

  await tap('Turn on notifications');

  expect(services.notifications.permission).toBe('granted');
});
