import { possessives, useHolders } from '@/features/holders';
import { hasRoom, isPastCap, useIsPro } from '@/features/subscription';
import { type StoredQuery, usePreloaded } from '@/lib/queries';

import { listDocuments } from '../services/documentStorage';
import type { TravelDocument } from '../types';
import { documentNoun } from '../utils/labels';
import { byId, type DocumentLife, lifeOf } from '../utils/life';

export const documentsQuery: StoredQuery<TravelDocument[]> = {
  key: ['documents'],
  load: ({ database }) => listDocuments(database),
};

/** Oldest first. */
export function useDocuments(): TravelDocument[] {
  return usePreloaded(documentsQuery);
}

export function useDocument(id: string | null): TravelDocument | null {
  return useDocuments().find((document) => document.id === id) ?? null;
}

export function useDocumentLife(document: TravelDocument): DocumentLife {
  const passport = useDocument(document.passportId);
  return lifeOf(document, byId(passport ? [passport] : []));
}

/** For the middle of a sentence: "your passport", "Maya’s passport". */
export function useDocumentName(document: TravelDocument): string {
  const whose = possessives(useHolders())(document);
  return `${whose.replace(/^Your$/, 'your')} ${documentNoun(document)}`;
}

export function useIsDocumentReadOnly(id: string): boolean {
  return isPastCap('documents', useDocuments(), id, useIsPro());
}

/** `leaving` documents are to be deleted as the new one is saved. */
export function useHasRoomForDocument({ leaving = 0 }: { leaving?: number } = {}): boolean {
  return hasRoom('documents', useDocuments().length - leaving, useIsPro());
}
