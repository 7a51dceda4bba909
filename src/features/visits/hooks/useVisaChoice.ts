import { router } from 'expo-router';
import { create } from 'zustand';

import type { TravelDocument } from '@/features/documents';
import { selectProfile } from '@/features/profiles';

// The visa that was last picked in each profile.
const useChoices = create<Partial<Record<string, string>>>(() => ({}));

export function useChosenVisaId(profileId: string): string | undefined {
  return useChoices((choices) => choices[profileId]);
}

export function chooseVisa({ id, profileId }: TravelDocument): void {
  useChoices.setState({ [profileId]: id });
}

/** Shows a visa on the Visits tab, from any screen. */
export function openVisits(visa: TravelDocument): void {
  selectProfile(visa.profileId);
  chooseVisa(visa);
  if (router.canDismiss()) router.dismissTo('/visits');
  else router.replace('/visits');
}
