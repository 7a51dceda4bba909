import { TYPE_NOUNS } from '@/features/documents/headless';
import { possessive, type Profile } from '@/features/profiles/headless';
import { countryName } from '@/lib/countries';

import { strings } from '../strings';
import type { DocumentFacts, Expiry, ReminderSources, Timing } from '../types';

const FREE_OFFSETS_DAYS = [180, 90, 30, 7];

/** A document's offsets, or with null the global ones. The largest comes first. */
export function offsetsFor({ global, overrides }: Timing, documentId: string | null): number[] {
  const override = documentId === null ? undefined : overrides[documentId];
  return override ?? global ?? FREE_OFFSETS_DAYS;
}

export function whose(profileId: string, profiles: Profile[]): string {
  const profile = profiles.find(({ id }) => id === profileId);
  return profile ? possessive(profile) : '';
}

export function documentName(document: DocumentFacts, profiles: Profile[]): string {
  return strings.documentName(
    whose(document.profileId, profiles),
    TYPE_NOUNS[document.type],
    countryName(document.issuingCountry),
  );
}

/** The documents that can lapse: those with an expiry date and no replacement. */
export function listExpiries({ documents, profiles, timing }: ReminderSources): Expiry[] {
  return documents.flatMap((document) => {
    if (document.expiryDate === null || document.replacedById !== null) return [];
    return {
      documentId: document.id,
      name: documentName(document, profiles),
      expiryDate: document.expiryDate,
      offsetsDays: offsetsFor(timing, document.id),
      addedAt: new Date(document.createdAt),
    };
  });
}
