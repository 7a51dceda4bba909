import { SCHENGEN_STATES } from '@/lib/countries';

import type { DocumentFields, VisaKind } from '../types';

type VisaFacts = Pick<DocumentFields, 'type' | 'issuingCountry' | 'visaKind'>;

// As people write it: "D", "Type D", Portugal's "D7", "National", "Long stay".
const LONG_STAY_CATEGORY = /^(type |category |visa )?d\d*\b|\bnational\b|\blong[ -]?stay/i;

/** Only a first suggestion: what counts is the kind that is stored. */
export function suggestVisaKind(category: string | null): VisaKind {
  return LONG_STAY_CATEGORY.test(category?.trim() ?? '') ? 'long' : 'short';
}

export function isLongStayVisa({ type, visaKind }: VisaFacts): boolean {
  return type === 'visa' && visaKind === 'long';
}

export function looksLikeSchengenVisa(visa: VisaFacts): boolean {
  return visa.type === 'visa' && SCHENGEN_STATES.has(visa.issuingCountry) && !isLongStayVisa(visa);
}
