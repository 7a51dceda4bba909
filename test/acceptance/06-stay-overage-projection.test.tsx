import { screen } from '@testing-library/react-native';

import { launchApp, pickDate, tap } from '@test/app';
import { createTestServices } from '@test/services';
import { storeRule, storeVisa } from '@test/visits/builders';

it('Stay overage projection: 40 planned days after 60 past ones warn of the first overage date', async () => {
  const services = await createTestServices({ pro: true });
  await storeRule(services, await storeVisa(services, {}, [['2026-11-01', '2026-12-30']]));
  const app = await launchApp(services, '/visits');

  await tap('Add visit');
  await pickDate('Entry date', '2027-02-01');
  await pickDate('Exit date', '2027-03-12');
  await tap('Save');

  expect(app.getPathname()).toBe('/visits');
  expect(screen.getByText('Over the limit from 3 Mar 2027')).toBeOnTheScreen();
});
