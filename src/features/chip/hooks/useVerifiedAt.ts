import type { TravelDocument } from '@/features/documents';
import { useIsPro } from '@/features/subscription';
import type { IsoInstant } from '@/lib/dates';

/** The time of the kept read. Without Pro it stays hidden, as if there were none. */
export function useVerifiedAt(document: TravelDocument): IsoInstant | null {
  return useIsPro() ? document.nfcVerifiedAt : null;
}
