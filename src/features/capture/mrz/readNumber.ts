import { distance } from 'fastest-levenshtein';

import { fitToPattern, misreadCost } from './align';
import { checkHolds } from './checkDigit';
import { PATTERNS } from './layouts';
import type { PrintedZone } from './printedZone';
import { costOverFrames } from './ranking';
import { type CheckedField, readChecked } from './readChecked';
import type { Part, Sightings } from './types';

const BLENDS = 80;
const MAX_PRINT_EDITS = 3;
const GARBLED_PRINT = 9;
// The same OCR tends to make the same mistake in both zones.
const PRINT_WEIGHT = 0.8;
const LETTER = 0.2;
const LETTER_AFTER_DIGIT = 2.5;
const ODD_SHAPE = 4;

/** Issuers differ on whether a long number's check digit counts the filler inside it. */
function numberHolds(text: string): boolean {
  const isLong = text.length > PATTERNS.number.length;
  return checkHolds(text) || (isLong && checkHolds(text.replace('<', '')));
}

/** Most numbers are a few letters, then digits, then padding. */
function shapeCost(value: string): number {
  const letters = value.match(/[A-Z]/g)?.length ?? 0;
  const lettersAfterDigits = value.match(/\d[A-Z]/g)?.length ?? 0;
  const isOdd = /<[^<]/.test(value) || !/\d/.test(value);
  const letterGroups = value.match(/[A-Z]+/g)?.length ?? 0;
  return (
    (letters + letterGroups) * LETTER +
    Math.sqrt(lettersAfterDigits) * LETTER_AFTER_DIGIT +
    (isOdd ? ODD_SHAPE : 0)
  );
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

/** `overflow` counts the characters by which a long number runs on into the optional data. */
export function readNumber(
  sightings: Sightings,
  overflow: number,
  printed: PrintedZone,
  closes: CheckedField['closes'],
): Part {
  const pattern = 'n'.repeat(overflow) + PATTERNS.number;
  const values = sightings.seen.map((one) => fitToPattern(pattern, one).slice(0, -1));
  const inPrint = printed.numbers.filter((word) =>
    values.some((value) => distance(value.replace(/</g, ''), word) <= MAX_PRINT_EDITS),
  );
  const printCost = (value: string): number =>
    costOverFrames(inPrint, (word) =>
      Math.min(GARBLED_PRINT, misreadCost(value.replace(/</g, ''), word)),
    );

  const part = readChecked(sightings, {
    pattern,
    blendCount: BLENDS,
    holds: numberHolds,
    printed: inPrint
      .filter((word) => overflow === 0 && word.length < pattern.length)
      .map((word) => fitToPattern('n'.repeat(word.length), word).padEnd(pattern.length - 1, '<')),
    priorCost: (value) => shapeCost(value) + printCost(value) * PRINT_WEIGHT,
    closes,
  });
  const isInDoubt = part.verdict === 'sure' && hasDoubtfulStart(part.text, sightings);
  return isInDoubt ? { ...part, verdict: 'unsure' } : part;
}
