import { type TravelDocument, TYPE_NOUNS } from '@/features/documents/pure';
import { possessive, type Profile } from '@/features/profiles/pure';

import type { HeldDocument } from '../types';

const NEVER = '9999-12-31';

function bySoonestExpiry(a: TravelDocument, b: TravelDocument): number {
  const [first, second] = [a.expiryDate ?? NEVER, b.expiryDate ?? NEVER];
  return Number(first > second) - Number(first < second);
}

/** The documents that no renewal has replaced, each with its profile, soonest expiry first. */
export function heldDocuments(documents: TravelDocument[], profiles: Profile[]): HeldDocument[] {
  return documents
    .filter(({ replacedById }) => replacedById === null)
    .sort(bySoonestExpiry)
    .flatMap((document) => {
      const profile = profiles.find(({ id }) => id === document.profileId);
      return profile ? [{ document, profile }] : [];
    });
}

/** "Maya’s passport" */
export function heldDocumentName({ document, profile }: HeldDocument): string {
  return `${possessive(profile)} ${TYPE_NOUNS[document.type]}`;
}
