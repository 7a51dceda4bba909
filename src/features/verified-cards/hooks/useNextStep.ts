import type { UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useNfcAvailability } from '@/features/chip';
import type { TravelDocument } from '@/features/documents';
import { openPaywall } from '@/features/subscription';

import { strings } from '../strings';
import type { VerifiedCard } from '../types';
import { useMissingRequirements } from './useCard';

/** The write that issues the card of the document on screen. */
export type Issuing = UseMutationResult<VerifiedCard, Error, void>;

interface NextStep {
  label: string;
  onPress(): void;
  isBusy?: boolean;
}

/** The button that brings a new card nearer. Null where nothing on this phone can. */
export function useNextStep(
  document: TravelDocument,
  issuing: Issuing,
  issueLabel: string,
): NextStep | null {
  const [missing] = useMissingRequirements(document);
  const canBeVerified = useNfcAvailability().data !== 'missing' || document.nfcVerified;

  if (!missing) return { label: issueLabel, onPress: issuing.mutate, isBusy: issuing.isPending };
  if (missing === 'inUse' || missing === 'unexpired' || !canBeVerified) return null;
  if (missing === 'pro') {
    return { label: strings.seePro, onPress: () => openPaywall('verifiedCard') };
  }
  return { label: strings.readChip, onPress: () => router.push(`/document/${document.id}/chip`) };
}
