import { maskedNumber, type TravelDocument } from '@/features/documents/headless';
import { formatDate } from '@/lib/dates';

import { strings } from '../strings';

/** "•••• 4817 · Expiry 17 Apr 2027" */
export function identify({ number, expiryDate }: TravelDocument): string {
  const expiry = expiryDate ? strings.expiry(formatDate(expiryDate)) : strings.noExpiry;
  return [maskedNumber(number), expiry].filter(Boolean).join(' · ');
}
