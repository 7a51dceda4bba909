import { screen } from '@testing-library/react-native';

import { listDocuments } from '@/features/documents';
import { lightColors } from '@/shared/theme';
import { launchApp, tap } from '@test/app';
import { showCamera, specimenRows } from '@test/camera';
import { createTestServices } from '@test/services';

it('Check digit failure: Review marks the number in red, and the record needs review', async () => {
  const services = await createTestServices();
  await launchApp(services, '/scan');

  await showCamera(services, specimenRows('td3-bad-number-check.jpg'));

  expect(screen.getByLabelText('Document number')).toHaveStyle({
    borderColor: lightColors.expired,
  });
  await tap('Save');
  expect(await listDocuments(services.database)).toMatchObject([
    { needsReview: true, reviewMarks: { number: 'failed' } },
  ]);
});
