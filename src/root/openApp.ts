import type { QueryClient } from '@tanstack/react-query';

import { recoveryKeyStep } from '@/features/backup';
import { documentsQuery } from '@/features/documents';
import { holdersQuery } from '@/features/holders';
import { appLockQuery } from '@/features/lock';
import { ensureFirstProfile, profilesQuery } from '@/features/profiles';
import { calendarStep, remindersStep } from '@/features/reminders';
import { shareLinksStep } from '@/features/sharing';
import { isProQuery, refreshEntitlement } from '@/features/subscription';
import { voiceAndWatchStep } from '@/features/voice-and-watch';
import type { CatchUp } from '@/lib/catchUpStep';
import { sweepExportsStep } from '@/lib/files/sweepExports';
import { sweepFiles } from '@/lib/files/sweepFiles';
import { preload, refreshOutdated } from '@/lib/queries';
import type { Services } from '@/lib/services';
import { todayQuery } from '@/shared/hooks';

import { createCatchUp } from './catchUp';
import { createQueryClient } from './queryClient';

export interface OpenApp {
  services: Services;
  queryClient: QueryClient;
  /** Takes in what may have changed outside the app: the date, the zone, permissions, the tier. */
  wake: CatchUp;
}

const STEPS = [
  remindersStep,
  calendarStep,
  shareLinksStep,
  { run: sweepFiles },
  sweepExportsStep,
  recoveryKeyStep,
  voiceAndWatchStep,
];
const PRELOADED = [
  appLockQuery,
  todayQuery,
  isProQuery,
  profilesQuery,
  holdersQuery,
  documentsQuery,
];

export async function openApp(services: Services): Promise<OpenApp> {
  const queryClient = createQueryClient((trigger) => catchUp(trigger));
  const catchUp = createCatchUp(STEPS, services, () => refreshOutdated(queryClient));

  async function checkTier(): Promise<void> {
    if (!(await refreshEntitlement(services))) return catchUp('write');
    await Promise.all([queryClient.invalidateQueries(), catchUp('change')]);
  }

  await ensureFirstProfile(services);
  await Promise.all(PRELOADED.map((query) => preload(queryClient, services, query)));

  return {
    services,
    queryClient,
    async wake(trigger) {
      if (trigger === 'foreground') await queryClient.invalidateQueries();
      await Promise.allSettled([catchUp(trigger), checkTier()]);
    },
  };
}
