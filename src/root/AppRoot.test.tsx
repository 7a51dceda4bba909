import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { launchApp, leaveAppFor, settle, tap } from '@test/app';
import { storeDocument, storeDocuments } from '@test/builders';
import { createTestServices } from '@test/services';
import { reopen } from '@test/wallets';

function relaunch(services) {
  return launchApp(() => reopen(services));
}

describe('with the key missing', () => {
  async function loseKey() {
    const services = await createTestServices();
    await storeDocument(services);
    const key = await services.secrets.get('walletKey');
    await services.secrets.remove('walletKey');
    return { services, key, app: await relaunch(services) };
  }

  it('opens the same wallet once the key is back', async () => {
    const { services, key } = await loseKey();

    await services.secrets.set('walletKey', key);
    await tap('Try again');

    expect(screen.getByText('Maya Raman')).toBeOnTheScreen();
  });

  it('leaves the database where it is until the user agrees', async () => {
    const { services } = await loseKey();

    await tap('Start a new wallet');
    await tap('Cancel');

    expect(await services.disk.hasDatabase()).toBe(true);
  });

  it('starts a new wallet when the user agrees', async () => {
    await loseKey();

    await tap('Start a new wallet');
    await tap('Set it aside');

    expect(screen.getByText('Add your first document')).toBeOnTheScreen();
  });

  it('leads to restoring a backup', async () => {
    const { app } = await loseKey();

    await tap('Restore a backup');
    await tap('Set it aside');

    expect(app.getPathname()).toBe('/restore');
  });
});

it('asks for an update when a newer release saved the wallet', async () => {
  const services = await createTestServices();
  await services.database.run('PRAGMA user_version = 999');

  await relaunch(services);

  expect(screen.getByText('Update Stampfold')).toBeOnTheScreen();
});

it('shows a finished screen when a screen crashes', async () => {
  const services = await createTestServices();
  await storeDocument(services, { extra: null, id: 'broken' });
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);

  await launchApp(services, '/document/broken');

  logged.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('takes in a change of tier on returning to the app', async () => {
  const services = await createTestServices();
  await launchApp(services, '/paywall');
  services.billing.pro = true;

  await leaveAppFor(services, 1000);

  expect(screen.getByText(/You have Pro/)).toBeOnTheScreen();
});

it('drops a question when a notification opens another document', async () => {
  const services = await createTestServices();
  const [first, second] = await storeDocuments(services, 2);
  await launchApp(services, `/document/${first.id}`);
  await tap(/^Delete/);

  act(() => router.navigate(`/document/${second.id}`));
  await settle();

  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

describe('an export', () => {
  async function exportsAfterLeavingFor(minutes) {
    const services = await createTestServices();
    await launchApp(services);
    await services.tempFiles.write('Family.csv', Uint8Array.of(1));
    await leaveAppFor(services, minutes * 60_000);
    return services.tempFiles.stored.size;
  }

  it('stays while the app that got it may be reading it', async () => {
    expect(await exportsAfterLeavingFor(1)).toBe(1);
  });

  it('is removed on a later return', async () => {
    expect(await exportsAfterLeavingFor(11)).toBe(0);
  });
});
