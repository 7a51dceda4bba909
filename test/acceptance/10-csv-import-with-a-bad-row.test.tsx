import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

import { listDocuments } from '@/features/documents';
import { launchApp, tap } from '@test/app';
import { createTestServices } from '@test/services';

it('CSV import with a bad row: 3 documents are added and the report lists line 4', async () => {
  const services = await createTestServices();
  await services.tempFiles.willPick('family.csv', readFileSync('test/cases/csv/one-bad-date.csv'));
  await launchApp(services, '/settings');

  await tap(/^Import CSV/);
  await tap('Choose a file');
  await tap('Import');

  expect(await listDocuments(services.database)).toHaveLength(3);
  expect(screen.getByText('3 documents imported')).toBeOnTheScreen();
  expect(screen.getByText('Line 4')).toBeOnTheScreen();
  expect(screen.getByText(/Expiry date “2031-02-30” isn’t a real date/)).toBeOnTheScreen();
});
