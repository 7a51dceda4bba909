import { deviceTimeZone, firstReminderDay } from '@/lib/dates';
import type { Clock } from '@/lib/services/system';

import type { OpenApp } from './openApp';

const CLOCK_CHECK_MS = 15_000;

/** Changes at midnight, at the reminder hour and in a new zone. */
function partOfDay(clock: Clock): string {
  return [clock.today(), firstReminderDay(clock.now()), deviceTimeZone()].join();
}

/** Wakes the app now, and on each return, reconnection and part of day. Gives a function that stops. */
export function wakeOnOutsideChanges({ services, wake }: OpenApp): () => void {
  const { clock, lifecycle, network } = services;
  wake('launch');

  const stopLifecycle = lifecycle.onChange((presence) => {
    if (presence === 'active') wake('foreground');
  });
  const stopNetwork = network.onReconnect(() => wake('reconnect'));

  // Asked for rather than timed, since the clock or the zone can change at any moment.
  let lastPart = partOfDay(clock);
  const clockCheck = setInterval(() => {
    const part = partOfDay(clock);
    if (part !== lastPart) wake('foreground');
    lastPart = part;
  }, CLOCK_CHECK_MS);

  return () => {
    stopLifecycle();
    stopNetwork();
    clearInterval(clockCheck);
  };
}
