import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listDocuments } from '@/features/documents';
import { launchApp, tap, typeInto } from '@test/app';
import { storeDocument, storeDocuments } from '@test/builders';
import { createTestServices } from '@test/services';
import { backUp } from '@test/wallets';

describe('backing up', () => {
  it('waits until the user has kept the key', async () => {
    await launchApp(await createTestServices(), '/backup');

    expect(screen.getByRole('button', { name: 'Make a backup' })).toBeDisabled();
  });

  async function makeFromSettings(services) {
    await launchApp(services, '/settings');
    await tap(/^Back up/);
    fireEvent(screen.getByRole('switch', { name: 'I’ve kept this key' }), 'valueChange', true);
    await tap('Make a backup');
  }

  it('hands one file to the share sheet, on Free too', async () => {
    const services = await createTestServices();

    await makeFromSettings(services);

    expect(services.system.sharedFiles).toMatchObject([
      { uri: expect.stringMatching(/Stampfold-2027-01-07\.stampfold$/) },
    ]);
  });

  it('does not claim that the file was saved', async () => {
    await makeFromSettings(await createTestServices());

    expect(screen.getByText(/can’t tell whether it was saved or sent/)).toBeOnTheScreen();
  });

  it('shows in Settings when it was last done', async () => {
    await makeFromSettings(await createTestServices());

    await tap('Back');

    expect(screen.getByText('Last prepared on 7 Jan 2027, 12:00')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  async function openBackupOfTwoDocuments(phone, typedKey?) {
    const original = await createTestServices();
    await storeDocuments(original, 2);
    const { bytes, key } = await backUp(original);
    await phone.tempFiles.willPick('wallet.stampfold', bytes);

    const app = await launchApp(phone, '/settings');
    await tap('Restore a backup');
    await tap('Choose the file');
    await typeInto('Recovery key', typedKey ?? key);
    await tap('Open the backup');
    return app;
  }

  it('says what the file holds', async () => {
    await openBackupOfTwoDocuments(await createTestServices());

    expect(screen.root).toHaveTextContent(/Profiles1Documents2Visits0/);
  });

  it('says that a key is wrong', async () => {
    await openBackupOfTwoDocuments(await createTestServices(), 'A'.repeat(32));

    expect(screen.getByText('This key doesn’t open this backup.')).toBeOnTheScreen();
  });

  it('replaces nothing unless the user agrees', async () => {
    const phone = await createTestServices();
    const kept = await storeDocument(phone);
    await openBackupOfTwoDocuments(phone);

    await tap('Restore');
    await tap('Cancel');

    expect(await listDocuments(phone.database)).toEqual([kept]);
  });

  it('cannot be left halfway', async () => {
    const phone = await createTestServices();
    const app = await openBackupOfTwoDocuments(phone);
    jest.spyOn(phone.tempFiles, 'readRange').mockReturnValue(new Promise(() => {}));
    await tap('Restore');
    await tap('Replace');

    act(() => router.back());

    expect(app.getPathname()).toBe('/restore');
  });

  it('ends in the Wallet', async () => {
    const app = await openBackupOfTwoDocuments(await createTestServices());

    await tap('Restore');
    await tap('Replace');

    expect(app.getPathname()).toBe('/');
  });

  it('leaves the reminders of the restored documents, and no others', async () => {
    const phone = await createTestServices();
    await storeDocument(phone);
    await openBackupOfTwoDocuments(phone);

    await tap('Restore');
    await tap('Replace');

    expect(phone.notifications.pending).toHaveLength(2 * 4);
  });
});
