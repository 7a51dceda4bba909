import type { Holder } from '@/features/holders/headless';

import type { Journey, Traveller, Visit } from '../types';

export interface HoldersVisit {
  holder: Holder;
  visit: Visit;
}

function isSameJourney(one: Journey, other: Journey): boolean {
  return (
    one.country === other.country &&
    one.entryDate === other.entryDate &&
    one.exitDate === other.exitDate
  );
}

/** People whose visits have one country and the same dates went together. */
export function everyoneOn(trip: Visit, travellers: Traveller[]): HoldersVisit[] {
  return travellers.flatMap(({ holder, visits }) => {
    // Someone who was once listed twice can have a trip twice.
    const same = visits.filter((visit) => isSameJourney(visit, trip));
    const visit = same.find(({ id }) => id === trip.id) ?? same.at(0);
    return visit ? { holder, visit } : [];
  });
}
