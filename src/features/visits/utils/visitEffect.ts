import { fromDayNumber, type IsoDate } from '@/lib/dates';

import type { RollingLimit, VisitDates } from '../types';
import { clipSpans, daysPresent, findOverages, peakBetween, spanOf } from './daySpans';

export interface VisitEffect {
  /** The highest count for as long as the visit's days are in the window. */
  peak: number;
  /** The first day over the limit in that time, on this visit or a later one. */
  overageDate: IsoDate | null;
}

export function visitEffect(
  limit: RollingLimit,
  others: VisitDates[],
  visit: VisitDates,
  today: IsoDate,
): VisitEffect {
  const spans = daysPresent([...others, visit], today);
  const { first, last } = spanOf(visit, today);
  const lastCounted = last + limit.windowDays - 1;
  const overage = clipSpans(findOverages(limit, spans), first, lastCounted).at(0);
  return {
    peak: peakBetween(limit, spans, first, lastCounted).used,
    overageDate: overage ? fromDayNumber(overage.first) : null,
  };
}
