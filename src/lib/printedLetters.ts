import { spellings } from './spellings';

/** Lower case without accents. A position in the result is the same position in `text`. */
export function foldInPlace(text: string): string {
  return text.replace(/[^ -~]/g, (character) => spellings(character)[0][0] ?? ' ').toLowerCase();
}

/** Only the letters and digits, folded: "ospeltbeck" for "OSPELT-BECK". */
export function bareText(text: string): string {
  return foldInPlace(text).replace(/[^a-z\d]/g, '');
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
