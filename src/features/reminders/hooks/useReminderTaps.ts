import { useQueryClient } from '@tanstack/react-query';
import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

import { useIsLocked } from '@/features/lock';
import { useWrite } from '@/lib/queries';
import { useServices } from '@/lib/ServicesContext';

import { REMINDERS_KEY } from './queries';
import { markPlanSeen } from '../services/callOutStorage';

/** Opens what a tapped notification is about. A tap waits until the app is unlocked. */
export function useReminderTaps(): void {
  const { notifications } = useServices();
  const isLocked = useIsLocked();
  const client = useQueryClient();
  const { mutate: markSeen } = useWrite(markPlanSeen);

  useEffect(() => {
    if (isLocked) return;
    return notifications.onTap((link) => {
      // If the app was open all along, its screens still take this reminder for the next one.
      client.invalidateQueries({ queryKey: [REMINDERS_KEY] });
      markSeen(link);
      router.push(link as Href);
    });
  }, [notifications, isLocked, client, markSeen]);
}
