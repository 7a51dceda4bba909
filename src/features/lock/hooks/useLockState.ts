import { useEffect, useState } from 'react';

import { useServices } from '@/lib/ServicesContext';

import { type LockState, OPEN, unlocked, withPresence } from '../utils/lockState';

/** Starts locked if the lock is on, and follows the app in and out of the background. */
export function useLockState(isLockOn: boolean): { state: LockState; unlock(): void } {
  const { clock, lifecycle } = useServices();
  const [state, setState] = useState(() =>
    isLockOn ? { ...OPEN, lockedAt: clock.elapsedMs() } : OPEN,
  );

  useEffect(
    () =>
      lifecycle.onChange((presence) => {
        // Read now: React may not run the update until the app is back.
        const now = clock.elapsedMs();
        setState((current) => (isLockOn ? withPresence(current, presence, now) : OPEN));
      }),
    [isLockOn, clock, lifecycle],
  );

  function unlock(): void {
    const now = clock.elapsedMs();
    setState((current) => unlocked(current, now));
  }

  return { state: isLockOn ? state : OPEN, unlock };
}
