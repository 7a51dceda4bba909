import { chipAccessOf } from '@/features/chip/utils/chipAccess';
import type { TravelDocument } from '@/features/documents/headless';

import type { ChipBehaviour, SimulatedPassport } from './types';

/** The passport that a record describes, or null where the record says too little to make one. */
export function passportOf(
  document: TravelDocument | null,
  behaviour: ChipBehaviour,
): SimulatedPassport | null {
  if (!document) return null;
  const access = chipAccessOf(document);
  return access && { holder: { ...document, ...access }, behaviour };
}
