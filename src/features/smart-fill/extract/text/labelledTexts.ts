import type { TextLine } from '@/lib/services/textRecognizer';

import { findLabels, type Label } from './findLabels';
import { gapBetween, lineBeside, rowUnder, wrappedLine } from './layout';
import { findDates, maskDates } from './printedDates';
import { DATE_KINDS, NAME_KINDS, type LabelKind } from '../vocabulary/labels';

/** Text that may be the value of a label. */
export interface LabelledText {
  kind: LabelKind;
  text: string;
  /** Where the value starts or ends was guessed. */
  isGuess?: boolean;
}

interface Page {
  lines: TextLine[];
  labelsOf(line: TextLine): Label[];
}

/** What follows a label on its own line, without a translation that we don't know. */
function textAfter({ text }: TextLine, label: Label, next: Label | undefined): string {
  const rest = text.slice(label.end, next?.start).replace(/^\([sn]\)/i, '');
  const translation = /\p{Ll}/u.test(text.slice(label.start, label.end))
    ? /^[ .]*[/|(].*?(?=:|\d|\b\p{Lu}(?!\p{Ll})|$)/u
    : /^[ .]*[/|(].*?(?=:|\S*\d|$)/u;
  return rest.replace(translation, '').replace(/^[^\p{L}\d]+|^º|[\s/|]+$/gu, '');
}

/** The part of a line before its first label. In "Cognome / Surname", that is label too. */
function leadingText(line: TextLine, page: Page): string {
  const [label] = page.labelsOf(line);
  if (!label) return line.text;
  const before = line.text.slice(0, label.start).trim();
  return before.endsWith('/') ? '' : before;
}

/** One label's part of a row of values that OCR ran together. */
function cellOf(row: string, label: Label, labels: Label[]): LabelledText {
  const { kind } = label;
  const column = labels.indexOf(label);
  const cells = row.split(/ {2,}/);
  if (cells.length === labels.length) return { kind, text: cells[column] };

  if (DATE_KINDS.includes(kind)) {
    const dateLabels = labels.filter((other) => DATE_KINDS.includes(other.kind));
    const dates = findDates(row).map(({ start, end }) => row.slice(start, end));
    const text = dates[dateLabels.indexOf(label)] ?? '';
    return { kind, text, isGuess: dates.length !== dateLabels.length };
  }

  const words = maskDates(row, '#').split(/ +/);
  if (words.length === labels.length) return { kind, text: words[column] };
  // Every other column has at least one word, which leaves these for this one.
  const possible = words.slice(column, column + Math.max(1, words.length - labels.length + 1));
  return { kind, text: possible.join(' '), isGuess: true };
}

function withWrap(kind: LabelKind, line: TextLine, page: Page): LabelledText {
  const text = leadingText(line, page);
  const next = NAME_KINDS.includes(kind) && text && wrappedLine(line, page.lines);
  const goesOn =
    next &&
    !/\d/.test(next.text) &&
    Math.abs(next.box.left - line.box.left) < line.box.height &&
    !page.lines.some(
      (other) =>
        page.labelsOf(other).length > 0 &&
        (other === next || lineBeside(other, page.lines) === next),
    );
  return goesOn ? { kind, text: `${text}, ${next.text}`, isGuess: true } : { kind, text };
}

function textsUnder(line: TextLine, label: Label, page: Page): LabelledText[] {
  const row = rowUnder(line, page.lines);
  if (row.length === 0) return [];

  const labels = page.lines
    .filter((other) => page.labelsOf(other).length > 0)
    .filter((other) => rowUnder(other, page.lines).includes(row[0]))
    .sort((a, b) => a.box.left - b.box.left)
    .flatMap(page.labelsOf);
  if (labels.length === 1) return [withWrap(label.kind, row[0], page)];

  const values = row.map((cell) => leadingText(cell, page));
  return [cellOf(values.join('  '), label, labels)];
}

function textsOf(line: TextLine, index: number, page: Page): LabelledText[] {
  const [label, next] = page.labelsOf(line).slice(index);
  const after = { kind: label.kind, text: textAfter(line, label, next) };
  const neighbour = next ? undefined : lineBeside(line, page.lines);
  const beside = neighbour ? [withWrap(label.kind, neighbour, page)] : [];
  const under = textsUnder(line, label, page);

  const [below] = rowUnder(line, page.lines);
  const isStacked = below && gapBetween(line, below) < 1 && !line.text.endsWith(':');
  return isStacked ? [after, ...under, ...beside] : [after, ...beside, ...under];
}

function endsInNameLabel(text: string): boolean {
  const label = findLabels(text).at(-1);
  if (!label || !NAME_KINDS.includes(label.kind)) return false;
  return /^\p{Ll}[ :]*$/u.test(text.slice(label.end - 1));
}

/** HOLDER and BORN are surnames too: one word in capitals that follows "Surname" is its value. */
function labelsBesidesNames(line: TextLine, lines: TextLine[]): Label[] {
  const before = line.text.replace(/\p{Lu}+$/u, '');
  if (before !== '') return findLabels(endsInNameLabel(before) ? before : line.text);

  const followsNameLabel = lines
    .filter((other) => lineBeside(other, lines) === line || rowUnder(other, lines).includes(line))
    .some((other) => endsInNameLabel(other.text));
  return followsNameLabel ? [] : findLabels(line.text);
}

/** For each label on a side, the texts after, beside and under it, the likeliest first. */
export function labelledTexts(lines: TextLine[]): LabelledText[] {
  const labels = new Map(
    lines
      .filter(({ text }) => findLabels(text).length > 0)
      .map((line) => [line, labelsBesidesNames(line, lines)]),
  );
  const page: Page = { lines, labelsOf: (line) => labels.get(line) ?? [] };
  return lines
    .flatMap((line) => page.labelsOf(line).flatMap((_, index) => textsOf(line, index, page)))
    .filter(({ text }) => text !== '');
}
