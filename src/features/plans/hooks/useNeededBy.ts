import { useLocalSearchParams } from 'expo-router';

import type { IsoDate } from '@/lib/dates';
import { dateSchema } from '@/shared/schemas';

/** The date that `usePlanRenewal` put in the route, if it is one. */
export function useNeededBy(): IsoDate | undefined {
  return dateSchema.safeParse(useLocalSearchParams().neededBy).data;
}
