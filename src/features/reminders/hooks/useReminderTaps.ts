import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/lib/ServicesContext';

import { REMINDERS_KEY } from './queries';

/** Opens what a tapped notification is about. A tap waits until this is mounted, past the lock. */
export function useReminderTaps(): void {
  const { notifications } = useServices();
  const client = useQueryClient();

  useEffect(
    () =>
      notifications.onTap((link) => {
        // If the app was open all along, its screens still take this reminder for the next one.
        client.invalidateQueries({ queryKey: [REMINDERS_KEY] });
        router.push(link);
      }),
    [notifications, client],
  );
}
