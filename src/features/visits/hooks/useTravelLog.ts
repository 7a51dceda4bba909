import { useDocuments } from '@/features/documents';
import { type StoredQuery, useStored } from '@/lib/queries';

import { listStayRules } from '../services/stayRuleStorage';
import { listVisits } from '../services/visitStorage';
import type { TravelLog } from '../types';

/** The documents are in memory already, so only visits and rules are read. */
export const visitsQuery: StoredQuery<Omit<TravelLog, 'documents'>> = {
  key: ['visits'],
  load: async ({ database }) => ({
    visits: await listVisits(database),
    rules: await listStayRules(database),
  }),
};

/** Null until it has loaded. */
export function useTravelLog(): TravelLog | null {
  const documents = useDocuments();
  const { data } = useStored(visitsQuery);
  return data ? { ...data, documents } : null;
}
