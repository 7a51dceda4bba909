import { type ReactNode, useState } from 'react';

import { useIsLocked } from '../hooks/useIsLocked';

/** Mounts its children once the wallet is open, and keeps them mounted when it locks again. */
export function AfterUnlock({ children }: { children: ReactNode }): ReactNode {
  const isLocked = useIsLocked();
  const [hasOpened, setHasOpened] = useState(!isLocked);
  if (!isLocked && !hasOpened) setHasOpened(true);
  return hasOpened ? children : null;
}
