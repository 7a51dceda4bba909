import { screen } from '@testing-library/react-native';

import { listDocuments } from '@/features/documents';
import { launchApp, tap } from '@test/app';
import { showCamera, specimenRows } from '@test/camera';
import { createTestServices } from '@test/services';

it('First document: a scanned passport is the one card in the Wallet, with no sign-in', async () => {
  const services = await createTestServices();
  await launchApp(services);

  await tap('Add a document');
  await tap(/Scan MRZ/);
  await showCamera(services, specimenRows('td3.jpg'));
  await tap('Save');
  await tap('Back');

  expect(screen).toHavePathname('/');
  expect(screen.getByTestId('document-card')).toHaveTextContent(/9079/);
  expect(screen.getByTestId('document-card')).toHaveTextContent(/4 years.*10 months/);
  expect(await listDocuments(services.database)).toMatchObject([
    { number: '09HG29079', expiryDate: '2031-11-09', source: 'mrz', needsReview: false },
  ]);
});
