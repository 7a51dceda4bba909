import { documentTable } from '@/features/documents/headless';
import { type IsoDate, toIsoDate } from '@/lib/dates';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';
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
