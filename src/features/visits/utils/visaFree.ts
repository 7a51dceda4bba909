import { blankInput, type DocumentInput, type TravelDocument } from '@/features/documents/headless';
import { SCHENGEN_STATES } from '@/lib/countries';

export const VISA_FREE_CATEGORY = 'Visa-free';

export function isVisaFree({
  type,
  visaCategory,
}: Pick<TravelDocument, 'type' | 'visaCategory'>): boolean {
  return type === 'visa' && /^visa[ -]?free$/i.test(visaCategory ?? '');
}

/** An ordinary visa record with a passport's number and holder, and no expiry of its own. */
export function visaFreeInput(passport: TravelDocument, destination: string): DocumentInput {
  const { profileId, number, surname, givenNames, nationality, birthDate, sex } = passport;
  return {
    ...blankInput(profileId),
    ...{ number, surname, givenNames, nationality, birthDate, sex },
    type: 'visa',
    issuingCountry: destination,
    visaCategory: VISA_FREE_CATEGORY,
    entries: 'multiple',
    isSchengen: SCHENGEN_STATES.has(destination),
  };
}
