import { definePreference, type Sql } from '@/lib/database';
import type { IsoInstant } from '@/lib/dates';

import { fingerprintOf } from './walletTables';

export const lastBackupAt = definePreference<IsoInstant | null>('lastBackupAt', null);

const lastFingerprint = definePreference<string | null>('lastBackupFingerprint', null);

/** Of what the user put in. The reminders' own notes change as time passes. */
export function recordsFingerprint(sql: Sql): Promise<string> {
  return fingerprintOf(sql, ['remindersSeen', 'calendarEvents']);
}

export async function recordBackup(
  sql: Sql,
  { createdAt, fingerprint }: { createdAt: IsoInstant; fingerprint: string },
): Promise<void> {
  await lastBackupAt.write(sql, createdAt);
  await lastFingerprint.write(sql, fingerprint);
}

/** It reads every row, so ask only when the answer matters. */
export async function hasChangedSinceBackup(sql: Sql): Promise<boolean> {
  const last = await lastFingerprint.read(sql);
  return last === null || last !== (await recordsFingerprint(sql));
}
