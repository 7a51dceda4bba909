import type { UseQueryResult } from '@tanstack/react-query';

import { useVerification } from '@/features/chip';
import type { TravelDocument } from '@/features/documents';
import { useIsPro } from '@/features/subscription';
import { useStored } from '@/lib/queries';
import { useToday } from '@/shared/hooks';

import { openCard } from '../services/cardStorage';
import type { OpenCard, Requirement } from '../types';
import { missingRequirements } from '../utils/requirements';

/** Unlike other stored data, a card is checked again by every screen that opens it. */
export function useCard(documentId: string): UseQueryResult<OpenCard | null> {
  return useStored(
    { key: ['verifiedCard', documentId], load: (services) => openCard(services, documentId) },
    // Kept any longer, a card that has turned void would look valid for a moment.
    { refetchOnMount: 'always', gcTime: 0 },
  );
}

export function useMissingRequirements(document: TravelDocument): Requirement[] {
  const { verifiedAt, needsNewRead } = useVerification(document);
  const isVerified = verifiedAt !== null && !needsNewRead;
  return missingRequirements(document, { isPro: useIsPro(), isVerified }, useToday());
}
