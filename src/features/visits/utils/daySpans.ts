import { type IsoDate, toDayNumber } from '@/lib/dates';

import type { RollingLimit, VisitDates } from '../types';
import { lastDateOf } from './visitDates';

/** A run of day numbers, both ends included. The work grows with the runs, not with their length. */
export interface DaySpan {
  first: number;
  last: number;
}

function spanOf(visit: VisitDates, today: IsoDate): DaySpan {
  return { first: toDayNumber(visit.entryDate), last: toDayNumber(lastDateOf(visit, today)) };
}

/** The same days in order, each once. The functions below take spans in this form. */
function mergeSpans(spans: DaySpan[]): DaySpan[] {
  const merged: DaySpan[] = [];
  for (const { first, last } of [...spans].sort((a, b) => a.first - b.first)) {
    const previous = merged.at(-1);
    if (previous && first <= previous.last + 1) previous.last = Math.max(previous.last, last);
    else merged.push({ first, last });
  }
  return merged;
}

export function daysPresent(visits: VisitDates[], today: IsoDate): DaySpan[] {
  return mergeSpans(visits.map((visit) => spanOf(visit, today)));
}

export function clipSpans(spans: DaySpan[], from: number, to: number): DaySpan[] {
  return spans
    .filter(({ first, last }) => last >= from && first <= to)
    .map(({ first, last }) => ({ first: Math.max(first, from), last: Math.min(last, to) }));
}

export function daysIn(spans: DaySpan[]): number {
  return spans.reduce((days, { first, last }) => days + last - first + 1, 0);
}

/** The largest count up to `most` that holds, where none holds after one that fails. */
function largestHolding(most: number, holds: (count: number) => boolean): number {
  let good = 0;
  let bad = most + 1;
  while (bad - good > 1) {
    const middle = Math.floor((good + bad) / 2);
    if (holds(middle)) good = middle;
    else bad = middle;
  }
  return good;
}

/**
 * The days present in the window that ends on `day`. Each day of a stay adds one and drops at most
 * one, so the count never falls during a span, and its last day stands for all of it.
 */
export function daysUsedOn({ windowDays }: RollingLimit, spans: DaySpan[], day: number): number {
  const windowStart = day - windowDays + 1;
  const spansBegun = largestHolding(spans.length, (count) => spans[count - 1].first <= day);

  let used = 0;
  for (let index = spansBegun - 1; index >= 0 && spans[index].last >= windowStart; index -= 1) {
    used += Math.min(spans[index].last, day) - Math.max(spans[index].first, windowStart) + 1;
  }
  return used;
}

function isOverOn(limit: RollingLimit, spans: DaySpan[], day: number): boolean {
  return daysUsedOn(limit, spans, day) > limit.maxDays;
}

/** The days of one of `spans` that are over the limit. */
export function overageIn(limit: RollingLimit, spans: DaySpan[], span: DaySpan): DaySpan | null {
  if (!isOverOn(limit, spans, span.last)) return null;
  const lawfulDays = largestHolding(
    span.last - span.first,
    (days) => !isOverOn(limit, spans, span.first + days - 1),
  );
  return { first: span.first + lawfulDays, last: span.last };
}

export function findOverages(limit: RollingLimit, spans: DaySpan[]): DaySpan[] {
  return spans.flatMap((span) => overageIn(limit, spans, span) ?? []);
}

/** Whether `stay`, and every day present after it, would be within the limit. */
export function hasRoomFor(limit: RollingLimit, spans: DaySpan[], stay: DaySpan): boolean {
  const withStay = mergeSpans([...spans, stay]);
  return withStay.every(({ last }) => last < stay.first || !isOverOn(limit, withStay, last));
}

export function longestStayFrom(limit: RollingLimit, spans: DaySpan[], first: number): number {
  const counted = clipSpans(spans, first - limit.windowDays, Infinity);
  return largestHolding(limit.maxDays, (days) =>
    hasRoomFor(limit, counted, { first, last: first + days - 1 }),
  );
}

/** The highest count from one day to another, and the day on which a stay ends at that count. */
export function peakBetween(
  limit: RollingLimit,
  spans: DaySpan[],
  from: number,
  to: number,
): { day: number; used: number } {
  return [from, ...clipSpans(spans, from, to).map(({ last }) => last)]
    .map((day) => ({ day, used: daysUsedOn(limit, spans, day) }))
    .reduce((peak, point) => (point.used > peak.used ? point : peak));
}
