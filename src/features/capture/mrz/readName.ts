import { GIVEN_NAMES, judgeName, SURNAME } from './judgeName';
import { likeliestCharacter } from './lookAlikes';
import { isPrinted, nameCosts } from './nameCost';
import { editsFromFrame, editsFromPrint, fillerEdits, gapEdits } from './nameEdits';
import { findPadding, type PaddedName } from './padding';
import type { PrintedWords, PrintedZone } from './printedZone';
import { rank, type Ranked, remembered } from './ranking';
import type { Part, Sightings } from './types';
import { isSure, unsureIf } from './verdicts';

const MAX_EDITS = 8;
const MAX_PRINTED_WORDS = 24;
const MIN_SHARE_OF_PAIRS = 0.33;
const WELL_FORMED = /^([A-Z]+(<[A-Z]+)*)?(<(<[A-Z]+)+)?<*$/;
const TIDY = /^[A-Z]+(<[A-Z]+)*(<(<[A-Z]+)+)?$/;
const ENDS_LIKE_PADDING = /[KLSC]{4}$|[A-Z]<K{2,}<*$/;
const UNREAD: Part = { text: '', verdict: 'unsure' };

/** Words parted by single fillers, with at most one double filler and no padding. */
function tidy(name: string, length: number): string {
  if (name.length <= length && TIDY.test(name)) return name;
  const [surname, ...givenNames] = name.split(/<{2,}/);
  return `${surname.replace(/^</, '')}<<${givenNames.join('<')}`
    .slice(0, length)
    .replace(/<+$/, '');
}

/** Where the OCR has read every other filler right, a K is a K, unless the print lacks just that word. */
function looksFlawless(text: string, printed: PrintedWords): boolean {
  const wholeWords = text.match(/[A-Z]{2,}(?=<)/g) ?? [];
  const isPartlyPrinted = new Set(wholeWords.map((word) => isPrinted(word, printed))).size > 1;
  return WELL_FORMED.test(text) && !ENDS_LIKE_PADDING.test(text) && !isPartlyPrinted;
}

/** A frame's text in letters and fillers, cut where its padding may start and where it must. */
function guessesFrom({ text, paddingStart, paddingCosts }: PaddedName): string[] {
  const letters = [...text].map((character) => likeliestCharacter('a', character)).join('');
  return [letters.slice(0, paddingStart), letters.slice(0, paddingCosts.indexOf(0))];
}

/** The most often printed words that share enough pairs of letters with the name to be part of it. */
function wordsLike(guesses: string[], printed: PrintedWords): PrintedWords {
  const allGuesses = guesses.join('<');
  const like: PrintedWords = new Map();
  printed.forEach((times, word) => {
    let sharedPairs = 0;
    for (let end = 2; end <= word.length; end += 1) {
      if (allGuesses.includes(word.slice(end - 2, end))) sharedPairs += 1;
    }
    if (sharedPairs >= (word.length - 1) * MIN_SHARE_OF_PAIRS) like.set(word, times);
  });
  return new Map([...like].sort((a, b) => b[1] - a[1]).slice(0, MAX_PRINTED_WORDS));
}

/** An OCR may run two printed words together; the zone shows where they part. */
function withRunsParted(printed: PrintedWords, guesses: string[]): PrintedWords {
  const parted = new Map(printed);
  const pairs = guesses.flatMap((guess) => [...guess.matchAll(/([A-Z]{2,})<(?=([A-Z]+))/g)]);
  printed.forEach((times, run) => {
    for (const [, first, next] of pairs) {
      const second = run.startsWith(first) ? run.slice(first.length) : '';
      if (second.length > 1 && next.includes(second)) parted.set(first, times).set(second, times);
    }
  });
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
  { words: printedWords, frameCount }: PrintedZone,
): { surname: Part; givenNames: Part } {
  if (seen.length === 0) return { surname: UNREAD, givenNames: UNREAD };
  const isFlawless = isClean && looksFlawless(seen[0], printedWords);
  const frames = seen.map((text) => findPadding(text, length, isFlawless));
  const tidied = remembered((text) => tidy(text, length));
  const guesses = [...new Set(frames.flatMap(guessesFrom).map(tidied))];
  const printed = withRunsParted(wordsLike(guesses, printedWords), guesses);

  const editsOf = (name: string): string[] =>
    [
      ...guesses.flatMap((guess) => editsFromFrame(name, guess)),
      ...editsFromPrint(name, printed),
      ...(isFlawless ? [] : [...gapEdits(name), ...fillerEdits(name, printed)]),
    ].map(tidied);
  const ranking = improve(guesses, editsOf, nameCosts(frames, guesses, printed));

  const name = ranking[0].value;
  const evidence = { ranking, frames, printed, frameCount, isFlawless };
  const showsEnd = seen.some((text) => text.length >= Math.min(length, name.length + 2));
  const givenNames = unsureIf(!showsEnd, judgeName(GIVEN_NAMES, evidence));
  const surname = judgeName(SURNAME, evidence);
  const showsSeparator = seen.some((text) => text.includes(`${surname.text}<<`));
  const mayRunOn = !isFlawless && !showsSeparator && !isSure(givenNames);
  return { surname: unsureIf(mayRunOn, surname), givenNames };
}
