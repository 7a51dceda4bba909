import type { TravelDocument } from '@/features/documents/pure';

import type { ReadablePassport } from '../types';

/** A passport's record always has a number, and may lack either date. */
export function isReadable(document: TravelDocument): document is ReadablePassport {
  return document.birthDate !== null && document.expiryDate !== null;
}
