import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';

import { countOf } from '@/lib/text';

/** "40 hours": rounded down, so that nobody counts on time that a link does not have. */
export function timeLeft(expiresAt: Date, now: Date): string {
  const minutes = Math.ceil((expiresAt.getTime() - now.getTime()) / millisecondsInMinute);
  if (minutes < 2 * minutesInHour) return countOf(minutes, 'minute');
  if (minutes <= 3 * minutesInDay) return countOf(Math.floor(minutes / minutesInHour), 'hour');
  return countOf(Math.floor(minutes / minutesInDay), 'day');
}
