import { findCountryCode } from '@/lib/countries';
import type { IsoDate } from '@/lib/dates';

import type { HeldDocument, Question } from '../types';
import { countryWords, personWords, typeWords, wordsOf } from './vocabulary';

/** What a spoken question holds besides the words that name a document. */
const FILLER_WORDS = new Set(
  wordsOf(`when what does do is the a of for from to my our next document documents
    expire expires expiry expiration date dates`),
);

function namingWords(text: string): string[] {
  return wordsOf(text).filter((word) => !FILLER_WORDS.has(word));
}

function allWords(held: HeldDocument): string[] {
  return [...personWords(held), ...typeWords(held), ...countryWords(held)];
}

function withWords(
  candidates: HeldDocument[],
  words: string[],
  vocabularyOf: (held: HeldDocument) => string[],
): HeldDocument[] {
  if (words.length === 0) return candidates;
  return candidates.filter((held) => {
    const vocabulary = vocabularyOf(held);
    return words.every((word) => vocabulary.includes(word));
  });
}

function issuedBy(candidates: HeldDocument[], country: string): HeldDocument[] {
  const code = findCountryCode(country);
  if (code === null) return withWords(candidates, wordsOf(country), countryWords);
  return candidates.filter(({ document }) => document.issuingCountry === code);
}

/** The documents that fit every part of a question, in the order given. */
export function matchDocuments(candidates: HeldDocument[], question: Question): HeldDocument[] {
  let matches = issuedBy(candidates, question.country);
  matches = withWords(matches, namingWords(question.type), typeWords);
  matches = withWords(matches, wordsOf(question.person), personWords);
  matches = withWords(matches, namingWords(question.q), allWords);
  if (!wordsOf(question.q).includes('my')) return matches;

  // "My passport" is the owner's, but "my daughter's passport" is not.
  const own = matches.filter(({ profile }) => profile.relation === 'self');
  return own.length > 0 ? own : matches;
}

/** If the question says "next", only the first of its matches that has yet to expire. */
export function narrowToNext(
  matches: HeldDocument[],
  question: Question,
  today: IsoDate,
): HeldDocument[] {
  if (!wordsOf(question.q).includes('next')) return matches;
  return matches
    .filter(({ document }) => document.expiryDate !== null && document.expiryDate >= today)
    .slice(0, 1);
}
