import { findDocument, refuseReadOnly, type TravelDocument } from '@/features/documents/headless';
import type { Sql } from '@/lib/database';
import { UserError } from '@/lib/errors';

import { strings } from '../strings';

export async function findEditableDocument(sql: Sql, id: string): Promise<TravelDocument> {
  const document = await findDocument(sql, id);
  await refuseReadOnly(sql, id);
  return document;
}

/** What is kept of a person can be changed for as long as their oldest document can. */
export async function refuseReadOnlyHolder(sql: Sql, holderId: string): Promise<void> {
  const [oldest] = await sql.all<{ id: string }>(
    'SELECT id FROM documents WHERE holderId = ? ORDER BY createdAt, rowid LIMIT 1',
    [holderId],
  );
  if (!oldest) throw new UserError(strings.personGone);
  await refuseReadOnly(sql, oldest.id);
}
