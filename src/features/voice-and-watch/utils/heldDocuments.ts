import {
  byId,
  bySoonestExpiry,
  documentNoun,
  lifeOf,
  type TravelDocument,
} from '@/features/documents/headless';
import type { Holder } from '@/features/holders/headless';
import { possessive, type Profile } from '@/features/profiles/headless';

import type { HeldDocument } from '../types';

/** The documents still in use, each with the date on which it really ends, soonest first. */
export function heldDocuments(
  documents: TravelDocument[],
  holders: Holder[],
  profiles: Profile[],
): HeldDocument[] {
  const [wallet, holdersById, profilesById] = [byId(documents), byId(holders), byId(profiles)];
  const held = documents.flatMap((document) => {
    const life = lifeOf(document, wallet);
    const holder = holdersById.get(document.holderId);
    const profile = profilesById.get(document.profileId);
    if (!life.isInUse || !holder || !profile) return [];
    return { document: { ...document, expiryDate: life.expiryDate }, holder, profile, life };
  });
  return held.sort((a, b) => bySoonestExpiry(a.life, b.life));
}

/** "Maya’s passport" */
export function heldDocumentName({ document, holder }: HeldDocument): string {
  return `${possessive(holder)} ${documentNoun(document)}`;
}
