import type { TravelDocument } from '@/features/documents/headless';
import {
  effectiveRule,
  isShortStaySchengen,
  SCHENGEN_LIMIT,
  stayAllowance,
  visitLength,
  visitsOn,
} from '@/features/visits/headless';
import { SCHENGEN_STATES } from '@/lib/countries';

import { reasons } from '../strings';
import type { Finding, TripContext } from '../types';
import { seeVisits } from './findings';

/** Where other visits are not counted, the trip can still be too long by itself. */
export function checkSchengenLength({ trip, today }: TripContext): Finding[] {
  const { maxDays } = SCHENGEN_LIMIT;
  const tripDays = visitLength(trip, today);
  if (!SCHENGEN_STATES.has(trip.destination) || tripDays <= maxDays) return [];
  return [{ verdict: 'stop', reason: reasons.tooLongForSchengen(maxDays, tripDays) }];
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

  const counted = documents.filter(
    (document) => document === visa || (isSchengen && isShortStaySchengen(document)),
  );
  const visits = visitsOn(counted, log);
  const terms = { ...rule, validFrom: null, validTo: null };
  const { days, lastDateWithoutPlans } = stayAllowance(terms, visits, trip.entryDate, today);
  const tripDays = visitLength(trip, today);

  if (tripDays <= days) {
    const hasOpenVisit = visits.some(({ exitDate }) => exitDate === null);
    const reason = hasOpenVisit ? reasons.daysLeftAfterToday(days) : reasons.daysLeft(days);
    return [{ verdict: 'fine', reason }];
  }
  if (lastDateWithoutPlans && lastDateWithoutPlans >= trip.exitDate) {
    return [seeVisits('look', visa, reasons.crowdsLaterTrip(days))];
  }
  return [seeVisits('stop', visa, reasons.tooFewDays(days, tripDays))];
}
