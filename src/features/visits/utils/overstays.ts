import { addDays, type IsoDate } from '@/lib/dates';

import type { Deadline, Place, RollingLimit, Traveller, Visit } from '../types';
import { countedPartsOf, countedVisits } from './countedDays';
import { clipSpans, type DaySpan, daysPresent, findOverages } from './daySpans';
import { deadlineBefore, deadlinesOf, earliest } from './deadlines';
import { placeOf } from './places';
import { listStays } from './stays';
import { termsOf } from './terms';
import { lastDateOf } from './visitDates';

/** A visit with days over a limit, past or planned. */
export interface Overstay {
  visit: Visit;
  firstDate: IsoDate;
  setBy: string;
}

/** Earliest first. */
export function findOverstays(traveller: Traveller, today: IsoDate): Overstay[] {
  const knownOverages = new Map<string, DaySpan[]>();

  function overagesIn(place: Place, limit: RollingLimit): DaySpan[] {
    const key = `${place} ${limit.maxDays}/${limit.windowDays}`;
    const overages =
      knownOverages.get(key) ??
      findOverages(limit, daysPresent(countedVisits(traveller, place, today), today));
    knownOverages.set(key, overages);
    return overages;
  }

  function exceededRollingLimit(visit: Visit): Deadline[] {
    const limit = termsOf(traveller, visit).rollingLimit;
    const overages = limit ? overagesIn(placeOf(visit.country), limit) : [];
    if (!limit || overages.length === 0) return [];
    return daysPresent(countedPartsOf(traveller, visit, today), today)
      .flatMap(({ first, last }) => clipSpans(overages, first, last))
      .map((overage) => deadlineBefore(overage, limit));
  }

  const overstays: Overstay[] = [];
  for (const stay of listStays(traveller.visits)) {
    for (const visit of stay) {
      const deadlines = [
        ...deadlinesOf(traveller, stay, visit, today),
        ...exceededRollingLimit(visit),
      ];
      const deadline = earliest(deadlines.filter(({ kind }) => kind !== 'entryEnd'));
      if (!deadline || deadline.date >= lastDateOf(visit, today)) continue;

      const firstDate =
        deadline.date < visit.entryDate ? visit.entryDate : addDays(deadline.date, 1);
      overstays.push({ visit, firstDate, setBy: deadline.setBy });
    }
  }
  return overstays;
}
