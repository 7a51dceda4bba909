import { type StoredQuery, usePreloaded, useStored } from '@/lib/queries';
import type { BiometricKind } from '@/lib/services/biometrics';

import { type AppLock, readAppLock } from '../services/lockStorage';

export const appLockQuery: StoredQuery<AppLock | null> = {
  key: ['appLock'],
  load: ({ secrets }) => readAppLock(secrets),
};

const biometricKindQuery: StoredQuery<BiometricKind | null> = {
  key: ['biometricKind'],
  load: ({ biometrics }) => biometrics.kind(),
};

/** Null while the lock is off. */
export function useAppLock(): AppLock | null {
  return usePreloaded(appLockQuery);
}

/** Null while the phone has no biometrics to offer. */
export function useBiometricKind(): BiometricKind | null {
  return useStored(biometricKindQuery).data ?? null;
}
