import { Mutex } from 'async-mutex';

import { definePhoneSetting } from '@/lib/phoneSettings';
import type { Services } from '@/lib/services';

import { strings } from '../strings';
import { addCopy, type Copy, pruneCopies } from './folderCopies';
import { fingerprintOf } from './walletTables';

export interface AutomaticBackups {
  folderUri: string;
  /** What this phone wrote there, newest first. Nothing else is ever removed. */
  copies: Copy[];
  isFailing: boolean;
}

/** Null while they are off. */
export const automaticBackups = definePhoneSetting<AutomaticBackups | null>(
  'automaticBackups',
  null,
);

// A backup that ends after they were turned off must not turn them on again.
const changes = new Mutex();

async function isUpToDate({ database, backupFolders }: Services, newest?: Copy): Promise<boolean> {
  if (!newest || newest.fingerprint !== (await fingerprintOf(database))) return false;
  return backupFolders.hasFiles(newest.folderUri);
}

async function refreshCopies(
  services: Services,
  { folderUri, copies }: AutomaticBackups,
): Promise<Copy[]> {
  if (await isUpToDate(services, copies.at(0))) return copies;
  return pruneCopies(services, [await addCopy(services, folderUri), ...copies]);
}

/** Backs up if they are on and the folder lacks the wallet as it is now. A failure is noted. */
export function backUpToFolder(services: Services): Promise<void> {
  return changes.runExclusive(async () => {
    const setting = await automaticBackups.read(services.secrets);
    if (!setting) return;

    const outcome = await refreshCopies(services, setting).then(
      (copies) => ({ copies, isFailing: false }),
      () => ({ isFailing: true }),
    );
    await automaticBackups.write(services.secrets, { ...setting, ...outcome });
  });
}

/** Asks where, and makes the first backup there. Nothing changes if that is cancelled or fails. */
export async function turnOnAutomaticBackups(services: Services): Promise<void> {
  const pickedUri = await services.backupFolders.pick();
  if (pickedUri === null) return;

  await changes.runExclusive(async () => {
    const folderUri = await services.backupFolders.create(pickedUri, strings.folderName);
    const copies = [await addCopy(services, folderUri)];
    await automaticBackups.write(services.secrets, { folderUri, copies, isFailing: false });
  });
}

/** The copies stay in their folder. */
export function turnOffAutomaticBackups({ secrets }: Services): Promise<void> {
  return changes.runExclusive(() => automaticBackups.write(secrets, null));
}
