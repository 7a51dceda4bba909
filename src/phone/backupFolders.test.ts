import { Directory, storage } from '@test/fakes/expoFileSystem';

import { phoneBackupFolders } from './backupFolders';

jest.mock('expo-file-system', () => require('@test/fakes/expoFileSystem'));

let backup;
let folder;

beforeEach(async () => {
  storage.reset();
  storage.put('/card/Backups/older.stampfold');
  backup = storage.put('/app/Caches/new.stampfold', Uint8Array.of(1, 2));
  folder = await phoneBackupFolders.create('file:///card/Backups', 'Today');
});

it('takes a cancelled picker for no choice', async () => {
  Directory.pickDirectoryAsync = () => Promise.reject({ code: 'ERR_PICKER_CANCELLED' });

  expect(await phoneBackupFolders.pick()).toBeNull();
});

it('copies a file into the folder that it made', async () => {
  await phoneBackupFolders.copyInto(folder, backup);

  expect(storage.files.get('/card/Backups/Today/new.stampfold')).toEqual(Uint8Array.of(1, 2));
});

it('finds no files in a folder that is gone', async () => {
  await phoneBackupFolders.copyInto(folder, backup);

  await phoneBackupFolders.remove(folder);

  expect(await phoneBackupFolders.hasFiles(folder)).toBe(false);
});

it('removes a folder twice, and nothing beside it', async () => {
  await phoneBackupFolders.remove(folder);
  await phoneBackupFolders.remove(folder);

  expect(new Directory('/card/Backups').list()).toMatchObject([{ name: 'older.stampfold' }]);
});
