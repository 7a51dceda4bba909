import type { IsoInstant } from '@/lib/dates';
import type { Services } from '@/lib/services';

import { automaticBackups } from './automaticBackups';
import { lastBackupAt } from './lastBackup';
import { hasKeptRecoveryKey } from './recoveryKeyStorage';

export interface BackupStatus {
  /** The user has said that they kept it. */
  hasRecoveryKey: boolean;
  lastBackupAt: IsoInstant | null;
  automatic: 'unavailable' | 'off' | 'on' | 'failing';
}

async function readAutomatic({
  backupFolders,
  secrets,
}: Services): Promise<BackupStatus['automatic']> {
  if (!backupFolders.isAvailable) return 'unavailable';
  const setting = await automaticBackups.read(secrets);
  if (!setting) return 'off';
  return setting.isFailing ? 'failing' : 'on';
}

export async function readBackupStatus(services: Services): Promise<BackupStatus> {
  return {
    hasRecoveryKey: await hasKeptRecoveryKey(services.database),
    lastBackupAt: await lastBackupAt.read(services.database),
    automatic: await readAutomatic(services),
  };
}
