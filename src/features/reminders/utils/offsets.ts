import type { Timing } from '../types';

export const STANDARD_OFFSETS_DAYS = [180, 90, 30, 7];
export const LEAVE_BY_OFFSETS_DAYS = [14, 7, 1];

/** A document's offsets, or with null the global ones. The largest comes first. */
export function offsetsFor({ global, overrides }: Timing, documentId: string | null): number[] {
  const override = documentId === null ? undefined : overrides[documentId];
  return override ?? global ?? STANDARD_OFFSETS_DAYS;
}
