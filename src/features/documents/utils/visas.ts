import { SCHENGEN_STATES } from '@/lib/countries';
import type { IsoDate } from '@/lib/dates';

import type { DocumentFields, TravelDocument, VisaKind } from '../types';

type VisaFacts = Pick<DocumentFields, 'type' | 'issuingCountry' | 'visaKind'>;

// As people write it: "D", "Type D", Portugal's "D7", "National", "Long stay".
const LONG_STAY_CATEGORY = /^(type |category |visa )?d\d*\b|\bnational\b|\blong[ -]?stay/i;
const ELECTRONIC_CATEGORY = /\b(esta|(nz)?eta|etias|e-?visa|e-?visitor|electronic)\b/i;

// A category only suggests these two while it is typed. What counts is what is stored.
export function suggestVisaKind(category: string | null): VisaKind {
  return LONG_STAY_CATEGORY.test(category?.trim() ?? '') ? 'long' : 'short';
}

export function suggestIsElectronic(category: string | null): boolean {
  return ELECTRONIC_CATEGORY.test(category ?? '');
}

/** The passport that a visa was issued on, where only one of the holder's can be it. */
export function suggestPassport(
  passports: TravelDocument[],
  issuedOn: IsoDate | null,
): TravelDocument | undefined {
  const validThen = passports.filter(
    ({ issueDate, expiryDate }) =>
      !issuedOn || ((issueDate ?? issuedOn) <= issuedOn && issuedOn <= (expiryDate ?? issuedOn)),
  );
  const inUse = validThen.filter(({ replacedById, lostOn }) => !replacedById && !lostOn);
  return [validThen, inUse].find((candidates) => candidates.length === 1)?.[0];
}

export function isLongStayVisa({ type, visaKind }: VisaFacts): boolean {
  return type === 'visa' && visaKind === 'long';
}

export function looksLikeSchengenVisa(visa: VisaFacts): boolean {
  return visa.type === 'visa' && SCHENGEN_STATES.has(visa.issuingCountry) && !isLongStayVisa(visa);
}
