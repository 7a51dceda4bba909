import { addYears, isIsoDate, type IsoDate } from '@/lib/dates';
import type { TextLine } from '@/lib/services/textRecognizer';

import { found } from '../finding';
import type { DateField, Finding, Findings } from '../types';
import { findDates, type PrintedDate } from './printedDates';

/** How a card's dates, such as 03/04/31, are to be read. */
export interface DateContext {
  today: IsoDate;
  isMonthFirst: boolean;
  isOrderCertain: boolean;
}

const MONTH_FIRST_COUNTRIES = ['USA', 'PHL'];
const MONTHS_IN_YEAR = 12;
// Some licences run from the holder's 17th birthday to the 70th.
const LONGEST_VALIDITY_YEARS = 55;

function joinDate(year: string, month: number, day: number): string {
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

function withCentury(shortDate: string, field: DateField, today: IsoDate): IsoDate {
  const latest = field === 'expiryDate' ? addYears(today, LONGEST_VALIDITY_YEARS) : today;
  return `20${shortDate}` <= latest ? `20${shortDate}` : `19${shortDate}`;
}

export function resolveDate(
  { day, month, year, mayBeMonthFirst, isRepaired }: PrintedDate,
  field: DateField,
  { today, isMonthFirst, isOrderCertain }: DateContext,
): Finding | undefined {
  const orders = new Set([joinDate(year, month, day)]);
  if (mayBeMonthFirst) orders.add(joinDate(year, day, month));
  const dates = [...orders]
    .map((date) => (year.length === 2 ? withCentury(date, field, today) : date))
    .filter(isIsoDate);

  const isAmbiguous = dates.length > 1 && !isOrderCertain;
  return found(dates.at(isMonthFirst ? -1 : 0), { unsure: isAmbiguous || isRepaired });
}

/** The first date in `text`. */
export function readDate(
  text: string,
  field: DateField,
  context: DateContext,
): Finding | undefined {
  const [date] = findDates(text);
  return date && resolveDate(date, field, context);
}

/**
 * A date such as 25/12/1990 settles the order for its card, and so does one that the MRZ or barcode
 * holds too. The country only suggests an order.
 */
export function dateContextOf(lines: TextLine[], known: Findings, today: IsoDate): DateContext {
  const dates = lines
    .flatMap(({ text }) => findDates(text))
    .filter(({ mayBeMonthFirst, day, month }) => mayBeMonthFirst && day !== month);
  const fits = (year: string, month: number, day: number): boolean =>
    day > MONTHS_IN_YEAR ||
    Object.values(known).some(({ value }) => value.endsWith(joinDate(year, month, day)));

  const showsDayFirst = dates.some(({ year, month, day }) => fits(year, month, day));
  const showsMonthFirst = dates.some(({ year, month, day }) => fits(year, day, month));
  const isOrderCertain = showsDayFirst !== showsMonthFirst;
  const isMonthFirst = isOrderCertain
    ? showsMonthFirst
    : MONTH_FIRST_COUNTRIES.includes(known.issuingCountry?.value ?? '');
  return { today, isMonthFirst, isOrderCertain };
}
