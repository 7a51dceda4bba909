import { useEffect, useRef } from 'react';

import { type TravelDocument, useDocuments } from '@/features/documents';

/** Calls back when a document comes in, by whatever way. Of several at once, it gives the last. */
export function useOnDocumentAdded(onAdded: (document: TravelDocument) => void): void {
  const documents = useDocuments();
  const known = useRef(documents);

  useEffect(() => {
    if (documents === known.current) return;
    const knownIds = new Set(known.current.map(({ id }) => id));
    known.current = documents;
    const added = documents.filter(({ id }) => !knownIds.has(id)).at(-1);
    if (added) onAdded(added);
  }, [documents, onAdded]);
}
