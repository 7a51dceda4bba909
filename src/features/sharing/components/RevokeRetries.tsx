import { useEffect } from 'react';

import { type StoredQuery, useStored, useWrite } from '@/lib/queries';

import { listPendingRevokes, listUnanswered } from '../services/linkStorage';
import { retryRevokes } from '../services/revokeLinks';

const FIRST_WAIT_MS = 5000;
const LONGEST_WAIT_MS = 60_000;

const revokesToRetryQuery: StoredQuery<number> = {
  key: ['revokesToRetry'],
  load: async ({ database }) =>
    (await listPendingRevokes(database)).length + (await listUnanswered(database)).length,
};

/** Shows nothing. While a revoke is pending it tries again, waiting twice as long each time. */
export function RevokeRetries(): null {
  const count = useStored(revokesToRetryQuery).data ?? 0;
  const { mutate: retry } = useWrite(retryRevokes);

  useEffect(() => {
    if (count === 0) return undefined;

    let timer: ReturnType<typeof setTimeout>;
    function retryAfter(wait: number): void {
      timer = setTimeout(() => {
        retry();
        retryAfter(Math.min(wait * 2, LONGEST_WAIT_MS));
      }, wait);
    }
    retryAfter(FIRST_WAIT_MS);
    return () => clearTimeout(timer);
  }, [count, retry]);

  return null;
}
