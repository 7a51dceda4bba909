import { NeedsProError } from '@/features/subscription/headless';
import { describeError } from '@/lib/errors';

/** Why a write failed, for a screen to show in place. The Paywall speaks for itself. */
export function refusalOf(error: Error | null): string | undefined {
  return error === null || error instanceof NeedsProError ? undefined : describeError(error);
}

/** As a write's `onError`, it holds back the toast for a screen that shows `refusalOf`. */
export function showInPlace(): void {}
