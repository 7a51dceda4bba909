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

export function yearOf(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return toDayNumber(to) - toDayNumber(from);
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return fromDayNumber(toDayNumber(date) + days);
}

/** Stops at the end of a shorter month. */
export function addMonths(date: IsoDate, months: number): IsoDate {
  const [year, month, day] = date.split('-').map(Number);
  const sameDay = Date.UTC(year, month - 1 + months, day);
  const endOfMonth = Date.UTC(year, month + months, 0);
  return fromDayNumber(Math.min(sameDay, endOfMonth) / millisecondsInDay);
}

/** Whole months, for a `to` that is not before `from`. */
export function monthsBetween(from: IsoDate, to: IsoDate): number {
  const [fromYear, fromMonth] = from.split('-').map(Number);
  const [toYear, toMonth] = to.split('-').map(Number);
  const months = (toYear - fromYear) * 12 + toMonth - fromMonth;
  return addMonths(from, months) > to ? months - 1 : months;
}

export function addYears(date: IsoDate, years: number): IsoDate {
  return addMonths(date, years * 12);
}
