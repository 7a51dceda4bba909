import { hasRoom, isPastCap, useIsPro } from '@/features/subscription';
import { type StoredQuery, usePreloaded } from '@/lib/queries';

import { listDocuments } from '../services/documentStorage';
import type { TravelDocument } from '../types';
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

export function useIsDocumentReadOnly(id: string): boolean {
  return isPastCap('documents', useDocuments(), id, useIsPro());
}

export function useHasRoomForDocument(): boolean {
  return hasRoom('documents', useDocuments().length, useIsPro());
}
