import { sum } from './ranking';

const WORD = 1.6;
const LETTER = 0.9;

/**
 * What is rare in the names of most languages, and what each instance costs. Fillers are misread as
 * consonants and I as T or L, so a misread name is mostly harder to say than the true one.
 */
const ODDITIES: [pattern: RegExp, cost: number][] = [
  [/([^AEIOUY])(?!\1)(?=[^AEIOUY])/g, 1], // two different consonants in a row
  [/(?!CK|KS|S[CKPTZ]|T[SZ]|M[BP])([^AEIOUYLNR])(?!\1)(?=[^AEIOUYHLR])/g, 1], // two that clash
  [/^(?:[CKX][^AEIOUYHLRWZ]|[LR][^AEIOUYH]|S[^AEIOUYCHKLMNOPTVWZ])/g, 3], // KZOE
  [/[^AEIOUYNR][CX]$|[^AEIOUYCLNRS]K$/g, 3], // KEESC
  [/[^AEIOUYC][KX][^AEIOUYHLRS]/g, 2], // IANKTESS
  [/[AEIOU](?=[AEIOU])/g, 0.4], // two vowels in a row
  [/II|[AEIOU]{3}/g, 2], // three
  [/[CKS]$/g, 0.8], // ends as padding starts
  [/^[^AEIOUY]+$/g, 3], // no vowel
  [/^..?$/g, 1], // very short
  [/.{9}/g, 1], // very long
];

/** What speaks against a word of a name that nothing else bears out. */
export function spellingCost(word: string): number {
  const oddness = sum(ODDITIES, (oddity) => (word.match(oddity[0])?.length ?? 0) * oddity[1]);
  return WORD + word.length * LETTER + oddness;
}
