import type { Box } from '@/lib/services/photos';
import type { TextLine } from '@/lib/services/textRecognizer';

// No card holds more. Past these, a photo of a book would only cost time.
const MOST_LINES = 200;
const LONGEST_LINE = 200;
// In line heights.
const TALLEST_LETTERS = 2.5;
const WIDEST_GAP = 2;

const right = (box: Box): number => box.left + box.width;
const middle = (box: Box): number => box.top + box.height / 2;
const taller = (a: Box, b: Box): number => Math.max(a.height, b.height);

function isSameRow(a: Box, b: Box): boolean {
  return Math.abs(middle(a) - middle(b)) < taller(a, b) / 2;
}

/** From the top down, without the specks and the pieces of a portrait that OCR reads as text. */
export function tidyLines(lines: TextLine[]): TextLine[] {
  const tidy = lines
    .map(({ text, box }) => ({ text: text.slice(0, LONGEST_LINE).normalize().trim(), box }))
    .filter(({ text }) => /[\p{L}\d]/u.test(text))
    .sort((a, b) => a.box.top - b.box.top)
    .slice(0, MOST_LINES);

  const hasWord = ({ text }: TextLine): boolean => /\S{4}/.test(text);
  const heights = tidy
    .filter(hasWord)
    .map(({ box }) => box.height)
    .sort((a, b) => a - b);
  const usualHeight = heights[Math.floor(heights.length / 2)] ?? Infinity;
  return tidy.filter((line) => hasWord(line) || line.box.height < usualHeight * TALLEST_LETTERS);
}

export function lineBeside({ box }: TextLine, lines: TextLine[]): TextLine | undefined {
  return lines
    .filter((other) => isSameRow(box, other.box) && other.box.left > box.left + box.width / 2)
    .sort((a, b) => a.box.left - b.box.left)[0];
}

/** The space between a line and one below it, in line heights. */
export function gapBetween({ box: upper }: TextLine, { box: lower }: TextLine): number {
  return (lower.top - upper.top - upper.height) / taller(upper, lower);
}

/** The nearest row of lines under this one, from left to right. */
export function rowUnder(line: TextLine, lines: TextLine[]): TextLine[] {
  const { box } = line;
  const below = lines.filter(
    (other) =>
      middle(other.box) > middle(box) &&
      !isSameRow(box, other.box) &&
      other.box.left < right(box) &&
      right(other.box) > box.left,
  );
  return below
    .filter((other) => isSameRow(below[0].box, other.box) && gapBetween(line, other) < WIDEST_GAP)
    .sort((a, b) => a.box.left - b.box.left);
}

/** The line on which a long value may go on: close under it, and in type of the same size. */
export function wrappedLine(line: TextLine, lines: TextLine[]): TextLine | undefined {
  return rowUnder(line, lines).find(
    (next) =>
      gapBetween(line, next) < 1.2 &&
      Math.abs(next.box.height - line.box.height) < taller(line.box, next.box) / 3,
  );
}
