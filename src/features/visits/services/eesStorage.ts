import { holderTable } from '@/features/holders/headless';
import { type IsoDate, toIsoDate } from '@/lib/dates';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';
import { parseOrRefuse } from '@/shared/schemas';

import { eesDateSchema } from '../schema';
import { eesStrings } from '../strings';
import { findEditableVisa } from './guards';

/** Sets or clears the date of the visa's holder. */
export function setEesDate(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  documentId: string,
  date: IsoDate | null,
): Promise<void> {
  const now = clock.now();
  return database.transaction(async (sql) => {
    const visa = await findEditableVisa(sql, documentId);
    if (!visa.isSchengen) throw new UserError(eesStrings.notSchengen);
    const eesFirstDate = parseOrRefuse(eesDateSchema(toIsoDate(now)), date);
    await holderTable.update(sql, visa.holderId, { eesFirstDate });
  });
}
