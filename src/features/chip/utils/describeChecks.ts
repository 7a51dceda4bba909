import { countryName } from '@/lib/countries';

import { strings } from '../strings';
import type { ChipFacts } from '../types';

export interface CheckWords {
  title: string;
  note: string;
  /** False for a check that could not be made. A chip that fails one is never verified. */
  hasPassed: boolean;
}

/** All that the app may claim of a chip. */
export function describeChecks({
  holder,
  issuer,
  originalChip,
}: ChipFacts): Record<'intact' | 'issuer' | 'originalChip', CheckWords> {
  const isSigned = issuer === 'signed';
  const signedBy = strings.signedBy(countryName(holder.issuingCountry));
  return {
    intact: { ...strings.intact, hasPassed: true },
    issuer: {
      title: isSigned ? signedBy : strings.issuerNotChecked,
      note: strings.issuerNotes[issuer],
      hasPassed: isSigned,
    },
    originalChip: { ...strings.originalChip[originalChip], hasPassed: originalChip === 'passed' },
  };
}
