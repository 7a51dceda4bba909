import type { Attachment } from '@/features/attachments/headless';
import type { Sql } from '@/lib/database';
import type { Services } from '@/lib/services';

import { documentTable, findDocument, refuseReadOnly } from './documentStorage';

async function changeFiles(
  sql: Sql,
  documentId: string,
  change: (attachments: Attachment[]) => Attachment[],
): Promise<void> {
  const { attachments } = await findDocument(sql, documentId);
  await documentTable.update(sql, documentId, { attachments: change(attachments) });
}

export function addFile(
  { database }: Services,
  documentId: string,
  added: Attachment,
): Promise<void> {
  return database.transaction(async (sql) => {
    await refuseReadOnly(sql, documentId);
    await changeFiles(sql, documentId, (attachments) => [...attachments, added]);
  });
}

/** Like any deleting, it works on a read-only document too. */
export function removeFile(
  { database }: Services,
  documentId: string,
  removed: Attachment,
): Promise<void> {
  return database.transaction((sql) =>
    changeFiles(sql, documentId, (attachments) =>
      attachments.filter(({ id }) => id !== removed.id),
    ),
  );
}
