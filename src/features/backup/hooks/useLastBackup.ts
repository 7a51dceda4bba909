import { formatInstant, type IsoInstant } from '@/lib/dates';
import { type StoredQuery, useStored } from '@/lib/queries';

import { lastBackupAt } from '../services/backupSettings';
import { strings } from '../strings';

const lastBackupQuery: StoredQuery<IsoInstant | null> = {
  key: ['lastBackup'],
  load: ({ database }) => lastBackupAt.read(database),
};

export function useLastBackup(): { exists: boolean; description?: string } {
  const { data } = useStored(lastBackupQuery);
  if (data === undefined) return { exists: false };
  if (data === null) return { exists: false, description: strings.never };
  return { exists: true, description: strings.lastBackup(formatInstant(data)) };
}
