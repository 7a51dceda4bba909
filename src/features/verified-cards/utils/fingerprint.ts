import { formatFingerprint } from '@/features/chip/headless';

import type { VerifiedCard } from '../types';

const FINGERPRINT_DIGITS = 12;

/** The start of the payload's hash, short enough to compare by eye. */
export function fingerprintOf({ payloadHash }: VerifiedCard): string {
  return formatFingerprint(payloadHash.slice(0, FINGERPRINT_DIGITS));
}
