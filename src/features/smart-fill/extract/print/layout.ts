import type { Box } from '@/lib/services/photos';
import type { TextLine } from '@/lib/services/textRecognizer';

// No document holds more. Past these, a photo of a book would only cost time.
const MOST_LINES = 200;
const LONGEST_LINE = 200;
// In usual line heights.
const TALLEST_LETTERS = 2.5;
// In radians. Steeper text is a stamp or an overprint.
const STEEPEST_LINE = 0.25;

export const rightOf = (box: Box): number => box.left + box.width;
export const bottomOf = (box: Box): number => box.top + box.height;
export const centreOf = (box: Box): number => box.left + box.width / 2;
const middleOf = (box: Box): number => box.top + box.height / 2;

/** The measure of all distances between two lines. */
export const lineHeightOf = (a: Box, b: Box): number => (a.height + b.height) / 2;

/** How many line heights `lower` lies below `upper`. */
export function rowsBetween(upper: Box, lower: Box): number {
  return (middleOf(lower) - middleOf(upper)) / lineHeightOf(upper, lower);
}

export function isSameRow(a: Box, b: Box): boolean {
  return Math.abs(rowsBetween(a, b)) < 0.7;
}

export function isLeftAligned(a: Box, b: Box): boolean {
  return Math.abs(a.left - b.left) < 1.5 * lineHeightOf(a, b);
}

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

/** Level and from the top down, without the MRZ, overprints, and the letters seen in a portrait. */
export function tidyLines(lines: TextLine[]): TextLine[] {
  const usualHeight = median(lines.filter(hasWord).map(({ box }) => box.height)) ?? Infinity;
  const pageTilt = tiltOf(lines);

  return lines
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
    .sort((a, b) => middleOf(a.box) - middleOf(b.box))
    .slice(0, MOST_LINES);
}

/** The next line to the right, on the same row. */
export function lineBeside({ box }: TextLine, lines: TextLine[]): TextLine | undefined {
  const distanceTo = (other: Box): number =>
    (other.left - rightOf(box)) / box.height + 4 * Math.abs(rowsBetween(box, other));
  return lines
    .filter((other) => isSameRow(box, other.box) && other.box.left > rightOf(box) - box.height)
    .filter((other) => other.box.left > centreOf(box))
    .sort((a, b) => distanceTo(a.box) - distanceTo(b.box))[0];
}
