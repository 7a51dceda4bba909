import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { TravelDocument } from '@/features/documents';
import { useIsPro } from '@/features/subscription';
import { useServices } from '@/lib/ServicesContext';
import { useToday } from '@/shared/hooks';

import { openCard } from '../services/cardStorage';
import type { OpenCard, Requirement } from '../types';
import { missingRequirements } from '../utils/requirements';

/** Unlike other stored data, a card is checked again by every screen that opens it. */
export function useCard(documentId: string): UseQueryResult<OpenCard | null> {
  const services = useServices();
  return useQuery({
    queryKey: ['verifiedCard', documentId],
    queryFn: () => openCard(services, documentId),
    refetchOnMount: 'always',
    // Kept any longer, a card that has turned void would look valid for a moment.
    gcTime: 0,
  });
}

export function useMissingRequirements(document: TravelDocument): Requirement[] {
  return missingRequirements(document, useIsPro(), useToday());
}
