import { align, fitToPattern, matchStart, swapsCost } from './align';
import { ZONE_CHARACTERS, ZONE_WIDTHS } from './cleanLine';
import type { FoundLines } from './findLines';
import {
  COUNTRY,
  type FixedPart,
  type LineLayout,
  type OpenPart,
  patternOf,
  PATTERNS,
} from './layouts';
import { COST, likeliestCharacter } from './lookAlikes';
import { rank, sum } from './ranking';
import { COUNTRY_CODES } from './readCodes';
import type { Sightings } from './types';

const NO_KNOWN_COUNTRY = 7;
const COUNTRY_SHIFTS = [-2, -1, 0, 1, 2];

export type ZoneSightings = Record<FixedPart | OpenPart, Sightings>;

/** Any three letters fit a country's place, so a real code near it anchors the line better: `P<KGBR`. */
function withCountry(pattern: string, texts: string[]): string {
  const place = pattern.indexOf(COUNTRY);
  if (place < 0) return pattern;
  const windowsAt = (shift: number): string[] =>
    texts.map((text) => text.slice(place + shift, place + shift + COUNTRY.length));
  const [first, ...others] = windowsAt(0);
  if (COUNTRY_CODES.has(first) && others.every((code) => code === first)) {
    return pattern.replace(COUNTRY, first);
  }

  const windows = new Set(COUNTRY_SHIFTS.flatMap(windowsAt));
  const anchored = [...windows]
    .map((window) => fitToPattern(COUNTRY, window))
    .filter((code) => COUNTRY_CODES.has(code))
    .map((code) => pattern.replace(COUNTRY, code));
  return rank([pattern, ...anchored], (one) =>
    sum(texts, (text) => matchStart(one, text).cost + (one === pattern ? NO_KNOWN_COUNTRY : 0)),
  )[0].value;
}

/** The text of each fixed part, then the rest. An extra character between two parts goes to both. */
function cutLine(line: LineLayout, pattern: string, text: string): string[] {
  const isInPlace = swapsCost(pattern, text.slice(0, pattern.length)) < COST.close;
  if (isInPlace || isWellFormed(text, pattern)) return cutByPosition(line, text);
  const strandsCheckDigit = (end: number): boolean => /^<\d</.test(text.slice(end - 1));
  const { end } = matchStart(pattern, text, (one) => (strandsCheckDigit(one) ? COST.loose : 0));
  const indexes = align(pattern, text.slice(0, end));
  let position = 0;
  const fixed = line.fixed.map((part) => {
    const from = Math.max(-1, ...indexes.slice(0, position)) + 1;
    position += PATTERNS[part].length;
    return text.slice(from, indexes.slice(position).find((index) => index >= 0) ?? end);
  });
  return [...fixed, text.slice(end)];
}

function cutByPosition(line: LineLayout, text: string): string[] {
  let end = 0;
  const fixed = line.fixed.map((part) => {
    end += PATTERNS[part].length;
    return text.slice(end - PATTERNS[part].length, end);
  });
  return [...fixed, text.slice(end)];
}

function isWellFormed(text: string, pattern: string): boolean {
  if (!ZONE_WIDTHS.includes(text.length) || !ZONE_CHARACTERS.test(text)) return false;
  return [...pattern].every(
    (symbol, index) => likeliestCharacter(symbol, text[index]) === text[index],
  );
}

/** Aligns each frame's lines with the layout, and gathers what the frames show of each part. */
export function cutIntoParts({ layout, texts, isSpeckled }: FoundLines): ZoneSightings {
  const lines = layout.map((line, index) => {
    const seen = texts[index];
    const pattern = withCountry(patternOf(line), seen);
    return {
      line,
      seen,
      pattern,
      isAgreed: new Set(seen).size === 1 && isWellFormed(seen[0], pattern),
    };
  });
  const isSharp = !isSpeckled && texts.flat().every((text) => ZONE_CHARACTERS.test(text));
  const isClean = isSharp && lines.every(({ isAgreed }) => isAgreed);

  const entries = lines.flatMap(({ line, seen, pattern, isAgreed }) => {
    // A miscounted filler in another line casts no doubt on a name that has all of its own.
    const isNameClean = isAgreed && isSharp && /[A-Z]{2}<<[A-Z]/.test(seen[0]);
    const cuts = seen.map((text) => cutLine(line, pattern, text));
    return [...line.fixed, line.rest].map((part, place) => [
      part,
      {
        seen: cuts.map((cut) => cut[place]),
        isSharp,
        isClean: isClean || (part === 'name' && isNameClean),
      },
    ]);
  });
  return { optional: { seen: [''], isSharp, isClean: true }, ...Object.fromEntries(entries) };
}
