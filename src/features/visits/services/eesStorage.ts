import { documentTable } from '@/features/documents/pure';
import type { Services } from '@/lib/services';
import { type IsoDate, toIsoDate } from '@/shared/dates';
import { UserError } from '@/shared/errors';
import { parseOrRefuse } from '@/shared/schemas';

import { eesDateSchema } from '../schema';
import { eesStrings } from '../strings';
import { findEditableVisa } from './guards';
import { listHoldersVisas } from './holdersVisas';

/** Sets or clears the date on all of the holder's Schengen visas. Triggers pass it to later ones. */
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

    const visas = await listHoldersVisas(sql, visa);
    for (const { id } of visas.filter(({ isSchengen }) => isSchengen)) {
      await documentTable.update(sql, id, { eesFirstDate, updatedAt: now.toISOString() });
    }
  });
}
