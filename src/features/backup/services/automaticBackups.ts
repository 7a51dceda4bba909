import { Mutex } from 'async-mutex';

import type { IsoDate } from '@/lib/dates';
import { definePhoneSetting } from '@/lib/phoneSettings';
import type { Services } from '@/lib/services';

import { strings } from '../strings';
import { recordBackup } from './lastBackup';
import { writeBackup } from './makeBackup';
import { fingerprintOf } from './walletTables';

interface Copy {
  uri: string;
  madeOn: IsoDate;
  fingerprint: string;
  unreadableFiles: number;
}

export interface AutomaticBackups {
  folderUri: string;
  /** What this phone wrote there, newest first. No other file is ever removed. */
  copies: Copy[];
  isFailing: boolean;
}

export const KEPT_COPIES = 3;

/** Null while they are off. */
export const automaticBackups = definePhoneSetting<AutomaticBackups | null>(
  'automaticBackups',
  null,
);

// A backup that ends after they were turned off must not turn them on again.
const changes = new Mutex();

async function isUpToDate({ database, backupFolders }: Services, newest?: Copy): Promise<boolean> {
  if (!newest || newest.fingerprint !== (await fingerprintOf(database))) return false;
  return backupFolders.exists(newest.uri);
}

async function addCopy(services: Services, folderUri: string): Promise<Copy> {
  const { database, clock, random, backupFolders, tempFiles } = services;
  const madeOn = clock.today();
  const fingerprint = await fingerprintOf(database);
  // Under a name of its own, so that the day's earlier copy stays until this one is whole.
  const fileName = `Stampfold-${madeOn}-${random.id().slice(0, 6)}.stampfold`;
  const backup = await writeBackup(services, fileName, () => undefined);
  try {
    const uri = await backupFolders.copyInto(folderUri, backup.uri);
    await recordBackup(database, backup);
    return {
      uri,
      madeOn,
      fingerprint,
      unreadableFiles: backup.unreadableFiles,
    };
  } finally {
    await tempFiles.remove(backup.uri);
  }
}

/** One a day, so that an afternoon of edits cannot push out the copy from before a mistake. */
async function refreshCopies(
  services: Services,
  { folderUri, copies }: AutomaticBackups,
): Promise<Copy[]> {
  if (await isUpToDate(services, copies.at(0))) return copies;

  const newest = await addCopy(services, folderUri);
  const otherDays = copies.filter(({ madeOn }) => madeOn !== newest.madeOn);
  const kept = [newest, ...otherDays].slice(0, KEPT_COPIES);
  for (const copy of copies) {
    if (!kept.includes(copy)) await services.backupFolders.remove(copy.uri);
  }
  return kept;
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
  const folderUri = await services.backupFolders.create(strings.folderName);
  if (folderUri === null) return;

  await changes.runExclusive(async () => {
    const copies = [await addCopy(services, folderUri)];
    await automaticBackups.write(services.secrets, { folderUri, copies, isFailing: false });
  });
}

/** The copies stay in their folder. */
export function turnOffAutomaticBackups({ secrets }: Services): Promise<void> {
  return changes.runExclusive(() => automaticBackups.write(secrets, null));
}
