import type { Part } from './types';

export function isSure({ verdict }: Part): boolean {
  return verdict === 'sure';
}

/** A failed part stays failed. */
export function unsureIf(isInDoubt: boolean, part: Part): Part {
  return isInDoubt && isSure(part) ? { text: part.text, verdict: 'unsure' } : part;
}
