import {
  draftVisit,
  entriesBeyond,
  type Permission,
  placeOf,
  SCHENGEN,
  visaDeadlines,
  withVisit,
} from '@/features/visits/headless';

import { reasons } from '../strings';
import type { Finding, TripContext } from '../types';
import { nameOf, needsRenewal } from './findings';

function checkDates(permission: Permission, { traveller, trip, today }: TripContext): Finding {
  const { document, validFrom, validTo, isResidence } = permission;
  const name = nameOf(document);
  // Only a short-stay visa shows that its holder may not visit without one.
  const shortfall = isResidence ? 'look' : 'stop';

  if (validFrom && validFrom > trip.entryDate) {
    return { verdict: shortfall, reason: reasons.startsTooLate(name, validFrom) };
  }
  if (!validTo || validTo >= trip.exitDate)
    return { verdict: 'fine', reason: reasons.covers(name) };

  const endsTooSoon = needsRenewal(shortfall, document, reasons.endsTooSoon(name, validTo));
  if (validTo < trip.entryDate) return endsTooSoon;

  const permissions = traveller.permissions.filter(
    (held) => !held.ending && !held.isInLostPassport,
  );
  const deadlines = visaDeadlines({ ...traveller, permissions }, permission, trip, today);
  if (deadlines.every(({ kind, date }) => kind === 'length' || date >= trip.exitDate)) {
    return { verdict: 'fine', reason: reasons.coversWithNext(name) };
  }
  if (permission.place === SCHENGEN || isResidence) return endsTooSoon;
  return needsRenewal('look', document, reasons.endsDuringTrip(name, validTo));
}

function checkEntries(visa: Permission, { traveller, trip }: TripContext): Finding[] {
  const name = nameOf(visa.document);
  const visit = draftVisit(trip, visa.document.id);
  const beyond = entriesBeyond(visa, withVisit(traveller, visit).visits);

  if (beyond.includes(visit)) {
    const before = traveller.visits.filter(({ entryDate }) => entryDate <= trip.entryDate).at(-1);
    const canStayOn =
      visa.place === SCHENGEN && before?.exitDate === null && placeOf(before.country) === SCHENGEN;
    if (canStayOn) return [{ verdict: 'look', reason: reasons.lastEntryInUse(name) }];
    return [needsRenewal('stop', visa.document, reasons.noEntriesLeft(name))];
  }
  if (beyond.length > entriesBeyond(visa, traveller.visits).length) {
    return [
      { verdict: 'look', reason: reasons.entryNeededLater(name), nextStep: { kind: 'seeDays' } },
    ];
  }
  if (trip.country === 'AND' && visa.document.entries === 'single') {
    return [{ verdict: 'look', reason: reasons.backFromAndorra(name) }];
  }
  return [];
}

/** Holds one visa or permit against the trip. */
export function checkVisa(permission: Permission, context: TripContext): Finding[] {
  const { document } = permission;
  const dates = checkDates(permission, context);
  if (dates.verdict === 'stop') return [dates];

  if (permission.isInLostPassport)
    return [needsRenewal('stop', document, reasons.inLostPassport(nameOf(document)))];

  const entries = checkEntries(permission, context);
  return dates.verdict === 'fine' && entries.length > 0 ? entries : [dates, ...entries];
}
