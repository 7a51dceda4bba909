import { hasRoom, isPastCap, NeedsProError, readIsPro } from '@/features/subscription/headless';
import { defineTable, type Sql } from '@/lib/database';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';

import { strings } from '../strings';
import type { DocumentInput, TravelDocument } from '../types';
import { mergedDocument } from '../utils/duplicates';
import { editedDocument, newDocument } from '../utils/records';

type Storage = Pick<Services, 'database' | 'clock' | 'random'>;

const OLDEST_FIRST = 'ORDER BY createdAt, rowid';

export const documentTable = defineTable<TravelDocument>('documents', {
  key: 'id',
  booleans: ['isSchengen', 'needsReview', 'nfcVerified'],
  json: ['images', 'extra', 'reviewMarks'],
});

/** Oldest first. */
export function listDocuments(sql: Sql): Promise<TravelDocument[]> {
  return documentTable.all(sql, OLDEST_FIRST);
}

function listIds(sql: Sql): Promise<{ id: string }[]> {
  return sql.all(`SELECT id FROM documents ${OLDEST_FIRST}`);
}

export async function refuseReadOnly(sql: Sql, id: string): Promise<void> {
  if (await readIsPro(sql)) return;
  if (isPastCap('documents', await listIds(sql), id, false)) throw new NeedsProError('readOnly');
}

export function addDocument(services: Storage, input: DocumentInput): Promise<TravelDocument> {
  return services.database.transaction(async (sql) => {
    const count = (await listIds(sql)).length;
    if (!hasRoom('documents', count, await readIsPro(sql))) throw new NeedsProError('documents');

    const document = newDocument(services, input);
    await documentTable.put(sql, document);
    return document;
  });
}

function changeDocument(
  { database }: Storage,
  id: string,
  change: (stored: TravelDocument) => TravelDocument,
): Promise<TravelDocument> {
  return database.transaction(async (sql) => {
    const stored = await documentTable.find(sql, id);
    if (!stored) throw new UserError(strings.gone);
    await refuseReadOnly(sql, id);

    const document = change(stored);
    await documentTable.put(sql, document);
    return document;
  });
}

export function editDocument(
  services: Storage,
  id: string,
  changes: Partial<DocumentInput>,
): Promise<TravelDocument> {
  const now = services.clock.now();
  return changeDocument(services, id, (stored) => editedDocument(stored, changes, now));
}

export function mergeIntoDocument(
  services: Storage,
  id: string,
  input: DocumentInput,
): Promise<TravelDocument> {
  const now = services.clock.now();
  return changeDocument(services, id, (stored) => mergedDocument(stored, input, now));
}

/** Foreign keys see to what hangs on the document, and the catch-up pass to what is outside. */
export function deleteDocument({ database }: Storage, id: string): Promise<void> {
  return documentTable.remove(database, id);
}
