import { documentStatus, type TravelDocument } from '@/features/documents/headless';
import type { IsoDate } from '@/lib/dates';

import type { Requirement } from '../types';

/** In the order to see to them: nobody should buy Pro for a passport that has expired. */
export const REQUIREMENTS: Requirement[] = ['inUse', 'unexpired', 'pro', 'verified'];

export function missingRequirements(
  { expiryDate, lostOn, replacedById }: TravelDocument,
  { isPro, isVerified }: { isPro: boolean; isVerified: boolean },
  today: IsoDate,
): Requirement[] {
  const isMet: Record<Requirement, boolean> = {
    inUse: lostOn === null && replacedById === null,
    unexpired: documentStatus(expiryDate, today) !== 'expired',
    pro: isPro,
    verified: isVerified,
  };
  return REQUIREMENTS.filter((requirement) => !isMet[requirement]);
}
