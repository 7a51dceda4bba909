import { costInFrame, timesPrinted, wordsOf } from './nameCost';
import type { PaddedName } from './padding';
import type { PrintedWords } from './printedZone';
import { leadOf, type Ranked, sum } from './ranking';
import type { Part } from './types';

/** The two sides of the double filler. */
export const SURNAME = 0;
export const GIVEN_NAMES = 1;

const CLEAR_FRAME = 2;
const FAIR_FRAME = 5;
const ENOUGH_WITNESSES = 3;
const MIN_TELLING_LENGTH = 4;
const PRINTED_LEAD = 1.5;
const UNPRINTED_LEAD = 1.5;
const LEAD_PER_CORRECTION = 0.1;

export interface NameEvidence {
  /** Every name that was tried, best first. */
  ranking: Ranked<string>[];
  frames: PaddedName[];
  printed: PrintedWords;
  /** How many frames were read, whether or not they show the name. */
  frameCount: number;
  isFlawless: boolean;
}

function framesShowing(word: string, frames: PaddedName[]): PaddedName[] {
  return frames.filter(({ text }) => text.includes(word));
}

/** The print is misread too, so one sight of a word there does not outweigh the frames. */
function isBorneOutByPrint(word: string, { frames, printed, frameCount }: NameEvidence): boolean {
  const times = timesPrinted(word, printed);
  const witnesses = times + framesShowing(word, frames).length;
  return times > 0 && witnesses >= Math.min(ENOUGH_WITNESSES, frameCount + 1);
}

/** Two frames show the word, and one of them is clear throughout, or fair if no frame differs. */
function isSeenTwice(word: string, { ranking, frames }: NameEvidence): boolean {
  const showing = framesShowing(word, frames);
  const limit = showing.length === frames.length ? FAIR_FRAME : CLEAR_FRAME;
  return (
    showing.length > 1 && showing.some((frame) => costInFrame(ranking[0].value, frame) <= limit)
  );
}

/** Both zones show a word that the name lacks. */
function leavesOutWord({ ranking, frames, printed }: NameEvidence): boolean {
  return [...printed.keys()].some(
    (word) =>
      word.length >= MIN_TELLING_LENGTH &&
      !ranking[0].value.includes(word) &&
      framesShowing(word, frames).length > 0,
  );
}

function isSure(words: string[], lead: number, evidence: NameEvidence): boolean {
  const { ranking, frames, isFlawless } = evidence;
  if (isFlawless) return lead >= PRINTED_LEAD;
  if (words.length === 0 || leavesOutWord(evidence)) return false;
  const unprinted = words.filter((word) => !isBorneOutByPrint(word, evidence));
  if (unprinted.length === 0) return lead >= PRINTED_LEAD;

  const corrections = sum(frames, (frame) => costInFrame(ranking[0].value, frame)) / frames.length;
  return (
    lead >= UNPRINTED_LEAD + corrections * LEAD_PER_CORRECTION &&
    unprinted.every((word) => isSeenTwice(word, evidence))
  );
}

/** One side of the best name, and whether to trust it. */
export function judgeName(side: number, evidence: NameEvidence): Part {
  const sideOf = (name: string): string => name.split('<<')[side] ?? '';
  const text = sideOf(evidence.ranking[0].value);
  const lead = leadOf(evidence.ranking, sideOf);
  return { text, verdict: isSure(wordsOf(text), lead, evidence) ? 'sure' : 'unsure' };
}
