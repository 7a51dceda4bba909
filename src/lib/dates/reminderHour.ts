import { addDays, type IsoDate } from './calendar';
import { clockReading, deviceTimeZone, toIsoDate } from './zones';

/** A reminder belongs to a day, and comes at this hour wherever the phone is. */
export const REMINDER_HOUR = 9;

/** The first day whose reminders are still to come: today until 09:00, then tomorrow. */
export function firstReminderDay(now: Date, timeZone: string = deviceTimeZone()): IsoDate {
  const { hour } = clockReading(now, timeZone);
  return addDays(toIsoDate(now, timeZone), hour < REMINDER_HOUR ? 0 : 1);
}
