import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { type Draft, startReview } from '@/features/documents';

/**
 * Has Review take this screen's place once there is a draft. Reading takes a moment, in which the
 * user may have left or a link may have opened another screen: Review must not replace that one.
 */
export function useOpenReview(draft: Draft | null): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (draft && isFocused) startReview(draft, 'replace');
  }, [draft, isFocused]);
}
