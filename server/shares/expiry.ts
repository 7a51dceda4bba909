import { addHours, addMinutes, min } from 'date-fns';

import { LONGEST_SHARE_HOURS } from '@/features/sharing/contract';

import { Refusal } from '../refusal';

// A phone whose clock runs ahead asks for a little more than the longest duration.
const CLOCK_LEEWAY_MINUTES = 15;

/** When a link ends, by the server's clock. */
export function grantExpiry(requested: Date, now: Date): Date {
  const latest = addHours(now, LONGEST_SHARE_HOURS);
  if (requested <= now) {
    throw new Refusal(400, 'expiresAt: has already passed. Check the device’s date and time.');
  }
  if (requested > addMinutes(latest, CLOCK_LEEWAY_MINUTES)) {
    throw new Refusal(400, 'expiresAt: is over 7 days away. Check the device’s date and time.');
  }
  return min([requested, latest]);
}
