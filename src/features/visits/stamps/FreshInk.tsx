import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { create } from 'zustand';

import { SealLanding } from '@/shared/components';

export const EES_STAMP_ID = 'ees';

const useFreshStamp = create<{ id: string | null }>(() => ({ id: null }));

export function markFreshStamp(id: string): void {
  useFreshStamp.setState({ id });
}

/** Lands the stamp that was just made, once, when its page is in front. */
export function FreshInk({ id, children }: { id: string; children: ReactNode }): ReactNode {
  const isFresh = useFreshStamp((fresh) => fresh.id === id);
  const isLanding = useIsFocused() && isFresh;

  useEffect(() => {
    if (!isLanding) return;
    return () => useFreshStamp.setState((fresh) => (fresh.id === id ? { id: null } : fresh));
  }, [id, isLanding]);

  return isLanding ? <SealLanding>{children}</SealLanding> : children;
}
