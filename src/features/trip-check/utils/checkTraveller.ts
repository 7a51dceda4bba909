import type { TravelDocument } from '@/features/documents/headless';
import type { VisitDates } from '@/features/visits/headless';

import { reasons } from '../strings';
import type { Finding, TravellerCheck, Trip, TripContext } from '../types';
import { bestOf, gravestFirst, nameOf, needsRenewal, verdictOf } from './findings';
import { checkPassport, isCitizenOn, isEuropeanIdCard } from './passportRules';
import { checkSchengenLength, checkStay } from './stayRules';
import { checkVisas, grantsResidence } from './visaRules';

const NO_PASSPORT: Finding = { verdict: 'look', reason: reasons.noPassport };

function result(findings: Finding[], logOn: TravelDocument | null = null): TravellerCheck {
  return { verdict: verdictOf(findings), findings: gravestFirst(findings), logOn };
}

export function isThisTrip(visit: VisitDates, trip: Trip): boolean {
  return visit.entryDate === trip.entryDate && visit.exitDate === trip.exitDate;
}

function checkCitizen(
  passports: TravelDocument[],
  idCards: TravelDocument[],
  context: TripContext,
): Finding[] {
  const { trip } = context;
  const check = (passport: TravelDocument): Finding[] => checkPassport(passport, context);
  const own = bestOf(
    passports.filter((passport) => isCitizenOn(passport, trip.destination)),
    check,
  );
  if (own && verdictOf(own.findings) !== 'stop') {
    return [...own.findings, { verdict: 'fine', reason: reasons.citizen }];
  }

  const idCard = idCards.find(
    ({ expiryDate }) => expiryDate === null || expiryDate >= trip.exitDate,
  );
  if (idCard) return [{ verdict: 'look', reason: reasons.idCard(nameOf(idCard)) }];

  const other = bestOf(passports, check);
  if (!own || !other) return other?.findings ?? [NO_PASSPORT];
  if (verdictOf(other.findings) === 'stop') return own.findings;
  return [
    ...other.findings,
    needsRenewal('look', own.document, reasons.ownPassportLapsed(nameOf(own.document))),
  ];
}

function checkVisitor(
  passports: TravelDocument[],
  documents: TravelDocument[],
  context: TripContext,
): TravellerCheck {
  const held = checkVisas(documents, context);
  const isCovered = verdictOf(held?.findings ?? []) === 'fine';
  const visa = held && !grantsResidence(held.document) ? held.document : undefined;
  const permit = isCovered && !visa ? held?.document : undefined;
  const livesThere = permit?.issuingCountry === context.trip.destination;

  const passport = bestOf(passports, (document) => checkPassport(document, context, livesThere));
  const findings = [...(passport?.findings ?? [NO_PASSPORT]), ...(held?.findings ?? [])];
  if (livesThere) return result(findings);
  if (permit) return result([...findings, ...checkSchengenLength(context)]);

  const stay = context.isPro ? checkStay(documents, visa, context) : checkSchengenLength(context);
  return result([...findings, ...stay], isCovered ? (visa ?? passport?.document) : null);
}

/** Checks one person's documents against a trip. */
export function checkTraveller(documents: TravelDocument[], context: TripContext): TravellerCheck {
  const { trip, log } = context;
  // Newest first, so that of two passports that fare alike the later one is named.
  const inUse = documents.filter(({ replacedById }) => !replacedById).reverse();
  const passports = inUse.filter(({ type }) => type === 'passport');
  const idCards = inUse.filter((document) => isEuropeanIdCard(document, trip.destination));

  if (idCards.length > 0 || passports.some((passport) => isCitizenOn(passport, trip.destination))) {
    return result(checkCitizen(passports, idCards, context));
  }

  // Once saved, the trip must not use up the entry that it needs.
  const visits = log.visits.filter((visit) => !isThisTrip(visit, trip));
  return checkVisitor(passports, documents, { ...context, log: { ...log, visits } });
}
