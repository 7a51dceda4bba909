import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';

import { countOf } from '@/lib/text';

/** "40 hours": to the nearest, so that a new 7-day link reads "7 days". Finer towards the end. */
export function timeLeft(expiresAt: Date, now: Date): string {
  const minutes = Math.ceil((expiresAt.getTime() - now.getTime()) / millisecondsInMinute);
  if (minutes < 2 * minutesInHour) return countOf(minutes, 'minute');
  if (minutes <= 3 * minutesInDay) return countOf(Math.round(minutes / minutesInHour), 'hour');
  return countOf(Math.round(minutes / minutesInDay), 'day');
}
