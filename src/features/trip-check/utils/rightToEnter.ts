import { looksLikeSchengenVisa } from '@/features/documents/headless';
import {
  admitsTo,
  hasDates,
  isValidOn,
  type Permission,
  placeInSentence,
  placeOf,
  SCHENGEN,
  visaFreeRuleOn,
} from '@/features/visits/headless';
import type { IsoDate } from '@/lib/dates';

import { reasons } from '../strings';
import type { Finding, TripContext } from '../types';
import { bestOf, type Checked, nameOf, needsEdit, needsRenewal, verdictOf } from './findings';
import { checkVisa } from './visaRules';

function isUnexpired({ validTo }: Permission, today: IsoDate): boolean {
  return validTo === null || validTo >= today;
}

/** A visa or permit that would serve, had it not been lost or ended with its passport. */
function checkCutShort(held: Permission[], today: IsoDate): Finding | undefined {
  for (const { document, ending } of held) {
    if (document.expiryDate !== null && document.expiryDate < today) continue;
    if (ending === 'lost') return needsRenewal('stop', document, reasons.lost(nameOf(document)));
    if (ending !== 'replaced' && document.isElectronic && document.expiryDate !== null) {
      return needsRenewal('stop', document, reasons.endedWithPassport(nameOf(document)));
    }
  }
  return undefined;
}

/** An old visa is only a hint that one is needed: the rules may have changed since. */
function checkExpired(held: Permission[]): Finding | undefined {
  const validTo = held
    .map((visa) => visa.validTo ?? '')
    .sort()
    .at(-1);
  const last = held.find((visa) => visa.validTo === validTo);
  if (!last || !validTo) return undefined;

  const reason = reasons.ended(nameOf(last.document), validTo);
  if (last.document.isElectronic) return needsRenewal('look', last.document, reason);
  return { verdict: 'look', reason, nextStep: { kind: 'markVisaFree' } };
}

/** Passed over in silence, such a visa could end before the trip without a word. */
function checkUnmarked({ traveller, trip, today }: TripContext): Finding | undefined {
  if (placeOf(trip.country) !== SCHENGEN) return undefined;
  const visa = traveller.permissions.find(
    (held) =>
      !held.ending &&
      isUnexpired(held, today) &&
      looksLikeSchengenVisa(held.document) &&
      !admitsTo(held, trip.country),
  )?.document;
  return visa && needsEdit('look', visa, reasons.notMarkedSchengen(nameOf(visa)));
}

/** A visitor's right to enter, and the visa or permit that gives it. */
export function checkRightToEnter(context: TripContext): Checked<Permission | undefined> {
  const { traveller, trip, today } = context;
  const place = placeOf(trip.country);
  const held = traveller.permissions.filter((each) => admitsTo(each, trip.country)).reverse();
  const inUse = held.filter(({ ending }) => !ending);
  const current = inUse.filter((each) => hasDates(each) && isUnexpired(each, today));
  const expired = inUse.filter((each) => !isUnexpired(each, today));

  const residences = current.filter(({ isResidence }) => isResidence);
  const atHome = residences.filter(({ document }) => document.issuingCountry === trip.country);
  const best = bestOf([...new Set([...atHome, ...residences, ...current])], (each) =>
    checkVisa(each, context),
  );
  if (best && verdictOf(best.findings) !== 'stop' && isValidOn(best.item, trip.entryDate))
    return best;

  const shortfall = best?.findings[0] ?? checkCutShort(held, today) ?? checkUnmarked(context);
  const isVisaFree = [trip.entryDate, trip.exitDate].every((date) =>
    visaFreeRuleOn(traveller, place, date),
  );
  if (isVisaFree) {
    // Visa-free travellers are the very ones who need an ESTA or an ETA.
    const doubt =
      shortfall ?? checkExpired(expired.filter(({ document }) => document.isElectronic));
    const findings: Finding[] = [
      { verdict: 'fine', reason: reasons.visaFree(placeInSentence(place)) },
    ];
    if (doubt) findings.push({ ...doubt, verdict: 'look' });
    return { item: undefined, findings };
  }
  if (best)
    return {
      item: isValidOn(best.item, trip.entryDate) ? best.item : undefined,
      findings: best.findings,
    };
  if (shortfall) return { item: undefined, findings: [shortfall] };

  const undated = inUse.find((each) => !hasDates(each));
  if (undated) {
    const { document } = undated;
    return {
      item: undated,
      findings: [needsEdit('unchecked', document, reasons.noExpiry(nameOf(document)))],
    };
  }
  const noVisa: Finding = {
    verdict: 'unchecked',
    reason: reasons.noVisa(placeInSentence(place)),
    nextStep: { kind: 'markVisaFree' },
  };
  return { item: undefined, findings: [checkExpired(expired) ?? noVisa] };
}
