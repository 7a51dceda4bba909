import {
  bySoonestExpiry,
  type DocumentStatus,
  documentStatus,
  type DocumentType,
  STATUS_LABELS,
  type TravelDocument,
  TYPE_LABELS,
} from '@/features/documents/headless';
import type { Profile } from '@/features/profiles/headless';
import { countryName, findCountryCode } from '@/lib/countries';
import type { IsoDate } from '@/lib/dates';
import { spellings } from '@/lib/spellings';

import { strings } from '../strings';

/** A document with what the list sorts, filters and searches it by. */
export interface WalletEntry {
  document: TravelDocument;
  status: DocumentStatus;
  searchText: string;
}

export interface WalletFilter {
  query: string;
  profileId?: string;
  type?: DocumentType;
  status?: DocumentStatus;
}

const OTHER_TYPE_WORDS: Partial<Record<DocumentType, string>> = {
  id_card: 'identity',
  driver_licence: 'driving license',
};

function searchTextOf(document: TravelDocument, status: DocumentStatus, profile?: string): string {
  const fields = [
    document.givenNames,
    document.surname,
    document.number.replace(/\s/g, ''),
    // Its letters as words, for a number that is typed as "12345678-Z".
    document.number.replace(/[\d-]+/g, ' '),
    document.issuingCountry,
    countryName(document.issuingCountry),
    document.nationality,
    countryName(document.nationality),
    TYPE_LABELS[document.type],
    OTHER_TYPE_WORDS[document.type],
    STATUS_LABELS[status],
    document.replacedById ? strings.replaced : '',
    document.needsReview ? strings.needsReview : '',
    document.visaCategory,
    document.isSchengen ? 'Schengen' : '',
    profile,
    ...Object.entries(document.extra).flat(),
  ];
  return spellings(fields.join(' ')).join(' ');
}

function inListOrder(a: TravelDocument, b: TravelDocument): number {
  return Number(a.replacedById !== null) - Number(b.replacedById !== null) || bySoonestExpiry(a, b);
}

/** Soonest expiry first, then documents with none, then replaced ones. */
export function walletEntries(
  documents: TravelDocument[],
  profiles: Profile[],
  today: IsoDate,
): WalletEntry[] {
  const profileNames = new Map(profiles.map(({ id, name }) => [id, name]));
  return [...documents].sort(inListOrder).map((document) => {
    const status = documentStatus(document.expiryDate, today);
    const searchText = searchTextOf(document, status, profileNames.get(document.profileId));
    return { document, status, searchText };
  });
}

function hasCountry({ document }: WalletEntry, code: string | null): boolean {
  return document.issuingCountry === code || document.nationality === code;
}

function hasWord({ searchText }: WalletEntry, word: string): boolean {
  // Anywhere in a word, "ID" would find every document that is "valid".
  const isShort = /^[a-z]{1,2}$/.test(word);
  return isShort
    ? searchText.startsWith(word) || searchText.includes(` ${word}`)
    : searchText.includes(word);
}

function matcherFor(entries: WalletEntry[], query: string): (entry: WalletEntry) => boolean {
  const country = findCountryCode(query);

  // "CAN" means Canada, and not Duncan, once the wallet holds something Canadian.
  const isHeldCode =
    country === query.trim().toUpperCase() && entries.some((entry) => hasCountry(entry, country));
  if (isHeldCode) return (entry) => hasCountry(entry, country);

  const words = query.split(/[\s,-]+/).map(spellings);
  return (entry) =>
    hasCountry(entry, country) ||
    words.every((word) => word.some((spelling) => hasWord(entry, spelling)));
}

export function filterEntries(
  entries: WalletEntry[],
  { query, profileId, type, status }: WalletFilter,
): WalletEntry[] {
  const matches = matcherFor(entries, query);
  return entries.filter(
    (entry) =>
      (!profileId || entry.document.profileId === profileId) &&
      (!type || entry.document.type === type) &&
      (!status || entry.status === status) &&
      matches(entry),
  );
}
