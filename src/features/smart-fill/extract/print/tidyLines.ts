import { findDates } from '@/lib/dates';
import type { Box } from '@/lib/services/photos';
import type { TextLine } from '@/lib/services/textRecognizer';

import { centreOf, lineHeightOf, middleOf, rightOf, rowsBetween } from './layout';

// No document holds more. Past these, a photo of a book would only cost time.
const MOST_LINES = 200;
const LONGEST_LINE = 200;
// In line heights.
const TALLEST_LETTERS = 2.5;
const WORD_GAP = 0.6;
const DATE_GAP = 1.5;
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

/** OCR may break a line at a space: between two names, or the parts of a date. */
function goesOnIn(start: TextLine, end: TextLine): boolean {
  const gap = (end.box.left - rightOf(start.box)) / lineHeightOf(start.box, end.box);
  const size = start.box.height / end.box.height;
  const isLevel = Math.abs(rowsBetween(start.box, end.box)) < 0.3 && size > 0.8 && size < 1.25;
  if (!isLevel || gap < -WORD_GAP || gap > DATE_GAP) return false;

  const [first, second, both] = [start.text, end.text, `${start.text} ${end.text}`];
  const makesDate = findDates(both).length > findDates(first).length + findDates(second).length;
  return gap < WORD_GAP || makesDate || /^\d\d \d\d$/.test(both);
}

function joinBrokenLines(lines: TextLine[]): TextLine[] {
  const joined: TextLine[] = [];
  for (const line of [...lines].sort((a, b) => a.box.left - b.box.left)) {
    const index = joined.findIndex((start) => goesOnIn(start, line));
    if (index === -1) {
      joined.push(line);
      continue;
    }
    const { text, box, doubts = [] } = joined[index];
    joined[index] = {
      text: `${text} ${line.text}`,
      box: { ...box, width: rightOf(line.box) - box.left },
      doubts: [...doubts, ...(line.doubts ?? []).map((place) => text.length + 1 + place)],
    };
  }
  return joined;
}

const topFirst = (a: TextLine, b: TextLine): number => middleOf(a.box) - middleOf(b.box);

/** Level and from the top down, without the MRZ, overprints, and the letters seen in a portrait. */
export function tidyLines(lines: TextLine[]): TextLine[] {
  const usualHeight = median(lines.filter(hasWord).map(({ box }) => box.height)) ?? Infinity;
  const pageTilt = tiltOf(lines);

  const level = lines
    .filter(({ text }) => /[\p{L}\d]/u.test(text) && !text.includes('<<'))
    .filter((line) =>
      hasWord(line)
        ? Math.abs((line.tilt ?? 0) - pageTilt) < STEEPEST_LINE
        : line.box.height < usualHeight * TALLEST_LETTERS,
    )
    .map(({ text, box, doubts }) => ({
      text: text.slice(0, LONGEST_LINE).normalize().trim(),
      box: turnedBack(box, pageTilt),
      doubts,
    }))
    .sort(topFirst)
    .slice(0, MOST_LINES);
  return joinBrokenLines(level).sort(topFirst);
}

