import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useIsLocked } from '@/features/lock';
import { useStored, useWrite } from '@/lib/queries';

import { callOutsQuery } from './queries';
import { markSeen } from '../services/callOutStorage';
import type { CallOut } from '../types';

/** Every profile's, soonest date first. */
export function useCallOuts(): CallOut[] {
  return useStored(callOutsQuery).data ?? [];
}

/**
 * Opening a document answers its reminder or its lapse. It does not end the call-out of a date that
 * was entered too late, since every document is opened as it is saved.
 */
export function useSeenOnOpen(documentId: string): void {
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const { mutate: mark } = useWrite(markSeen);
  const callOut = useCallOuts().find(
    ({ kind, subjectId, reason }) =>
      kind === 'expiry' && subjectId === documentId && reason !== 'tooLate',
  );

  useEffect(() => {
    if (isFocused && !isLocked && callOut) mark([callOut]);
  }, [isFocused, isLocked, callOut, mark]);
}
