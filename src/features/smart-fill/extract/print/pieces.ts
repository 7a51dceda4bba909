import { findDates, type PrintedDate } from '@/lib/dates';
import { bareText } from '@/lib/printedLetters';
import type { Box } from '@/lib/services/photos';
import type { TextLine } from '@/lib/services/textRecognizer';

import type { LabelSpan } from './findLabels';
import { isInCapitals, PARTICLES } from '../text/names';
import type { LabelKind } from '../vocabulary/labels';

/** A stretch of one line. */
interface Piece {
  line: TextLine;
  start: number;
  end: number;
  text: string;
  box: Box;
}

export interface Label extends Piece {
  kind: LabelKind;
  /** The values that follow it on its line, up to the next label. */
  followers: Value[];
  isLastInLine: boolean;
}

/** Any text that is no label. A date is a value of its own. */
export interface Value extends Piece {
  date?: PrintedDate;
  /** The characters that the engine was unsure of. */
  doubted: string;
}

const GARBLED_SHARE = 0.4;

function pieceOf(line: TextLine, start: number, end: number): Piece {
  const step = line.box.width / line.text.length;
  const box = { ...line.box, left: line.box.left + start * step, width: (end - start) * step };
  return { line, start, end, text: line.text.slice(start, end), box };
}

function cutValue(line: TextLine, from: number, to: number, date?: PrintedDate): Value[] {
  const words = /[\p{L}\d](.*[^\s/|])?/u.exec(line.text.slice(from, to).replace(/^º/, ' '));
  if (!words) return [];
  const piece = pieceOf(line, from + words.index, from + words.index + words[0].length);
  const doubts = (line.doubts ?? [])
    .filter((place) => place >= piece.start && place < piece.end)
    // The capital in "Anna Maria" confirms the space.
    .filter((place) => !/\p{Ll} \p{Lu}/u.test(line.text.slice(place - 1, place + 2)));
  // A doubtful space inside a word, as in "Hel vetia", is none.
  const text = piece.text.replace(
    /(?<=\p{Lu}\p{Ll}*) (\p{Ll}+)/gu,
    (whole, rest: string, place: number) =>
      doubts.includes(piece.start + place) && !PARTICLES.test(rest) ? rest : whole,
  );
  return [{ ...piece, text, date, doubted: doubts.map((place) => line.text[place]).join('') }];
}

function valuesBetween(line: TextLine, from: number, to: number): Value[] {
  const values: Value[] = [];
  let place = from;
  for (const date of findDates(line.text.slice(from, to))) {
    values.push(...cutValue(line, place, from + date.start));
    values.push(...cutValue(line, from + date.start, from + date.end, date));
    place = from + date.end;
  }
  return [...values, ...cutValue(line, place, to)];
}

/** Takes in a plural, and a translation that we don't know, on either side of a slash. */
function widen(text: string, span: LabelSpan, index: number, spans: LabelSpan[]): LabelSpan {
  const translation = isInCapitals(text.slice(span.start, span.end))
    ? /^ ?(?:[[(][sn][\])]?)?(?:[ .]*[/|(].*?(?=:|\S*\d|$))?/iu
    : /^ ?(?:[[(][sn][\])]?)?(?:[ .]*[/|(].*?(?=:|\d|\b\p{Lu}(?!\p{Ll})|$))?/u;
  const [after = ''] = translation.exec(text.slice(span.end, spans[index + 1]?.start)) ?? [];
  const followsTranslation = index === 0 && /^(?!.*\d\d).*\/ ?$/.test(text.slice(0, span.start));
  return { ...span, start: followsTranslation ? 0 : span.start, end: span.end + after.length };
}

/** Cuts a line into its labels and the values around them. */
export function cutLine(line: TextLine, found: LabelSpan[]): { labels: Label[]; values: Value[] } {
  const spans = found.map((span, index) => widen(line.text, span, index, found));
  const labels = spans.map(({ kind, start, end }, index) => ({
    ...pieceOf(line, start, end),
    kind,
    followers: valuesBetween(line, end, spans[index + 1]?.start ?? line.text.length),
    isLastInLine: index === spans.length - 1,
  }));
  const leading = valuesBetween(line, 0, spans[0]?.start ?? line.text.length);
  return { labels, values: [...leading, ...labels.flatMap(({ followers }) => followers)] };
}

/** So doubtful that it is more likely a label in print too small to read. */
export function isGarbled({ text, doubted }: Value): boolean {
  return bareText(doubted).length > bareText(text).length * GARBLED_SHARE;
}
