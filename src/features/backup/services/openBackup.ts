import { DATABASE_VERSION } from '@/lib/database';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';
import type { PickedFile } from '@/lib/services/tempFiles';

import { createFrameReader } from '../format/frames';
import { checkHeader, HEADER_BYTES, type Sealing, unlockHeader } from '../format/header';
import { strings } from '../strings';
import type { BackupSummary } from '../types';

export interface LockedBackup {
  file: PickedFile;
  header: Uint8Array;
}

export interface UnlockedBackup {
  file: PickedFile;
  sealing: Sealing;
  summary: BackupSummary;
}

/** Null when the picker is cancelled. */
export async function pickBackup({ tempFiles }: Services): Promise<LockedBackup | null> {
  const file = await tempFiles.pick();
  if (!file) return null;

  try {
    const header = await tempFiles.readRange(file.uri, 0, HEADER_BYTES);
    checkHeader(header);
    return { file, header };
  } catch (error) {
    await tempFiles.remove(file.uri);
    throw error;
  }
}

export async function unlockBackup(
  services: Services,
  { file, header }: LockedBackup,
  recoveryKey: string,
): Promise<UnlockedBackup> {
  const sealing = unlockHeader(header, recoveryKey);
  const summary = await createFrameReader(services, file, sealing).readEntry();
  if (summary?.kind !== 'summary') throw new UserError(strings.damaged);
  if (summary.databaseVersion > DATABASE_VERSION) throw new UserError(strings.newer);
  return { file, sealing, summary };
}
