import { distance } from 'fastest-levenshtein';

import { matchStart } from './align';
import type { PrintedZone } from './printedZone';

/** What each letter of a word costs when nothing but the zone speaks for it. */
export const UNPRINTED_LETTER = 2;
const PRINTED_WORD = 2;
const MISPRINTED_LETTER = 6;

/** One frame's name field. */
export interface SeenName {
  text: string;
  /** For each index, the cost of taking everything from there on as padding. */
  paddingCosts: number[];
}

/** Once an OCR has lost its way in a run of fillers, it writes almost anything. */
function paddingCost(character: string): number {
  if (character === '<') return 0;
  if (character < 'A' || character > 'Z') return 0.3;
  return 'KSCEX'.includes(character) ? 0.6 : 3;
}

export function toSeenName(text: string): SeenName {
  const paddingCosts: number[] = new Array(text.length + 1).fill(0);
  for (let index = text.length - 1; index >= 0; index -= 1) {
    paddingCosts[index] = paddingCosts[index + 1] + paddingCost(text[index]);
  }
  return { text, paddingCosts };
}

/** The cost of believing that a frame shows `name`, padded to `length`. */
export function costInFrame(name: string, length: number, seen: SeenName): number {
  const pattern = `${name}<<<`.slice(0, length);
  return matchStart(pattern, seen.text.slice(0, pattern.length + 6), seen.paddingCosts).cost;
}

/** An OCR drops accents from the print, so the zone's MUELLER may stand there as MULLER. */
function withoutTransliteration(word: string): string {
  return word.replace(/([AOU])E(?=.)|(A)A/g, '$1$2');
}

/** How many frames show the word in their printed zone. */
export function timesPrinted(word: string, { words }: PrintedZone): number {
  return words.get(word) ?? words.get(withoutTransliteration(word)) ?? 0;
}

/** Least for a word that the print shows, and more the further it is from any that it does. */
export function wordCost(word: string, printed: PrintedZone): number {
  const times = timesPrinted(word, printed);
  if (times > 0) return times > 1 ? 0 : PRINTED_WORD;
  const plain = withoutTransliteration(word);
  let cost = PRINTED_WORD + word.length * UNPRINTED_LETTER;
  for (const other of printed.words.keys()) {
    if (Math.abs(other.length - word.length) > 2) continue;
    const edits = Math.min(
      distance(word, other),
      plain === word ? Infinity : distance(plain, other),
    );
    cost = Math.min(cost, PRINTED_WORD + edits * MISPRINTED_LETTER);
  }
  return cost;
}
