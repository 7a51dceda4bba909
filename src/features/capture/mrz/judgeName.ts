import { costInFrame, isPrinted, timesPrinted, wordsOf } from './nameCost';
import type { PaddedName } from './padding';
import type { PrintedWords } from './printedZone';
import { leadOf, type Ranked } from './ranking';
import type { Part } from './types';

/** The two sides of the double filler. */
export const SURNAME = 0;
export const GIVEN_NAMES = 1;

const CLEAR_FRAME = 2;
const FAIR_FRAME = 5;
const ENOUGH_WITNESSES = 3;
const MIN_TELLING_LENGTH = 4;
const LEAD = 1.5;
const LEAD_IF_BLURRED = 2.3;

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

/** A frame and the print show the word, or most frames do and one of them is clear enough. */
function isSeenTwice(
  word: string,
  { ranking, frames, printed, frameCount }: NameEvidence,
): boolean {
  const showing = framesShowing(word, frames);
  if (isPrinted(word, printed)) return showing.length > 0;
  if (showing.length <= Math.max(1, frameCount / 2)) return false;
  const limit = showing.length === frames.length ? FAIR_FRAME : CLEAR_FRAME;
  return showing.some((frame) => costInFrame(ranking[0].value, frame) <= limit);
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

function isTrusted(words: string[], lead: number, evidence: NameEvidence): boolean {
  const { ranking, frames, isFlawless } = evidence;
  if (isFlawless) return lead >= LEAD;
  if (words.length === 0 || !ranking[0].value.includes('<<') || leavesOutWord(evidence))
    return false;
  const weak = words.filter((word) => !isBorneOutByPrint(word, evidence));
  if (weak.length === 0) return lead >= LEAD;

  // An OCR that misreads fillers in every frame may misread the same one in all of them.
  const readsFillers = frames.some(({ hasCleanPadding }) => hasCleanPadding);
  const neededLead = readsFillers ? LEAD : LEAD_IF_BLURRED;
  return lead >= neededLead && weak.every((word) => isSeenTwice(word, evidence));
}

/** One side of the best name, and whether to trust it. */
export function judgeName(side: number, evidence: NameEvidence): Part {
  const sideOf = (name: string): string => name.split('<<')[side] ?? '';
  const text = sideOf(evidence.ranking[0].value);
  const lead = leadOf(evidence.ranking, sideOf);
  return { text, verdict: isTrusted(wordsOf(text), lead, evidence) ? 'sure' : 'unsure' };
}
