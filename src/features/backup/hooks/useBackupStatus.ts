import { type StoredQuery, useStored } from '@/lib/queries';

import { type BackupStatus, readBackupStatus } from '../services/backupStatus';

export const backupStatusQuery: StoredQuery<BackupStatus> = {
  key: ['backup'],
  load: readBackupStatus,
};

/** Undefined while it loads. */
export function useBackupStatus(): BackupStatus | undefined {
  return useStored(backupStatusQuery).data;
}
