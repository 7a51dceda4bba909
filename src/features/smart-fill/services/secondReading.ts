import { bareText } from '@/lib/printedLetters';
import type { TextLine } from '@/lib/services/textRecognizer';

const WORD = /[\p{L}\d]\S*/gu;
const LAST_CHARACTER = /[\p{L}\d][^\p{L}\d]*$/u;

/** Puts a doubt at the end of each word that a second reading of the same image does not have. */
export function doubtUnconfirmed(lines: TextLine[], secondReading: TextLine[]): TextLine[] {
  const confirmed = new Set(
    secondReading.flatMap(({ text }) => text.match(WORD) ?? []).map(bareText),
  );
  return lines.map((line) => ({
    ...line,
    doubts: [...line.text.matchAll(WORD)]
      .filter(([word]) => !confirmed.has(bareText(word)))
      .map((match) => match.index + match[0].search(LAST_CHARACTER)),
  }));
}
