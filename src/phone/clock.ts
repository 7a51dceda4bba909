import { requireNativeModule } from 'expo';

import { toIsoDate } from '@/lib/dates';
import type { Clock } from '@/lib/services/system';

/** native/SteadyClock.kt and .swift */
type SteadyClock = Pick<Clock, 'elapsedMs'>;

export const phoneClock: Clock = {
  now: () => new Date(),
  today: () => toIsoDate(new Date()),
  elapsedMs: () => requireNativeModule<SteadyClock>('SteadyClock').elapsedMs(),
};
