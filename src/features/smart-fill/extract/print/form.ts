import type { TextLine } from '@/lib/services/textRecognizer';

import { doubtedIf, type Finding } from '../reading';
import type { LabelSpan } from './findLabels';
import { labelsByLine } from './labelsByLine';
import { type Pair, pairUp } from './pairs';
import { cutLine, type Label, type Value } from './pieces';
import type { LabelKind } from '../vocabulary/labels';

/** A page seen as a filled-in form. */
export interface Form {
  labels: Label[];
  /** From the top down. */
  values: Value[];
  pairs: Pair[];
}

// No document has more, and the time to pair them grows with their square.
const MOST_LABELS = 100;
const MOST_VALUES = 250;
// Past this there is room for another label and its value, which OCR may have missed.
export const FARTHEST_SURE = 1.4;

export function readForm(lines: TextLine[], findNumbers: (text: string) => LabelSpan[]): Form {
  const cut = [...labelsByLine(lines, findNumbers)].map(([line, spans]) => cutLine(line, spans));
  const labels = cut.flatMap((line) => line.labels).slice(0, MOST_LABELS);
  const values = cut.flatMap((line) => line.values).slice(0, MOST_VALUES);
  return { labels, values, pairs: pairUp(labels, values, lines) };
}

export function pairsOf({ pairs }: Form, kind: LabelKind): Pair[] {
  return pairs.filter(({ label }) => label.kind === kind);
}

/** Each label's nearest value. */
export function firstPairs(pairs: Pair[]): Pair[] {
  return pairs.filter((pair) => pairs.find(({ label }) => label === pair.label) === pair);
}

/** The values that are not clearly any label's. */
export function looseValues({ values, pairs }: Form): Value[] {
  const taken = firstPairs(pairs).filter(({ distance }) => distance <= FARTHEST_SURE);
  return values.filter((value) => !taken.some((pair) => pair.value === value));
}

export function isDoubtful({ value, distance }: Pair): boolean {
  return distance > FARTHEST_SURE || /[\p{L}\d]/u.test(value.doubted);
}

/**
 * Of several labels of one kind, the topmost with a value near it counts. The other such are rivals,
 * and so is a second value when one is beside the label and one under it.
 */
export function choosePair(pairs: Pair[]): { pair?: Pair; rivals: Pair[] } {
  const near = pairs.filter(({ distance }) => distance <= FARTHEST_SURE);
  const [topmost, ...others] = firstPairs(near).sort((a, b) => a.label.box.top - b.label.box.top);
  if (!topmost) return { pair: pairs.at(0), rivals: [] };

  const elsewhere = near.filter(
    ({ label, place }) => label === topmost.label && place !== topmost.place,
  );
  return { pair: topmost, rivals: topmost.isAnnounced ? others : [...others, ...elsewhere] };
}

/** The value of a kind of label. It is unsure if two such labels have different ones. */
export function valueOf<Read>(
  form: Form,
  kind: LabelKind,
  read: (value: Value) => Finding<Read> | undefined,
): Finding<Read> | undefined {
  const { pair, rivals } = choosePair(pairsOf(form, kind).filter(({ value }) => read(value)));
  if (!pair) return undefined;

  const finding = read(pair.value);
  const isDisputed = rivals.some(({ value }) => read(value)?.value !== finding?.value);
  return doubtedIf(isDoubtful(pair) || isDisputed, finding);
}
