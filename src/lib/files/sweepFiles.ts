import { millisecondsInDay } from 'date-fns/constants';

import type { Sql } from '../database';
import type { Services } from '../services';

/** Every sealed file that a record names. A new column of file names belongs here. */
export async function listReferencedFiles(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ name: string }>(`
    SELECT image.value AS name FROM documents, json_each(documents.images) AS image
    UNION SELECT chipPhotoPath FROM documents WHERE chipPhotoPath IS NOT NULL
    UNION SELECT path FROM attachments
    UNION SELECT path FROM chipFiles
  `);
  return rows.map(({ name }) => name);
}

/** Removes the files that no record names. A recent one may belong to a form that is still open. */
export async function sweepFiles({
  database,
  files,
  clock,
}: Pick<Services, 'database' | 'files' | 'clock'>): Promise<void> {
  const names = await files.list();
  const referenced = new Set(await listReferencedFiles(database));

  for (const name of names.filter((candidate) => !referenced.has(candidate))) {
    const age = clock.now().getTime() - (await files.writtenAt(name)).getTime();
    if (age > millisecondsInDay) await files.remove(name);
  }
}
