import { addDays, type IsoDate, type IsoInstant, momentAt, toIsoDate } from '@/lib/dates';

const REMINDER_HOUR = 9;

export function reminderOn(date: IsoDate): IsoInstant {
  return momentAt(date, REMINDER_HOUR).toISOString();
}

/** Today until its reminder hour, then tomorrow. */
export function firstReminderDate(now: Date): IsoDate {
  return addDays(toIsoDate(now), now.getHours() < REMINDER_HOUR ? 0 : 1);
}
