import {
  holderTable,
  mergeHolders,
  moveHolder,
  type StoredHolder,
  suggestHolder,
} from '@/features/holders/headless';
import type { Sql } from '@/lib/database';
import type { Services } from '@/lib/services';

import type { DocumentInput, TravelDocument } from '../types';

/** As a `holderId`: someone who is not in the wallet yet, whatever their name suggests. */
export const NEW_HOLDER = 'new';

type Ids = Services['random'];

async function findHolder(sql: Sql, input: DocumentInput): Promise<StoredHolder | null> {
  if (input.holderId === NEW_HOLDER) return null;
  const chosen = input.holderId && (await holderTable.find(sql, input.holderId));
  if (chosen) return chosen;

  const suggestedId = await suggestHolder(sql, input, input.profileId);
  return suggestedId === null ? null : holderTable.find(sql, suggestedId);
}

async function addHolder(sql: Sql, random: Ids, profileId: string): Promise<StoredHolder> {
  const holder = { id: random.id(), profileId, eesFirstDate: null };
  await holderTable.put(sql, holder);
  return holder;
}

/** A new document's holder and profile: the one chosen, else the one suggested, else a new one. */
export async function placeNewDocument(
  sql: Sql,
  random: Ids,
  input: DocumentInput,
): Promise<Pick<TravelDocument, 'holderId' | 'profileId'>> {
  const holder = (await findHolder(sql, input)) ?? (await addHolder(sql, random, input.profileId));
  return { holderId: holder.id, profileId: holder.profileId };
}

async function isOnlyDocument(sql: Sql, { holderId }: TravelDocument): Promise<boolean> {
  const held = await sql.all('SELECT id FROM documents WHERE holderId = ? LIMIT 2', [holderId]);
  return held.length === 1;
}

/** Another holder gets this document and the visas in it. Another profile gets the whole holder. */
export async function moveDocument(
  sql: Sql,
  random: Ids,
  stored: TravelDocument,
  wanted: DocumentInput,
): Promise<void> {
  const known = await findHolder(sql, wanted);
  if (known?.id === stored.holderId) return moveHolder(sql, known.id, wanted.profileId);

  if (await isOnlyDocument(sql, stored)) {
    if (known) return mergeHolders(sql, stored.holderId, known.id);
    return moveHolder(sql, stored.holderId, wanted.profileId);
  }

  const holder = known ?? (await addHolder(sql, random, wanted.profileId));
  await sql.run('UPDATE documents SET holderId = ?, profileId = ? WHERE ? IN (id, passportId)', [
    holder.id,
    holder.profileId,
    stored.id,
  ]);
  await sql.run(
    `UPDATE documents SET passportId = NULL
     WHERE id = ? AND passportId IN (SELECT id FROM documents WHERE holderId = ?)`,
    [stored.id, stored.holderId],
  );
}
