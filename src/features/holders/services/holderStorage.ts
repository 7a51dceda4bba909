import { defineTable, type Sql } from '@/lib/database';
import { UserError } from '@/lib/errors';
import { type HeldDocument, knownPeople, type Person } from '@/lib/people';

import { strings } from '../strings';
import type { Holder, StoredHolder } from '../types';
import { mergeRules } from './mergeRules';
import { withOwnNames } from '../utils/holderNames';

export const holderTable = defineTable<StoredHolder>('holders', { key: 'id' });

// A passport in use says best who someone is, and the newest has their present name.
const MAIN_DOCUMENT_FIRST = `
  givenNames = '', replacedById IS NOT NULL, type <> 'passport', type <> 'id_card',
  issueDate DESC, rowid`;

async function readHolders(sql: Sql): Promise<Holder[]> {
  const holders = await sql.all<Holder>(`
    SELECT holders.*, profiles.name, main.givenNames, main.surname, main.nationality, main.sex,
      coalesce(main.birthDate, (SELECT max(birthDate) FROM documents WHERE holderId = holders.id))
        AS birthDate
    FROM holders
    JOIN profiles ON profiles.id = holders.profileId
    JOIN documents AS main ON main.id = (
      SELECT id FROM documents WHERE holderId = holders.id ORDER BY ${MAIN_DOCUMENT_FIRST} LIMIT 1)
    ORDER BY (SELECT min(rowid) FROM documents WHERE holderId = holders.id)`);
  return withOwnNames(holders);
}

/** Triggers change it with each column that `readHolders` uses. */
async function readRevision(sql: Sql): Promise<string> {
  const [{ revision }] = await sql.all<{ revision: string }>(
    'SELECT revision FROM holdersRevision',
  );
  return revision;
}

let lastListed: { revision: string; holders: Holder[] } | undefined;

/** In the order in which their first documents were added. Callers share them: change none. */
export async function listHolders(sql: Sql): Promise<Holder[]> {
  const revision = await readRevision(sql);
  if (lastListed?.revision === revision) return [...lastListed.holders];

  const holders = await readHolders(sql);
  // A write may have come between the statements.
  if ((await readRevision(sql)) === revision) lastListed = { revision, holders };
  return [...holders];
}

/** The holder in this profile that a document seems to be for, or null for someone new. */
export async function suggestHolder(
  sql: Sql,
  person: Person,
  profileId: string,
): Promise<string | null> {
  const documents = await sql.all<HeldDocument>(
    `SELECT DISTINCT holderId, profileId, givenNames, surname, birthDate
     FROM documents WHERE profileId = ?`,
    [profileId],
  );
  return knownPeople(documents).suggestHolder(person);
}

/** Two people are one: the kept one gets all that was the other's, and the earlier EES date. */
export async function mergeHolders(sql: Sql, mergedId: string, keptId: string): Promise<void> {
  if (mergedId === keptId) return;
  const kept = await holderTable.find(sql, keptId);
  if (!kept) throw new UserError(strings.gone);

  await sql.run(
    `UPDATE holders SET eesFirstDate = (SELECT min(eesFirstDate) FROM holders WHERE id IN (?, ?))
     WHERE id = ?`,
    [mergedId, kept.id, kept.id],
  );
  await sql.run('UPDATE documents SET holderId = ?, profileId = ? WHERE holderId = ?', [
    kept.id,
    kept.profileId,
    mergedId,
  ]);
  await mergeRules(sql, mergedId, kept.id);
  await holderTable.remove(sql, mergedId);
}

/** Moves a holder with all that is theirs. A profile that has them already does not get them twice. */
export async function moveHolder(sql: Sql, id: string, profileId: string): Promise<void> {
  const holder = (await listHolders(sql)).find((each) => each.id === id);
  if (!holder || holder.profileId === profileId) return;

  const sameId = await suggestHolder(sql, holder, profileId);
  if (sameId) return mergeHolders(sql, id, sameId);

  await holderTable.update(sql, id, { profileId });
  await sql.run('UPDATE documents SET profileId = ? WHERE holderId = ?', [profileId, id]);
}

/** Nothing is kept of a person once their last document is gone. */
export function removeHolderWithoutDocuments(sql: Sql, id: string): Promise<void> {
  return sql.run(
    `DELETE FROM holders
     WHERE id = ? AND NOT EXISTS (SELECT 1 FROM documents WHERE holderId = holders.id)`,
    [id],
  );
}
