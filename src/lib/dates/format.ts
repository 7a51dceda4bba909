import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';

import { countOf } from '../text';
import { daysBetween, fromIsoDate, type IsoDate, type IsoInstant } from './calendar';

const LONGEST_SPAN_IN_DAYS = 180;

/** "9 Nov 2031" */
export function formatDate(date: IsoDate): string {
  return format(fromIsoDate(date), 'd MMM yyyy');
}

/** "9 Nov 2031, 14:05", in the device's zone. */
export function formatInstant(moment: IsoInstant | Date): string {
  return format(moment, 'd MMM yyyy, HH:mm');
}

/** "100 days" up to half a year, when every day counts, then "4 years 10 months". */
export function formatSpan(from: IsoDate, to: IsoDate): string {
  const days = daysBetween(from, to);
  if (days <= LONGEST_SPAN_IN_DAYS) return countOf(days, 'day');

  const allMonths = differenceInMonths(fromIsoDate(to), fromIsoDate(from));
  if (allMonths < 6) return countOf(days, 'day');

  const years = Math.floor(allMonths / 12);
  const months = allMonths % 12;
  if (years === 0) return countOf(months, 'month');
  if (months === 0) return countOf(years, 'year');
  return `${countOf(years, 'year')} ${countOf(months, 'month')}`;
}
