import { router } from 'expo-router';

import { type TravelDocument, useIsDocumentReadOnly } from '@/features/documents';
import { openPaywall } from '@/features/subscription';

/** Opens the editor on a new visit, or the Paywall for a visa that is read-only. */
export function useAddVisit(visa: TravelDocument): () => void {
  const isReadOnly = useIsDocumentReadOnly(visa.id);
  return () => {
    if (isReadOnly) openPaywall('readOnly');
    else router.push(`/document/${visa.id}/visit`);
  };
}
