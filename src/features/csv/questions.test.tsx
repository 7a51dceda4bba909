import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

import { listDocuments } from '@/features/documents';
import { listVisits } from '@/features/visits/headless';
import { launchApp, tap } from '@test/app';
import { storeDocument } from '@test/builders';
import { createTestServices, type TestServices } from '@test/services';

async function preview(services: TestServices, file: Buffer, url = '/import-csv') {
  await services.tempFiles.willPick('family.csv', new Uint8Array(file));
  await launchApp(services, url);
  await tap('Choose a file');
}

it('imports nothing until the order of the dates is known', async () => {
  await preview(await createTestServices(), readFileSync('test/cases/csv/typo.csv'));

  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

it('reads every date in the order of the one that was asked about', async () => {
  const services = await createTestServices();
  await preview(services, readFileSync('test/cases/csv/typo.csv'));

  await tap('3 Apr 2031', 'radio');
  await tap('Import');

  expect((await listDocuments(services.database))[1].expiryDate).toBe('2027-12-01');
});

it('stores a name as the user says that it looks right', async () => {
  const services = await createTestServices();
  await preview(
    services,
    Buffer.from('Type,Number,Country,Surname\nPassport,A1,CZE,Dvoøák', 'latin1'),
  );

  await tap('No, read them another way');
  await tap(/^Dvořák/, 'radio');
  await tap('Import');

  expect(await listDocuments(services.database)).toMatchObject([{ surname: 'Dvořák' }]);
});

it('imports a file once its columns are matched', async () => {
  const services = await createTestServices();
  await preview(services, Buffer.from('Name,Ref,Country\nAnn Smith,A1,Canada'));

  await tap('ID card', 'radio');
  await tap(/^Document number/);
  await tap(/^Ref/, 'radio');
  await tap('Continue');
  await tap('Import');

  expect(await listDocuments(services.database)).toMatchObject([{ type: 'id_card', number: 'A1' }]);
});

it('asks who went on trips that name nobody', async () => {
  const services = await createTestServices();
  await storeDocument(services);
  const passport = await storeDocument(services, { givenNames: 'ARJUN' });
  await preview(
    services,
    Buffer.from('Country,From,To\nJapan,2026-03-01,2026-03-14'),
    '/import-trips',
  );

  await tap('Arjun', 'checkbox');
  await tap('Import');

  expect(await listVisits(services.database)).toMatchObject([{ documentId: passport.id }]);
});
