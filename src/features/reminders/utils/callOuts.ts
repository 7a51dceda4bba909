import { daysBetween, type IsoDate, toIsoDate } from '@/lib/dates';

import type { CallOut, Expiry } from '../types';
import { reminderTimes } from './reminderTimes';

function hasReachedAReminderDay({ expiryDate, offsetsDays }: Expiry, today: IsoDate): boolean {
  const daysLeft = daysBetween(today, expiryDate);
  return offsetsDays.some((days) => daysLeft <= days);
}

function reasonFor(
  { expiryDate, offsetsDays, addedAt }: Expiry,
  seenAt: Date | undefined,
  now: Date,
): CallOut['reason'] | null {
  const firstUnseen = reminderTimes(expiryDate, offsetsDays, seenAt ?? addedAt).at(0);
  if (firstUnseen) return firstUnseen <= now ? 'fellDue' : null;

  const wasAddedExpired = expiryDate < toIsoDate(addedAt);
  return seenAt || wasAddedExpired ? null : 'addedTooLate';
}

/** The documents whose notification may have been lost, or never had one. Soonest expiry first. */
export function findCallOuts(expiries: Expiry[], seenAt: Map<string, Date>, now: Date): CallOut[] {
  const today = toIsoDate(now);
  return expiries
    .filter((expiry) => hasReachedAReminderDay(expiry, today))
    .flatMap((expiry) => {
      const reason = reasonFor(expiry, seenAt.get(expiry.documentId), now);
      return reason ? { ...expiry, reason } : [];
    })
    .sort((a, b) => daysBetween(b.expiryDate, a.expiryDate));
}
