import { screen } from '@testing-library/react-native';

import { launchApp, tap } from '@test/app';
import { storeVerifiedPassport } from '@test/chip/wallet';
import { createTestServices } from '@test/services';

it('NFC failure keeps verification: the verified badge and timestamp remain', async () => {
  const services = await createTestServices({ pro: true });
  services.clock.set(new Date(2027, 0, 5, 9, 30));
  const passport = await storeVerifiedPassport(services);
  services.clock.set(new Date(2027, 0, 7, 12));
  services.chipTransport.present(passport, { link: 'dropsForGood' });
  await launchApp(services);

  await tap(/Maya Raman/);
  await tap(/^Chip verified/);
  await tap('Read again');
  await tap('Continue');
  await tap('Start reading');
  expect(screen.getByText('Connection lost – hold still')).toBeOnTheScreen();
  await tap('Back');

  expect(screen.getByText('Verified')).toBeOnTheScreen();
  expect(screen.getByText('5 Jan 2027, 09:30')).toBeOnTheScreen();
});
