import { type IsoDate, toDayNumber, yearOf } from '@/lib/dates';

import type { Journey } from '../types';
import { clipSpans, daysIn, daysPresent } from './daySpans';
import { lastDateOf } from './visitDates';

export interface CountryDays {
  country: string;
  /** Up to today. A day of travel counts in both countries. */
  days: number;
  plannedDays: number;
}

/** Every year with a day of a visit in it, latest first. */
export function yearsTravelled(visits: Journey[], today: IsoDate): number[] {
  const years = new Set<number>();
  for (const visit of visits) {
    const lastYear = yearOf(lastDateOf(visit, today));
    for (let year = yearOf(visit.entryDate); year <= lastYear; year += 1) years.add(year);
  }
  return [...years].sort((a, b) => b - a);
}

/** The days of one calendar year, the country with the most first. */
export function daysByCountry(visits: Journey[], year: number, today: IsoDate): CountryDays[] {
  const inYear = visits.filter(
    (visit) => yearOf(visit.entryDate) <= year && yearOf(lastDateOf(visit, today)) >= year,
  );
  const [first, last] = [toDayNumber(`${year}-01-01`), toDayNumber(`${year}-12-31`)];

  return [...new Set(inYear.map(({ country }) => country))]
    .map((country) => {
      const there = inYear.filter((visit) => visit.country === country);
      const spans = clipSpans(daysPresent(there, today), first, last);
      const days = daysIn(clipSpans(spans, first, toDayNumber(today)));
      return { country, days, plannedDays: daysIn(spans) - days };
    })
    .sort((a, b) => b.days - a.days || b.plannedDays - a.plannedDays);
}
