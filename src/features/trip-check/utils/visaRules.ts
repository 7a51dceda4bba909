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
import { nameOf, needsEdit, needsRenewal } from './findings';

function checkDates(permission: Permission, { traveller, trip, today }: TripContext): Finding {
  const { document, validFrom, validTo, isResidence } = permission;
  const name = nameOf(document);
  // Only a short-stay visa shows that its holder may not visit without one.
  const shortfall = isResidence ? 'look' : 'stop';

  if (validFrom && validFrom > trip.entryDate) {
    return { verdict: shortfall, reason: reasons.startsTooLate(name, validFrom) };
  }
  // A permit with a start and no end is permanent. One with neither has not been filled in.
  if (!validFrom && !validTo) return needsEdit('unchecked', document, reasons.noDates(name));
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

/** A visa that does not give its entries is sure to have only one. An ESTA or an ETA has no count. */
function checkUnknownEntries(visa: Permission, context: TripContext): Finding[] {
  const { document, isResidence } = visa;
  if (isResidence || document.isElectronic) return [];

  const forOneEntry = { ...visa, document: { ...document, entries: 'single' as const } };
  if (checkEntries(forOneEntry, context).length === 0) return [];
  return [needsEdit('unchecked', document, reasons.entriesUnknown(nameOf(document)))];
}

/** Holds one visa or permit against the trip. */
export function checkVisa(permission: Permission, context: TripContext): Finding[] {
  const { document } = permission;
  const dates = checkDates(permission, context);
  if (dates.verdict === 'stop') return [dates];

  if (permission.isInLostPassport)
    return [needsRenewal('stop', document, reasons.inLostPassport(nameOf(document)))];

  const entries = document.entries
    ? checkEntries(permission, context)
    : checkUnknownEntries(permission, context);
  return dates.verdict === 'fine' && entries.length > 0 ? entries : [dates, ...entries];
}
