import { bySoonestExpiry, type TravelDocument, TYPE_NOUNS } from '@/features/documents/headless';
import { possessive, type Profile } from '@/features/profiles/headless';

import type { HeldDocument } from '../types';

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
