import {
  countedVisits,
  deadlinesOf,
  earliest,
  earliestStart,
  findOverstays,
  lastDateOf,
  limitNames,
  type Permission,
  placeInSentence,
  placeOf,
  type RollingLimit,
  SCHENGEN,
  SCHENGEN_LIMIT,
  stayAllowance,
  stayWith,
  termsOf,
  type Visit,
  type VisitDates,
  visitLength,
  withVisit,
} from '@/features/visits/headless';
import { addDays, daysBetween } from '@/lib/dates';

import { reasons } from '../strings';
import type { Finding, TripContext, Verdict } from '../types';
import { gravestFirst } from './findings';

function aboutDays(verdict: Verdict, ...sentences: (string | null)[]): Finding {
  const reason = sentences.filter(Boolean).join(' ');
  return verdict === 'fine'
    ? { verdict, reason }
    : { verdict, reason, nextStep: { kind: 'seeDays' } };
}

function checkRollingLimit(
  limit: RollingLimit,
  counted: VisitDates[],
  context: TripContext,
): Finding {
  const { traveller, trip, today } = context;
  const name = limitNames.rolling(limit);
  const needed = visitLength(trip, today);
  const { days, daysWithoutPlans } = stayAllowance(limit, counted, trip.entryDate, today);

  if (needed > daysWithoutPlans) {
    const start = earliestStart(
      [{ limit, counted, visits: traveller.visits }],
      needed,
      today,
      trip.entryDate,
    );
    return aboutDays(
      'stop',
      reasons.tooFewDays(name, daysWithoutPlans, needed),
      start && reasons.fitsFrom(start),
    );
  }
  if (needed > days) return aboutDays('look', reasons.crowdsLaterTrip);
  if (counted.every(({ exitDate }) => exitDate !== null))
    return aboutDays('fine', reasons.daysLeft(name, days));

  const daysIfStayingOn = stayAllowance(limit, counted, today, today).daysWithoutPlans;
  const lastDate = addDays(today, daysIfStayingOn - 1);
  const runsOutOnTrip = lastDate >= trip.entryDate && lastDate < trip.exitDate;
  if (runsOutOnTrip) return aboutDays('look', reasons.needsCurrentVisitToEnd);
  return aboutDays('fine', reasons.daysLeft(name, days), reasons.ifVisitEndsToday);
}

/** Free counts no days, so it can only judge a trip that has its 180 days to itself. */
function checkSchengenUncounted(counted: VisitDates[], { trip, today }: TripContext): Finding {
  const { maxDays, windowDays } = SCHENGEN_LIMIT;
  const needed = visitLength(trip, today);
  if (needed > maxDays) {
    return {
      verdict: 'stop',
      reason: reasons.tooFewDays(limitNames.rolling(SCHENGEN_LIMIT), maxDays, needed),
    };
  }

  const [from, to] = [
    addDays(trip.entryDate, 1 - windowDays),
    addDays(trip.exitDate, windowDays - 1),
  ];
  return counted.some((visit) => visit.entryDate <= to && lastDateOf(visit, today) >= from)
    ? { verdict: 'unchecked', reason: reasons.notCounted, nextStep: { kind: 'getPro' } }
    : { verdict: 'fine', reason: reasons.noOtherDays };
}

/** Residents rarely log every trip, so no figure is given. What they did log must still fit. */
function checkResidentElsewhere({ document }: Permission, context: TripContext): Finding {
  const { traveller, trip, today } = context;
  const elsewhere = traveller.visits.filter(
    ({ country }) => placeOf(country) === SCHENGEN && country !== document.issuingCountry,
  );
  const uncounted = checkSchengenUncounted(elsewhere, context);
  if (uncounted.verdict === 'stop' || (uncounted.verdict === 'unchecked' && !traveller.isPro))
    return uncounted;

  const { days } = stayAllowance(SCHENGEN_LIMIT, elsewhere, trip.entryDate, today);
  return {
    verdict: visitLength(trip, today) > days ? 'look' : 'fine',
    reason: reasons.residentElsewhere,
  };
}

function checkCount(limit: RollingLimit | null, context: TripContext): Finding | undefined {
  const place = placeOf(context.trip.country);
  const counted = countedVisits(context.traveller, place, context.today);
  if (limit) return checkRollingLimit(limit, counted, context);
  return place === SCHENGEN ? checkSchengenUncounted(counted, context) : undefined;
}

/** A limit for each visit, or the days that a visa allows. */
function checkLength(visit: Visit, { traveller, trip, today }: TripContext): Finding | undefined {
  const going = withVisit(traveller, visit);
  const deadlines = deadlinesOf(going, stayWith(going.visits, visit), visit, today);
  const deadline = earliest(deadlines.filter(({ kind }) => kind === 'length'));
  if (!deadline) return undefined;

  const needed = visitLength(trip, today);
  const days = Math.max(0, daysBetween(trip.entryDate, deadline.date) + 1);
  if (needed > days) return aboutDays('stop', reasons.tooFewDays(deadline.setBy, days, needed));
  if (findOverstays(going, today).length > findOverstays(traveller, today).length) {
    return aboutDays('look', reasons.crowdsLaterTrip);
  }
  return aboutDays('fine', reasons.within(deadline.setBy));
}

/** The one thing to say of a visitor's days. `visit` is the trip as it would be logged. */
export function checkDays(visit: Visit, context: TripContext): Finding[] {
  const { traveller, trip } = context;
  const { permission, rollingLimit } = termsOf(traveller, visit);
  if (permission?.isResidence) {
    const isAtHome = permission.document.issuingCountry === trip.country;
    return isAtHome ? [] : [checkResidentElsewhere(permission, context)];
  }

  const findings = [checkLength(visit, context), checkCount(rollingLimit, context)].flatMap(
    (finding) => finding ?? [],
  );
  if (findings.length > 0) return gravestFirst(findings).slice(0, 1);

  const place = placeOf(trip.country);
  const owner = permission
    ? { documentId: permission.document.id }
    : { holderId: traveller.holder.id, place };
  return [
    {
      verdict: 'unchecked',
      reason: reasons.noLimitKnown(placeInSentence(place)),
      nextStep: traveller.isPro ? { kind: 'setRule', owner } : { kind: 'getPro' },
    },
  ];
}
