import { type Href, router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/lib/ServicesContext';

/** By the ids in app.config.ts. Android's shortcuts are links, and need no listener. */
const ROUTES = new Map<string, Href>([
  ['scan', '/scan'],
  ['next', '/expiry?q=next&show=document'],
]);

/** Follows the app icon's quick actions. One waits until this is mounted, past the lock. */
export function useQuickActions(): void {
  const { voiceAndWatch } = useServices();

  useEffect(
    () =>
      voiceAndWatch.onQuickAction((id) => {
        const route = ROUTES.get(id);
        if (route) router.navigate(route);
      }),
    [voiceAndWatch],
  );
}
