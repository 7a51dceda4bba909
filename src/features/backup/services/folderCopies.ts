import type { IsoDate } from '@/lib/dates';
import { definePhoneSetting } from '@/lib/phoneSettings';
import type { Services } from '@/lib/services';

import { recordBackup } from './lastBackup';
import { writeBackup } from './makeBackup';
import { fingerprintOf } from './walletTables';

/** A backup in a folder of its own. A new folder's address is known, and a copied file's is not. */
export interface Copy {
  folderUri: string;
  madeOn: IsoDate;
  fingerprint: string;
  unreadableFiles: number;
}

export const KEPT_COPIES = 3;

/** Copies are made on leaving the app, which Android may then end at any moment. */
const unfinishedCopy = definePhoneSetting<string | null>('unfinishedBackupFolder', null);

// A copy that will not go must not stop the backups.
function discard({ backupFolders }: Services, folderUri: string): Promise<void> {
  return backupFolders.remove(folderUri).catch((error: unknown) => {
    console.warn('An old backup could not be removed.', error);
  });
}

async function copyWhole(services: Services, fileUri: string, folderUri: string): Promise<void> {
  const { backupFolders, secrets } = services;
  const unfinishedUri = await unfinishedCopy.read(secrets);
  if (unfinishedUri !== null) await discard(services, unfinishedUri);

  await unfinishedCopy.write(secrets, folderUri);
  try {
    await backupFolders.copyInto(folderUri, fileUri);
  } catch (error) {
    await discard(services, folderUri);
    throw error;
  }
  await unfinishedCopy.write(secrets, null);
}

export async function addCopy(services: Services, parentUri: string): Promise<Copy> {
  const { database, clock, random, backupFolders, tempFiles } = services;
  const madeOn = clock.today();
  const fingerprint = await fingerprintOf(database);
  // Under a name of its own, so that the day's earlier copy stays until this one is whole.
  const name = `Stampfold-${madeOn}-${random.id().slice(0, 6)}`;
  const backup = await writeBackup(services, `${name}.stampfold`, () => undefined);
  try {
    const folderUri = await backupFolders.create(parentUri, name);
    await copyWhole(services, backup.uri, folderUri);
    await recordBackup(database, backup);
    return { folderUri, madeOn, fingerprint, unreadableFiles: backup.unreadableFiles };
  } finally {
    await tempFiles.remove(backup.uri);
  }
}

/** Takes copies newest first, removes those that are no longer needed, and gives the rest. */
export async function pruneCopies(services: Services, copies: Copy[]): Promise<Copy[]> {
  // One a day, so that an afternoon of edits cannot push out the copy from before a mistake.
  const recent = copies
    .filter((copy) => copy === copies.find(({ madeOn }) => madeOn === copy.madeOn))
    .slice(0, KEPT_COPIES);
  // It may be the last to hold a photo that this phone can no longer open.
  const fewestMissing = Math.min(...copies.map(({ unreadableFiles }) => unreadableFiles));
  const fullest = copies.find(({ unreadableFiles }) => unreadableFiles === fewestMissing);

  const kept = copies.filter((copy) => recent.includes(copy) || copy === fullest);
  for (const copy of copies) {
    if (!kept.includes(copy)) await discard(services, copy.folderUri);
  }
  return kept;
}
