import { documentTable, type TravelDocument } from '@/features/documents/headless';
import type { Sql } from '@/lib/database';

import { isSamePerson } from '../utils/visas';

/** Every visa of the person who holds `document`. */
export async function listHoldersVisas(
  sql: Sql,
  document: TravelDocument,
): Promise<TravelDocument[]> {
  const visas = await documentTable.all(sql, "WHERE profileId = ? AND type = 'visa'", [
    document.profileId,
  ]);
  return visas.filter((visa) => isSamePerson(document, visa));
}
