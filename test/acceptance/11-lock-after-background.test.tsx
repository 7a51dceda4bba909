import { screen } from '@testing-library/react-native';

import { launchApp, leaveAppFor, tap } from '@test/app';
import { createTestServices } from '@test/services';

it('Lock after background: 90 seconds away brings up the Lock screen', async () => {
  const services = await createTestServices();
  await launchApp(services, '/settings');
  await tap(/^App lock/);
  await tap('Turn on app lock');
  for (const key of [...'2468', 'Next', ...'2468', 'Not now']) await tap(key);
  expect(screen.getByText('App lock is on')).toBeOnTheScreen();

  await leaveAppFor(services, 90_000);

  expect(screen.getByRole('heading', { name: 'Enter your PIN' })).toBeOnTheScreen();
  expect(screen.queryByText('App lock is on')).toBeNull();
});
