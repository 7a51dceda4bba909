import { Directory, storage } from '@test/fakes/expoFileSystem';

import { phoneBackupFolders } from './backupFolders';

jest.mock('expo-file-system', () => require('@test/fakes/expoFileSystem'));

const FOLDER = 'file:///card/Backups';
let backup;

beforeEach(() => {
  storage.reset();
  storage.put('/card/Backups/older.stampfold');
  backup = storage.put('/app/Caches/new.stampfold', Uint8Array.of(1, 2));
});

it('makes its own folder in the place that was picked', async () => {
  Directory.pickDirectoryAsync = async () => new Directory('/card');

  expect(await phoneBackupFolders.create('Stampfold')).toBe('file:///card/Stampfold');
});

it('takes a cancelled picker for no choice', async () => {
  Directory.pickDirectoryAsync = () => Promise.reject({ code: 'ERR_PICKER_CANCELLED' });

  expect(await phoneBackupFolders.create('Stampfold')).toBeNull();
});

it('gives the address of the copy, and not of another file', async () => {
  expect(await phoneBackupFolders.copyInto(FOLDER, backup)).toBe(`${FOLDER}/new.stampfold`);
});

it('leaves no part of a copy in a folder that fills up', async () => {
  storage.freeBytes = 1;

  await expect(phoneBackupFolders.copyInto(FOLDER, backup)).rejects.toThrow('No space left');
  expect(new Directory(FOLDER).list()).toMatchObject([{ name: 'older.stampfold' }]);
});
