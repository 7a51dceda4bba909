import type { Box } from '@/lib/services/photos';
import type { TextLine } from '@/lib/services/textRecognizer';

import { joinBrokenLines, joinWrappedCells } from './joinLines';
import { centreOf, middleOf } from './layout';
import { doubtCoveredEnds } from './overprints';

// No document holds more. Past these, a photo of a book would only cost time.
const MOST_LINES = 200;
const LONGEST_LINE = 200;
// A licence's zone is one line, which may have no fillers.
const ZONE_LINE = /<<|^D1[A-Z]{3}[\w ]{25}/;
// In line heights.
const TALLEST_LETTERS = 2.5;
// In radians. Steeper text is a stamp or an overprint.
const STEEPEST_LINE = 0.25;

function median(numbers: number[]): number | undefined {
  return [...numbers].sort((a, b) => a - b)[Math.floor(numbers.length / 2)];
}

const hasWord = ({ text }: TextLine): boolean => /\S{4}/.test(text);

/** A page's tilt, in radians clockwise. */
export function tiltOf(lines: TextLine[]): number {
  return median(lines.filter(hasWord).map(({ tilt = 0 }) => tilt)) ?? 0;
}

function turnedBack(box: Box, tilt: number): Box {
  const [x, y] = [centreOf(box), middleOf(box)];
  return {
    ...box,
    left: x * Math.cos(tilt) + y * Math.sin(tilt) - box.width / 2,
    top: y * Math.cos(tilt) - x * Math.sin(tilt) - box.height / 2,
  };
}

const topFirst = (a: TextLine, b: TextLine): number => middleOf(a.box) - middleOf(b.box);

/** Level and from the top down, without the MRZ, overprints, and the letters seen in a portrait. */
export function tidyLines(lines: TextLine[]): TextLine[] {
  const usualHeight = median(lines.filter(hasWord).map(({ box }) => box.height)) ?? Infinity;
  const pageTilt = tiltOf(lines);
  const overprints = lines
    .filter(hasWord)
    .filter(({ tilt = 0 }) => Math.abs(tilt - pageTilt) >= STEEPEST_LINE);

  const level = lines
    .filter(({ text }) => /[\p{L}\d]/u.test(text) && !ZONE_LINE.test(text))
    .filter((line) => !overprints.includes(line))
    .filter((line) => hasWord(line) || line.box.height < usualHeight * TALLEST_LETTERS)
    .map((line) => doubtCoveredEnds(line, overprints))
    .map(({ text, box, doubts }) => ({
      text: text.slice(0, LONGEST_LINE).normalize().trim(),
      box: turnedBack(box, pageTilt),
      doubts,
    }))
    .sort(topFirst)
    .slice(0, MOST_LINES);
  return joinWrappedCells(joinBrokenLines(level).sort(topFirst));
}
