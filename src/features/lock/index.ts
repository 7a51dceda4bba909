import type { ReactNode } from 'react';

import type { StoredQuery } from '@/lib/queries';

export function AppLockRow(): ReactNode {
  return null;
}

export function LockGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export const appLockQuery: StoredQuery<null> = { key: ['appLock'], load: async () => null };
