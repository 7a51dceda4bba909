import { listDocuments } from '@/features/documents/headless';
import { listProfiles } from '@/features/profiles/headless';
import { readTravellers } from '@/features/visits/headless';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';

import { reasons } from '../reasons';
import { checkFileSize } from '../table/openTable';
import type { CsvReader } from '../table/types';
import { writeTable } from '../table/writeTable';
import type { CsvFile } from '../types';
import { writeDocumentsCsv } from '../utils/writeDocumentsCsv';
import { writeTripsCsv } from '../utils/writeTripsCsv';

type Sharing = Pick<Services, 'tempFiles' | 'system'>;
type Exporting = Sharing & Pick<Services, 'database' | 'clock'>;

/** Gives null when the picker is cancelled. */
export async function pickCsvFile<Column extends string, Row>(
  { tempFiles, clock }: Pick<Services, 'tempFiles' | 'clock'>,
  read: CsvReader<Column, Row>,
): Promise<CsvFile<Column, Row> | null> {
  const picked = await tempFiles.pick();
  if (!picked) return null;

  try {
    // Before reading, since a video picked by mistake may not fit in memory.
    checkFileSize(picked.sizeBytes);
    const bytes = await tempFiles.read(picked.uri);
    const contents = read(bytes, clock.today());
    if (contents.rows.length + contents.skipped.length === 0)
      throw new UserError(reasons.file.noRows);
    return { ...contents, name: picked.name, bytes, choices: {} };
  } finally {
    await tempFiles.remove(picked.uri);
  }
}

async function shareCsv(
  { tempFiles, system }: Sharing,
  name: string,
  bytes: Uint8Array,
): Promise<void> {
  await system.shareFile(await tempFiles.write(`stampfold-${name}.csv`, bytes), 'text/csv');
}

export async function exportDocuments(services: Exporting): Promise<void> {
  const { database, clock } = services;
  const bytes = writeDocumentsCsv(await listDocuments(database), await listProfiles(database));
  await shareCsv(services, clock.today(), bytes);
}

export async function exportTrips(services: Exporting): Promise<void> {
  const bytes = writeTripsCsv(await readTravellers(services.database));
  await shareCsv(services, `trips-${services.clock.today()}`, bytes);
}

export function shareTemplate(services: Sharing, columns: readonly string[]): Promise<void> {
  return shareCsv(services, 'template', writeTable(columns, []));
}
