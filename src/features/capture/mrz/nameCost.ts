import { distance } from 'fastest-levenshtein';

import { matchStart } from './align';
import type { PaddedName } from './padding';
import type { PrintedWords } from './printedZone';
import { costOverFrames, frameWeight, rank, remembered, sum } from './ranking';
import { spellingCost } from './spelling';

const PRINTED_WORD = 1.3;
const MISPRINTED_LETTER = 3.3;
const TRANSLITERATION = 2;
const HOPELESS = 3.5;
const NO_SEPARATOR = 6;
const MISCOUNT = 3.5;
// A frame that costs this much has half the say of a flawless one.
const HALF_SAY = 18;
const FLAWLESS_SAY = 1.33;

export function wordsOf(name: string): string[] {
  return name.match(/[A-Z]+/g) ?? [];
}

/** The cost of believing that a frame shows `name` and then only padding. */
export function costInFrame(name: string, { text, paddingCosts, surplus }: PaddedName): number {
  return matchStart(name, text, (end) => {
    // The field's length tells how many characters the OCR has added to the name.
    const isMiscounted = surplus !== null && end !== name.length + surplus;
    return paddingCosts[end] + (isMiscounted ? MISCOUNT : 0);
  }).cost;
}

/** An OCR drops accents from the print, so the zone's MUELLER may stand there as MULLER. */
function withoutTransliteration(word: string): string {
  return word.replace(/([AOU])E|(A)A/g, '$1$2');
}

export function timesPrinted(word: string, printed: PrintedWords): number {
  return printed.get(word) ?? printed.get(withoutTransliteration(word)) ?? 0;
}

export function isPrinted(word: string, printed: PrintedWords): boolean {
  return timesPrinted(word, printed) > 0;
}

/** Least for a word that the print shows again and again, and more the further it is from any. */
function wordCost(word: string, printed: PrintedWords): number {
  const exactTimes = printed.get(word);
  if (exactTimes) return PRINTED_WORD / exactTimes;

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
  const voters = frames.map((frame) => {
    const say = FLAWLESS_SAY / (1 + costInFrame(typical.value, frame) / HALF_SAY);
    return { frame, weight: say * frameWeight(frames.length) };
  });

  let leastCost = Infinity;
  return remembered((name) => {
    let cost = priorCost(name);
    for (const { frame, weight } of voters) {
      // Most edits are hopeless, which the first frame is enough to show.
      if (cost > leastCost + HOPELESS) return Infinity;
      cost += weight * costInFrame(name, frame);
    }
    leastCost = Math.min(leastCost, cost);
    return cost;
  });
}
