import { create } from 'zustand';

import { type StoredQuery, usePreloaded } from '@/lib/queries';

import { defaultProfileId, listProfiles } from '../services/profileStorage';
import type { Profile } from '../types';

export const profilesQuery: StoredQuery<{ profiles: Profile[]; defaultId: string | null }> = {
  key: ['profiles'],
  load: async ({ database }) => ({
    profiles: await listProfiles(database),
    defaultId: await defaultProfileId.read(database),
  }),
};

/** Oldest first, and never empty. */
export function useProfiles(): Profile[] {
  return usePreloaded(profilesQuery).profiles;
}

export function useProfile(id: string | null): Profile | null {
  return useProfiles().find((profile) => profile.id === id) ?? null;
}

export function useDefaultProfile(): Profile | null {
  return useProfile(usePreloaded(profilesQuery).defaultId);
}

// Undefined until the switcher is first used.
const useChoice = create<{ chosenId?: string | null }>(() => ({}));

/** Null selects "All". The tabs share one selection. */
export function selectProfile(chosenId: string | null): void {
  useChoice.setState({ chosenId });
}

/** The switcher's profile, or null for "All". */
export function useSelectedProfile(): Profile | null {
  const { chosenId } = useChoice();
  const { defaultId } = usePreloaded(profilesQuery);
  return useProfile(chosenId === undefined ? defaultId : chosenId);
}

/** The one profile to use where "All" will not do, as for a new document. */
export function useCurrentProfile(): Profile {
  const selected = useSelectedProfile();
  const preferred = useDefaultProfile();
  const [oldest] = useProfiles();
  return selected ?? preferred ?? oldest;
}
