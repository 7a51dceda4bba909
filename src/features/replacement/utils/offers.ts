import type { TravelDocument } from '@/features/documents/headless';
import type { Plan } from '@/features/plans/headless';

import type { Handover, RenewalFacts } from '../types';
import { isSamePerson } from './samePerson';

export function offerKey({ older, newer }: Handover): string {
  return `${older.id} ${newer.id}`;
}

function haveSameIssuer({ older, newer }: Handover): boolean {
  // The next Schengen visa may come from another member state.
  return older.issuingCountry === newer.issuingCountry || (older.isSchengen && newer.isSchengen);
}

function isRenewal({ older, newer }: Handover, plans: Plan[]): boolean {
  const finished = plans.find((plan) => plan.documentId === older.id && plan.status === 'done');
  if (older.expiryDate === null || newer.expiryDate === null) {
    return finished !== undefined && newer.createdAt > finished.createdAt;
  }
  // People hold several visas or cards of one country, so these need a finished plan as well.
  return newer.expiryDate > older.expiryDate && (older.type === 'passport' || Boolean(finished));
}

/** The handovers that a document could be part of, as the older or the newer. */
export function findOffers(
  document: TravelDocument,
  wallet: TravelDocument[],
  { plans, declinedKeys }: RenewalFacts,
): Handover[] {
  if (document.replacedById) return [];

  return wallet
    .filter((other) => other.id !== document.id && !other.replacedById)
    .filter((other) => other.type === document.type && isSamePerson(other, document))
    .flatMap((other) => [
      { older: other, newer: document },
      { older: document, newer: other },
    ])
    .filter((handover) => haveSameIssuer(handover) && isRenewal(handover, plans))
    .filter((handover) => !declinedKeys.includes(offerKey(handover)));
}
