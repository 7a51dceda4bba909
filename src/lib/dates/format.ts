import { enUS } from 'date-fns/locale/en-US';

import { countOf } from '../text';
import { daysBetween, type IsoDate, type IsoInstant, monthsBetween } from './calendar';
import { readingAsUtc } from './zones';

const LONGEST_SPAN_IN_DAYS = 180;
const DAYS_IN_YEAR = 365;

const { month, day } = enUS.localize;
type Month = Parameters<typeof month>[0];
type Day = Parameters<typeof day>[0];

const twoDigits = (figure: number): string => String(figure).padStart(2, '0');

// date-fns' `format` reads a date's local fields, which zones.ts explains cannot be trusted.
const TOKENS: Record<string, (date: Date) => string> = {
  yyyy: (date) => String(date.getUTCFullYear()),
  MMMM: (date) => month(date.getUTCMonth() as Month),
  MMM: (date) => month(date.getUTCMonth() as Month, { width: 'abbreviated' }),
  MM: (date) => twoDigits(date.getUTCMonth() + 1),
  EEEE: (date) => day(date.getUTCDay() as Day),
  EEE: (date) => day(date.getUTCDay() as Day, { width: 'abbreviated' }),
  dd: (date) => twoDigits(date.getUTCDate()),
  d: (date) => String(date.getUTCDate()),
  HH: (date) => twoDigits(date.getUTCHours()),
  mm: (date) => twoDigits(date.getUTCMinutes()),
};

function formatInUtc(date: Date, pattern: string): string {
  return pattern.replace(/([A-Za-z])\1*/g, (token) => TOKENS[token](date));
}

/** "9 Nov 2031", unless another pattern of `TOKENS` is given. */
export function formatDate(date: IsoDate, pattern: string = 'd MMM yyyy'): string {
  return formatInUtc(new Date(date), pattern);
}

/** "9 Nov 2031, 14:05", in the device's zone, unless another pattern is given. */
export function formatInstant(
  moment: IsoInstant | Date,
  pattern: string = 'd MMM yyyy, HH:mm',
): string {
  return formatInUtc(readingAsUtc(new Date(moment)), pattern);
}

/** "100 days" up to half a year, when every day counts, then "4 years 10 months". */
export function formatSpan(from: IsoDate, to: IsoDate): string {
  const days = daysBetween(from, to);
  if (days <= LONGEST_SPAN_IN_DAYS) return countOf(days, 'day');

  // 365 days are a year to people, even across a 29 February.
  const allMonths = Math.max(monthsBetween(from, to), Math.floor(days / DAYS_IN_YEAR) * 12);
  if (allMonths < 6) return countOf(days, 'day');

  const years = Math.floor(allMonths / 12);
  const months = allMonths % 12;
  if (years === 0) return countOf(months, 'month');
  if (months === 0) return countOf(years, 'year');
  return `${countOf(years, 'year')} ${countOf(months, 'month')}`;
}
