import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useHasRoomForDocument } from '@/features/documents';
import type { PaywallReason } from '@/features/subscription';

const reason: PaywallReason = 'documents';

/** Links and shortcuts skip the Add button, which is where the cap is otherwise met. */
export function NeedsRoom({ children }: { children: ReactNode }): ReactNode {
  const hasRoom = useHasRoomForDocument();
  return hasRoom ? children : <Redirect href={{ pathname: '/paywall', params: { reason } }} />;
}
