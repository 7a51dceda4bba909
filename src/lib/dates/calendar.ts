import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A day on the calendar, `YYYY-MM-DD`, in no time zone. Two of them compare as strings. */
export type IsoDate = string;

/** A moment, as `Date.toISOString` writes it. */
export type IsoInstant = string;

/** The day on which a moment falls in the device's zone. */
export function toIsoDate(moment: Date): IsoDate {
  return lightFormat(moment, 'yyyy-MM-dd');
}

/** The start of a day in the device's zone. */
export function fromIsoDate(date: IsoDate): Date {
  return parseISO(date);
}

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
  return toIsoDate(addMonthsToDate(fromIsoDate(date), months));
}

export function addYears(date: IsoDate, years: number): IsoDate {
  return addMonths(date, years * 12);
}
