import { DATABASE_VERSION, type Sql } from '@/lib/database';
import { type IsoInstant, toIsoDate } from '@/lib/dates';
import { listReferencedFiles } from '@/lib/files/sweepFiles';
import type { Services } from '@/lib/services';

import { createFrameWriter, type FrameWriter } from '../format/frames';
import { SALT_BYTES, sealingFor } from '../format/header';
import type { BackupSummary, OnProgress } from '../types';
import { lastBackupAt, loadRecoveryKey } from './backupSettings';
import { forEachPage } from './walletTables';

async function summarise(
  sql: Sql,
  createdAt: IsoInstant,
  fileCount: number,
): Promise<BackupSummary> {
  const [counts] = await sql.all<BackupSummary['counts']>(
    `SELECT (SELECT count(*) FROM profiles) AS profiles, (SELECT count(*) FROM documents) AS documents,
       (SELECT count(*) FROM visits) AS visits, (SELECT count(*) FROM plans) AS plans, ? AS files`,
    [fileCount],
  );
  return { kind: 'summary', createdAt, databaseVersion: DATABASE_VERSION, counts };
}

/** Gives how many files could not be read. One damaged photo must not prevent a backup. */
async function writeFiles(
  { files }: Services,
  writer: FrameWriter,
  names: string[],
  onProgress: OnProgress,
): Promise<number> {
  let unreadable = 0;
  for (const [index, name] of names.entries()) {
    const bytes = await files.read(name).catch(() => null);
    if (bytes) {
      await writer.writeEntry({ kind: 'file', name });
      await writer.writeBytes(bytes);
    } else {
      unreadable += 1;
    }
    onProgress((index + 1) / names.length);
  }
  return unreadable;
}

/** Writes the backup one file at a time, and hands it to the share sheet. */
export async function makeBackup(
  services: Services,
  onProgress: OnProgress,
): Promise<{ unreadableFiles: number }> {
  const { database, clock, random, tempFiles, system } = services;
  const now = clock.now();
  const sealing = sealingFor(await loadRecoveryKey(services), await random.bytes(SALT_BYTES));
  const writer = await createFrameWriter(
    services,
    `Stampfold-${toIsoDate(now)}.stampfold`,
    sealing,
  );

  try {
    const names = await database.transaction(async (sql) => {
      const referenced = await listReferencedFiles(sql);
      await writer.writeEntry(await summarise(sql, now.toISOString(), referenced.length));
      await forEachPage(sql, writer.writeEntry);
      return referenced;
    });
    const unreadableFiles = await writeFiles(services, writer, names, onProgress);
    await writer.writeEntry({ kind: 'end' });

    await system.shareFile(writer.uri, 'application/octet-stream');
    await lastBackupAt.write(database, now.toISOString());
    return { unreadableFiles };
  } catch (error) {
    await tempFiles.remove(writer.uri);
    throw error;
  }
}
