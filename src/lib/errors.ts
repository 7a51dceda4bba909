/** An error whose message is written for the person holding the phone. */
export class UserError extends Error {}

// SQLite, iOS and Android each have their own words for it.
const DISK_FULL = /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space/i;

export function describeError(error: unknown): string {
  if (error instanceof UserError) return error.message;
  if (DISK_FULL.test(String(error))) {
    return 'This phone is out of storage. Free some space and try again.';
  }
  return 'That didn’t work. Nothing was lost, so please try again.';
}
