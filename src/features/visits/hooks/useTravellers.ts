import { useMemo } from 'react';

import { useDocuments } from '@/features/documents';
import { useHolders } from '@/features/holders';
import { useIsPro } from '@/features/subscription';
import { type StoredQuery, useStored } from '@/lib/queries';

import { stayRuleTable } from '../services/stayRuleStorage';
import { listVisits } from '../services/visitStorage';
import type { Traveller, TravelLog } from '../types';
import { listTravellers } from '../utils/travellers';

/** The holders and documents are in memory already, so only visits and rules are read. */
export const visitsQuery: StoredQuery<Pick<TravelLog, 'visits' | 'rules'>> = {
  key: ['visits'],
  load: async ({ database }) => ({
    visits: await listVisits(database),
    rules: await stayRuleTable.all(database),
  }),
};

/** Undefined until they have loaded. */
export function useTravellers(): Traveller[] | undefined {
  const holders = useHolders();
  const documents = useDocuments();
  const isPro = useIsPro();
  const { data } = useStored(visitsQuery);
  return useMemo(
    () => data && listTravellers({ ...data, holders, documents, isPro }),
    [data, holders, documents, isPro],
  );
}

export function useTraveller(holderId: string): Traveller | undefined {
  return useTravellers()?.find(({ holder }) => holder.id === holderId);
}
