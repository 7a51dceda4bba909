import { addDays, type IsoDate, momentAt, REMINDER_HOUR } from '@/lib/dates';

/** The reminders still to come, soonest first, in the device's zone. */
export function reminderTimes(
  expiryDate: IsoDate | null,
  offsetsDays: number[],
  now: Date,
): Date[] {
  if (expiryDate === null) return [];
  return [...new Set(offsetsDays)]
    .sort((a, b) => b - a)
    .map((days) => momentAt(addDays(expiryDate, -days), REMINDER_HOUR))
    .filter((time) => time > now);
}
