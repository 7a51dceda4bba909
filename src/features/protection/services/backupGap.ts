import { differenceInDays } from 'date-fns/differenceInDays';

import {
  type BackupStatus,
  hasChangedSinceBackup,
  readBackupStatus,
} from '@/features/backup/headless';
import { calendarStartedAt } from '@/features/reminders/headless';
import type { IsoInstant } from '@/lib/dates';
import { definePhoneSetting } from '@/lib/phoneSettings';
import type { Services } from '@/lib/services';

/** Why losing the phone would lose data. */
export type BackupGap = 'never' | 'old' | 'failing';

const RECENT_DAYS = 30;
// Fewer documents than this are quick to scan again, until they have been put away for a while.
const DOCUMENTS_WORTH_A_BACKUP = 3;
const DAYS_UNTIL_PUT_AWAY = 7;

const putOffAt = definePhoneSetting<IsoInstant | null>('backupPutOffAt', null);

/** A moment far in the future was stored by a wrong clock, and is not recent either. */
function isWithin(days: number, moment: IsoInstant | null, now: Date): boolean {
  return moment !== null && Math.abs(differenceInDays(now, moment)) <= days;
}

/** Whether a document was saved, or the calendar turned on, between then and now. */
async function hasGainedSince(
  { database, clock }: Services,
  backupAt: IsoInstant,
): Promise<boolean> {
  const now = clock.now().toISOString();
  const [{ savedAt }] = await database.all<{ savedAt: IsoInstant | null }>(
    'SELECT max(updatedAt) AS savedAt FROM documents WHERE updatedAt <= ?',
    [now],
  );
  const moments = [savedAt, await calendarStartedAt.read(database)];
  return moments.some((moment) => moment !== null && moment > backupAt && moment <= now);
}

async function findGap(
  services: Services,
  { automatic, lastBackupAt }: BackupStatus,
): Promise<BackupGap | null> {
  if (automatic === 'failing') return 'failing';
  if (lastBackupAt === null) return 'never';
  if (automatic === 'on') return null;
  if (await hasGainedSince(services, lastBackupAt)) return 'old';
  if (isWithin(RECENT_DAYS, lastBackupAt, services.clock.now())) return null;

  // It reads every row. Through a watch of its own, it is not repeated after each save.
  return (await hasChangedSinceBackup(services.database.watch().database)) ? 'old' : null;
}

export async function readBackupGap(
  services: Services,
): Promise<BackupStatus & { gap: BackupGap | null }> {
  const status = await readBackupStatus(services);
  return { ...status, gap: await findGap(services, status) };
}

async function isWorthABackup({ database, clock }: Services): Promise<boolean> {
  const [{ count, oldest }] = await database.all<{ count: number; oldest: IsoInstant | null }>(
    'SELECT count(*) AS count, min(createdAt) AS oldest FROM documents',
  );
  if (count === 0) return false;
  return count >= DOCUMENTS_WORTH_A_BACKUP || !isWithin(DAYS_UNTIL_PUT_AWAY, oldest, clock.now());
}

/** Why the Wallet should ask for a backup now, if it should. */
export async function readBackupRequest(services: Services): Promise<BackupGap | null> {
  const isRecent = (moment: IsoInstant | null): boolean =>
    isWithin(RECENT_DAYS, moment, services.clock.now());
  if (isRecent(await putOffAt.read(services.secrets))) return null;
  if (!(await isWorthABackup(services))) return null;

  const { gap, lastBackupAt } = await readBackupGap(services);
  return gap === 'old' && isRecent(lastBackupAt) ? null : gap;
}

export function putOffBackup({ secrets, clock }: Services): Promise<void> {
  return putOffAt.write(secrets, clock.now().toISOString());
}
