import { sum } from './ranking';

const WORD = 1.6;
const LETTER = 0.9;

/**
 * What is rare in the names of most languages, and what each instance costs. Fillers are misread as
 * consonants and I as T or L, so a misread name is mostly harder to say than the true one.
 */
const ODDITIES = {
  twoConsonants: { pattern: /([^AEIOUY])(?!\1)(?=[^AEIOUY])/g, cost: 1 },
  clashingConsonants: {
    pattern: /(?!CK|[KT]S|S[CKPT]|M[BP])([^AEIOUYLNRZ])(?!\1)(?=[^AEIOUYHLRZ])/g,
    cost: 1,
  },
  awkwardStart: {
    pattern: /^(?:[CKX][^AEIOUYHLRWZ]|[LR][^AEIOUYH]|S[^AEIOUYCHKLMNPTVWZ])/g,
    cost: 3,
  },
  awkwardEnd: { pattern: /[^AEIOUYNR][CX]$|[^AEIOUYCLNRS]K$/g, cost: 3 },
  fillerBetweenConsonants: { pattern: /[^AEIOUYC][KX][^AEIOUYHLRS]/g, cost: 2 },
  endsLikeAFiller: { pattern: /[CKS]$/g, cost: 0.8 },
  twoVowels: { pattern: /[AEIOU](?=[AEIOU])/g, cost: 0.4 },
  clashingVowels: { pattern: /II|[AEIOU]{3}/g, cost: 1 },
  noVowel: { pattern: /^[^AEIOUY]+$/g, cost: 3 },
  veryShortOrLong: { pattern: /^..?$|.{9}/g, cost: 1 },
};

/** What speaks against a word of a name that nothing else bears out. */
export function spellingCost(word: string): number {
  const oddness = sum(
    Object.values(ODDITIES),
    ({ pattern, cost }) => (word.match(pattern)?.length ?? 0) * cost,
  );
  return WORD + word.length * LETTER + oddness;
}
