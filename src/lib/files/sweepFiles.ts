import type { Sql } from '../database';
import type { Services } from '../services';

/** Every sealed file that a record names. A new column of file names belongs here. */
export async function listReferencedFiles(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ name: string }>(`
    SELECT image.value AS name FROM documents, json_each(documents.images) AS image
    UNION SELECT file.value ->> 'path' FROM documents, json_each(documents.attachments) AS file
    UNION SELECT chipPhotoPath FROM documents WHERE chipPhotoPath IS NOT NULL
    UNION SELECT path FROM attachments
    UNION SELECT path FROM chipFiles
  `);
  return rows.map(({ name }) => name);
}

/**
 * Removes the files that no record names. One written since launch that no record has named yet may
 * belong to a form that is still open, however long ago that was, so it waits for the next launch.
 */
export function sweepFiles({
  database,
  files,
}: Pick<Services, 'database' | 'files'>): Promise<void> {
  return files.inTurn(async () => {
    const referenced = new Set(await listReferencedFiles(database));

    for (const name of await files.list()) {
      if (referenced.has(name)) files.awaitingRecord.delete(name);
      else if (!files.awaitingRecord.has(name)) await files.remove(name);
    }
  });
}
