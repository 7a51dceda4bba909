import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchApp, leaveAppFor, settle, tap } from '@test/app';
import { storeDocument } from '@test/builders';
import { createTestServices } from '@test/services';

import { hasChangedSinceBackup } from '../services/lastBackup';

let phone;

async function turnOn(name) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', true);
  await settle();
}

beforeEach(async () => {
  phone = await createTestServices();
  phone.backupFolders.isAvailable = true;
  await launchApp(phone, '/backup');
  await turnOn('I’ve kept this key');
  await turnOn('Automatic backups');
});

it('backs up within half a minute of a change', async () => {
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await storeDocument(phone);

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(await hasChangedSinceBackup(phone.database)).toBe(false);
});

it('backs up when the app is left', async () => {
  await storeDocument(phone);

  await leaveAppFor(phone, 1000);

  expect(await hasChangedSinceBackup(phone.database)).toBe(false);
});

describe('with the folder gone', () => {
  beforeEach(async () => {
    phone.backupFolders.isUnreachable = true;
    await leaveAppFor(phone, 1000);
  });

  it('says that they have stopped', () => {
    expect(screen.getByText('Automatic backups have stopped')).toBeOnTheScreen();
  });

  it('goes on in another folder', async () => {
    await tap('Choose a folder');

    expect(screen.queryByText('Automatic backups have stopped')).toBeNull();
  });
});
