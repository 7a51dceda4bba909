import { isReadable } from '@/features/chip/utils/isReadable';
import type { TravelDocument } from '@/features/documents/pure';

import type { ChipBehaviour, SimulatedPassport } from './types';

/** The passport that a record describes, or null where the record says too little to make one. */
export function passportOf(
  document: TravelDocument | null,
  behaviour: ChipBehaviour,
): SimulatedPassport | null {
  return document && isReadable(document) ? { holder: document, behaviour } : null;
}
