import { addDays, fromDayNumber, type IsoDate } from '@/lib/dates';

import { limitNames } from '../strings';
import type { Deadline, Place, Traveller, Visit } from '../types';
import { countedPartsOf, countedVisits } from './countedDays';
import { type DaySpan, daysPresent, overageIn, spanOf } from './daySpans';
import { deadlinesOf, earliest } from './deadlines';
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

  function passedCounts(visit: Visit): Deadline[] {
    const limit = termsOf(traveller, visit).rollingLimit;
    if (!limit) return [];
    return countedPartsOf(traveller, visit, today)
      .flatMap(
        (part) => overageIn(limit, spansIn(placeOf(visit.country)), spanOf(part, today)) ?? [],
      )
      .map(({ first }) => ({
        date: fromDayNumber(first - 1),
        kind: 'length',
        setBy: limitNames.rolling(limit),
      }));
  }

  const overstays: Overstay[] = [];
  for (const stay of listStays(traveller.visits)) {
    for (const visit of stay) {
      const deadlines = [...deadlinesOf(traveller, stay, visit, today), ...passedCounts(visit)];
      const deadline = earliest(deadlines.filter(({ kind }) => kind !== 'entryEnd'));
      if (!deadline || deadline.date >= lastDateOf(visit, today)) continue;

      const firstDate =
        deadline.date < visit.entryDate ? visit.entryDate : addDays(deadline.date, 1);
      overstays.push({ visit, firstDate, setBy: deadline.setBy });
    }
  }
  return overstays;
}
