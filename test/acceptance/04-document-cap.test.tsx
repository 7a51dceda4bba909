import { screen } from '@testing-library/react-native';

import { listDocuments } from '@/features/documents';
import { launchApp, tap } from '@test/app';
import { storeDocuments } from '@test/builders';
import { createTestServices } from '@test/services';

it('Document cap: Add with 10 documents on Free opens the Paywall and creates nothing', async () => {
  const services = await createTestServices();
  await storeDocuments(services, 10);
  await launchApp(services);

  await tap('Add');

  expect(screen.getByText('You’ve reached the 10 documents that Free holds.')).toBeOnTheScreen();
  expect(await listDocuments(services.database)).toHaveLength(10);
});
