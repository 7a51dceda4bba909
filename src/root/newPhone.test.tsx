import { screen } from '@testing-library/react-native';

import { loadRecoveryKey } from '@/features/backup/headless';
import { launchApp, tap, typeInto } from '@test/app';
import { storeDocument } from '@test/builders';
import { createTestServices } from '@test/services';
import { reopen, transferFrom } from '@test/wallets';

/** Nobody looks at the old phone's recovery key until the new one asks for it. */
async function arriveOnNewPhone() {
  const oldPhone = await createTestServices();
  await storeDocument(oldPhone);
  (await launchApp(oldPhone)).unmount();

  const newPhone = await transferFrom(oldPhone);
  await launchApp(() => reopen(newPhone));
  return { key: await loadRecoveryKey(oldPhone) };
}

async function enterKey(key) {
  await typeInto('Recovery key', key);
  await tap('Open the wallet');
}

it('opens the wallet with its recovery key, however that is typed', async () => {
  const { key } = await arriveOnNewPhone();

  await enterKey(key.toLowerCase().replaceAll('-', ' '));
  await tap('Done');

  expect(screen.getByText('Maya Raman')).toBeOnTheScreen();
});

it('offers to set the lock again', async () => {
  const { key } = await arriveOnNewPhone();

  await enterKey(key);

  expect(screen.getByRole('button', { name: /^App lock/ })).toBeOnTheScreen();
});

it('says that a key is wrong', async () => {
  await arriveOnNewPhone();

  await enterKey('A'.repeat(32));

  expect(screen.getByText('This key doesn’t open this wallet.')).toBeOnTheScreen();
});

it('lets someone without the key start again', async () => {
  await arriveOnNewPhone();

  await tap('I don’t have the key');
  await tap('Start a new wallet');
  await tap('Set it aside');

  expect(screen.getByText('Add your first document')).toBeOnTheScreen();
});
