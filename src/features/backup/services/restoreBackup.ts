import type { Services } from '@/lib/services';

import { createFrameReader } from '../format/frames';
import type { OnProgress } from '../types';
import { lastBackupAt } from './backupSettings';
import type { UnlockedBackup } from './openBackup';
import { replaceRows } from './walletTables';

/** A name is never given to other content, so a file that still opens is left as it is. */
async function restoreFile({ files }: Services, name: string, bytes: Uint8Array): Promise<void> {
  await files.read(name).catch(() => files.write(name, bytes));
}

/** Reads to the end mark, and so checks every frame before a record is touched. */
async function restoreFiles(
  services: Services,
  { file, sealing }: UnlockedBackup,
  onProgress: OnProgress,
): Promise<void> {
  const reader = createFrameReader(services, file, sealing);
  for (let entry = await reader.readEntry(); entry; entry = await reader.readEntry()) {
    if (entry.kind === 'file') await restoreFile(services, entry.name, await reader.readBytes());
    onProgress(reader.fractionRead());
  }
}

async function restoreRecords(
  services: Services,
  { file, sealing, summary }: UnlockedBackup,
): Promise<void> {
  const reader = createFrameReader(services, file, sealing);
  // The summary comes first.
  await reader.readEntry();

  await services.database.transaction(async (sql) => {
    await replaceRows(sql, async () => {
      const entry = await reader.readEntry();
      return entry?.kind === 'rows' ? entry : null;
    });
    await lastBackupAt.write(sql, summary.createdAt);
  });
}

/** All or nothing: files go in beside the old ones, then one transaction swaps the records. */
export async function restoreBackup(
  services: Services,
  backup: UnlockedBackup,
  onProgress: OnProgress,
): Promise<void> {
  const { files } = services;
  const oldFiles = new Set(await files.list());
  try {
    await restoreFiles(services, backup, onProgress);
    await restoreRecords(services, backup);
  } catch (error) {
    // The disk may be full, so the room is given back now rather than at the next launch.
    for (const name of await files.list()) {
      if (!oldFiles.has(name)) await files.remove(name);
    }
    throw error;
  }
}
