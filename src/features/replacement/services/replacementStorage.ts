import { documentTable, findDocument, refuseReadOnly } from '@/features/documents/headless';
import { mergeHolders } from '@/features/holders/headless';
import { finishPlansOfReplaced, reopenPlansOfReplaced } from '@/features/plans/headless';
import { copyReminderOverride } from '@/features/reminders/headless';
import { definePreference } from '@/lib/database';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';

import { strings } from '../strings';
import type { Replacement } from '../types';
import { offerKey } from '../utils/offers';

type Storage = Pick<Services, 'database' | 'clock'>;

export const declinedOffers = definePreference<string[]>('declinedReplacements', []);

/** Only a person's own document can replace theirs, so two holders become one. */
export function markReplaced(
  { database, clock }: Storage,
  replacement: Replacement,
): Promise<void> {
  return database.transaction(async (sql) => {
    const older = await findDocument(sql, replacement.older.id);
    const newer = await findDocument(sql, replacement.newer.id);
    // A circle of replaced documents would leave none of them reminding.
    if (older.replacedById || newer.replacedById) throw new UserError(strings.stale);
    await refuseReadOnly(sql, older.id);

    const updatedAt = clock.now().toISOString();
    await documentTable.update(sql, older.id, { replacedById: newer.id, updatedAt });
    await copyReminderOverride(sql, older.id, newer.id);
    await finishPlansOfReplaced(sql, older.id);
    await mergeHolders(sql, newer.holderId, older.holderId);
  });
}

/** Works on a read-only document too, as it brings its reminders back. */
export function undoReplacement(
  { database, clock }: Storage,
  { older }: Replacement,
): Promise<void> {
  return database.transaction(async (sql) => {
    const updatedAt = clock.now().toISOString();
    await documentTable.update(sql, older.id, { replacedById: null, updatedAt });
    await reopenPlansOfReplaced(sql, older.id);
  });
}

export function keepBoth({ database }: Storage, offer: Replacement): Promise<void> {
  return database.transaction(async (sql) => {
    await declinedOffers.write(sql, [...(await declinedOffers.read(sql)), offerKey(offer)]);
  });
}
