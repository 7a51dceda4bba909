import { removeHolderWithoutDocuments } from '@/features/holders/headless';
import { hasRoom, isPastCap, NeedsProError, readIsPro } from '@/features/subscription/headless';
import type { Sql } from '@/lib/database';
import type { IsoDate } from '@/lib/dates';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';

import { strings } from '../strings';
import type { DocumentChanges, DocumentInput, TravelDocument } from '../types';
import { moveDocument, placeNewDocument } from './documentHolders';
import { documentTable } from './documentTable';
import { editedDocument, newDocument } from '../utils/records';
import { documentStatus } from '../utils/status';

type Storage = Pick<Services, 'database' | 'clock' | 'random'>;

const OLDEST_FIRST = 'ORDER BY createdAt, rowid';

export { documentTable, listDocuments } from './documentTable';

function listIds(sql: Sql): Promise<{ id: string }[]> {
  return sql.all(`SELECT id FROM documents ${OLDEST_FIRST}`);
}

export async function refuseReadOnly(sql: Sql, id: string): Promise<void> {
  if (await readIsPro(sql)) return;
  if (isPastCap('documents', await listIds(sql), id, false)) throw new NeedsProError('readOnly');
}

async function insertDocument(
  sql: Sql,
  services: Storage,
  input: DocumentInput,
): Promise<TravelDocument> {
  const place = await placeNewDocument(sql, services.random, input);
  const document = newDocument(services, { ...input, ...place });
  await documentTable.put(sql, document);
  return document;
}

async function refuseFullWallet(sql: Sql, { leaving }: { leaving: number }): Promise<void> {
  const [{ count }] = await sql.all<{ count: number }>('SELECT count(*) AS count FROM documents');
  if (!hasRoom('documents', count - leaving, await readIsPro(sql))) {
    throw new NeedsProError('documents');
  }
}

export function addDocument(services: Storage, input: DocumentInput): Promise<TravelDocument> {
  return services.database.transaction(async (sql) => {
    await refuseFullWallet(sql, { leaving: 0 });
    return insertDocument(sql, services, input);
  });
}

export async function findDocument(sql: Sql, id: string): Promise<TravelDocument> {
  const document = await documentTable.find(sql, id);
  if (!document) throw new UserError(strings.gone);
  return document;
}

/** A name or a birth date never changes the holder. Only `holderId` and `profileId` do. */
export function editDocument(
  { database, clock, random }: Storage,
  id: string,
  changes: DocumentChanges,
): Promise<TravelDocument> {
  return database.transaction(async (sql) => {
    const stored = await findDocument(sql, id);
    await refuseReadOnly(sql, id);
    await documentTable.put(sql, editedDocument(stored, changes, clock.now()));

    const wanted = { ...stored, ...changes, holderId: changes.holderId ?? stored.holderId };
    if (wanted.holderId !== stored.holderId || wanted.profileId !== stored.profileId) {
      await moveDocument(sql, random, stored, wanted);
    }
    return findDocument(sql, id);
  });
}

/** Deleting a document that has ended must not bring back what ended with it, or before it. */
async function keepEndings(sql: Sql, document: TravelDocument, today: IsoDate): Promise<void> {
  const { id, replacedById, lostOn, expiryDate } = document;
  if (!replacedById && !lostOn && documentStatus(expiryDate, today) !== 'expired') return;

  await sql.run('UPDATE documents SET replacedById = coalesce(?, id) WHERE replacedById = ?', [
    replacedById === id ? null : replacedById,
    id,
  ]);
  await sql.run('UPDATE documents SET passportEndedOn = ? WHERE passportId = ? AND isElectronic', [
    today,
    id,
  ]);
}

/** Foreign keys see to what hangs on the document, and the catch-up pass to what is outside. */
async function removeDocument(sql: Sql, document: TravelDocument, today: IsoDate): Promise<void> {
  await keepEndings(sql, document, today);
  await documentTable.remove(sql, document.id);
  await removeHolderWithoutDocuments(sql, document.holderId);
}

export function deleteDocument({ database, clock }: Storage, id: string): Promise<void> {
  return database.transaction(async (sql) => {
    const document = await documentTable.find(sql, id);
    if (document) await removeDocument(sql, document, clock.today());
  });
}

/** Adds before it deletes, so that the holder, their EES date and a passport's visits carry over. */
export function addInPlaceOf(
  services: Storage,
  olderId: string,
  input: DocumentInput,
): Promise<TravelDocument> {
  return services.database.transaction(async (sql) => {
    await refuseFullWallet(sql, { leaving: 1 });
    const older = await findDocument(sql, olderId);
    const newer = await insertDocument(sql, services, { ...input, holderId: older.holderId });
    const replacedById = older.replacedById ?? newer.id;
    await removeDocument(sql, { ...older, replacedById }, services.clock.today());
    return newer;
  });
}
