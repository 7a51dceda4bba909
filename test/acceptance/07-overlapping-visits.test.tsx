import { screen } from '@testing-library/react-native';

import { listVisits } from '@/features/visits/headless';
import { launchApp, pickDate, tap } from '@test/app';
import { createTestServices } from '@test/services';
import { storeVisa } from '@test/visits/builders';

it('Overlapping visits: the save is rejected with an error that names the other visit', async () => {
  const services = await createTestServices();
  await storeVisa(services, {}, [['2026-11-10', '2026-11-20']]);
  await launchApp(services, '/visits');

  await tap('Add visit');
  await pickDate('Entry date', '2026-11-15');
  await pickDate('Exit date', '2026-11-25');
  await tap('Save');

  expect(
    screen.getByText('This overlaps another visit: France, 10–20 Nov 2026.'),
  ).toBeOnTheScreen();
  expect(await listVisits(services.database)).toHaveLength(1);
});
