import {
  isLongStayVisa,
  looksLikeSchengenVisa,
  type TravelDocument,
} from '@/features/documents/headless';
import {
  entriesAllowed,
  entriesUsed,
  isVisaFree,
  validityOf,
  visitsOn,
} from '@/features/visits/headless';
import { SCHENGEN_STATES } from '@/lib/countries';
import type { IsoDate } from '@/lib/dates';

import { reasons } from '../strings';
import type { Finding, TripContext } from '../types';
import { bestOf, type CheckedDocument, nameOf, needsRenewal, seeVisits } from './findings';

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
  if (visitsOn([visa], log).length >= entriesAllowed(visa)) {
    return [seeVisits('look', visa, reasons.entryNeededLater(name))];
  }
  if (isVisaFree(visa)) return [];

  if (grantsResidence(visa) && visa.issuingCountry !== trip.destination) {
    return [{ verdict: 'fine', reason: reasons.coversOtherStates(name) }];
  }
  return [{ verdict: 'fine', reason: reasons.covers(name) }];
}

function isCurrent({ expiryDate, replacedById }: TravelDocument, today: IsoDate): boolean {
  return !replacedById && (expiryDate === null || expiryDate >= today);
}

/** Passed over in silence, such a visa could end before the trip under "No problem found". */
function unmarkedSchengenVisa(
  documents: TravelDocument[],
  { trip, today }: TripContext,
): CheckedDocument | undefined {
  const visa = documents.find((other) => looksLikeSchengenVisa(other) && isCurrent(other, today));
  if (!visa || !SCHENGEN_STATES.has(trip.destination)) return undefined;

  const reason = reasons.notMarkedSchengen(nameOf(visa));
  return { document: visa, findings: [seeVisits('look', visa, reason)] };
}

/** An old visa is only a hint that one is needed: the rules may have changed since. */
function lastEndedVisa(ended: TravelDocument[]): CheckedDocument | undefined {
  const lastDate = ended
    .map(({ expiryDate }) => expiryDate)
    .sort()
    .at(-1);
  const visa = ended.find(({ expiryDate }) => expiryDate === lastDate);
  if (!visa || !lastDate) return undefined;

  const reason = reasons.ended(nameOf(visa), lastDate);
  return { document: visa, findings: [needsRenewal('look', visa, reason)] };
}

/** The best of the visas and permits that someone holds for the destination, if there are any. */
export function checkVisas(
  documents: TravelDocument[],
  context: TripContext,
): CheckedDocument | undefined {
  const held = documents.filter((document) => admitsTo(context.trip.destination, document));
  const current = held.filter((visa) => isCurrent(visa, context.today)).reverse();
  const permitsFirst = [...current.filter(grantsResidence), ...current];
  return (
    bestOf(permitsFirst, (visa) => checkVisa(visa, context)) ??
    unmarkedSchengenVisa(documents, context) ??
    lastEndedVisa(held)
  );
}
