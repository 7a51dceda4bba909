import {
  byId,
  bySoonestExpiry,
  type DocumentStatus,
  documentStatus,
  type DocumentType,
  lifeOf,
  type TravelDocument,
} from '@/features/documents/headless';
import type { Holder } from '@/features/holders/headless';
import type { Profile } from '@/features/profiles/headless';
import { type Searchable, searchDocuments } from '@/features/search/headless';
import type { IsoDate } from '@/lib/dates';

/** A document with what the list sorts, filters and searches it by. */
export interface WalletEntry extends Searchable {
  status: DocumentStatus;
}

export interface WalletFilter {
  query: string;
  profileId?: string;
  type?: DocumentType;
  status?: DocumentStatus;
}

function inListOrder({ life: a }: WalletEntry, { life: b }: WalletEntry): number {
  return Number(b.isInUse) - Number(a.isInUse) || bySoonestExpiry(a, b);
}

/** Soonest expiry first, then documents with none, then those out of use. */
export function walletEntries(
  documents: TravelDocument[],
  holders: Holder[],
  profiles: Profile[],
  today: IsoDate,
): WalletEntry[] {
  const [wallet, holdersById, profilesById] = [byId(documents), byId(holders), byId(profiles)];
  const entries = documents.flatMap((document) => {
    const holder = holdersById.get(document.holderId);
    const profile = profilesById.get(document.profileId);
    if (!holder || !profile) return [];

    const life = lifeOf(document, wallet);
    return { document, holder, profile, life, status: documentStatus(life.expiryDate, today) };
  });
  return entries.sort(inListOrder);
}

export function filterEntries(
  entries: WalletEntry[],
  { query, profileId, type, status }: WalletFilter,
  today: IsoDate,
): WalletEntry[] {
  return searchDocuments(entries, query, { today }).filter(
    (entry) =>
      (!profileId || entry.document.profileId === profileId) &&
      (!type || entry.document.type === type) &&
      (!status || (entry.life.isInUse && entry.status === status)),
  );
}
