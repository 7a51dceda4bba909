import { definePreference } from '@/lib/database';
import type { IsoInstant } from '@/lib/dates';
import type { Services } from '@/lib/services';

import { formatRecoveryKey, RECOVERY_KEY_BYTES } from '../format/recoveryKey';

export const lastBackupAt = definePreference<IsoInstant | null>('lastBackupAt', null);

const recoveryKey = definePreference<string | null>('recoveryKey', null);

/** A wallet has one key for all its backups, so that there is only one to keep. */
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
