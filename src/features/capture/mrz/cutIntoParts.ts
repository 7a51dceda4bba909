import { align, matchStart } from './align';
import { ZONE_WIDTHS } from './cleanLine';
import { type FoundLines, patternOf } from './findLines';
import { type FixedPart, type LineLayout, type OpenPart, PATTERNS } from './layouts';
import type { Sightings } from './types';

export type ZoneSightings = Record<FixedPart | OpenPart, Sightings>;

/** The text of each fixed part, then the rest. An extra character between two parts goes to both. */
function cutLine(line: LineLayout, text: string): string[] {
  const pattern = patternOf(line);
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

function isWellFormed(text: string): boolean {
  return ZONE_WIDTHS.includes(text.length) && /^[A-Z0-9<]+$/.test(text);
}

/** Aligns each frame's lines with the layout, and gathers what the frames show of each part. */
export function cutIntoParts({ layout, texts }: FoundLines): ZoneSightings {
  const entries = layout.flatMap((line, index) => {
    const isClean = new Set(texts[index]).size === 1 && isWellFormed(texts[index][0]);
    const cuts = texts[index].map((text) => cutLine(line, text));
    return [...line.fixed, line.rest].map((part, place) => [
      part,
      { seen: cuts.map((cut) => cut[place]), isClean },
    ]);
  });
  return { optional: { seen: [''], isClean: true }, ...Object.fromEntries(entries) };
}
