import { SCHENGEN_STATES } from '@/lib/countries';

import type { DocumentFields } from '../types';

type VisaFacts = Pick<DocumentFields, 'type' | 'issuingCountry' | 'visaCategory'>;

// As people write it: "D", "Type D", Portugal's "D7", "National", "Long stay".
const LONG_STAY_CATEGORY = /^(type |category |visa )?d\d*\b|\bnational\b|\blong[ -]?stay/i;

export function isLongStayVisa({ type, visaCategory }: VisaFacts): boolean {
  return type === 'visa' && LONG_STAY_CATEGORY.test(visaCategory?.trim() ?? '');
}

export function looksLikeSchengenVisa(visa: VisaFacts): boolean {
  return visa.type === 'visa' && SCHENGEN_STATES.has(visa.issuingCountry) && !isLongStayVisa(visa);
}
