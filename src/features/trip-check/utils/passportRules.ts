import type { TravelDocument } from '@/features/documents/headless';
import { EES_EXEMPT_STATES, SCHENGEN_STATES } from '@/lib/countries';
import { addMonths, addYears, type IsoDate } from '@/lib/dates';

import { reasons } from '../strings';
import type { Finding, Trip, TripContext } from '../types';
import { nameOf, needsRenewal } from './findings';

const SCHENGEN_MONTHS_AFTER_LEAVING = 3;
const SCHENGEN_OLDEST_YEARS = 10;
const USUAL_MONTHS_LEFT = 6;

/** A national of the destination, or a European who moves freely in Europe. */
export function isCitizenOn(document: TravelDocument, destination: string): boolean {
  const nationality = document.nationality || document.issuingCountry;
  return (
    nationality === destination ||
    (EES_EXEMPT_STATES.has(nationality) && EES_EXEMPT_STATES.has(destination))
  );
}

/** A national ID card, which within Europe is a travel document. */
export function isEuropeanIdCard(document: TravelDocument, destination: string): boolean {
  return (
    document.type === 'id_card' &&
    EES_EXEMPT_STATES.has(document.issuingCountry) &&
    EES_EXEMPT_STATES.has(destination) &&
    isCitizenOn(document, destination)
  );
}

function needsDate(document: TravelDocument, reason: string): Finding {
  return { verdict: 'look', reason, nextStep: { kind: 'edit', document } };
}

function schengenProblems(passport: TravelDocument, expiryDate: IsoDate, trip: Trip): Finding[] {
  const name = nameOf(passport);
  const problems: Finding[] = [];

  const neededUntil = addMonths(trip.exitDate, SCHENGEN_MONTHS_AFTER_LEAVING);
  if (expiryDate < neededUntil) {
    problems.push(needsRenewal('stop', passport, reasons.threeMonths(name, neededUntil)));
  }

  if (passport.issueDate === null) {
    problems.push(needsDate(passport, reasons.issueDateUnknown(name)));
  } else if (addYears(passport.issueDate, SCHENGEN_OLDEST_YEARS) <= trip.entryDate) {
    problems.push(needsRenewal('stop', passport, reasons.tenYears(name)));
  }
  return problems;
}

function usualProblems(passport: TravelDocument, expiryDate: IsoDate, trip: Trip): Finding[] {
  if (expiryDate >= addMonths(trip.exitDate, USUAL_MONTHS_LEFT)) return [];
  return [needsRenewal('look', passport, reasons.sixMonths(nameOf(passport)))];
}

/** Schengen's passport rules are for short stays, so not for someone who `livesThere`. */
export function checkPassport(
  passport: TravelDocument,
  { trip, today }: TripContext,
  livesThere: boolean = false,
): Finding[] {
  const { expiryDate } = passport;
  const name = nameOf(passport);
  if (expiryDate === null) return [needsDate(passport, reasons.noExpiry(name))];
  if (expiryDate < today)
    return [needsRenewal('stop', passport, reasons.expired(name, expiryDate))];
  if (expiryDate < trip.exitDate) {
    return [needsRenewal('stop', passport, reasons.endsTooSoon(name, expiryDate))];
  }

  const serves: Finding = { verdict: 'fine', reason: reasons.serves(name, expiryDate) };
  if (isCitizenOn(passport, trip.destination)) return [serves];

  const problems =
    SCHENGEN_STATES.has(trip.destination) && !livesThere
      ? schengenProblems(passport, expiryDate, trip)
      : usualProblems(passport, expiryDate, trip);
  return problems.length > 0 ? problems : [serves];
}
