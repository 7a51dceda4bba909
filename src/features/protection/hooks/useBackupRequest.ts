import { type StoredQuery, useStored } from '@/lib/queries';

import { type BackupGap, readBackupRequest } from '../services/backupGap';

const requestQuery: StoredQuery<BackupGap | null> = {
  key: ['protection', 'backupRequest'],
  load: readBackupRequest,
};

/** Why the Wallet should ask for a backup now, if it should. */
export function useBackupRequest(): BackupGap | null {
  return useStored(requestQuery).data ?? null;
}
