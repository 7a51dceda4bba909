import type { RollingLimit } from '../types';
import { clipSpans, type DaySpan, daysUsedOn } from './daySpans';

export interface ChartPoint {
  day: number;
  used: number;
}

export interface StayChart {
  range: DaySpan;
  today: ChartPoint;
  /** The count runs straight from each of these to the next. */
  points: ChartPoint[];
  logged: DaySpan[];
  planned: DaySpan[];
  over: DaySpan[];
}

// In windows after today.
const LEAST_AHEAD = 0.5;
const MOST_AHEAD = 2;
const END_MARGIN = 0.15;

/** One window back, and ahead far enough for the nearer plans and the next overage. */
function chartRange(
  { windowDays }: RollingLimit,
  spans: DaySpan[],
  overages: DaySpan[],
  today: number,
): DaySpan {
  const lastPlanned = clipSpans(spans, today, today + windowDays * MOST_AHEAD).at(-1);
  const nextOverage = overages.find(({ first }) => first > today);
  const lastOfNote = Math.max(lastPlanned?.last ?? today, nextOverage?.first ?? today);
  const last = Math.max(today + windowDays * LEAST_AHEAD, lastOfNote + windowDays * END_MARGIN);
  return { first: today - windowDays, last: Math.ceil(last) };
}

export function stayChart(
  limit: RollingLimit,
  spans: DaySpan[],
  overages: DaySpan[],
  today: number,
): StayChart {
  const range = chartRange(limit, spans, overages, today);
  const pointOn = (day: number): ChartPoint => ({ day, used: daysUsedOn(limit, spans, day) });

  // The slope changes only where a stay begins or ends, and again one window later.
  const bends = clipSpans(spans, range.first - limit.windowDays, range.last)
    .flatMap(({ first, last }) => [first - 1, last])
    .flatMap((day) => [day, day + limit.windowDays])
    .filter((day) => day > range.first && day < range.last);
  const days = [...new Set([range.first, today, range.last, ...bends])].sort((a, b) => a - b);

  return {
    range,
    today: pointOn(today),
    points: days.map(pointOn),
    logged: clipSpans(spans, range.first + 1, today),
    planned: clipSpans(spans, today + 1, range.last),
    over: clipSpans(overages, range.first + 1, range.last),
  };
}
