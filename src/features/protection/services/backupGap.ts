import { differenceInDays } from 'date-fns/differenceInDays';

import {
  type BackupStatus,
  hasChangedSinceBackup,
  readBackupStatus,
} from '@/features/backup/headless';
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

export async function readBackupGap(
  services: Services,
): Promise<BackupStatus & { gap: BackupGap | null }> {
  const status = await readBackupStatus(services);
  if (status.automatic === 'failing') return { ...status, gap: 'failing' };
  if (status.lastBackupAt === null) return { ...status, gap: 'never' };
  if (
    status.automatic === 'on' ||
    isWithin(RECENT_DAYS, status.lastBackupAt, services.clock.now())
  ) {
    return { ...status, gap: null };
  }

  // It reads every row. Through a watch of its own, it is not repeated after each save.
  const hasChanged = await hasChangedSinceBackup(services.database.watch().database);
  return { ...status, gap: hasChanged ? 'old' : null };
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
  if (isWithin(RECENT_DAYS, await putOffAt.read(services.secrets), services.clock.now()))
    return null;
  return (await isWorthABackup(services)) ? (await readBackupGap(services)).gap : null;
}

export function putOffBackup({ secrets, clock }: Services): Promise<void> {
  return putOffAt.write(secrets, clock.now().toISOString());
}
