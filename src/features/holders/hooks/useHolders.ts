import { type StoredQuery, usePreloaded } from '@/lib/queries';

import { listHolders } from '../services/holderStorage';
import type { Holder } from '../types';

export const holdersQuery: StoredQuery<Holder[]> = {
  key: ['holders'],
  load: ({ database }) => listHolders(database),
};

export function useHolders(): Holder[] {
  return usePreloaded(holdersQuery);
}

export function useHolder(id: string | null): Holder | null {
  return useHolders().find((holder) => holder.id === id) ?? null;
}
