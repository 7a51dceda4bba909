import { documentTable, findDocument } from '@/features/documents/headless';
import { dropLossPlan, openLossPlan } from '@/features/plans/headless';
import type { Services } from '@/lib/services';

type Storage = Pick<Services, 'database' | 'clock' | 'random'>;

/**
 * Gives the id of the plan that says what to do. It works on a read-only document too, so that no
 * trip is cleared on a lost one.
 */
export function markLost(services: Storage, id: string): Promise<string> {
  const { database, clock } = services;
  return database.transaction(async (sql) => {
    const document = await findDocument(sql, id);
    const lostOn = document.lostOn ?? clock.today();
    await documentTable.update(sql, id, { lostOn, updatedAt: clock.now().toISOString() });
    return openLossPlan(sql, services, document);
  });
}

export function undoLoss({ database, clock }: Storage, id: string): Promise<void> {
  return database.transaction(async (sql) => {
    await documentTable.update(sql, id, { lostOn: null, updatedAt: clock.now().toISOString() });
    await dropLossPlan(sql, id);
  });
}
