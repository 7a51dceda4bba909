import { base32crockford } from '@scure/base';

import { UserError } from '@/lib/errors';

import { strings } from '../strings';

export const RECOVERY_KEY_BYTES = 20;

/** Eight groups of four, in an alphabet with no letters that look like digits. */
export function formatRecoveryKey(bytes: Uint8Array): string {
  return base32crockford.encode(bytes).replace(/.{4}(?=.)/g, '$&-');
}

/** Takes any case and spacing, and O, I or L for 0 or 1. */
export function parseRecoveryKey(text: string): Uint8Array {
  const characters = text.toUpperCase().replace(/[^0-9A-Z]/g, '');
  if (!/^[0-9A-TV-Z]{32}$/.test(characters)) throw new UserError(strings.badKey);
  return base32crockford.decode(characters);
}
