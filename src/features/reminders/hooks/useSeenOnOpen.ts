import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useIsLocked } from '@/features/lock';
import { useStored, useWrite } from '@/lib/queries';

import { callOutsQuery } from './queries';
import { markSeen } from '../services/callOutStorage';

/**
 * Opening a document answers a reminder that fell due. It does not end the call-out of one added
 * too late, since every document is opened as it is saved.
 */
export function useSeenOnOpen(documentId: string): void {
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const { data: callOuts } = useStored(callOutsQuery);
  const { mutate: mark } = useWrite(markSeen);
  const reason = callOuts?.find((callOut) => callOut.documentId === documentId)?.reason;

  useEffect(() => {
    if (isFocused && !isLocked && reason === 'fellDue') mark([documentId]);
  }, [isFocused, isLocked, reason, mark, documentId]);
}
