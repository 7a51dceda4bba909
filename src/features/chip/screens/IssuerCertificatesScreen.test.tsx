import { screen } from '@testing-library/react-native';

import { testMasterList } from '@dev/chip';
import { launchApp, tap } from '@test/app';
import { importTestIssuers } from '@test/chip/wallet';
import { createTestServices } from '@test/services';

async function pickFromSettings(file: Uint8Array) {
  const services = await createTestServices();
  await services.tempFiles.willPick('list.ml', file);
  await launchApp(services, '/settings');
  await tap(/^Issuer certificates/);
  await tap('Import a file');
}

it('shows who signed a list before it is trusted', async () => {
  await pickFromSettings(testMasterList(['DEU', 'CAN']));

  expect(screen.getByText('Trust this list?')).toBeOnTheScreen();
  expect(
    screen.getByText('Test master list signer, Stampfold test issuer, Germany'),
  ).toBeOnTheScreen();
});

it('names the countries of an imported list', async () => {
  await pickFromSettings(testMasterList(['DEU', 'CAN']));

  await tap('Trust and import');
  await tap(/^Master list from Germany/);

  expect(screen.getByText('Canada')).toBeOnTheScreen();
});

it('says so when the file is no master list', async () => {
  await pickFromSettings(Uint8Array.of(1, 2, 3));

  expect(screen.getByText(/holds no whole master list/)).toBeOnTheScreen();
});

it('removes a list after asking', async () => {
  const services = await createTestServices();
  await importTestIssuers(services, ['CAN']);
  await launchApp(services, '/issuer-certificates');

  await tap(/^Master list from Canada/);
  await tap('Remove');
  await tap('Remove');

  expect(screen.getByText('Know who signed a chip')).toBeOnTheScreen();
});
