import { useMemo } from 'react';

import { type TravelDocument, useDocuments } from '@/features/documents';
import { type Holder, useHolders } from '@/features/holders';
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

function useTravellersOf(holders: Holder[], documents: TravelDocument[]): Traveller[] | undefined {
  const isPro = useIsPro();
  const { data } = useStored(visitsQuery);
  return useMemo(
    () => data && listTravellers({ ...data, holders, documents, isPro }),
    [data, holders, documents, isPro],
  );
}

/** Undefined until they have loaded. */
export function useTravellers(): Traveller[] | undefined {
  return useTravellersOf(useHolders(), useDocuments());
}

export function useTraveller(holderId: string): Traveller | undefined {
  const holders = useHolders().filter(({ id }) => id === holderId);
  const documents = useDocuments().filter((document) => document.holderId === holderId);
  return useTravellersOf(holders, documents)?.at(0);
}
