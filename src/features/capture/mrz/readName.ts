import { likeliestCharacter } from './lookAlikes';
import { costInFrame, isPrinted, nameCosts, wordsOf } from './nameCost';
import { editsFromFrame, editsFromPrint, fillerEdits, gapEdits } from './nameEdits';
import { findPadding, type PaddedName } from './padding';
import type { PrintedWords } from './printedZone';
import type { Part, Sightings } from './types';
import { leadOf, rank, type Ranked, SURE_LEAD } from './ranking';

const MAX_EDITS = 8;
const CLEAR_FRAME = 2;
const FLAWLESS = /^([A-Z]+(<[A-Z]+)*)?(<(<[A-Z]+)+)?<*$/;
const UNREAD: Part = { text: '', verdict: 'unsure' };

/** Words parted by single fillers, with at most one double filler and no padding. */
function tidy(name: string, length: number): string {
  const [surname, ...givenNames] = name.split(/<{2,}/);
  return `${surname.replace(/^</, '')}<<${givenNames.join('<')}`
    .slice(0, length)
    .replace(/<+$/, '');
}

/** A frame's text in letters and fillers, cut where its padding may start and where it must. */
function guessesFrom({ text, paddingStart, paddingCosts }: PaddedName): string[] {
  const letters = [...text].map((character) => likeliestCharacter('a', character)).join('');
  return [letters.slice(0, paddingStart), letters.slice(0, paddingCosts.indexOf(0))];
}

/** An OCR may run two printed words together; the zone shows where they part. */
function withRunsParted(printed: PrintedWords, guesses: string[]): PrintedWords {
  const parted = new Map(printed);
  for (const words of guesses.map(wordsOf)) {
    words.slice(1).forEach((second, index) => {
      const times = printed.get(words[index] + second);
      if (times) parted.set(words[index], times).set(second, times);
    });
  }
  return parted;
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
  printedWords: PrintedWords,
): { surname: Part; givenNames: Part } {
  if (seen.length === 0) return { surname: UNREAD, givenNames: UNREAD };
  // Where the OCR has read every other filler right, a K is a K.
  const isFlawless = isClean && FLAWLESS.test(seen[0]) && !/([A-Z])\1\1/.test(seen[0]);
  const frames = seen.map((text) => findPadding(text, length, isFlawless));
  const guesses = [...new Set(frames.flatMap(guessesFrom).map((guess) => tidy(guess, length)))];
  const printed = withRunsParted(printedWords, guesses);

  const editsOf = (name: string): string[] =>
    [
      ...guesses.flatMap((guess) => editsFromFrame(name, guess)),
      ...editsFromPrint(name, printed),
      ...(isFlawless ? [] : [...gapEdits(name), ...fillerEdits(name, printed)]),
    ].map((edit) => tidy(edit, length));
  const ranking = improve(guesses, editsOf, nameCosts(frames, guesses, printed));

  const hasWitness = (word: string): boolean => {
    const showing = frames.filter(({ text }) => text.includes(word));
    const isClear = showing.some((frame) => costInFrame(ranking[0].value, frame) <= CLEAR_FRAME);
    return (
      isPrinted(word, printed) ||
      (showing.length >= 2 && (isClear || showing.length === frames.length))
    );
  };
  const [surname, givenNames] = [0, 1].map((side): Part => {
    const sideOf = (name: string): string => name.split('<<')[side] ?? '';
    const text = sideOf(ranking[0].value);
    const isWitnessed = isFlawless || (text !== '' && wordsOf(text).every(hasWitness));
    return {
      text,
      verdict: isWitnessed && leadOf(ranking, sideOf) >= SURE_LEAD ? 'sure' : 'unsure',
    };
  });
  return { surname, givenNames };
}
