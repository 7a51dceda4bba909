import { documentTable, refuseReadOnly } from '@/features/documents/headless';
import { copyReminderOverride } from '@/features/reminders/headless';
import { definePreference } from '@/lib/database';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';

import { strings } from '../strings';
import type { Replacement } from '../types';
import { offerKey } from '../utils/offers';

type Storage = Pick<Services, 'database' | 'clock'>;

export const declinedOffers = definePreference<string[]>('declinedReplacements', []);

export function markReplaced(
  { database, clock }: Storage,
  { older, newer }: Replacement,
): Promise<void> {
  return database.transaction(async (sql) => {
    // Handing over to a replaced document could leave a circle of them, none of which reminds.
    const inUse = await documentTable.all(sql, 'WHERE id IN (?, ?) AND replacedById IS NULL', [
      older.id,
      newer.id,
    ]);
    if (inUse.length < 2) throw new UserError(strings.stale);
    await refuseReadOnly(sql, older.id);

    const updatedAt = clock.now().toISOString();
    await documentTable.update(sql, older.id, { replacedById: newer.id, updatedAt });
    await copyReminderOverride(sql, older.id, newer.id);
  });
}

/** Works on a read-only document too, as it brings its reminders back. */
export function undoReplacement(
  { database, clock }: Storage,
  { older }: Replacement,
): Promise<void> {
  const updatedAt = clock.now().toISOString();
  return documentTable.update(database, older.id, { replacedById: null, updatedAt });
}

export function keepBoth({ database }: Storage, offer: Replacement): Promise<void> {
  return database.transaction(async (sql) => {
    await declinedOffers.write(sql, [...(await declinedOffers.read(sql)), offerKey(offer)]);
  });
}

export function markLost({ database, clock }: Storage, id: string): Promise<void> {
  const updatedAt = clock.now().toISOString();
  return documentTable.update(database, id, { lostOn: clock.today(), updatedAt });
}
