import { addDays, type IsoDate } from '@/lib/dates';

import type { Deadline, Place, Traveller, Visit } from '../types';
import { countedPartsOf, countedVisits } from './countedDays';
import { type DaySpan, daysPresent, overageIn, spanOf } from './daySpans';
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
  const spansByPlace = new Map<Place, DaySpan[]>();

  function spansIn(place: Place): DaySpan[] {
    const spans =
      spansByPlace.get(place) ?? daysPresent(countedVisits(traveller, place, today), today);
    spansByPlace.set(place, spans);
    return spans;
  }

  function exceededRollingLimit(visit: Visit): Deadline[] {
    const limit = termsOf(traveller, visit).rollingLimit;
    if (!limit) return [];
    for (const part of countedPartsOf(traveller, visit, today)) {
      const overage = overageIn(limit, spansIn(placeOf(visit.country)), spanOf(part, today));
      if (overage) return [deadlineBefore(overage, limit)];
    }
    return [];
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
