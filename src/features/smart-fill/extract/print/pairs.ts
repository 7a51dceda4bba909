import type { Box } from '@/lib/services/photos';
import type { TextLine } from '@/lib/services/textRecognizer';

import { isSentence } from './labelsByLine';
import { centreOf, lineBeside, lineHeightOf, rightOf, rowsBetween } from './layout';
import { isGarbled, type Label, type Value } from './pieces';
import { isInCapitals, looksLikeName } from '../text/names';
import { ACCESS_NUMBER, readNumber } from '../text/numbers';
import { readCountry, readSex } from '../text/sexAndCountry';
import { isDateKind, isNameKind, isNumberKind, type LabelKind } from '../vocabulary/labels';

/** A value, and a label that it may belong to. */
export interface Pair {
  label: Label;
  value: Value;
  place: 'after' | 'beside' | 'under' | 'over';
  /** Roughly the line heights between them. */
  distance: number;
  /** A colon, a field's number or a change of type shows that the value follows its label. */
  isAnnounced?: boolean;
}

const FARTHEST = 3;
// What it adds to the distance when the layout speaks against a pair.
const UNUSUAL = 0.6;
const UNLIKELY = 2.5;
// These are so short that OCR runs them together, as in "F CAN".
const SHARING_KINDS: LabelKind[] = ['sex', 'nationality'];

function canBeValueOf(kind: LabelKind, value: Value): boolean {
  const { text, date } = value;
  if (isDateKind(kind) || date) return isDateKind(kind) && date !== undefined;
  if (isNameKind(kind)) return looksLikeName(text) && !isGarbled(value);
  if (isNumberKind(kind)) return readNumber(text) !== undefined;
  if (kind === 'sex') return readSex(text) !== undefined;
  if (kind === 'nationality') return readCountry(text) !== undefined || looksLikeName(text);
  return true;
}

function overlap(a: Box, b: Box): boolean {
  return a.left < rightOf(b) && b.left < rightOf(a);
}

function pairsAfter(label: Label): Pair[] {
  return label.followers.map((value, index) => {
    // Other words may be a translation of the label that has lost its slash.
    const isAnnounced =
      /[:\d]/.test(label.line.text.slice(label.start, value.end)) ||
      (isInCapitals(value.text) && !isInCapitals(label.text));
    return { label, value, place: 'after', distance: index / 10 - 1, isAnnounced };
  });
}

function pairsBeside(label: Label, labels: Label[], values: Value[], lines: TextLine[]): Pair[] {
  const line = label.isLastInLine && lineBeside(label.line, lines);
  if (!line) return [];

  const nextLabel = labels.find((other) => other.line === line);
  // A table may put its values half a page away, so the gap counts for little.
  const gap = (line.box.left - rightOf(label.box)) / lineHeightOf(label.box, line.box);
  const isAnnounced = /^\d|:$/.test(label.line.text) || line.text.startsWith(':');
  const distance =
    (isAnnounced ? -0.5 : Math.min(0.8, gap / 8)) + Math.abs(rowsBetween(label.box, line.box));
  return values
    .filter((value) => value.line === line && value.start < (nextLabel?.start ?? Infinity))
    .map((value, index) => ({
      label,
      value,
      place: 'beside',
      distance: distance + index / 10,
      isAnnounced,
    }));
}

function pairsUnder(label: Label, values: Value[]): Pair[] {
  const isFieldNumber = !/\p{L}{2}/u.test(label.text.replace(/^\d?.{0,2}[.,]/, ''));
  if (isFieldNumber || isSentence(label.line)) return [];

  return values.flatMap((value): Pair[] => {
    const rows = rowsBetween(label.box, value.box);
    if (rows < 0.5 || !overlap(label.line.box, value.line.box)) return [];
    const offsets = [(box: Box) => box.left, centreOf, rightOf].map(
      (edge) => Math.abs(edge(label.box) - edge(value.box)) / lineHeightOf(label.box, value.box),
    );
    const aside = Math.min(...offsets) / 10 + (overlap(label.box, value.box) ? 0 : 0.5);
    const distance = Math.max(0, rows - 1) + Math.min(FARTHEST / 2, aside);
    return [{ label, value, place: 'under', distance }];
  });
}

/** A caption stands under its value, and so does the translation of a label that we don't know. */
function pairsOver(label: Label, values: Value[]): Pair[] {
  return (
    values
      .filter((value) => canBeValueOf(label.kind, value))
      // Words straight above a label are more often a heading.
      .filter(({ date, box }) =>
        date ? rightOf(box) > label.box.left : box.left > rightOf(label.box),
      )
      .filter(({ box }) => Math.round(rowsBetween(box, label.box)) === 1)
      .sort((a, b) => a.box.left - b.box.left)
      .slice(0, 1)
      .map((value) => ({ label, value, place: 'over', distance: FARTHEST }))
  );
}

/** A page keeps to one way: its values are under their labels, or they follow them. */
function weighLayout(pairs: Pair[]): Pair[] {
  const nearest = pairs.filter(
    (pair, index) => pairs.findIndex(({ value }) => value === pair.value) === index,
  );
  const labelsWith = (isUnder: boolean): number =>
    new Set(nearest.flatMap(({ label, place }) => ((place === 'under') === isUnder ? label : [])))
      .size;
  const isStacked = labelsWith(true) > labelsWith(false);
  const penaltyOf = ({ place, distance, isAnnounced, value }: Pair): number => {
    if (place === 'under' && ACCESS_NUMBER.test(value.text)) return UNLIKELY;
    if (!isStacked) return place === 'under' ? UNUSUAL : 0;
    const isClose = place === 'beside' && distance < UNUSUAL;
    return place === 'under' || isAnnounced || isClose ? 0 : UNLIKELY;
  };
  return pairs.map((pair) => ({ ...pair, distance: pair.distance + penaltyOf(pair) }));
}

const nearestFirst = (pairs: Pair[]): Pair[] => pairs.sort((a, b) => a.distance - b.distance);

/** Gives each value to the nearest label that could have such a value. The nearest pairs come first. */
export function pairUp(labels: Label[], values: Value[], lines: TextLine[]): Pair[] {
  const possible = labels
    .flatMap((label) => [
      ...pairsAfter(label),
      ...pairsBeside(label, labels, values, lines),
      ...pairsUnder(label, values),
    ])
    .filter(({ label, value, distance }) => distance < FARTHEST && canBeValueOf(label.kind, value));

  const pairs = nearestFirst(weighLayout(nearestFirst(possible))).filter((pair, _index, all) => {
    const rivals = all.filter(({ value }) => value === pair.value);
    const nearest = rivals.find(({ place }) => place === 'after') ?? rivals[0];
    const isShared = [pair, nearest].every(({ label }) => SHARING_KINDS.includes(label.kind));
    return pair === nearest || isShared;
  });
  const leftOver = values.filter((value) => pairs.every((pair) => pair.value !== value));
  const unanswered = labels.filter((label) => pairs.every((pair) => pair.label !== label));
  return [...pairs, ...unanswered.flatMap((label) => pairsOver(label, leftOver))];
}
