import { UTCDate } from '@date-fns/utc';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';

/** A day on the calendar, `YYYY-MM-DD`, in no time zone. Two of them compare as strings. */
export type IsoDate = string;

/** A moment, as `Date.toISOString` writes it. */
export type IsoInstant = string;

/** Days since 1970-01-01, counted in UTC, where no clock change shortens a day. */
export function toDayNumber(date: IsoDate): number {
  return Date.parse(date) / millisecondsInDay;
}

export function fromDayNumber(day: number): IsoDate {
  return new Date(day * millisecondsInDay).toISOString().slice(0, 10);
}

/** False for 2031-02-30, which `Date` would roll over into March. */
export function isIsoDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const day = toDayNumber(text);
  return !Number.isNaN(day) && fromDayNumber(day) === text;
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return toDayNumber(to) - toDayNumber(from);
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return fromDayNumber(toDayNumber(date) + days);
}

export function addMonths(date: IsoDate, months: number): IsoDate {
  return addMonthsToDate(new UTCDate(date), months).toISOString().slice(0, 10);
}

export function addYears(date: IsoDate, years: number): IsoDate {
  return addMonths(date, years * 12);
}
