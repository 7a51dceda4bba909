import { documentStatus, type TravelDocument } from '@/features/documents/headless';
import type { IsoDate } from '@/lib/dates';

import type { Requirement } from '../types';

/** In the order to see to them: nobody should buy Pro for a passport that has expired. */
export const REQUIREMENTS: Requirement[] = ['unexpired', 'pro', 'verified'];

export function missingRequirements(
  { expiryDate, nfcVerified }: TravelDocument,
  isPro: boolean,
  today: IsoDate,
): Requirement[] {
  const isMet: Record<Requirement, boolean> = {
    unexpired: documentStatus(expiryDate, today) !== 'expired',
    pro: isPro,
    // A kept read stays hidden without Pro.
    verified: isPro && nfcVerified,
  };
  return REQUIREMENTS.filter((requirement) => !isMet[requirement]);
}
