import { screen } from '@testing-library/react-native';

import { noStoreBilling } from '@/phone/billing';
import { launchApp, tap } from '@test/app';
import { createTestServices } from '@test/services';

import { readIsPro } from '../headless';

it('unlocks Pro with a purchase', async () => {
  const services = await createTestServices();
  await launchApp(services, '/paywall');

  await tap('Get Pro');

  expect(await readIsPro(services.database)).toBe(true);
});

it('restores an earlier purchase', async () => {
  const services = await createTestServices();
  await launchApp(services, '/paywall');
  services.billing.pro = true;

  await tap('Restore purchase');

  expect(await readIsPro(services.database)).toBe(true);
});

it('says so when there is nothing to restore', async () => {
  await launchApp(await createTestServices(), '/paywall');

  await tap('Restore purchase');

  expect(screen.getByText(/no Pro purchase/)).toBeOnTheScreen();
});

it('says so when the store fails', async () => {
  const services = await createTestServices();
  services.billing.fails = true;
  await launchApp(services, '/paywall');

  await tap('Get Pro');

  expect(screen.getByText(/store couldn’t be reached/)).toBeOnTheScreen();
});

it('offers nothing to buy in a build with no store', async () => {
  await launchApp({ ...(await createTestServices()), billing: noStoreBilling }, '/paywall');

  expect(screen.getByText('Purchases aren’t available in this version yet.')).toBeOnTheScreen();
  expect(screen.queryByText('Get Pro')).toBeNull();
});
