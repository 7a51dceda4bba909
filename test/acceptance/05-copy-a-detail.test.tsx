import { screen } from '@testing-library/react-native';

import { launchApp, tap } from '@test/app';
import { storeDocument } from '@test/builders';
import { createTestServices } from '@test/services';

it('Copy a detail: the clipboard holds exactly the number, and a toast confirms it', async () => {
  const services = await createTestServices();
  await storeDocument(services, { number: 'HK583920' });
  await launchApp(services);

  await tap(/Maya Raman/);
  await tap(/^Copy Document number/);

  expect(services.system.clipboard).toBe('HK583920');
  expect(screen.getByText('Document number copied')).toBeOnTheScreen();
});
