import type { AppPresence } from '@/lib/services/system';

import { isAwayTooLong } from './rules';

/** Its times are `clock.elapsedMs()`, which setting the phone's clock does not move. */
export interface LockState {
  presence: AppPresence;
  /** When the app went to the background. Null once it is in use again. */
  leftAt: number | null;
  /** When the lock last closed. Null while the wallet is open. */
  lockedAt: number | null;
}

export const OPEN: LockState = { presence: 'active', leftAt: null, lockedAt: null };

export function withPresence(state: LockState, presence: AppPresence, now: number): LockState {
  // The system's biometric, NFC and permission sheets make the app inactive. That is not time away.
  if (presence === 'inactive') return { ...state, presence };
  if (presence === 'background') return { ...state, presence, leftAt: state.leftAt ?? now };

  const lockedAt = isAwayTooLong(state.leftAt, now) ? now : state.lockedAt;
  return { presence, leftAt: null, lockedAt };
}

/** An unlock can land while the app is in the background. The time away then counts from it. */
export function unlocked(state: LockState, now: number): LockState {
  return { ...state, leftAt: state.leftAt === null ? null : now, lockedAt: null };
}

/** A link reaches the app before the news that it is active again, so this does not wait for that. */
export function isLockedAt(state: LockState, now: number): boolean {
  return state.lockedAt !== null || isAwayTooLong(state.leftAt, now);
}
