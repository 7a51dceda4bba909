import type { UseQueryResult } from '@tanstack/react-query';

import { useDocuments } from '@/features/documents';
import { type StoredQuery, useStored } from '@/lib/queries';

import { listStayRules } from '../services/stayRuleStorage';
import { listVisits } from '../services/visitStorage';
import type { TravelLog } from '../types';

const visitsQuery: StoredQuery<Omit<TravelLog, 'documents'>> = {
  key: ['visits'],
  load: async ({ database }) => ({
    visits: await listVisits(database),
    rules: await listStayRules(database),
  }),
};

/** The documents are in memory already, so only visits and rules are read. */
export function useTravelLog(): UseQueryResult<TravelLog> {
  const documents = useDocuments();
  const query = useStored(visitsQuery);
  const data = query.data && { ...query.data, documents };
  return { ...query, data } as UseQueryResult<TravelLog>;
}
