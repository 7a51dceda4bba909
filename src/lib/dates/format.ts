import { UTCDate } from '@date-fns/utc';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';

import { countOf } from '../text';
import { daysBetween, type IsoDate, type IsoInstant } from './calendar';
import { readingAsUtc } from './zones';

const LONGEST_SPAN_IN_DAYS = 180;
const DAYS_IN_YEAR = 365;

/** "9 Nov 2031", unless another date-fns pattern is given. */
export function formatDate(date: IsoDate, pattern: string = 'd MMM yyyy'): string {
  return format(new UTCDate(date), pattern);
}

/** "9 Nov 2031, 14:05", in the device's zone, unless another pattern is given. */
export function formatInstant(
  moment: IsoInstant | Date,
  pattern: string = 'd MMM yyyy, HH:mm',
): string {
  return format(new UTCDate(readingAsUtc(new Date(moment))), pattern);
}

/** "100 days" up to half a year, when every day counts, then "4 years 10 months". */
export function formatSpan(from: IsoDate, to: IsoDate): string {
  const days = daysBetween(from, to);
  if (days <= LONGEST_SPAN_IN_DAYS) return countOf(days, 'day');

  // 365 days are a year to people, even across a 29 February.
  const allMonths = Math.max(
    differenceInMonths(new UTCDate(to), new UTCDate(from)),
    Math.floor(days / DAYS_IN_YEAR) * 12,
  );
  if (allMonths < 6) return countOf(days, 'day');

  const years = Math.floor(allMonths / 12);
  const months = allMonths % 12;
  if (years === 0) return countOf(months, 'month');
  if (months === 0) return countOf(years, 'year');
  return `${countOf(years, 'year')} ${countOf(months, 'month')}`;
}
