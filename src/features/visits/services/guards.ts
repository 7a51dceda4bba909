import { documentTable, refuseReadOnly, type TravelDocument } from '@/features/documents/headless';
import type { Sql } from '@/lib/database';
import { UserError } from '@/lib/errors';

import { strings } from '../strings';

export async function findEditableVisa(sql: Sql, id: string): Promise<TravelDocument> {
  const visa = await documentTable.find(sql, id);
  if (!visa) throw new UserError(strings.visaGone);
  if (visa.type !== 'visa') throw new UserError(strings.notAVisa);
  await refuseReadOnly(sql, id);
  return visa;
}
