import { addDays, type IsoDate } from '@/lib/dates';

import { limitNames } from '../strings';
import type { Deadline, Place, Traveller, Visit } from '../types';
import { countedVisits } from './countedDays';
import { passportDeadlines } from './currentStay';
import { deadlinesOf, earliest } from './deadlines';
import { likeliestCountry, placeOf } from './places';
import { hasEntryFor, proposeDocument } from './proposeDocument';
import { isCitizen, isValidOn, residencesOn, visaFreeRuleOn } from './rights';
import { type DayCount, stayAllowance } from './stayAllowance';
import { isMadeOn } from './stays';
import { draftVisit, termsOf } from './terms';
import { isUnderWayOn } from './visitDates';

// Stands for the Schengen area where no one country of it is known.
const ANYWHERE_IN_SCHENGEN = 'EUE';

/** The logged visit to a place on that date, or else the one that would be logged. */
function visitOn(traveller: Traveller, place: Place, date: IsoDate, today: IsoDate): Visit {
  const logged = traveller.visits.find(
    (visit) => placeOf(visit.country) === place && isUnderWayOn(visit, date, today),
  );
  if (logged) return logged;

  const country = likeliestCountry(traveller, place) ?? ANYWHERE_IN_SCHENGEN;
  const journey = { country, entryDate: date, exitDate: date };
  return draftVisit(journey, proposeDocument(traveller, journey, today)?.id);
}

/** Why someone's days in a place are not counted, if they are not. */
export function exemptionIn(
  traveller: Traveller,
  place: Place,
  date: IsoDate,
): 'citizen' | 'resident' | null {
  if (isCitizen(traveller, place)) return 'citizen';
  const country = likeliestCountry(traveller, place) ?? ANYWHERE_IN_SCHENGEN;
  return residencesOn(traveller, country, date).length > 0 ? 'resident' : null;
}

/** Null where no rule of so many days in a window applies. */
export function dayCountIn(traveller: Traveller, place: Place, today: IsoDate): DayCount | null {
  if (exemptionIn(traveller, place, today)) return null;
  const date = likeliestEntry(traveller, place, today);
  const limit = termsOf(traveller, visitOn(traveller, place, date, today)).rollingLimit;
  if (!limit) return null;
  return { limit, counted: countedVisits(traveller, place, today), visits: traveller.visits };
}

/** Today during a visit, and otherwise the next planned entry or the first free day. */
export function likeliestEntry({ visits }: Traveller, place: Place, today: IsoDate): IsoDate {
  const there = visits.filter(({ country }) => placeOf(country) === place);
  if (there.some((visit) => isUnderWayOn(visit, today, today))) return today;
  const planned = there.find(({ entryDate }) => entryDate > today);
  if (planned) return planned.entryDate;
  return there.some(({ exitDate }) => exitDate === today) ? addDays(today, 1) : today;
}

/** `noVisa` is for someone who has visas for the place, of which none serves on the day. */
export type LastDay = Deadline | 'citizen' | 'resident' | 'noVisa' | 'unknown';

/** The last day of a stay that begins on `date`, or why there is none. */
export function lastDayFrom(
  traveller: Traveller,
  place: Place,
  date: IsoDate,
  today: IsoDate,
): LastDay {
  const exemption = exemptionIn(traveller, place, date);
  if (exemption) return exemption;

  const visit = visitOn(traveller, place, date, today);
  const visas = traveller.permissions.filter((held) => held.place === place);
  const hasVisa = visas.some(
    (held) => isMadeOn(held, visit) && isValidOn(held, date) && hasEntryFor(traveller, held, visit),
  );
  if (visas.length > 0 && !hasVisa && !visaFreeRuleOn(traveller, place, date)) return 'noVisa';

  const deadlines = deadlinesOf(traveller, [visit], visit, today);
  const limit = termsOf(traveller, visit).rollingLimit;
  if (limit) {
    const counted = countedVisits(traveller, place, today);
    const { days, daysWithoutPlans } = stayAllowance(limit, counted, date, today);
    const setBy = days < daysWithoutPlans ? limitNames.plans : limitNames.rolling(limit);
    deadlines.push({ date: addDays(date, days - 1), kind: 'length', setBy });
  }
  if (!deadlines.some(({ kind }) => kind === 'length')) return 'unknown';
  return earliest([...deadlines, ...passportDeadlines(traveller, visit, date)]) ?? 'unknown';
}
