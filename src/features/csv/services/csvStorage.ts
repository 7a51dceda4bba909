import { documentTable, listDocuments } from '@/features/documents/headless';
import { holderTable } from '@/features/holders/headless';
import { listProfiles, profileTable } from '@/features/profiles/headless';
import { readIsPro } from '@/features/subscription/headless';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';

import { strings } from '../strings';
import type { CsvFile, ImportPlan, ImportRequest } from '../types';
import { documentsToStore, planImport } from '../utils/planImport';
import { checkFileSize, readDocumentsCsv } from '../utils/readDocumentsCsv';
import { writeDocumentsCsv } from '../utils/writeDocumentsCsv';

type Sharing = Pick<Services, 'tempFiles' | 'system'>;
type Storage = Pick<Services, 'database' | 'clock' | 'random'>;

/** Gives null when the picker is cancelled. */
export async function pickCsvFile({
  tempFiles,
  clock,
}: Pick<Services, 'tempFiles' | 'clock'>): Promise<CsvFile | null> {
  const picked = await tempFiles.pick();
  if (!picked) return null;

  try {
    // Before reading, since a video picked by mistake may not fit in memory.
    checkFileSize(picked.sizeBytes);
    const contents = readDocumentsCsv(await tempFiles.read(picked.uri), clock.today());
    if (contents.rows.length + contents.skipped.length === 0)
      throw new UserError(strings.file.noRows);
    return { ...contents, name: picked.name };
  } finally {
    await tempFiles.remove(picked.uri);
  }
}

/** Plans afresh inside the transaction, so that the caps hold whatever the preview saw. */
export function importDocuments(services: Storage, request: ImportRequest): Promise<ImportPlan> {
  return services.database.transaction(async (sql) => {
    const wallet = {
      documents: await listDocuments(sql),
      profiles: await listProfiles(sql),
      isPro: await readIsPro(sql),
    };
    const plan = planImport(services, wallet, request);
    await profileTable.putAll(sql, plan.newProfiles);
    await holderTable.putAll(sql, plan.newHolders);
    await documentTable.putAll(sql, documentsToStore(plan));
    return plan;
  });
}

async function shareCsv(
  { tempFiles, system }: Sharing,
  name: string,
  bytes: Uint8Array,
): Promise<void> {
  await system.shareFile(await tempFiles.write(`stampfold-${name}.csv`, bytes), 'text/csv');
}

export async function exportDocuments(services: Sharing & Storage): Promise<void> {
  const { database, clock } = services;
  const bytes = writeDocumentsCsv(await listDocuments(database), await listProfiles(database));
  await shareCsv(services, clock.today(), bytes);
}

export function shareTemplate(services: Sharing): Promise<void> {
  return shareCsv(services, 'template', writeDocumentsCsv([], []));
}
