import { listDocuments } from '@/features/documents/headless';
import { listHolders } from '@/features/holders/headless';
import { listPlans } from '@/features/plans/headless';
import { listProfiles } from '@/features/profiles/headless';
import { listLeaveDates } from '@/features/visits/headless';
import type { Services } from '@/lib/services';

import type { ReminderSources } from '../types';
import { readTiming } from './timingStorage';

export async function readSources({
  database,
  clock,
}: Pick<Services, 'database' | 'clock'>): Promise<ReminderSources> {
  const [documents, holders, profiles, plans, leaveDates, timing] = await Promise.all([
    listDocuments(database),
    listHolders(database),
    listProfiles(database),
    listPlans(database),
    listLeaveDates(database, clock.today()),
    readTiming(database),
  ]);
  return { documents, holders, profiles, plans, leaveDates, timing };
}
