import { searchDocuments } from '@/features/search/headless';
import { findCountryCode } from '@/lib/countries';
import type { IsoDate } from '@/lib/dates';

import type { HeldDocument, Question } from '../types';

/** The documents that fit every part of a question, in the order given. */
export function matchDocuments(
  candidates: HeldDocument[],
  { country, type, person, q }: Question,
  today: IsoDate,
): HeldDocument[] {
  const asked = { today, isQuestion: true };
  const code = findCountryCode(country);
  const parts = [
    code
      ? candidates.filter(({ document }) => document.issuingCountry === code)
      : searchDocuments(candidates, country, { ...asked, fields: ['issuer'] }),
    searchDocuments(candidates, type, { ...asked, fields: ['type', 'label'] }),
    searchDocuments(candidates, person, { ...asked, fields: ['names', 'profile', 'relation'] }),
    searchDocuments(candidates, q, asked),
  ].map((matches) => new Set(matches));
  return candidates.filter((held) => parts.every((matches) => matches.has(held)));
}

/** If the question says "next", only the first of its matches that has yet to expire. */
export function narrowToNext(
  matches: HeldDocument[],
  question: Question,
  today: IsoDate,
): HeldDocument[] {
  if (!/\b(next(?! year)|first|soonest)\b/i.test(question.q)) return matches;
  return matches
    .filter(({ document }) => document.expiryDate !== null && document.expiryDate >= today)
    .slice(0, 1);
}
