import { addDays, addMonths, type IsoDate } from '@/lib/dates';

export const REMINDER_HOUR = 9;

const MONTHS_ASKED_AT_BORDERS = 6;

/** Counts back in calendar days, so that no clock change on the way moves the hour. */
export function reminderTime(date: IsoDate, daysBefore: number): Date {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day - daysBefore, REMINDER_HOUR);
}

/** The reminders still to come, soonest first, in the device's zone. */
export function reminderTimes(
  expiryDate: IsoDate | null,
  offsetsDays: number[],
  now: Date,
): Date[] {
  if (expiryDate === null) return [];
  return [...new Set(offsetsDays)]
    .sort((a, b) => b - a)
    .map((days) => reminderTime(expiryDate, days))
    .filter((time) => time > now);
}

/** The first day on which a passport has less than six months left. */
export function underSixMonthsFrom(expiryDate: IsoDate): IsoDate {
  return addDays(addMonths(expiryDate, -MONTHS_ASKED_AT_BORDERS), 1);
}
