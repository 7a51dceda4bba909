import { distance } from 'fastest-levenshtein';

import { fitToPattern, misreadCost } from './align';
import { checkHolds } from './checkDigit';
import { PATTERNS } from './layouts';
import type { PrintedZone } from './printedZone';
import { type CheckedField, readChecked } from './readChecked';
import type { Part, Sightings } from './types';
import { costOverFrames } from './ranking';

const BLENDS = 80;
const MAX_PRINT_EDITS = 3;
const GARBLED_PRINT = 9;
// The same OCR tends to make the same mistake in both zones.
const PRINT_WEIGHT = 0.6;
const LETTER = 0.4;
const LETTER_AFTER_DIGIT = 2.5;
const INNER_FILLER = 4;

/** Issuers differ on whether a long number's check digit counts the filler inside it. */
function numberHolds(text: string): boolean {
  const isLong = text.length > PATTERNS.number.length;
  return checkHolds(text) || (isLong && checkHolds(text.replace('<', '')));
}

/** Most numbers are a few letters, then digits, then padding. */
function shapeCost(value: string): number {
  const letters = value.match(/[A-Z]/g)?.length ?? 0;
  const lettersAfterDigits = value.match(/\d[A-Z]/g)?.length ?? 0;
  const fillerCost = /<[^<]/.test(value) ? INNER_FILLER : 0;
  return letters * LETTER + Math.sqrt(lettersAfterDigits) * LETTER_AFTER_DIGIT + fillerCost;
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

  return readChecked(sightings, {
    pattern,
    blendCount: BLENDS,
    holds: numberHolds,
    printed: inPrint
      .filter((word) => overflow === 0 && word.length < pattern.length)
      .map((word) => fitToPattern('n'.repeat(word.length), word).padEnd(pattern.length - 1, '<')),
    priorCost: (value) => shapeCost(value) + printCost(value) * PRINT_WEIGHT,
    closes,
  });
}
