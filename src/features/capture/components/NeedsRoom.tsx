import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useHasRoomForDocument } from '@/features/documents';
import type { PaywallReason } from '@/features/subscription';

const reason: PaywallReason = 'documents';

/** Links and shortcuts skip the Add button, which is where the cap is otherwise met. */
export function NeedsRoom({ children }: { children: ReactNode }): ReactNode {
  // A renewal can take the old document's place.
  const { renews } = useLocalSearchParams();
  const hasRoom = useHasRoomForDocument({ leaving: renews ? 1 : 0 });
  return hasRoom ? children : <Redirect href={{ pathname: '/paywall', params: { reason } }} />;
}
