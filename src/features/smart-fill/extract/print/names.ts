import { doubtedIf, type Finding } from '../reading';
import { choosePair, FARTHEST_SURE, type Form, isDoubtful, pairsOf } from './form';
import { namesAround } from './guessNames';
import { isLeftAligned, isSameRow, middleOf, rowsBetween } from './layout';
import { hasTwoScripts, latinLine } from './otherScripts';
import type { Pair } from './pairs';
import { isGarbled, type Value } from './pieces';
import { isInCapitals, looksLikeName, type Names, readFullName, readName } from '../text/names';
import type { Reading } from '../types';
import type { LabelKind } from '../vocabulary/labels';

/** The lines of a name under or beside one label. */
interface NameLines {
  pair: Pair;
  texts: string[];
  isUnsure: boolean;
}

// The name at birth or a spouse's, which some cards print under the surname.
const ANOTHER_NAME = /^(?:(?:geb|née?|ép|épouse|usage|[ewp][/l]v)(?:\.| )|[[(il1]?b ?[\])])/i;
// "[b]" without its brackets. A capital would be an initial.
const BARE_FOOTNOTE = /^bj? /;
const MOST_LINES = 3;
// In line heights.
const NEXT_ROW = 1.9;
const WIDER_STEP = 1.5;

const isAnotherName = ({ text }: Value): boolean =>
  ANOTHER_NAME.test(text) || BARE_FOOTNOTE.test(text);

function nextLineOf(value: Value, { label, place }: Pair, form: Form): Value | undefined {
  return form.values.find((next) => {
    const rows = rowsBetween(value.box, next.box);
    const size = next.box.height / value.box.height;
    const isNextRow = rows > 0.7 && rows < NEXT_ROW && isLeftAligned(value.box, next.box);
    const isAnothers =
      form.labels.some(({ line }) => line === next.line) ||
      form.pairs.some(
        (pair) =>
          pair.value === next &&
          pair.label !== label &&
          (pair.distance < FARTHEST_SURE ||
            (pair.label.kind === 'givenNames' && label.kind !== 'givenNames')),
      ) ||
      // A label that we cannot read may stand under this one.
      (place === 'beside' &&
        form.values.some(
          ({ box }) =>
            box !== next.box && isSameRow(box, next.box) && isLeftAligned(box, label.box),
        ));
    return isNextRow && size > 0.8 && size < 1.3 && !isAnothers && looksLikeName(next.text);
  });
}

/** A name's lines are about as close as its label is. One further down may be the next label. */
function hasGap({ label, place }: Pair, values: Value[]): boolean {
  const middles = [label, ...values].map(({ box }) => middleOf(box));
  const [first, ...steps] = middles.slice(1).map((middle, index) => middle - middles[index]);
  return place === 'under' && steps.some((step) => step > first * WIDER_STEP);
}

function nameLines(form: Form, kind: LabelKind, isInTwoScripts: boolean): NameLines | undefined {
  const { pair, rivals } = choosePair(pairsOf(form, kind));
  if (!pair) return undefined;

  const values = [pair.value];
  while (values.length < MOST_LINES && kind !== 'birthName') {
    const next = nextLineOf(values[values.length - 1], pair, form);
    if (!next || isAnotherName(next)) break;
    values.push(next);
  }
  const garbled = values.findIndex(isGarbled);
  const readable = garbled === -1 ? values : values.slice(0, garbled);
  const kept = isInTwoScripts ? [latinLine(values)] : readable;
  const isMisread = values.some(({ doubted }) => /[\p{L}\d ]/u.test(doubted));
  const isDisputed = rivals.some(({ value }) => values.every(({ text }) => text !== value.text));
  const mayBeAnothers = isAnotherName(pair.value) || hasGap(pair, values);
  const isUnsure = isDoubtful(pair) || isMisread || isDisputed || mayBeAnothers;
  return { pair, texts: kept.map(({ text }) => text), isUnsure };
}

function joined(...parts: (NameLines | undefined)[]): Finding | undefined {
  const text = parts.flatMap((part) => part?.texts ?? []).join(' ');
  // A line in another case is more likely a label that we don't know.
  const hasMixedLines = parts.some((part) => new Set(part?.texts.map(isInCapitals)).size > 1);
  return doubtedIf(hasMixedLines || parts.some((part) => part?.isUnsure), readName(text));
}

/** Both names under one label: the given names are the last line, or part of the only one. */
function split({ texts, isUnsure }: NameLines, isSurnameFirst: boolean): Names {
  const names =
    texts.length === 1
      ? readFullName(texts[0], isSurnameFirst)
      : readFullName(`${texts.slice(0, -1).join(' ').replace(/,/g, '')}, ${texts.at(-1)}`);
  const isGuess = isUnsure || texts.length > (isSurnameFirst || texts[0].endsWith(',') ? 2 : 1);
  return {
    surname: doubtedIf(isGuess, names.surname),
    givenNames: doubtedIf(isGuess, names.givenNames),
  };
}

/** Where the labels of the surname and the name at birth stand together, the surname comes first. */
function hasStackedSurnameLabels({ labels }: Form): boolean {
  const surname = labels.find(({ kind }) => kind === 'surname');
  const birthName = labels.find(({ kind }) => kind === 'birthName');
  return Boolean(surname && birthName && rowsBetween(surname.box, birthName.box) < NEXT_ROW);
}

export function readNames(form: Form, known: Reading): Names {
  const under = (kind: LabelKind): NameLines | undefined =>
    nameLines(form, kind, hasTwoScripts(known) && kind !== 'bothNames');

  const surname =
    under('surname') ?? (hasStackedSurnameLabels(form) ? under('birthName') : undefined);
  const [given, name, both] = [under('givenNames'), under('name'), under('bothNames')];
  const family = surname ?? (given && (name ?? both));
  const first = given ?? (surname && (name ?? both));
  if (family && first) {
    return {
      surname: joined(family, under('secondSurname')),
      givenNames: joined(first, under('middleName')),
    };
  }

  const fullName = under('fullName');
  const whole =
    both ?? [fullName, name].find((lines) => lines && !lines.isUnsure) ?? fullName ?? name;
  if (whole) {
    // A card starts a new line for the given names. A letter only wraps.
    const texts = known.fields.type === 'visa' && !both ? [whole.texts.join(' ')] : whole.texts;
    const names = split({ ...whole, texts }, whole === both);
    const isBare = whole === name && whole.texts.length === 1 && whole.pair.place === 'under';
    const isGuess = readFullName(whole.texts[0]).surname?.isUnsure;
    return (isBare && isGuess && namesAround(whole.pair.value, form)) || names;
  }

  // OCR has missed the other label, so this one may have both names under it.
  const only = surname ?? (given?.pair.place === 'under' && given);
  if (only && only.texts.length > 1) return split({ ...only, isUnsure: true }, true);
  return {
    surname: surname && joined(surname, under('secondSurname')),
    givenNames: doubtedIf(true, joined(given)),
  };
}
