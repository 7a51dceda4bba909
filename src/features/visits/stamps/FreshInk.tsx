import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { create } from 'zustand';

import { SealLanding } from '@/shared/components';

export const EES_STAMP_ID = 'ees';

const useFreshStamps = create<{ ids: string[] }>(() => ({ ids: [] }));

export function markFreshStamps(ids: string[]): void {
  useFreshStamps.setState({ ids });
}

/** Lands the stamp that was just made, once, when its page is in front. */
export function FreshInk({ id, children }: { id: string; children: ReactNode }): ReactNode {
  const isFresh = useFreshStamps(({ ids }) => ids.includes(id));
  const isLanding = useIsFocused() && isFresh;

  useEffect(() => {
    if (!isLanding) return;
    return () =>
      useFreshStamps.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, isLanding]);

  return isLanding ? <SealLanding>{children}</SealLanding> : children;
}
