import { DATABASE_VERSION, type Sql } from '@/lib/database';
import type { IsoInstant } from '@/lib/dates';
import { listReferencedFiles } from '@/lib/files/sweepFiles';
import type { Services } from '@/lib/services';

import { createFrameWriter, type FrameWriter } from '../format/frames';
import { SALT_BYTES, sealingFor } from '../format/header';
import type { BackupSummary, OnProgress } from '../types';
import { recordBackup, recordsFingerprint } from './lastBackup';
import { loadRecoveryKey } from './recoveryKeyStorage';
import { forEachPage } from './walletTables';

export interface WrittenBackup {
  /** A temporary file. */
  uri: string;
  createdAt: IsoInstant;
  fingerprint: string;
  unreadableFiles: number;
}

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

/** False when it cannot be read. One damaged photo must not prevent a backup. */
async function writeFile({ files }: Services, writer: FrameWriter, name: string): Promise<boolean> {
  const bytes = await files.read(name).catch(() => null);
  if (!bytes) return false;
  await writer.writeEntry({ kind: 'file', name });
  await writer.writeBytes(bytes);
  return true;
}

/** Gives how many files could not be read. */
async function writeFiles(
  services: Services,
  writer: FrameWriter,
  names: string[],
  onProgress: OnProgress,
): Promise<number> {
  let unreadable = 0;
  for (const [index, name] of names.entries()) {
    if (!(await writeFile(services, writer, name))) unreadable += 1;
    onProgress((index + 1) / names.length);
  }
  return unreadable;
}

/** Writes the wallet as it is at one moment, holding one file at a time. */
export function writeBackup(
  services: Services,
  fileName: string,
  onProgress: OnProgress,
): Promise<WrittenBackup> {
  const { database, files, clock, random, tempFiles } = services;
  return files.inTurn(async () => {
    const createdAt = clock.now().toISOString();
    const sealing = sealingFor(await loadRecoveryKey(services), await random.bytes(SALT_BYTES));
    const writer = await createFrameWriter(services, fileName, sealing);

    try {
      const { names, fingerprint } = await database.transaction(async (sql) => {
        const referenced = await listReferencedFiles(sql);
        await writer.writeEntry(await summarise(sql, createdAt, referenced.length));
        await forEachPage(sql, writer.writeEntry);
        return { names: referenced, fingerprint: await recordsFingerprint(sql) };
      });
      const unreadableFiles = await writeFiles(services, writer, names, onProgress);
      await writer.writeEntry({ kind: 'end' });
      return { uri: writer.uri, createdAt, fingerprint, unreadableFiles };
    } catch (error) {
      await tempFiles.remove(writer.uri);
      throw error;
    }
  });
}

/** Writes a backup and hands it to the share sheet. */
export async function makeBackup(
  services: Services,
  onProgress: OnProgress,
): Promise<WrittenBackup> {
  const { database, clock, system } = services;
  const backup = await writeBackup(services, `Stampfold-${clock.today()}.stampfold`, onProgress);
  await system.shareFile(backup.uri, 'application/octet-stream');
  await recordBackup(database, backup);
  return backup;
}
