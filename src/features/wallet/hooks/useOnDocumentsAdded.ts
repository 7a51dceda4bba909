import { useEffect, useRef } from 'react';

import type { TravelDocument } from '@/features/documents';

/** Calls back when documents come in, by whatever way. */
export function useOnDocumentsAdded(
  documents: TravelDocument[],
  onAdded: (added: TravelDocument[]) => void,
): void {
  const known = useRef(documents);

  useEffect(() => {
    if (documents === known.current) return;
    const knownIds = new Set(known.current.map(({ id }) => id));
    known.current = documents;
    const added = documents.filter(({ id }) => !knownIds.has(id));
    if (added.length > 0) onAdded(added);
  }, [documents, onAdded]);
}
