import type { TravelDocument } from '@/features/documents/pure';
import type { VisitDates } from '@/features/visits/pure';

import { reasons } from '../strings';
import type { Finding, TravellerCheck, Trip, TripContext } from '../types';
import { bestOf, gravestFirst, nameOf, needsRenewal, verdictOf } from './findings';
import { checkPassport, isCitizenOn, isEuropeanIdCard } from './passportRules';
import { checkStay, checkVisas, grantsResidence } from './visaRules';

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
  trip: Trip,
): Finding[] {
  const check = (passport: TravelDocument): Finding[] => checkPassport(passport, trip);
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
  const passport = bestOf(passports, (document) => checkPassport(document, context.trip));
  const visa = checkVisas(documents, context);
  const findings = [...(passport?.findings ?? [NO_PASSPORT]), ...(visa?.findings ?? [])];
  const isCovered = verdictOf(visa?.findings ?? []) === 'fine';
  if (visa && grantsResidence(visa.document)) return result(findings);

  if (context.isPro) findings.push(...checkStay(documents, visa?.document, context));
  return result(findings, isCovered ? (visa ?? passport)?.document : null);
}

/** Checks one person's documents against a trip. */
export function checkTraveller(documents: TravelDocument[], context: TripContext): TravellerCheck {
  const { trip, log } = context;
  // Newest first, so that of two passports that fare alike the later one is named.
  const inUse = documents.filter(({ replacedById }) => !replacedById).reverse();
  const passports = inUse.filter(({ type }) => type === 'passport');
  const idCards = inUse.filter((document) => isEuropeanIdCard(document, trip.destination));

  if (idCards.length > 0 || passports.some((passport) => isCitizenOn(passport, trip.destination))) {
    return result(checkCitizen(passports, idCards, trip));
  }

  // Once saved, the trip must not use up the entry that it needs.
  const visits = log.visits.filter((visit) => !isThisTrip(visit, trip));
  return checkVisitor(passports, documents, { ...context, log: { ...log, visits } });
}
