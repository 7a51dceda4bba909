import { createSchema, inTransaction, migrate, type SqlConnection } from '@/lib/database';
import type { Services } from '@/lib/services';

import { createFrameReader, type FrameReader } from '../format/frames';
import type { OnProgress } from '../types';
import { recordBackup, recordsFingerprint } from './lastBackup';
import type { UnlockedBackup } from './openBackup';
import { forEachPage, replaceRows } from './walletTables';

/** A name is never given to other content, so a file that still opens is left as it is. */
async function restoreFile({ files }: Services, name: string, reader: FrameReader): Promise<void> {
  // Asked first, so that the two versions of a large file are never in memory together.
  const opens = await files.read(name).then(
    () => true,
    () => false,
  );
  const bytes = await reader.readBytes();
  if (!opens) await files.write(name, bytes);
}

/** Reads to the end mark, and so checks every frame before a record is touched. */
async function restoreFiles(
  services: Services,
  { file, sealing }: UnlockedBackup,
  onProgress: OnProgress,
  onFile: (name: string) => void,
): Promise<void> {
  const reader = createFrameReader(services, file, sealing);
  for (let entry = await reader.readEntry(); entry; entry = await reader.readEntry()) {
    if (entry.kind === 'file') {
      await restoreFile(services, entry.name, reader);
      onFile(entry.name);
    }
    onProgress(reader.fractionRead());
  }
}

/** Rebuilds the database as the release that made the backup held it. */
async function loadRecords(
  services: Services,
  { file, sealing, summary }: UnlockedBackup,
  scratch: SqlConnection,
): Promise<void> {
  const { readEntry } = createFrameReader(services, file, sealing);
  // The summary comes first.
  await readEntry();

  await createSchema(scratch, summary.databaseVersion);
  await inTransaction(scratch, (sql) =>
    replaceRows(sql, async (insertPage) => {
      for (let entry = await readEntry(); entry?.kind === 'rows'; entry = await readEntry()) {
        await insertPage(entry);
      }
    }),
  );
}

/** The records go through the same migrations as a wallet that is opened after an update. */
async function restoreRecords(services: Services, backup: UnlockedBackup): Promise<void> {
  const scratch = await services.connectInMemory();
  try {
    await loadRecords(services, backup, scratch);
    await migrate(scratch);
    await services.database.transaction(async (sql) => {
      await replaceRows(sql, (insertPage) => forEachPage(scratch, insertPage));
      await recordBackup(sql, {
        createdAt: backup.summary.createdAt,
        fingerprint: await recordsFingerprint(sql),
      });
    });
  } finally {
    await scratch.close();
  }
}

/** All or nothing: files go in beside the old ones, then one transaction swaps the records. */
export function restoreBackup(
  services: Services,
  backup: UnlockedBackup,
  onProgress: OnProgress,
): Promise<void> {
  const { files } = services;
  return files.inTurn(async () => {
    const oldFiles = new Set(await files.list());
    const restoredFiles: string[] = [];
    try {
      await restoreFiles(services, backup, onProgress, (name) => restoredFiles.push(name));
      await restoreRecords(services, backup);
    } catch (error) {
      // The disk may be full, so the room is given back now rather than at the next launch.
      for (const name of restoredFiles) {
        if (!oldFiles.has(name)) await files.remove(name);
      }
      throw error;
    }
  });
}
