import { daysBetween, fromDayNumber, type IsoDate, toDayNumber } from '@/lib/dates';

import type { RollingLimit, Validity, VisitDates } from '../types';
import { daysPresent, daysUsedOn, findOverages, longestStayFrom, peakBetween } from './daySpans';

export const SCHENGEN_LIMIT: RollingLimit = { maxDays: 90, windowDays: 180 };

const WARNING_PERCENT = 80;

export interface StayUsage {
  /** Days present in the window that ends today. */
  used: number;
  /** Not how long one may stay, since old days drop out: that is `longestStay`. */
  remaining: number;
  /** The highest count from today on, with planned visits. */
  projected: number;
  projectedDate: IsoDate;
  isNearLimit: boolean;
  /** The earliest day present, past or planned, that is over the limit. */
  firstOverageDate: IsoDate | null;
}

export function stayUsage(rule: RollingLimit, visits: VisitDates[], today: IsoDate): StayUsage {
  const spans = daysPresent(visits, today);
  const used = daysUsedOn(rule, spans, toDayNumber(today));
  const peak = peakBetween(rule, spans, toDayNumber(today), Infinity);
  const overage = findOverages(rule, spans).at(0);
  return {
    used,
    remaining: Math.max(0, rule.maxDays - used),
    projected: peak.used,
    projectedDate: fromDayNumber(peak.day),
    isNearLimit: used * 100 >= rule.maxDays * WARNING_PERCENT,
    firstOverageDate: overage ? fromDayNumber(overage.first) : null,
  };
}

/** The days from an entry to the end of a validity, or 0 for an entry outside it. */
function validDaysFrom({ validFrom, validTo }: Partial<Validity>, entryDate: IsoDate): number {
  if (validFrom && entryDate < validFrom) return 0;
  return validTo ? Math.max(0, daysBetween(entryDate, validTo) + 1) : Infinity;
}

/** The longest unbroken stay from a date that keeps itself and every later logged day lawful. */
export function longestStay(
  rule: RollingLimit & Partial<Validity>,
  visits: VisitDates[],
  entryDate: IsoDate,
  today: IsoDate,
): number {
  const days = longestStayFrom(rule, daysPresent(visits, today), toDayNumber(entryDate));
  return Math.min(days, validDaysFrom(rule, entryDate));
}
