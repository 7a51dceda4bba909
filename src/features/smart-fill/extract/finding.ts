import type { Finding } from './types';

/** Nothing for an empty value, so that the next source gets its turn. */
export function found(
  value: string | null | undefined,
  { unsure }: { unsure: boolean } = { unsure: false },
): Finding | undefined {
  if (!value) return undefined;
  return unsure ? { value, mark: 'unsure' } : { value };
}

export function guessed(value: string | null | undefined): Finding | undefined {
  return found(value, { unsure: true });
}
