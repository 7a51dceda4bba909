import { toIsoDate } from '@/shared/dates';

import type { CallOut, Expiry } from '../types';
import { reminderTimes } from './reminderTimes';

function reasonFor(
  { expiryDate, offsetsDays, addedAt }: Expiry,
  seenAt: Date | undefined,
  now: Date,
): CallOut['reason'] | null {
  const firstUnseen = reminderTimes(expiryDate, offsetsDays, seenAt ?? addedAt).at(0);
  if (firstUnseen) return firstUnseen <= now ? 'fellDue' : null;

  const isMuted = offsetsDays.length === 0;
  const wasAddedExpired = expiryDate < toIsoDate(addedAt);
  return seenAt || isMuted || wasAddedExpired ? null : 'addedTooLate';
}

/** The documents whose notification may have been lost, or never had one. Soonest expiry first. */
export function findCallOuts(expiries: Expiry[], seenAt: Map<string, Date>, now: Date): CallOut[] {
  return expiries
    .flatMap((expiry) => {
      const reason = reasonFor(expiry, seenAt.get(expiry.documentId), now);
      return reason ? { ...expiry, reason } : [];
    })
    .sort((a, b) => a.expiryDate.localeCompare(b.expiryDate));
}
