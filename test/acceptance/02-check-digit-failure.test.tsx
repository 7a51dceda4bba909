import { screen } from '@testing-library/react-native';

import { listDocuments } from '@/features/documents';
import { lightColors } from '@/shared/theme';
import { launchApp, tap } from '@test/app';
import { holdBeforeCamera, specimenRows } from '@test/camera';
import { createTestServices } from '@test/services';

it('Check digit failure: Review marks the number in red, and the record needs review', async () => {
  const services = await createTestServices();
  await launchApp(services, '/scan');

  await holdBeforeCamera(services, specimenRows('td3-bad-number-check.jpg'), 3);
  await tap('Use this reading');

  expect(screen.getByLabelText('Document number')).toHaveStyle({
    borderColor: lightColors.expired,
  });
  await tap('Save');
  expect(await listDocuments(services.database)).toMatchObject([
    { needsReview: true, reviewMarks: { number: 'failed' } },
  ]);
});
