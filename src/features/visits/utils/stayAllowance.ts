import { addDays, fromDayNumber, type IsoDate, toDayNumber } from '@/lib/dates';

import type { RollingLimit, Validity, VisitDates } from '../types';
import {
  clipSpans,
  type DaySpan,
  daysPresent,
  hasRoomFor,
  longestStayFrom,
  overageIn,
} from './daySpans';
import { validDaysFrom } from './stayUsage';

export type StayLimit = 'rule' | 'plans' | 'visaStart' | 'visaEnd' | 'entries';

export interface StayAllowance {
  /** How long a stay from the date can last, that day included. */
  days: number;
  /** What keeps it from being longer. */
  limit: StayLimit;
  /** Where planned trips set the limit: the last day if they were given up. */
  lastDateWithoutPlans: IsoDate | null;
  /** Where no day is left: the earliest entry that the visa allows, if there is one. */
  returnDate: IsoDate | null;
}

type Terms = RollingLimit & Validity;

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

function earliestEntry(terms: Terms, spans: DaySpan[], from: number): IsoDate | null {
  const firstDay = terms.validFrom ? Math.max(from, toDayNumber(terms.validFrom)) : from;
  const lastDay = terms.validTo ? toDayNumber(terms.validTo) : Infinity;

  // It ends within two windows: by then the old days have dropped out, or a lawful plan has begun.
  for (let day = firstDay; day <= lastDay; day += 1) {
    const nearby = clipSpans(spans, day - terms.windowDays, day + terms.windowDays);
    if (hasRoomFor(terms, nearby, { first: day, last: day })) return fromDayNumber(day);
  }
  return null;
}

/** How long one may stay from `date`. A visit that covers that date gives way to the answer. */
export function stayAllowance(
  terms: Terms,
  visits: VisitDates[],
  date: IsoDate,
  today: IsoDate,
): StayAllowance {
  const day = toDayNumber(date);
  const begun = visits.filter(({ entryDate }) => entryDate <= date);
  const planned = visits.filter(({ entryDate }) => entryDate > date);
  const earlier = clipSpans(daysPresent(begun, today), day - terms.windowDays, day - 1);
  const withPlans = withLawfulPlans(terms, earlier, daysPresent(planned, today));

  const byVisa = validDaysFrom(terms, date);
  const withoutPlans = Math.min(byVisa, longestStayFrom(terms, earlier, day));
  const days = Math.min(byVisa, longestStayFrom(terms, withPlans, day));

  function limit(): StayLimit {
    if (terms.validFrom && date < terms.validFrom) return 'visaStart';
    if (days === byVisa) return 'visaEnd';
    return days === withoutPlans ? 'rule' : 'plans';
  }

  return {
    days,
    limit: limit(),
    lastDateWithoutPlans: days < withoutPlans ? addDays(date, withoutPlans - 1) : null,
    returnDate: days === 0 ? earliestEntry(terms, withPlans, day) : null,
  };
}
