import { distance } from 'fastest-levenshtein';

import { checkHolds } from '@/lib/checkDigit';

import { fitToPattern, misreadCost } from './align';
import { PATTERNS } from './layouts';
import type { PrintedZone } from './printedZone';
import { costOverFrames } from './ranking';
import { type CheckedField, readChecked } from './readChecked';
import type { Part, Sightings } from './types';
import { unsureIf } from './verdicts';

const MAX_PRINT_EDITS = 4;
const MAX_PRINTED_NUMBERS = 16;
const GARBLED_PRINT = 13;
// The same OCR tends to make the same mistake in both zones.
const PRINT_WEIGHT = 0.7;
const LETTER = 1.1;
const LETTERS_AMONG_DIGITS = 1;
const LONE_LETTER_AMONG_DIGITS = 4;
const MAX_USUAL_LETTERS = 3;
const MANY_LETTERS = 2;
const ANY_MIXTURE = 10;
const ODD_SHAPE = 4;
const SAME_WEIGHT: Record<string, string> = { 0: 'U', 1: 'L', 6: 'G', 8: 'S' };

function withoutFillers(text: string): string {
  return text.replace(/</g, '');
}

/** Issuers differ on whether a long number's check digit counts the filler inside it. */
function numberHolds(text: string): boolean {
  const isLong = text.length > PATTERNS.number.length;
  return checkHolds(text) || (isLong && checkHolds(text.replace('<', '')));
}

/** Most numbers are digits with a few letters, mostly at the start. Some mix them freely. */
function shapeCost(value: string): number {
  let cost = 0;
  for (const letters of value.match(/[A-Z]+/g) ?? []) {
    const isPrefix = cost === 0 && value.startsWith(letters);
    if (!isPrefix) cost += letters.length > 1 ? LETTERS_AMONG_DIGITS : LONE_LETTER_AMONG_DIGITS;
    if (letters.length > MAX_USUAL_LETTERS) cost += MANY_LETTERS;
    cost += letters.length * LETTER;
  }
  const isOdd = /<[^<]|^\D*$/.test(value);
  return Math.min(cost, ANY_MIXTURE) + (isOdd ? ODD_SHAPE : 0);
}

/**
 * A number starts with letters as often as with digits, and these starts weigh the same either way.
 * A struggling OCR confuses 00 and OO in every frame, and reads 6 for G or 1 for L in some.
 */
function hasDoubtfulStart(text: string, { seen, isClean }: Sightings): boolean {
  if (isClean) return false;
  const isSeenTwice = seen.filter((one) => one.startsWith(text[0])).length > 1;
  return /^(00|OO|11|II)/.test(text) || (/^[61]/.test(text) && !isSeenTwice);
}

/** The value with one of its digits as the letter that looks and weighs the same. */
function sameWeightRivals(value: string): string[] {
  return [...value.matchAll(/[0168]/g)].map(
    ({ 0: digit, index }) => value.slice(0, index) + SAME_WEIGHT[digit] + value.slice(index + 1),
  );
}

/** `overflow` counts the characters by which a long number runs on into the optional data. */
export function readNumber(
  sightings: Sightings,
  overflow: number,
  printed: PrintedZone,
  closes: CheckedField['closes'],
): Part {
  const pattern = 'n'.repeat(overflow) + PATTERNS.number;
  const values = [...new Set(sightings.seen)].map((one) =>
    withoutFillers(fitToPattern(pattern, one).slice(0, -1)),
  );
  const inPrint = printed.numbers
    .filter((word) =>
      values.some((value) => distance(value, word.toUpperCase()) <= MAX_PRINT_EDITS),
    )
    .slice(-MAX_PRINTED_NUMBERS);
  const printCost = (value: string): number =>
    costOverFrames(inPrint, (word) => Math.min(GARBLED_PRINT, misreadCost(value, word)));

  const part = readChecked(sightings, {
    pattern,
    holds: numberHolds,
    printed: inPrint
      .filter((word) => overflow === 0 && word.length < pattern.length)
      .map((word) => fitToPattern('n'.repeat(word.length), word).padEnd(pattern.length - 1, '<')),
    priorCost: (value) => shapeCost(value) + printCost(withoutFillers(value)) * PRINT_WEIGHT,
    closes,
  });
  const number = withoutFillers(part.text.slice(0, -1));
  const isContradicted =
    !inPrint.includes(number) &&
    sameWeightRivals(number).some((rival) => printCost(rival) < printCost(number));
  return unsureIf(isContradicted || hasDoubtfulStart(part.text, sightings), part);
}
