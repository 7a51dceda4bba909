import type { ReactNode } from 'react';

import { Banner } from '@/shared/components';
import { icons } from '@/shared/icons';

import { strings } from '../strings';

/** For the Wallet, since the link's document may be gone. */
export function PendingRevokesBanner({ count }: { count: number }): ReactNode {
  return (
    <Banner
      tone="expiring"
      icon={icons.clock}
      title={strings.states.revokePending.title}
      message={strings.pendingRevokes(count)}
    />
  );
}
