import { byId, isLongStayVisa, lifeOf, type TravelDocument } from '@/features/documents/headless';

import type { Permission, StayRule, Traveller, TravelLog, Visit } from '../types';
import { placeOf, SCHENGEN } from './places';
import { nationalitiesOf } from './rights';
import { byDates } from './visitDates';

function permissionOf(
  document: TravelDocument,
  wallet: Map<string, TravelDocument>,
  rule: StayRule | undefined,
): Permission {
  const { ending, expiryDate } = lifeOf(document, wallet);
  const place = document.isSchengen ? SCHENGEN : placeOf(document.issuingCountry);
  const starts = [document.validFrom ?? document.issueDate, rule?.validFrom].filter(Boolean).sort();
  const ends = [expiryDate, rule?.validTo].filter(Boolean).sort();
  // Outside Schengen, some long-stay visas still limit each stay.
  const limitsEachStay =
    place !== SCHENGEN && (rule !== undefined || document.daysAllowed !== null);
  return {
    document,
    place,
    isResidence:
      document.type === 'residence_permit' || (isLongStayVisa(document) && !limitsEachStay),
    ending,
    isInLostPassport: Boolean(document.passportId && wallet.get(document.passportId)?.lostOn),
    rule,
    validFrom: starts.at(-1) ?? null,
    validTo: ends.at(0) ?? null,
  };
}

/** Shares the log out among its holders, in one pass. */
export function listTravellers({
  holders,
  documents,
  visits,
  rules,
  isPro,
}: TravelLog): Traveller[] {
  const wallet = byId(documents);
  const visaRules = new Map(rules.map((rule) => [rule.documentId, rule]));
  const travellers = new Map<string | null | undefined, Traveller>(
    holders.map((holder) => [
      holder.id,
      {
        holder,
        documents: [],
        nationalities: [],
        permissions: [],
        visits: [],
        visaFreeRules: [],
        isPro,
      },
    ]),
  );

  for (const document of documents) {
    const traveller = travellers.get(document.holderId);
    traveller?.documents.push(document);
    if (document.type === 'visa' || document.type === 'residence_permit') {
      traveller?.permissions.push(permissionOf(document, wallet, visaRules.get(document.id)));
    }
  }
  for (const visit of visits)
    travellers.get(wallet.get(visit.documentId)?.holderId)?.visits.push(visit);
  for (const rule of rules) travellers.get(rule.holderId)?.visaFreeRules.push(rule);
  for (const traveller of travellers.values()) {
    traveller.nationalities = nationalitiesOf(traveller.documents);
  }
  return [...travellers.values()];
}

/** The traveller as they would be with this visit added or changed. */
export function withVisit(traveller: Traveller, visit: Visit): Traveller {
  const others = traveller.visits.filter(({ id }) => id !== visit.id);
  return { ...traveller, visits: [...others, visit].sort(byDates) };
}
