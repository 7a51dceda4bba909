import { EXPIRING_WITHIN_DAYS } from '@/features/documents/headless';
import { addDays, type IsoDate, toDayNumber } from '@/lib/dates';

import { limitNames } from '../strings';
import type { Deadline, Traveller, Visit, VisitDates } from '../types';
import { countedVisits } from './countedDays';
import { daysPresent, overageIn } from './daySpans';
import { deadlineBefore, deadlinesOf, earliest } from './deadlines';
import { placeOf, SCHENGEN } from './places';
import { isCitizen, residencesOn } from './rights';
import { stayWith } from './stays';
import { SCHENGEN_LIMIT } from './stayUsage';
import { termsOf } from './terms';
import { currentVisit, visitLength } from './visitDates';

/** Its dates are those of the whole stay, with the legs before and after `visit`. */
export interface CurrentStay extends VisitDates {
  visit: Visit;
  /** The day of entry is day 1. */
  day: number;
  /** `residentElsewhere`: with the permit or long-stay visa of another Schengen state. */
  status: 'citizen' | 'resident' | 'residentElsewhere' | 'visitor';
  leaveBy: Deadline | null;
  /** If not, `leaveBy` is only the latest that the day can be. */
  isLengthKnown: boolean;
  isOverdue: boolean;
  /** Whether only the date given at the border can tell the last day. */
  needsAllowedUntil: boolean;
}

const NO_LIMIT = { leaveBy: null, isLengthKnown: true, isOverdue: false, needsAllowedUntil: false };

/** The last lawful day of staying on. Planned trips set no limit: they have their own warning. */
function rollingDeadlines(traveller: Traveller, visit: Visit, today: IsoDate): Deadline[] {
  const limit = termsOf(traveller, visit).rollingLimit;
  if (!limit) return [];

  const stayingOn = { ...visit, exitDate: addDays(today, limit.maxDays) };
  const visits = [...traveller.visits.filter(({ entryDate }) => entryDate <= today), stayingOn];
  const counted = countedVisits({ ...traveller, visits }, placeOf(visit.country), today);
  const spans = daysPresent(counted, today);
  const span = spans.find(({ last }) => last >= toDayNumber(today));
  const overage = span && overageIn(limit, spans, span);
  return overage ? [deadlineBefore(overage, limit)] : [];
}

/** The expiry of the passport that lasts longest. One that ran out before the entry was not used. */
export function passportDeadlines(
  { documents }: Traveller,
  visit: Visit,
  entryDate: IsoDate,
): Deadline[] {
  const expiryDates = documents
    .filter(
      ({ type, id }) => type === 'passport' || (type === 'id_card' && id === visit.documentId),
    )
    .filter(({ replacedById, lostOn }) => !replacedById && !lostOn)
    .map(({ expiryDate }) => expiryDate);
  const date = expiryDates.includes(null) ? null : expiryDates.sort().at(-1);
  if (!date || date < entryDate) return [];
  return [{ date, kind: 'documentEnd', setBy: limitNames.passportEnd }];
}

export function currentStay(traveller: Traveller, today: IsoDate): CurrentStay | null {
  const visit = currentVisit(traveller.visits, today);
  if (!visit) return null;

  const stay = stayWith(traveller.visits, visit);
  const { entryDate } = stay[0];
  const { exitDate } = stay[stay.length - 1];
  const day = visitLength({ entryDate, exitDate: null }, today);
  const unlimited = { visit, entryDate, exitDate, day, ...NO_LIMIT };
  if (isCitizen(traveller, visit.country)) return { ...unlimited, status: 'citizen' };

  const residences = residencesOn(traveller, visit.country, today).map(({ document }) => document);
  const atHome = residences.filter(({ issuingCountry }) => issuingCountry === visit.country);
  if (!visit.allowedUntil && atHome.some(({ type }) => type === 'residence_permit')) {
    return { ...unlimited, status: 'resident' };
  }

  const deadlines = [
    ...deadlinesOf(traveller, stay, visit, today),
    ...(residences.length === 0 ? rollingDeadlines(traveller, visit, today) : []),
    ...passportDeadlines(traveller, visit, entryDate),
  ];
  const isInSchengen = placeOf(visit.country) === SCHENGEN;
  const isLengthKnown = atHome.length > 0 || deadlines.some(({ kind }) => kind === 'length');

  // Where the length is unknown, a document that ends far off would give a day that is far too late.
  const tooFarOff = isInSchengen
    ? addDays(entryDate, SCHENGEN_LIMIT.maxDays)
    : addDays(today, EXPIRING_WITHIN_DAYS);
  const leaveBy = earliest(
    deadlines.filter(({ kind, date }) =>
      date < today ? kind !== 'entryEnd' : isLengthKnown || date < tooFarOff,
    ),
  );

  const residentStatus = atHome.length > 0 ? 'resident' : 'residentElsewhere';
  return {
    ...unlimited,
    status: residences.length > 0 ? residentStatus : 'visitor',
    leaveBy,
    isLengthKnown,
    isOverdue: leaveBy !== null && leaveBy.date < today,
    needsAllowedUntil:
      !isInSchengen && (!isLengthKnown || earliest(deadlines)?.kind === 'entryEnd'),
  };
}
