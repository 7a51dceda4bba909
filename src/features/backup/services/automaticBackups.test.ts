import { listDocuments } from '@/features/documents/headless';
import { storeDocument } from '@test/builders';
import { createTestServices } from '@test/services';
import { moveToNewPhone, restore } from '@test/wallets';

import {
  backUpToFolder,
  turnOffAutomaticBackups,
  turnOnAutomaticBackups,
} from './automaticBackups';
import { readBackupStatus } from './backupStatus';
import { loadRecoveryKey } from './recoveryKeyStorage';

const DAY_MS = 86_400_000;

let phone;
beforeEach(async () => {
  phone = await createTestServices();
  phone.backupFolders.isAvailable = true;
  await turnOnAutomaticBackups(phone);
});

const addresses = () => [...phone.backupFolders.copies.keys()];
const daysInFolder = () => addresses().map((uri) => uri.match(/\d{4}-\d\d-\d\d/)[0]);

async function changeAndBackUp({ daysLater = 0 } = {}) {
  phone.clock.advance(daysLater * DAY_MS);
  await storeDocument(phone);
  await backUpToFolder(phone);
}

it('writes a backup that the recovery key restores on another phone', async () => {
  await changeAndBackUp();
  const [bytes] = phone.backupFolders.copies.values();
  const newPhone = await createTestServices();

  await restore(newPhone, { bytes, key: await loadRecoveryKey(phone) });

  expect(await listDocuments(newPhone.database)).toEqual(await listDocuments(phone.database));
});

it('writes none while the wallet is unchanged', async () => {
  phone.clock.advance(DAY_MS);

  await backUpToFolder(phone);

  expect(daysInFolder()).toEqual(['2027-01-07']);
});

it('writes one again when the newest was deleted', async () => {
  phone.backupFolders.copies.clear();

  await backUpToFolder(phone);

  expect(daysInFolder()).toEqual(['2027-01-07']);
});

it('keeps the last three', async () => {
  for (let count = 0; count < 4; count += 1) await changeAndBackUp({ daysLater: 1 });

  expect(daysInFolder()).toEqual(['2027-01-09', '2027-01-10', '2027-01-11']);
});

it('does not let one day’s edits push out an earlier day', async () => {
  phone.clock.advance(DAY_MS);

  for (let count = 0; count < 4; count += 1) await changeAndBackUp();

  expect(daysInFolder()).toEqual(['2027-01-07', '2027-01-08']);
});

it('never removes a file that it did not write', async () => {
  const other = 'content://card/Stampfold backups/Stampfold-2020-01-01.stampfold';
  phone.backupFolders.copies.set(other, new Uint8Array());

  for (let count = 0; count < 4; count += 1) await changeAndBackUp({ daysLater: 1 });

  expect(addresses()).toContain(other);
});

it('keeps the last copy of a photo that the phone can no longer open', async () => {
  const photo = await phone.files.save(Uint8Array.of(1, 2, 3));
  await storeDocument(phone, { images: [photo] });
  await backUpToFolder(phone);
  const [withPhoto] = addresses();
  await phone.disk.folder.write(photo, Uint8Array.of(0));

  for (const daysLater of [0, 1, 1, 1]) await changeAndBackUp({ daysLater });

  expect(addresses()).toContain(withPhoto);
});

it('keeps the day’s earlier copy, and no part of a new one, when the folder is full', async () => {
  const before = addresses();
  phone.backupFolders.isFull = true;

  await changeAndBackUp();

  expect(addresses()).toEqual(before);
});

it('removes the part that a cut-off copy left, with the next backup', async () => {
  const { backupFolders } = phone;
  jest.spyOn(backupFolders, 'copyInto').mockImplementationOnce(async (folderUri) => {
    backupFolders.copies.set(`${folderUri}/part.stampfold`, Uint8Array.of(1));
    backupFolders.isUnreachable = true;
    throw new Error('The memory card was taken out');
  });
  await changeAndBackUp();
  backupFolders.isUnreachable = false;

  await backUpToFolder(phone);

  expect(addresses()).toHaveLength(1);
});

it('does not write the same backup over and over when an old one will not go', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(phone.backupFolders, 'remove').mockRejectedValue(new Error('Unable to delete'));
  await changeAndBackUp();

  await backUpToFolder(phone);

  expect(addresses()).toHaveLength(2);
});

it('leaves nothing in the cache', () => {
  expect(phone.tempFiles.stored.size).toBe(0);
});

it('says that it is failing, and claims no backup, while the folder is gone', async () => {
  const { lastBackupAt } = await readBackupStatus(phone);
  phone.backupFolders.isUnreachable = true;

  await changeAndBackUp({ daysLater: 1 });

  expect(await readBackupStatus(phone)).toMatchObject({ automatic: 'failing', lastBackupAt });
});

it('recovers when the folder is back', async () => {
  phone.backupFolders.isUnreachable = true;
  await changeAndBackUp();
  phone.backupFolders.isUnreachable = false;

  await backUpToFolder(phone);

  expect(await readBackupStatus(phone)).toMatchObject({ automatic: 'on' });
});

it('stays off when it is turned off during a backup', async () => {
  await storeDocument(phone);

  await Promise.all([backUpToFolder(phone), turnOffAutomaticBackups(phone)]);

  expect(await readBackupStatus(phone)).toMatchObject({ automatic: 'off' });
});

it('is off on a new phone, which has no access to the folder', async () => {
  const newPhone = await moveToNewPhone(phone);
  newPhone.backupFolders.isAvailable = true;

  expect(await readBackupStatus(newPhone)).toMatchObject({ automatic: 'off' });
});
