import { daysBetween, type IsoDate } from '@/lib/dates';

import type { Visit, VisitDates, VisitState } from '../types';

export function visitState({ entryDate, exitDate }: VisitDates, today: IsoDate): VisitState {
  if (exitDate === null) return 'current';
  if (entryDate > today) return 'planned';
  return exitDate <= today ? 'past' : 'current';
}

/** Of visits in order, the latest: one that was left open may have been overtaken by a plan. */
export function currentVisit<Dated extends VisitDates>(
  visits: Dated[],
  today: IsoDate,
): Dated | undefined {
  return visits.filter((visit) => visitState(visit, today) === 'current').at(-1);
}

/** An open visit runs through today. */
export function lastDateOf({ entryDate, exitDate }: VisitDates, today: IsoDate): IsoDate {
  // After a flight west, today can be the day before an entry that was just logged.
  return exitDate ?? (today > entryDate ? today : entryDate);
}

export function visitLength(visit: VisitDates, today: IsoDate): number {
  return daysBetween(visit.entryDate, lastDateOf(visit, today)) + 1;
}

function isOverBy({ exitDate }: VisitDates, date: IsoDate, today: IsoDate): boolean {
  return exitDate === null ? date > today : exitDate <= date;
}

/** Whether a visit begins on a date or goes on past it, so that the date needs no new entry. */
export function isUnderWayOn(visit: VisitDates, date: IsoDate, today: IsoDate): boolean {
  if (visitState(visit, today) === 'past') return false;
  return visit.entryDate === date || (visit.entryDate < date && !isOverBy(visit, date, today));
}

/** One may leave and enter again on one day. Any other shared day is an overlap, as is a copy. */
function visitsOverlap(a: VisitDates, b: VisitDates, today: IsoDate): boolean {
  if (a.entryDate === b.entryDate && a.exitDate === b.exitDate) return true;
  return !isOverBy(a, b.entryDate, today) && !isOverBy(b, a.entryDate, today);
}

/** Another of a person's visits that shares a day with this one. */
export function findOverlap(
  visits: Visit[],
  visit: VisitDates & { id?: string },
  today: IsoDate,
): Visit | undefined {
  return visits.find((other) => other.id !== visit.id && visitsOverlap(visit, other, today));
}

/** For sorting, earliest first. */
export function byDates(a: VisitDates, b: VisitDates): number {
  if (a.entryDate !== b.entryDate) return a.entryDate < b.entryDate ? -1 : 1;
  // Of two entries on one day, the first is a day trip.
  return Number(b.exitDate === b.entryDate) - Number(a.exitDate === a.entryDate);
}
