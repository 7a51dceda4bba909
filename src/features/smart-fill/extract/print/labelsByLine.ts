import type { TextLine } from '@/lib/services/textRecognizer';

import { findGarbledLabel, findLabels, type LabelSpan } from './findLabels';
import { isLeftAligned, lineBeside, rowsBetween } from './layout';
import { isInCapitals, looksLikeName } from '../text/names';
import { isNameKind } from '../vocabulary/labels';

type Spans = Map<TextLine, LabelSpan[]>;

const FEWEST_SENTENCE_WORDS = 5;
const LARGER_TYPE = 1.25;

export function isSentence({ text }: TextLine): boolean {
  const plainWords = text.match(/(?<= )\p{Ll}{2,}/gu) ?? [];
  return plainWords.length >= FEWEST_SENTENCE_WORDS && !/\D\/\D/.test(text);
}

function endsInNameLabel({ text }: TextLine, spans: LabelSpan[] = []): boolean {
  const last = spans.at(-1);
  return last !== undefined && isNameKind(last.kind) && !/\p{L}{2}/u.test(text.slice(last.end));
}

/** HOLDER and BORN are surnames too. After a name's label, larger type or capitals are its value. */
function isNameAfterLabel(line: TextLine, lines: TextLine[], spans: Spans): boolean {
  const words = (spans.get(line) ?? []).map(({ start, end }) => line.text.slice(start, end));
  if (words.length !== 1 || /[ /]/.test(words[0]) || !looksLikeName(line.text)) return false;

  return lines.some((label) => {
    if (label === line || !endsInNameLabel(label, spans.get(label))) return false;
    const rows = rowsBetween(label.box, line.box);
    const isUnder = rows > 0.5 && rows < 2 && isLeftAligned(label.box, line.box);
    const standsOut =
      isInCapitals(line.text) === isInCapitals(label.text)
        ? line.box.height > label.box.height * LARGER_TYPE
        : isInCapitals(line.text);
    return standsOut && (isUnder || lineBeside(label, lines) === line);
  });
}

function wordLabels(line: TextLine): LabelSpan[] {
  const spans = findLabels(line.text);
  if (spans.length === 0) return findGarbledLabel(line);
  // A sentence may give a date or a length of stay, but its "name" or "no" is no label.
  if (isSentence(line))
    return spans.filter(({ kind }) => !isNameKind(kind) && kind !== 'anyNumber');

  const label = line.text.replace(/(?<=\p{Ll}[ :]+|^[LF]N[ :]*)\p{Lu}+$/u, '');
  const before = spans.filter(({ end }) => end <= label.length);
  return endsInNameLabel({ ...line, text: label }, before) ? before : spans;
}

function withFieldNumbers(line: TextLine, numbers: LabelSpan[]): LabelSpan[] {
  const words = wordLabels(line);
  // What follows the number of a name is the name, unless it says "Surname" or the like again.
  const startsWithName = numbers.length > 0 && isNameKind(numbers[0].kind);
  const kept = words.filter(({ kind }) => !startsWithName || kind === numbers[0].kind);
  const isApart = (word: LabelSpan): boolean =>
    numbers.every(({ start, end }) => word.start >= end || word.end <= start);
  return [...numbers, ...kept.filter(isApart)].sort((a, b) => a.start - b.start);
}

/** The labels of each line: words, and on a licence the fields' numbers. */
export function labelsByLine(lines: TextLine[], findNumbers: (text: string) => LabelSpan[]): Spans {
  const spans: Spans = new Map(
    lines.map((line) => [line, withFieldNumbers(line, findNumbers(line.text))]),
  );
  for (const line of lines.filter((other) => isNameAfterLabel(other, lines, spans))) {
    spans.set(line, []);
  }
  return spans;
}
