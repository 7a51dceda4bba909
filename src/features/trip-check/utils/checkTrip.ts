import {
  draftVisit,
  findOverlap,
  isCitizen,
  isValidOn,
  overlapMessage,
  placeOf,
  type Traveller,
  type Visit,
} from '@/features/visits/headless';
import type { IsoDate } from '@/lib/dates';

import { reasons } from '../strings';
import type { Finding, Trip, TripCheck, TripContext } from '../types';
import { checkDays } from './dayRules';
import { gravestFirst, nameOf, needsRenewal, verdictOf } from './findings';
import { checkCitizensPassport, checkVisitorsPassport } from './passportRules';
import { checkRightToEnter } from './rightToEnter';

type DestinationCheck = Pick<TripCheck, 'findings' | 'logOn'>;

export function hasTripsDates(visit: Visit | undefined, trip: Trip): boolean {
  return visit?.entryDate === trip.entryDate && visit.exitDate === trip.exitDate;
}

function checkCitizen(context: TripContext): DestinationCheck {
  const { item, findings } = checkCitizensPassport(context);
  return { logOn: item, findings: [...findings, { verdict: 'fine', reason: reasons.citizen }] };
}

function checkVisitor(context: TripContext): DestinationCheck {
  const entry = checkRightToEnter(context);
  const passport = checkVisitorsPassport(context, entry.item);
  const logOn = entry.item?.document ?? passport.item;
  const days = checkDays(draftVisit(context.trip, logOn?.id), context);
  // Entering a visa-free limit says that no visa is needed, so that question comes first.
  const mayEnter = entry.item !== undefined || verdictOf(entry.findings) === 'fine';
  const shownDays = days.map((finding) =>
    finding.nextStep?.kind === 'setRule' && !mayEnter
      ? { ...finding, nextStep: undefined }
      : finding,
  );
  return { logOn, findings: [...passport.findings, ...entry.findings, ...shownDays] };
}

/** Someone who lives abroad needs their permit to get home again. */
function checkWayBack({ traveller, trip, today }: TripContext): Finding[] {
  const residences = traveller.permissions.filter(
    ({ isResidence, ending, place }) =>
      isResidence && ending !== 'replaced' && place !== placeOf(trip.country),
  );
  const homes = new Map(
    residences.filter((held) => isValidOn(held, today)).map((held) => [held.place, held]),
  );
  for (const held of residences) {
    if (!held.ending && isValidOn(held, trip.exitDate)) homes.delete(held.place);
  }

  return [...homes].flatMap(([place, { document, validTo, ending }]) => {
    if (isCitizen(traveller, place)) return [];
    const name = nameOf(document);
    const reason =
      validTo && !ending ? reasons.endsWhileAway(name, validTo) : reasons.lostForReturn(name);
    return needsRenewal('look', document, reason);
  });
}

function checkOtherTrips({ traveller, trip, today }: TripContext): Finding[] {
  const other = findOverlap(traveller.visits, draftVisit(trip), today);
  if (!other) return [];
  const reason = overlapMessage(other);
  return [{ verdict: 'look', reason, nextStep: { kind: 'openVisit', visitId: other.id } }];
}

/**
 * Checks one person against a trip. A planned visit to the same country that shares days with it
 * is the same trip, and so is one of `movedVisitIds`. Neither is counted a second time.
 */
export function checkTrip(
  traveller: Traveller,
  trip: Trip,
  today: IsoDate,
  movedVisitIds: string[] = [],
): TripCheck {
  const planned = traveller.visits.filter(
    ({ country, entryDate, exitDate }) =>
      country === trip.country && entryDate >= today && exitDate !== null,
  );
  const saved =
    planned.find(({ id }) => movedVisitIds.includes(id)) ??
    findOverlap(planned, draftVisit(trip), today);
  const visits = traveller.visits.filter((visit) => visit !== saved);
  const context = { traveller: { ...traveller, visits }, trip, today };

  const there = isCitizen(traveller, trip.country) ? checkCitizen(context) : checkVisitor(context);
  const findings = [...there.findings, ...checkWayBack(context), ...checkOtherTrips(context)];
  return {
    traveller,
    verdict: verdictOf(findings),
    findings: gravestFirst(findings),
    logOn: there.logOn,
    saved,
  };
}
