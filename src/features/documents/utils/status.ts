import { daysBetween, type IsoDate } from '@/shared/dates';

import type { DocumentStatus } from '../types';

export const EXPIRING_WITHIN_DAYS = 180;

export function documentStatus(expiryDate: IsoDate | null, today: IsoDate): DocumentStatus {
  if (expiryDate === null) return 'no_expiry';
  if (expiryDate < today) return 'expired';
  return daysBetween(today, expiryDate) <= EXPIRING_WITHIN_DAYS ? 'expiring' : 'valid';
}

export function isActive(status: DocumentStatus): boolean {
  return status === 'valid' || status === 'expiring';
}
