import { foldText } from '@/shared/text';

/** Like `foldText`, but a position in the result is the same position in `text`. */
export function foldInPlace(text: string): string {
  return text.replace(/[^ -~]/g, (character) => foldText(character)[0] ?? ' ').toLowerCase();
}

/** "republique francaise" for "RÉPUBLIQUE  FRANÇAISE." */
export function plainWords(text: string): string {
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

/** The key of the first phrase in `text`, longest first: "New Mexico" is not Mexico. */
export function findPhrase<Key>(text: string, phrases: Map<string, Key>): Key | undefined {
  const words = plainWords(text).split(' ');
  for (let start = 0; start < words.length; start += 1) {
    for (let end = Math.min(start + LONGEST_PHRASE_WORDS, words.length); end > start; end -= 1) {
      const key = phrases.get(words.slice(start, end).join(''));
      if (key) return key;
    }
  }
  return undefined;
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
