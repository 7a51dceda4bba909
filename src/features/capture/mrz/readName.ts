import { misreadCost } from './align';
import { likeliestCharacter } from './lookAlikes';
import {
  costInFrame,
  type SeenName,
  timesPrinted,
  toSeenName,
  UNPRINTED_LETTER,
  wordCost,
} from './nameCost';
import { editsFromFrame, editsFromPrint, fillerEdits, separatorEdits } from './nameEdits';
import type { PrintedZone } from './printedZone';
import type { Part, Sightings } from './types';
import { costOverFrames, leadOf, rank, type Ranked, remembered, sum, SURE_LEAD } from './vote';

const MAX_EDITS = 8;
const NO_SEPARATOR = 6;

/** Words parted by single fillers, with at most one double filler and no padding. */
function tidy(name: string, length: number): string {
  const [surname, ...givenNames] = name.split(/<{2,}/);
  return `${surname.replace(/^</, '')}<<${givenNames.join('<')}`
    .slice(0, length)
    .replace(/<+$/, '');
}

function asLetters(text: string): string {
  return [...text].map((character) => likeliestCharacter('a', character)).join('');
}

/** A frame's text up to where its padding most likely starts. */
function withoutPadding({ text, paddingCosts }: SeenName): string {
  const ends = paddingCosts.map((_, end) => end);
  const [best] = rank(ends, (end) => {
    const start = text.slice(end, end + 3);
    const startCost = misreadCost('<'.repeat(start.length), start);
    return end * UNPRINTED_LETTER * 0.75 + startCost + paddingCosts[end + start.length];
  });
  return text.slice(0, best.value);
}

function wordsOf(name: string): string[] {
  return name.match(/[A-Z]+/g) ?? [];
}

/** Takes the best edit for as long as one helps. Gives every name that was tried, best first. */
function improve(
  starts: string[],
  editsOf: (name: string) => string[],
  costOf: (name: string) => number,
): Ranked<string>[] {
  let ranking = rank(starts, costOf);
  for (let edit = 0; edit < MAX_EDITS; edit += 1) {
    const best = ranking[0].value;
    ranking = rank([...ranking.map(({ value }) => value), ...editsOf(best)], costOf);
    if (ranking[0].value === best) break;
  }
  return ranking;
}

/** Names have no check digit, so this looks for the one that best explains the frames and the print. */
export function readName(
  { seen, isClean }: Sightings,
  length: number,
  printed: PrintedZone,
): { surname: Part; givenNames: Part } {
  const frames = seen.map(toSeenName);
  const isPlain = isClean && /^([A-Z]+(<[A-Z]+)*)?(<(<[A-Z]+)+)?<*$/.test(seen[0]);
  const texts = isPlain ? seen : frames.map(withoutPadding);
  const guesses = [...new Set(texts.map((text) => tidy(asLetters(text), length)))];
  const isPrinted = (word: string): boolean => timesPrinted(word, printed) > 0;
  const costOfWord = remembered((word) => wordCost(word, printed));

  const ranking = improve(
    guesses.length > 0 ? guesses : [''],
    (name) =>
      [
        ...guesses.flatMap((guess) => editsFromFrame(name, guess)),
        ...editsFromPrint(name, [...printed.words.keys()]),
        ...(isPlain && name.includes('<<') ? [] : separatorEdits(name)),
        ...(isPlain ? [] : fillerEdits(name, isPrinted)),
      ].map((edit) => tidy(edit, length)),
    remembered(
      (name) =>
        costOverFrames(frames, (frame) => costInFrame(name, length, frame)) +
        sum(wordsOf(name), costOfWord) +
        (name.includes('<<') || isPlain ? 0 : NO_SEPARATOR),
    ),
  );

  const hasWitness = (word: string): boolean =>
    isPrinted(word) || seen.filter((text) => text.includes(word)).length >= 2;
  const [surname, givenNames] = [0, 1].map((side): Part => {
    const sideOf = (name: string): string => name.split('<<')[side] ?? '';
    const text = sideOf(ranking[0].value);
    const isWitnessed = isPlain || (text !== '' && wordsOf(text).every(hasWitness));
    return {
      text,
      verdict: isWitnessed && leadOf(ranking, sideOf) >= SURE_LEAD ? 'sure' : 'unsure',
    };
  });
  return { surname, givenNames };
}
