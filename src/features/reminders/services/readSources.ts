import { listPlans } from '@/features/plans/headless';
import { listProfiles } from '@/features/profiles/headless';
import type { Sql } from '@/lib/database';

import type { DocumentFacts, ReminderSources } from '../types';
import { readTiming } from './timingStorage';

// This runs after every write, and whole documents take several times as long to read.
function listDocumentFacts(sql: Sql): Promise<DocumentFacts[]> {
  return sql.all(`
    SELECT id, profileId, type, issuingCountry, expiryDate, replacedById, createdAt
    FROM documents ORDER BY rowid`);
}

export async function readSources(sql: Sql): Promise<ReminderSources> {
  const [documents, plans, profiles, timing] = await Promise.all([
    listDocumentFacts(sql),
    listPlans(sql),
    listProfiles(sql),
    readTiming(sql),
  ]);
  return { documents, plans, profiles, timing };
}
