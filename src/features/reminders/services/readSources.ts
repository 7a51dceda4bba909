import { listDocuments } from '@/features/documents/pure';
import { listPlans } from '@/features/plans/pure';
import { listProfiles } from '@/features/profiles/pure';
import type { Sql } from '@/lib/database';

import type { ReminderSources } from '../types';
import { readTiming } from './timingStorage';

export async function readSources(sql: Sql): Promise<ReminderSources> {
  const [documents, plans, profiles, timing] = await Promise.all([
    listDocuments(sql),
    listPlans(sql),
    listProfiles(sql),
    readTiming(sql),
  ]);
  return { documents, plans, profiles, timing };
}
