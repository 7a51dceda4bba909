import type { TravelDocument } from '@/features/documents';
import { useToday } from '@/shared/hooks';

import { useTraveller } from './useTravellers';
import { deletionWarning } from '../utils/deletionWarning';

export function useVisitsWarning(document: TravelDocument): string | null {
  const today = useToday();
  const traveller = useTraveller(document.holderId);
  return traveller ? deletionWarning(traveller, document, today) : null;
}
