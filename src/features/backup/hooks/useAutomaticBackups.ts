import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Watch } from '@/lib/database';
import { refreshOutdated } from '@/lib/queries';
import { useServices } from '@/lib/ServicesContext';

import { backupStatusQuery, useBackupStatus } from './useBackupStatus';
import { backUpToFolder } from '../services/automaticBackups';

const CHECK_EVERY_MS = 30_000;

/**
 * Keeps the backup folder up to date: soon after a change, and on leaving the app. It is no
 * catch-up step, because a backup copies every photo, which is too much work for each write.
 */
export function useAutomaticBackups(): void {
  const services = useServices();
  const client = useQueryClient();
  const automatic = useBackupStatus()?.automatic;
  const isOn = automatic === 'on' || automatic === 'failing';

  useEffect(() => {
    if (!isOn) return undefined;
    let lastRun: Watch | null = null;

    async function run(): Promise<void> {
      lastRun = services.database.watch();
      await backUpToFolder({ ...services, database: lastRun.database });
      await client.invalidateQueries({ queryKey: backupStatusQuery.key });
      await refreshOutdated(client);
    }

    const checks = setInterval(() => {
      if (!lastRun || lastRun.isOutdated()) run();
    }, CHECK_EVERY_MS);
    const stopListening = services.lifecycle.onChange((presence) => {
      if (presence === 'background') run();
    });
    return () => {
      clearInterval(checks);
      stopListening();
    };
  }, [isOn, services, client]);
}
