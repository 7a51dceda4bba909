export const SHORTEST_PIN = 4;
export const LONGEST_PIN = 6;
export const TRIES_BEFORE_WAIT = 5;
export const WAIT_SECONDS = 30;

const LOCK_AFTER_MS = 60_000;

export function isValidPin(pin: string): boolean {
  return /^\d+$/.test(pin) && pin.length >= SHORTEST_PIN && pin.length <= LONGEST_PIN;
}

export function isAwayTooLong(leftAt: number | null, now: number): boolean {
  return leftAt !== null && now - leftAt >= LOCK_AFTER_MS;
}
