import type { CatchUpStep } from '@/lib/catchUpStep';
import { definePreference, type Sql } from '@/lib/database';
import type { Services } from '@/lib/services';

import { lastBackupAt } from './lastBackup';
import { formatRecoveryKey, parseRecoveryKey, RECOVERY_KEY_BYTES } from '../format/recoveryKey';

const recoveryKey = definePreference<string | null>('recoveryKey', null);
const recoveryKeyKept = definePreference('recoveryKeyKept', false);

/** One key opens the wallet on a new phone and all its backups, so that there is only one to keep. */
export function loadRecoveryKey({
  database,
  random,
}: Pick<Services, 'database' | 'random'>): Promise<string> {
  return database.transaction(async (sql) => {
    const stored = await recoveryKey.read(sql);
    if (stored !== null) return stored;

    const key = formatRecoveryKey(await random.bytes(RECOVERY_KEY_BYTES));
    await recoveryKey.write(sql, key);
    return key;
  });
}

/** Makes the recovery key open the wallet, also one that came with a backup. */
async function allowRecovery(services: Services): Promise<void> {
  await services.allowRecoveryWith(parseRecoveryKey(await loadRecoveryKey(services)));
}

/** Takes the user's word on whether they have the key somewhere safe. */
export async function setRecoveryKeyKept(services: Services, isKept: boolean): Promise<void> {
  await allowRecovery(services);
  await recoveryKeyKept.write(services.database, isKept);
}

/** Nobody makes or restores a backup without having kept the key. */
export async function hasKeptRecoveryKey(sql: Sql): Promise<boolean> {
  return (await recoveryKeyKept.read(sql)) || (await lastBackupAt.read(sql)) !== null;
}

/** Before any transfer, so that someone who never kept the key can still read it off the old phone. */
export const recoveryKeyStep: CatchUpStep = { run: allowRecovery };
