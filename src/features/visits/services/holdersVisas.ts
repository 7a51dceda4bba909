import { documentTable, type TravelDocument } from '@/features/documents/pure';
import type { Sql } from '@/lib/database';

import { isSamePerson } from '../utils/visas';

/** Every visa of the person who holds `visa`, itself included. */
export async function listHoldersVisas(sql: Sql, visa: TravelDocument): Promise<TravelDocument[]> {
  const visas = await documentTable.all(sql, "WHERE profileId = ? AND type = 'visa'", [
    visa.profileId,
  ]);
  return visas.filter((other) => isSamePerson(visa, other));
}
