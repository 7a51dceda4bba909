import { createContext, useContext } from 'react';

import { useServices } from '@/lib/ServicesContext';

import { isLockedAt, OPEN } from '../utils/lockState';

export const LockStateContext = createContext(OPEN);

/** For a screen that must not run a camera, or open a picker, behind the lock screen. */
export function useIsLocked(): boolean {
  const { clock } = useServices();
  return isLockedAt(useContext(LockStateContext), clock.elapsedMs());
}
