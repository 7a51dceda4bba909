import { type IsoDate } from '@/lib/dates';
import { type StoredQuery, usePreloaded } from '@/lib/queries';

export const todayQuery: StoredQuery<IsoDate> = {
  key: ['today'],
  load: async ({ clock }) => clock.today(),
};

/** The local date. The root moves it on at midnight and on each return to the app. */
export function useToday(): IsoDate {
  return usePreloaded(todayQuery);
}
