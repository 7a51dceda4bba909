import type { DocumentFields } from '@/features/documents/headless';
import { daysBetween, type IsoDate, isIsoDate } from '@/lib/dates';

import type { PrintedZone } from './printedZone';

const LONGEST_VALIDITY_DAYS = 21 * 365;

/** The only printed date that could be the day of issue, or null if there are none or several. */
export function suggestIssueDate(
  printed: PrintedZone,
  { birthDate, expiryDate }: DocumentFields,
  today: IsoDate,
): IsoDate | null {
  const end = expiryDate ?? today;
  const possible = printed.dateMeanings
    .filter((meanings) => !meanings.some((date) => date === birthDate || date === expiryDate))
    .flat()
    .filter((date) => date <= today && date <= end && date > (birthDate ?? ''))
    .filter((date) => isIsoDate(date) && daysBetween(date, end) <= LONGEST_VALIDITY_DAYS);
  return new Set(possible).size === 1 ? possible[0] : null;
}
