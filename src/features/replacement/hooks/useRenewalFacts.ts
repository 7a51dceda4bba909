import type { UseQueryResult } from '@tanstack/react-query';

import { listPlans } from '@/features/plans';
import { type StoredQuery, useStored } from '@/lib/queries';

import { declinedOffers } from '../services/replacementStorage';
import type { RenewalFacts } from '../types';

const renewalFactsQuery: StoredQuery<RenewalFacts> = {
  key: ['renewalFacts'],
  load: async ({ database }) => ({
    plans: await listPlans(database),
    declinedKeys: await declinedOffers.read(database),
  }),
};

export function useRenewalFacts(): UseQueryResult<RenewalFacts> {
  return useStored(renewalFactsQuery);
}
