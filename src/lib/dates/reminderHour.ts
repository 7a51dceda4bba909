import { addDays, type IsoDate } from './calendar';
import { clockReading, toIsoDate } from './zones';

/** A reminder belongs to a day, and comes at this hour wherever the phone is. */
export const REMINDER_HOUR = 9;

/** The first day whose reminders are still to come: today until 09:00, then tomorrow. */
export function firstReminderDay(now: Date): IsoDate {
  return addDays(toIsoDate(now), clockReading(now).hour < REMINDER_HOUR ? 0 : 1);
}
