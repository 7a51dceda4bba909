import {
  bySoonestExpiry,
  documentStatus,
  type TravelDocument,
} from '@/features/documents/headless';
import type { IsoDate } from '@/lib/dates';

/**
 * By holder id, the newest passport in use from each of their countries. An expired one counts only
 * for someone who has no other.
 */
export function currentPassports(
  documents: TravelDocument[],
  today: IsoDate,
): Map<string, TravelDocument[]> {
  const latestFirst = documents
    .filter(({ type, lostOn, replacedById }) => type === 'passport' && !lostOn && !replacedById)
    .sort((a, b) => bySoonestExpiry(b, a));

  const byHolder = new Map<string, TravelDocument[]>();
  for (const passport of latestFirst) {
    const later = byHolder.get(passport.holderId) ?? [];
    const hasExpired = documentStatus(passport.expiryDate, today) === 'expired';
    if (later.some((other) => hasExpired || other.issuingCountry === passport.issuingCountry))
      continue;
    byHolder.set(passport.holderId, [...later, passport]);
  }
  return byHolder;
}
