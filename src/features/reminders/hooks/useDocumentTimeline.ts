import { byId, lifeOf, type TravelDocument, useDocuments } from '@/features/documents';

import type { Timing } from '../types';
import { type DocumentTimeline, documentTimeline } from '../utils/documentTimeline';
import { offsetsFor } from '../utils/offsets';

export function useDocumentTimeline(
  document: TravelDocument,
  timing: Timing,
  now: Date,
): DocumentTimeline {
  const life = lifeOf(document, byId(useDocuments()));
  return documentTimeline({ type: document.type, ...life }, offsetsFor(timing, document.id), now);
}
