import type { TravelDocument } from '@/features/documents/headless';
import { passportOf } from '@dev/chip/passportOf';
import { createSimulatedTransport } from '@dev/chip/simulatedTransport';
import type { ChipBehaviour } from '@dev/chip/types';

export function createChipFakes() {
  let passport = passportOf(null, {});
  const chipTransport = Object.assign(
    createSimulatedTransport(() => passport),
    {
      /** Holds this record's passport to the phone. Until then no chip is found. */
      present(document: TravelDocument, behaviour: ChipBehaviour = {}) {
        passport = passportOf(document, behaviour);
      },
    },
  );
  return { chipTransport };
}
