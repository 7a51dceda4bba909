import type { UseQueryResult } from '@tanstack/react-query';

import { hasRoom, useIsPro } from '@/features/subscription';
import { type StoredQuery, useStored } from '@/lib/queries';

import { listFullPlans } from '../services/fullPlans';
import type { FullPlan } from '../types';

const plansQuery: StoredQuery<FullPlan[]> = {
  key: ['fullPlans'],
  load: ({ database }) => listFullPlans(database),
};

/** Oldest first. */
export function usePlans(): UseQueryResult<FullPlan[]> {
  return useStored(plansQuery);
}

export function useHasRoomForStandalone(): boolean {
  const { data: plans = [] } = usePlans();
  const count = plans.filter(({ countsTowardsCap }) => countsTowardsCap).length;
  return hasRoom('standalonePlans', count, useIsPro());
}
