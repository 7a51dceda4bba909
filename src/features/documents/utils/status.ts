import { daysBetween, type IsoDate } from '@/lib/dates';

import type { DocumentStatus, TravelDocument } from '../types';

export const EXPIRING_WITHIN_DAYS = 180;

export function documentStatus(expiryDate: IsoDate | null, today: IsoDate): DocumentStatus {
  if (expiryDate === null) return 'no_expiry';
  if (expiryDate < today) return 'expired';
  return daysBetween(today, expiryDate) <= EXPIRING_WITHIN_DAYS ? 'expiring' : 'valid';
}

export function isActive(status: DocumentStatus): boolean {
  return status === 'valid' || status === 'expiring';
}

const NEVER = '9999-12-31';

type Expiring = Pick<TravelDocument, 'expiryDate'>;

export function bySoonestExpiry(a: Expiring, b: Expiring): number {
  const [first, second] = [a.expiryDate ?? NEVER, b.expiryDate ?? NEVER];
  return Number(first > second) - Number(first < second);
}
