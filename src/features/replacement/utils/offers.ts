import type { TravelDocument } from '@/features/documents/headless';
import type { Plan } from '@/features/plans/headless';

import type { Replacement, RenewalFacts } from '../types';
import { isSamePerson } from './samePerson';

export function offerKey({ older, newer }: Replacement): string {
  return `${older.id} ${newer.id}`;
}

function haveSameIssuer({ older, newer }: Replacement): boolean {
  // The next Schengen visa may come from another member state.
  return older.issuingCountry === newer.issuingCountry || (older.isSchengen && newer.isSchengen);
}

function isRenewal({ older, newer }: Replacement, plans: Plan[]): boolean {
  const finished = plans.find((plan) => plan.documentId === older.id && plan.status === 'done');
  if (older.expiryDate === null || newer.expiryDate === null) {
    return finished !== undefined && newer.createdAt > finished.createdAt;
  }
  // People hold several visas or cards of one country, so these need a finished plan as well.
  return newer.expiryDate > older.expiryDate && (older.type === 'passport' || Boolean(finished));
}

/** The replacements that a document could be part of, as the older or the newer. */
export function findOffers(
  document: TravelDocument,
  wallet: TravelDocument[],
  { plans, declinedKeys }: RenewalFacts,
): Replacement[] {
  if (document.replacedById) return [];

  return wallet
    .filter((other) => other.id !== document.id && !other.replacedById)
    .filter((other) => other.type === document.type && isSamePerson(other, document))
    .flatMap((other) => [
      { older: other, newer: document },
      { older: document, newer: other },
    ])
    .filter((replacement) => haveSameIssuer(replacement) && isRenewal(replacement, plans))
    .filter((replacement) => !declinedKeys.includes(offerKey(replacement)));
}
