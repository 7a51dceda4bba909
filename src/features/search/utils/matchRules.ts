import { distance } from 'fastest-levenshtein';

import type { Term, WordField } from '../types';
import { TYPE_NAMES } from './vocabulary';

/** A way in which a word can fit, and the fields where that counts. */
export type Rule = [fits: (words: string, word: string) => boolean, ...fields: WordField[]];

const SHORTEST_PART = 3;
const SHORTEST_WITH_ONE_SLIP = 5;
const SHORTEST_WITH_TWO_SLIPS = 7;

function whole(words: string, word: string): boolean {
  return words.includes(` ${word} `);
}

function start(words: string, word: string): boolean {
  return words.includes(` ${word}`);
}

function shortForm(words: string, word: string): boolean {
  return word.length >= SHORTEST_PART && start(words, word);
}

function part(words: string, word: string): boolean {
  return words.includes(word);
}

function digits(words: string, word: string): boolean {
  return part(words, word) && /\d/.test(word);
}

/** "Mayas passport", "certificates" */
function withoutFinalS(words: string, word: string): boolean {
  return word.length > SHORTEST_PART && word.endsWith('s') && whole(words, word.slice(0, -1));
}

function misspelt(words: string, word: string): boolean {
  if (word.length < SHORTEST_WITH_ONE_SLIP || !start(words, word[0]) || /\d/.test(word))
    return false;
  const slips = word.length < SHORTEST_WITH_TWO_SLIPS ? 1 : 2;
  return words.split(' ').some((each) => each[0] === word[0] && distance(each, word) <= slips);
}

const TYPED: Rule[][] = [
  [
    [start, 'names', 'label', 'issuer', 'nationality', 'numbers', 'details'],
    [whole, 'relation', 'type', 'status', 'expiryYear'],
    [digits, 'numbers', 'details'],
  ],
  [
    [start, 'profile', 'relation', 'type', 'status', 'issuerOtherNames'],
    [withoutFinalS, 'names', 'relation', 'label'],
  ],
  [[part, 'names', 'numbers']],
  [[shortForm, 'expiryMonth']],
  [[misspelt, 'names', 'label', 'type', 'issuer']],
];

const ASKED: Rule[][] = [
  [[whole, 'names', 'relation', 'label', 'type', 'issuer', 'status', 'expiryYear']],
  [[withoutFinalS, 'names', 'relation', 'label']],
  [[shortForm, 'names', 'label', 'expiryMonth']],
  [[whole, 'profile', 'issuerOtherNames']],
];

/** Sets of rules, the strictest first. A looser one is tried only while nothing has been found. */
export function rulesFor(
  term: Term,
  { isPerson, isQuestion }: { isPerson: boolean; isQuestion: boolean },
): Rule[][] {
  if (isPerson) return [[[whole, 'names']]];
  if (TYPE_NAMES.has(term.spellings[0])) return [[[whole, 'type', 'label']]];
  if (term.country === null) return isQuestion ? ASKED : TYPED;

  // Beside the country's own documents: Can and Jordan, but neither Duncan nor Romania for Oman.
  const isCode = term.spellings[0] === term.country.toLowerCase();
  return [
    [isCode || isQuestion ? [whole, 'names', 'label'] : [whole, 'names', 'label', 'details']],
  ];
}
