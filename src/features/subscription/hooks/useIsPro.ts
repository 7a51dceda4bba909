import { type StoredQuery, usePreloaded } from '@/lib/queries';

import { readIsPro } from '../services/entitlementStorage';

export const isProQuery: StoredQuery<boolean> = {
  key: ['isPro'],
  load: ({ database }) => readIsPro(database),
};

export function useIsPro(): boolean {
  return usePreloaded(isProQuery);
}
