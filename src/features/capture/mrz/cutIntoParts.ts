import { align, fitToPattern, matchStart } from './align';
import { ZONE_WIDTHS } from './cleanLine';
import type { FoundLines } from './findLines';
import {
  COUNTRY,
  type FixedPart,
  type LineLayout,
  type OpenPart,
  patternOf,
  PATTERNS,
} from './layouts';
import { likeliestCharacter } from './lookAlikes';
import { rank, sum } from './ranking';
import { COUNTRY_CODES } from './readCodes';
import type { Sightings } from './types';

const NO_KNOWN_COUNTRY = 7;
const ZONE_CHARACTERS = /^[A-Z0-9<]+$/;

export type ZoneSightings = Record<FixedPart | OpenPart, Sightings>;

/** Any three letters fit a country's place, so a real code near it anchors the line better: `P<KGBR`. */
function withCountry(pattern: string, texts: string[]): string {
  const place = pattern.indexOf(COUNTRY);
  if (place < 0) return pattern;
  const starts = [-2, -1, 0, 1, 2].map((shift) => place + shift);
  const windows = new Set(
    texts.flatMap((text) => starts.map((start) => text.slice(start, start + 3))),
  );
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
  const { end } = matchStart(pattern, text);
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
export function cutIntoParts({ layout, texts }: FoundLines): ZoneSightings {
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
  const isClean = lines.every(({ isAgreed }) => isAgreed);

  const hasNoForeignCharacter = texts.flat().every((text) => ZONE_CHARACTERS.test(text));

  const entries = lines.flatMap(({ line, seen, pattern, isAgreed }) => {
    // A miscounted filler in another line casts no doubt on a name that has all of its own.
    const isNameClean = isAgreed && hasNoForeignCharacter && /[A-Z]{2}<<[A-Z]/.test(seen[0]);
    const cuts = seen.map((text) =>
      isWellFormed(text, pattern) ? cutByPosition(line, text) : cutLine(line, pattern, text),
    );
    return [...line.fixed, line.rest].map((part, place) => [
      part,
      { seen: cuts.map((cut) => cut[place]), isClean: isClean || (part === 'name' && isNameClean) },
    ]);
  });
  return { optional: { seen: [''], isClean: true }, ...Object.fromEntries(entries) };
}
