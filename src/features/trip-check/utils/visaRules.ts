import { isLongStayVisa, type TravelDocument } from '@/features/documents/pure';
import {
  effectiveRule,
  entriesAllowed,
  entriesUsed,
  isShortStaySchengen,
  isVisaFree,
  pooledVisits,
  SCHENGEN_LIMIT,
  stayAllowance,
  validityOf,
  visitsOn,
} from '@/features/visits/pure';
import { SCHENGEN_STATES } from '@/shared/countries';
import { daysBetween } from '@/shared/dates';

import { reasons } from '../strings';
import type { Finding, TripContext } from '../types';
import { bestOf, type CheckedDocument, nameOf, needsRenewal } from './findings';

export function grantsResidence(document: TravelDocument): boolean {
  return document.type === 'residence_permit' || isLongStayVisa(document);
}

function admitsTo(destination: string, document: TravelDocument): boolean {
  if (document.replacedById || (document.type !== 'visa' && !grantsResidence(document)))
    return false;
  if (document.issuingCountry === destination) return true;

  const isSchengenResidence =
    grantsResidence(document) && SCHENGEN_STATES.has(document.issuingCountry);
  return SCHENGEN_STATES.has(destination) && (document.isSchengen || isSchengenResidence);
}

function checkVisa(visa: TravelDocument, { trip, log }: TripContext): Finding[] {
  const { validFrom, validTo } = validityOf(visa, log);
  const name = nameOf(visa);

  if (validTo && validTo < trip.exitDate) {
    return [needsRenewal('stop', visa, reasons.endsTooSoon(name, validTo))];
  }
  if (validFrom && validFrom > trip.entryDate) {
    return [{ verdict: 'stop', reason: reasons.startsTooLate(name, validFrom) }];
  }
  if (entriesUsed(visa, log, trip.entryDate) >= entriesAllowed(visa)) {
    return [needsRenewal('stop', visa, reasons.noEntriesLeft(name))];
  }
  if (isVisaFree(visa)) return [];

  const livesElsewhere = grantsResidence(visa) && visa.issuingCountry !== trip.destination;
  return [
    {
      verdict: 'fine',
      reason: (livesElsewhere ? reasons.coversOtherStates : reasons.covers)(name),
    },
  ];
}

/** The best of the visas and permits that someone holds for the destination, if there are any. */
export function checkVisas(
  documents: TravelDocument[],
  context: TripContext,
): CheckedDocument | undefined {
  const held = documents
    .filter((document) => admitsTo(context.trip.destination, document))
    .reverse();
  const current = held.filter(
    ({ expiryDate }) => expiryDate === null || expiryDate >= context.today,
  );
  const permitsFirst = [...current.filter(grantsResidence), ...current];
  if (current.length > 0) return bestOf(permitsFirst, (visa) => checkVisa(visa, context));

  // An old visa is only a hint that one is needed: the rules may have changed since.
  const latest = held.at(0);
  if (!latest?.expiryDate) return undefined;
  const reason = reasons.ended(nameOf(latest), latest.expiryDate);
  return { document: latest, findings: [needsRenewal('look', latest, reason)] };
}

/** Schengen's 90 days in 180 hold for every visitor, with a visa and a rule in the wallet or not. */
export function checkStay(
  documents: TravelDocument[],
  visa: TravelDocument | undefined,
  { trip, log, today }: TripContext,
): Finding[] {
  const isSchengen = SCHENGEN_STATES.has(trip.destination);
  const rule = (visa && effectiveRule(visa, log)) ?? (isSchengen ? SCHENGEN_LIMIT : null);
  if (!rule) return [];

  const visits = visa
    ? pooledVisits(visa, log)
    : visitsOn(documents.filter(isShortStaySchengen), log);
  const terms = { ...rule, validFrom: null, validTo: null };
  const { days, lastDateWithoutPlans } = stayAllowance(terms, visits, trip.entryDate, today);
  const tripDays = daysBetween(trip.entryDate, trip.exitDate) + 1;
  const nextStep = visa && ({ kind: 'visits', document: visa } as const);

  if (tripDays <= days) return [{ verdict: 'fine', reason: reasons.daysLeft(days) }];
  if (lastDateWithoutPlans && lastDateWithoutPlans >= trip.exitDate) {
    return [{ verdict: 'look', reason: reasons.crowdsLaterTrip(days), nextStep }];
  }
  return [{ verdict: 'stop', reason: reasons.tooFewDays(days, tripDays), nextStep }];
}
