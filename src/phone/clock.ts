import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { requireNativeModule } from 'expo';

import type { Clock } from '@/lib/services/system';

/** native/SteadyClock.kt and .swift */
type SteadyClock = Pick<Clock, 'elapsedMs'>;

export const phoneClock: Clock = {
  now: () => new Date(),
  // Hermes keeps `Date` in a zone that it has cached. Only `Intl` follows the phone.
  today() {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    return formatInTimeZone(new Date(), timeZone, 'yyyy-MM-dd');
  },
  elapsedMs: () => requireNativeModule<SteadyClock>('SteadyClock').elapsedMs(),
};
