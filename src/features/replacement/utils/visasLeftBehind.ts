import { documentStatus, isActive, type TravelDocument } from '@/features/documents/headless';
import type { IsoDate } from '@/lib/dates';

import type { Replacement } from '../types';
import { isSamePerson } from './samePerson';

function couldBeInOlder(visa: TravelDocument, { older, newer }: Replacement): boolean {
  if (visa.issueDate && newer.issueDate && visa.issueDate > newer.issueDate) return false;
  // A dual national's visa is in the passport whose nationality it names.
  if (visa.nationality && older.nationality && visa.nationality !== older.nationality) return false;
  return isSamePerson(visa, older);
}

/** The holder's valid visas that may be stuck in a replaced passport. */
export function visasLeftBehind(
  replacement: Replacement,
  wallet: TravelDocument[],
  today: IsoDate,
): TravelDocument[] {
  if (replacement.older.type !== 'passport') return [];

  return wallet
    .filter(({ type, replacedById }) => type === 'visa' && !replacedById)
    .filter((visa) => isActive(documentStatus(visa.expiryDate, today)))
    .filter((visa) => couldBeInOlder(visa, replacement));
}
