import type { TravelDocument } from '@/features/documents';
import { useIsPro } from '@/features/subscription';
import type { IsoInstant } from '@/lib/dates';
import { useStored } from '@/lib/queries';

import type { ChipHolder } from '../files/readHolder';
import { findKeptRead } from '../services/keptReads';

interface Verification {
  verifiedAt: IsoInstant | null;
  /** What the chip says, once it has loaded. */
  holder: ChipHolder | null;
  /** In the kept read the chip did not prove itself, or was not asked to. It makes no card. */
  needsNewRead: boolean;
}

const NONE: Verification = { verifiedAt: null, holder: null, needsNewRead: false };

/** A passport's kept read. Without Pro it stays hidden, as if there were none. */
export function useVerification({ id, type, nfcVerifiedAt }: TravelDocument): Verification {
  const isPro = useIsPro();
  const { data: kept } = useStored({
    key: ['keptRead', id],
    load: (services) => findKeptRead(services, id),
  });

  if (!isPro || type !== 'passport') return NONE;
  if (kept?.originalChip === 'notChecked') return { ...NONE, needsNewRead: true };
  const needsNewRead = kept?.originalChip === 'notTried';
  return { verifiedAt: nfcVerifiedAt, holder: kept?.holder ?? null, needsNewRead };
}
