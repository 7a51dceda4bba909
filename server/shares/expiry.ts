import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { LONGEST_SHARE_HOURS } from '@/features/sharing/contract';

import { Refusal } from '../refusal';

const LONGEST_LIFE_MS = LONGEST_SHARE_HOURS * millisecondsInHour;
// Without `sentAt`, a device whose clock runs ahead seems to ask for a little more than that.
const CLOCK_LEEWAY_MS = 15 * millisecondsInMinute;

/** When a link ends, by the server's clock. */
export function grantExpiry(
  { expiresAt, sentAt }: { expiresAt: string; sentAt?: string },
  now: Date,
): Date {
  const life = Date.parse(expiresAt) - (sentAt ? Date.parse(sentAt) : now.getTime());
  if (life <= 0) {
    throw new Refusal(400, 'expiresAt: has already passed. Check the device’s date and time.');
  }
  if (life > LONGEST_LIFE_MS + CLOCK_LEEWAY_MS) {
    throw new Refusal(400, 'expiresAt: is over 7 days away. Check the device’s date and time.');
  }
  return new Date(now.getTime() + Math.min(life, LONGEST_LIFE_MS));
}
