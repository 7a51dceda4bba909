import {
  byId,
  bySoonestExpiry,
  type DocumentLife,
  type DocumentStatus,
  documentStatus,
  type DocumentType,
  ENDING_LABELS,
  lifeOf,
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
  life: DocumentLife;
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

function searchTextOf(document: TravelDocument, statusLabel: string, profile?: string): string {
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
    document.title,
    statusLabel,
    document.needsReview ? strings.needsReview : '',
    document.visaCategory,
    document.isSchengen ? 'Schengen' : '',
    profile,
    ...Object.entries(document.extra).flat(),
  ];
  return spellings(fields.join(' ')).join(' ');
}

function inListOrder({ life: a }: WalletEntry, { life: b }: WalletEntry): number {
  return Number(b.isInUse) - Number(a.isInUse) || bySoonestExpiry(a, b);
}

/** Soonest expiry first, then documents with none, then those out of use. */
export function walletEntries(
  documents: TravelDocument[],
  profiles: Profile[],
  today: IsoDate,
): WalletEntry[] {
  const profileNames = new Map(profiles.map(({ id, name }) => [id, name]));
  const wallet = byId(documents);
  const entries = documents.map((document) => {
    const life = lifeOf(document, wallet);
    const status = documentStatus(life.expiryDate, today);
    const statusLabel = life.ending ? ENDING_LABELS[life.ending] : STATUS_LABELS[status];
    const searchText = searchTextOf(document, statusLabel, profileNames.get(document.profileId));
    return { document, life, status, searchText };
  });
  return entries.sort(inListOrder);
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
      (!status || (entry.life.isInUse && entry.status === status)) &&
      matches(entry),
  );
}
