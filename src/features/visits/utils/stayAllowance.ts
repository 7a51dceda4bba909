import { fromDayNumber, type IsoDate, toDayNumber } from '@/lib/dates';

import type { RollingLimit, VisitDates } from '../types';
import {
  clipSpans,
  type DaySpan,
  daysPresent,
  hasRoomFor,
  longestStayFrom,
  overageIn,
} from './daySpans';

export interface StayAllowance {
  /** How long a stay from the date can last, that day included. */
  days: number;
  /** The same if later trips were given up. */
  daysWithoutPlans: number;
}

/** A plan that is over the limit already has its own warning. Only its lawful days are protected. */
function withLawfulPlans(limit: RollingLimit, earlier: DaySpan[], plans: DaySpan[]): DaySpan[] {
  const spans = [...earlier];
  for (const plan of plans) {
    spans.push(plan);
    const overage = overageIn(limit, spans, plan);
    if (!overage) continue;

    spans.pop();
    if (overage.first > plan.first) spans.push({ first: plan.first, last: overage.first - 1 });
  }
  return spans;
}

/** How long one may stay from `date`. A visit that covers that date gives way to the answer. */
export function stayAllowance(
  limit: RollingLimit,
  visits: VisitDates[],
  date: IsoDate,
  today: IsoDate,
): StayAllowance {
  const day = toDayNumber(date);
  const begun = visits.filter(({ entryDate }) => entryDate <= date);
  const planned = visits.filter(({ entryDate }) => entryDate > date);
  const earlier = clipSpans(daysPresent(begun, today), day - limit.windowDays, day - 1);
  const withPlans = withLawfulPlans(limit, earlier, daysPresent(planned, today));
  return {
    days: longestStayFrom(limit, withPlans, day),
    daysWithoutPlans: longestStayFrom(limit, earlier, day),
  };
}

/** One person's limit in a place, the visits that count towards it, and all of their visits. */
export interface DayCount {
  limit: RollingLimit;
  counted: VisitDates[];
  visits: VisitDates[];
}

/**
 * The first day on which everyone can begin a stay of `days`, clear of their other
 * trips and leaving those lawful. Null for a stay longer than a limit.
 */
export function earliestStart(
  counts: DayCount[],
  days: number,
  today: IsoDate,
  from: IsoDate = today,
): IsoDate | null {
  if (counts.some(({ limit }) => days > limit.maxDays)) return null;

  let first = toDayNumber(from);
  const allVisits = counts.flatMap(({ visits }) => visits);
  const away = clipSpans(daysPresent(allVisits, today), first, Infinity);
  const recent = counts.map(({ limit, counted }) => ({
    limit,
    spans: clipSpans(daysPresent(counted, today), first - limit.windowDays, Infinity),
  }));

  function isRoomFor(stay: DaySpan): boolean {
    return recent.every(({ limit, spans }) => {
      const nearby = clipSpans(
        spans,
        stay.first - limit.windowDays,
        stay.last + limit.windowDays - 1,
      );
      return hasRoomFor(limit, nearby, stay);
    });
  }

  // It ends at the latest one window after the last trip, when every day has dropped out.
  for (;;) {
    const stay = { first, last: first + days - 1 };
    const clash = away.find((trip) => trip.first < stay.last && trip.last > stay.first);
    if (!clash && isRoomFor(stay)) return fromDayNumber(first);
    first = clash ? clash.last : first + 1;
  }
}
