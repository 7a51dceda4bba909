import type { TravelDocument } from '@/features/documents/headless';
import { addDays, addYears, type IsoDate } from '@/lib/dates';

import { SCHENGEN } from './places';
import { type IdentityFacts, isCitizen, nationalitiesOf } from './rights';

const OLDEST_PASSPORT_YEARS = 10;

type PassportFacts = IdentityFacts & Pick<TravelDocument, 'issueDate' | 'expiryDate'>;

/** On the day of entry, a visitor's passport must be under ten years old. */
export function lastSchengenEntryDate(issueDate: IsoDate): IsoDate {
  return addDays(addYears(issueDate, OLDEST_PASSPORT_YEARS), -1);
}

/** That day, for a passport that runs for more than ten years and whose holder is a visitor. */
export function schengenAcceptsUntil(
  passport: PassportFacts,
  holdersDocuments: IdentityFacts[],
): IsoDate | null {
  const { type, issueDate, expiryDate } = passport;
  if (type !== 'passport' || !issueDate || !expiryDate) return null;
  if (expiryDate <= addYears(issueDate, OLDEST_PASSPORT_YEARS)) return null;

  const nationalities = nationalitiesOf([passport, ...holdersDocuments]);
  return isCitizen({ nationalities }, SCHENGEN) ? null : lastSchengenEntryDate(issueDate);
}
