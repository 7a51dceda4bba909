import { distance } from 'fastest-levenshtein';

import { matchStart } from './align';
import type { PaddedName } from './padding';
import type { PrintedWords } from './printedZone';
import { costOverFrames, frameWeight, rank, remembered, sum, SURE_LEAD } from './ranking';

const PRINTED_WORD = 2;
const UNPRINTED_WORD = 2;
const CONSONANT_PAIR = 1.2;
const UNPRINTED_LETTER = 1.5;
const MISPRINTED_LETTER = 4;
const TRANSLITERATION = 2;
const ODD_SPELLING = 3;
const NO_SEPARATOR = 6;
const SHIFT = 3.5;
// A frame that costs this much has half the say of a flawless one.
const HALF_SAY = 15;

/** No vowel at all, or a filler's look-alike wedged against consonants: KZOE, KEESC, IANKTESS. */
const UNPRONOUNCEABLE =
  /^[^AEIOUY]+$|^[KXL][^AEIOUYHLRW]|[^AEIOUYNR][CX]$|[^AEIOUYC][KX][^AEIOUYHLRS]/;

export function wordsOf(name: string): string[] {
  return name.match(/[A-Z]+/g) ?? [];
}

/** The cost of believing that a frame shows `name` and then only padding. */
export function costInFrame(
  name: string,
  { text, paddingCosts, hasRightLength }: PaddedName,
): number {
  // In a field of the right length, an insertion needs a drop to make up for it.
  const shiftCost = hasRightLength ? SHIFT : 0;
  return matchStart(name, text, (end) => paddingCosts[end] + (end === name.length ? 0 : shiftCost))
    .cost;
}

/** An OCR drops accents from the print, so the zone's MUELLER may stand there as MULLER. */
function withoutTransliteration(word: string): string {
  return word.replace(/([AOU])E|(A)A/g, '$1$2');
}

export function isPrinted(word: string, printed: PrintedWords): boolean {
  return printed.has(word) || printed.has(withoutTransliteration(word));
}

/** Fillers are misread as consonants, so each consonant that follows another adds to the doubt. */
function spellingCost(word: string): number {
  const clusters = word.match(/[^AEIOUY](?=[^AEIOUY])/g)?.length ?? 0;
  const oddCost = UNPRONOUNCEABLE.test(word) ? ODD_SPELLING : 0;
  return UNPRINTED_WORD + word.length * UNPRINTED_LETTER + clusters * CONSONANT_PAIR + oddCost;
}

/** Least for a word that the print shows again and again, and more the further it is from any. */
function wordCost(word: string, printed: PrintedWords): number {
  const plain = withoutTransliteration(word);
  let cost = spellingCost(word);
  printed.forEach((times, other) => {
    if (Math.abs(other.length - plain.length) > 3) return;
    const perEdit = MISPRINTED_LETTER * Math.sqrt(times);
    const direct = distance(word, other) * perEdit;
    const viaPlain = plain === word ? direct : TRANSLITERATION + distance(plain, other) * perEdit;
    cost = Math.min(cost, PRINTED_WORD / times + Math.min(direct, viaPlain));
  });
  return cost;
}

/** Makes the function that says how badly a name explains the frames and the printed zone. */
export function nameCosts(
  frames: PaddedName[],
  guesses: string[],
  printed: PrintedWords,
): (name: string) => number {
  const costOfWord = remembered((word) => wordCost(word, printed));
  // Some holders have no given names, but it takes frames that agree to believe it.
  const noSeparatorCost = frames.length > 1 && guesses.length === 1 ? 0 : NO_SEPARATOR;
  const priorCost = (name: string): number =>
    sum(wordsOf(name), costOfWord) + (name.includes('<<') ? 0 : noSeparatorCost);

  const [typical] = rank(
    guesses,
    (name) => priorCost(name) + costOverFrames(frames, (frame) => costInFrame(name, frame)),
  );
  const says = frames.map((frame) => 1 / (HALF_SAY + costInFrame(typical.value, frame)));
  const averageSay = sum(says, (say) => say) / says.length;
  const voters = frames.map((frame, index) => ({
    frame,
    weight: (says[index] / averageSay) * frameWeight(frames.length),
  }));

  let leastCost = Infinity;
  return remembered((name) => {
    let cost = priorCost(name);
    for (const { frame, weight } of voters) {
      // Most edits are hopeless, which the first frame is enough to show.
      if (cost > leastCost + SURE_LEAD) return Infinity;
      cost += weight * costInFrame(name, frame);
    }
    leastCost = Math.min(leastCost, cost);
    return cost;
  });
}
