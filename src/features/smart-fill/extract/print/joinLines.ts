import { findDates, maskDates, type PrintedDate } from '@/lib/dates';
import type { TextLine } from '@/lib/services/textRecognizer';

import { isOneLabel } from './findLabels';
import { isSentence } from './labelsByLine';
import { isLeftAligned, lineHeightOf, rightOf, rowsBetween } from './layout';

// In line heights.
const WORD_GAP = 0.6;
const DATE_GAP = 1.5;
const NEXT_ROW = 1.6;

function joinTexts(start: TextLine, end: TextLine): TextLine {
  const laterDoubts = (end.doubts ?? []).map((place) => start.text.length + 1 + place);
  return {
    ...start,
    text: `${start.text} ${end.text}`,
    doubts: [...(start.doubts ?? []), ...laterDoubts],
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

export function joinBrokenLines(lines: TextLine[]): TextLine[] {
  const joined: TextLine[] = [];
  for (const line of [...lines].sort((a, b) => a.box.left - b.box.left)) {
    const start = joined.find((other) => goesOnIn(other, line));
    if (!start) {
      joined.push(line);
      continue;
    }
    const box = { ...start.box, width: rightOf(line.box) - start.box.left };
    joined[joined.indexOf(start)] = { ...joinTexts(start, line), box };
  }
  return joined;
}

function breaksAtDate(sentence: TextLine, next: TextLine): boolean {
  const reachesNext = ({ start, end }: PrintedDate): boolean =>
    start <= sentence.text.length + 1 && end > sentence.text.length;
  const goesOn = isSentence(sentence) && !/\p{L}\.$/u.test(sentence.text);
  return goesOn && findDates(joinTexts(sentence, next).text).some(reachesNext);
}

/** Two or three lines, from `top` down, that make one label or one date between them. */
function cellFrom(top: TextLine, lines: TextLine[]): TextLine[] {
  const cell = [top];
  while (cell.length < 3) {
    const { box } = cell[cell.length - 1];
    const next = lines.find((other) => {
      const rows = rowsBetween(box, other.box);
      return rows > 0.5 && rows < NEXT_ROW && isLeftAligned(box, other.box);
    });
    if (!next) break;
    cell.push(next);
    const { text } = cell.reduce(joinTexts);
    if (isOneLabel(text) || /^#+$/.test(maskDates(text))) return cell;
    if (cell.length === 2 && breaksAtDate(top, next)) return cell;
  }
  return [top];
}

/** A narrow column of a table wraps "Date of birth" and "Nov 18, 2028". `lines` run from the top down. */
export function joinWrappedCells(lines: TextLine[]): TextLine[] {
  const used = new Set<TextLine>();
  return lines.flatMap((line) => {
    if (used.has(line)) return [];
    const cell = cellFrom(line, lines);
    for (const part of cell) used.add(part);
    const top = (line.box.top + cell[cell.length - 1].box.top) / 2;
    return { ...cell.reduce(joinTexts), box: { ...line.box, top } };
  });
}
