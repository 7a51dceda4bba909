export const SHORTEST_PIN = 4;
export const LONGEST_PIN = 6;
export const TRIES_BEFORE_WAIT = 5;
export const WAIT_SECONDS = 30;

const LOCK_AFTER_MS = 60_000;

export function isValidPin(pin: string): boolean {
  return /^\d+$/.test(pin) && pin.length >= SHORTEST_PIN && pin.length <= LONGEST_PIN;
}

/** A clock that went backwards may hide any length of time, so that counts too. */
export function isAwayTooLong(leftAt: Date | null, now: Date): boolean {
  if (!leftAt) return false;
  const away = now.getTime() - leftAt.getTime();
  return away >= LOCK_AFTER_MS || away < 0;
}
