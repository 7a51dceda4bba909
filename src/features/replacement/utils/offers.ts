import { couldRenew, type DocumentType, type TravelDocument } from '@/features/documents/headless';
import type { Plan } from '@/features/plans/headless';
import type { IsoDate } from '@/lib/dates';

import type { RenewalFacts, Replacement } from '../types';

export function offerKey({ older, newer }: Replacement): string {
  return `${older.id} ${newer.id}`;
}

function dayAdded({ createdAt }: TravelDocument): IsoDate {
  return createdAt.slice(0, 10);
}

/** By issue date, as an emergency passport expires before the one that was lost. Null if unknown. */
function wasIssuedLater({ older, newer }: Replacement): boolean | null {
  // A document was issued, at the latest, on the day that it was added.
  if (newer.issueDate && newer.issueDate > (older.issueDate ?? dayAdded(older))) return true;
  if (older.issueDate && older.issueDate > (newer.issueDate ?? dayAdded(newer))) return false;
  return null;
}

function seemsLater({ older, newer }: Replacement, finished?: Plan): boolean {
  if (older.lostOn) return (newer.expiryDate ?? older.lostOn) >= older.lostOn;
  if (older.expiryDate === null || newer.expiryDate === null) {
    return finished !== undefined && newer.createdAt > finished.createdAt;
  }
  const mayBeStopgap = dayAdded(older) > dayAdded(newer) && older.expiryDate >= dayAdded(older);
  return newer.expiryDate > older.expiryDate && !mayBeStopgap;
}

function isLikely(replacement: Replacement, plans: Plan[]): boolean {
  const { older, newer } = replacement;
  const finished = plans.find((plan) => plan.documentId === older.id && plan.status === 'done');
  // People hold several visas or cards of one country, so these need a loss or a finished plan.
  const isExpected = older.type === 'passport' || older.lostOn !== null || finished !== undefined;
  return (
    isExpected &&
    !newer.lostOn &&
    (wasIssuedLater(replacement) ?? seemsLater(replacement, finished))
  );
}

/** The replacements that a document is likely to be part of, as the older or the newer. */
export function findOffers(
  document: TravelDocument,
  wallet: TravelDocument[],
  { plans, declinedKeys }: RenewalFacts,
): Replacement[] {
  if (document.replacedById) return [];

  return wallet
    .filter((other) => other.id !== document.id && !other.replacedById)
    .filter((other) => couldRenew(other, document))
    .flatMap((other) => [
      { older: other, newer: document },
      { older: document, newer: other },
    ])
    .filter((offer) => isLikely(offer, plans) && !declinedKeys.includes(offerKey(offer)));
}

// A visa may give way to a residence permit, and either to an "other" paper.
const PERMISSIONS: DocumentType[] = ['visa', 'residence_permit', 'other'];

/**
 * What the user can pick as a document's replacement, likeliest first. After a change of name the
 * new one has gone to a new holder, so those that a birth date does not rule out are listed too.
 */
export function possibleReplacements(
  older: TravelDocument,
  wallet: TravelDocument[],
): TravelDocument[] {
  const inUse = wallet
    .filter(({ id, replacedById, lostOn }) => id !== older.id && !replacedById && !lostOn)
    .reverse();
  const ofItsType = inUse.filter(({ type }) => type === older.type);
  const ofALikeType = inUse.filter(
    ({ type }) => PERMISSIONS.includes(type) && PERMISSIONS.includes(older.type),
  );

  const isTheirs = ({ holderId }: TravelDocument): boolean => holderId === older.holderId;
  const mayBeTheirs = ({ birthDate }: TravelDocument): boolean =>
    !birthDate || !older.birthDate || birthDate === older.birthDate;
  const theirs = [...ofItsType, ...ofALikeType].filter(isTheirs);
  return [...new Set([...theirs, ...ofItsType.filter(mayBeTheirs)])];
}
