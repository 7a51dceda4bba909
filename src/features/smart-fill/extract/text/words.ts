import { distance } from 'fastest-levenshtein';

import { foldText } from '@/lib/text';

/** Like `foldText`, but a position in the result is the same position in `text`. */
export function foldInPlace(text: string): string {
  return text.replace(/[^ -~]/g, (character) => foldText(character)[0] ?? ' ').toLowerCase();
}

/** "republique francaise" for "RÉPUBLIQUE  FRANÇAISE." */
function plainWords(text: string): string {
  return (foldText(text).match(/\p{L}+/gu) ?? []).join(' ');
}

/** Turns `{ FRA: 'france, française' }` into a look-up from each phrase, unspaced, to its key. */
export function indexPhrases<Key extends string>(
  ...tables: Partial<Record<Key, string>>[]
): Map<string, Key> {
  const rows = tables.flatMap((table) => Object.entries(table) as [Key, string][]);
  return new Map(
    rows.flatMap(([key, phrases]) =>
      phrases.split(',').map((phrase) => [plainWords(phrase).replace(/ /g, ''), key] as const),
    ),
  );
}

export const LONGEST_PHRASE_WORDS = 7;

/** Each run of words, unspaced: from left to right, and the longest first. */
function wordRuns(text: string): string[] {
  const words = plainWords(text).split(' ');
  return words.flatMap((_, start) => {
    const run = words.slice(start, start + LONGEST_PHRASE_WORDS);
    return run.map((_word, dropped) => run.slice(0, run.length - dropped).join(''));
  });
}

/** The key of the first phrase in `text`. "New Mexico" is not Mexico. */
export function findPhrase<Key>(text: string, phrases: Map<string, Key>): Key | undefined {
  const phrase = wordRuns(text).find((run) => phrases.has(run));
  return phrase ? phrases.get(phrase) : undefined;
}

// In anything shorter, one wrong letter can make another word: Iceland, Ireland.
const SHORTEST_MISREAD_PHRASE = 12;

/** The key of a long phrase that `text` has with one letter wrong. */
export function findMisreadPhrase<Key>(text: string, phrases: Map<string, Key>): Key | undefined {
  const runs = wordRuns(text);
  const isMisread = (phrase: string): boolean =>
    phrase.length >= SHORTEST_MISREAD_PHRASE &&
    runs.some((run) => Math.abs(run.length - phrase.length) <= 1 && distance(run, phrase) <= 1);
  return [...phrases].find(([phrase]) => isMisread(phrase))?.[1];
}

const DIGITS_BY_LOOKALIKE: Record<string, string> = {
  o: '0',
  i: '1',
  l: '1',
  z: '2',
  s: '5',
  b: '8',
};

/** Undoes the letters that OCR reads in place of digits. */
export function asDigits(text: string): string {
  return text.replace(/\D/g, (letter) => DIGITS_BY_LOOKALIKE[letter.toLowerCase()] ?? letter);
}

const LETTERS_BY_LOOKALIKE: Record<string, string> = { 0: 'O', 1: 'I', 5: 'S', 8: 'B', '|': 'I' };

/** Undoes the digits that OCR reads in place of capitals. */
export function asLetters(text: string): string {
  return text.replace(/[0158|]/g, (digit) => LETTERS_BY_LOOKALIKE[digit]);
}
