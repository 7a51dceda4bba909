import { closest, distance } from 'fastest-levenshtein';

import { bareText } from '@/lib/printedLetters';
import type { TextLine } from '@/lib/services/textRecognizer';

import { phraseFinder } from '../text/phrases';
import { isNameKind, type LabelKind, LABELS } from '../vocabulary/labels';
import { TITLES } from '../vocabulary/titles';

/** Where a label stands in its line's text. */
export interface LabelSpan {
  kind: LabelKind;
  start: number;
  end: number;
}

// A title is listed so that "Identity card" does not pass for a misread "Identity card no".
const findPhrases = phraseFinder<LabelKind | 'title'>(() => [
  { title: Object.values(TITLES).join() },
  LABELS,
]);

// "Name" and "No." take their meaning from a translation beside them, as in "Nombre / Name".
const NARROWER_KINDS: Partial<Record<LabelKind, LabelKind[]>> = {
  name: ['surname', 'givenNames', 'fullName', 'bothNames', 'birthName', 'other'],
  surname: ['bothNames', 'birthName'],
  givenNames: ['bothNames', 'other'],
  anyNumber: ['number', 'cardNumber', 'personalNumber', 'letterNumber', 'name', 'surname'],
  cardNumber: ['number'],
  validity: ['issueDate', 'expiryDate'],
};

const AND = /^ (?:and|et|und|en|y|e|i) $/i;

function sharedKind(first: LabelKind, second: LabelKind, between: string): LabelKind | undefined {
  const isSurname = first === 'surname' || first === 'name';
  if (isSurname && second === 'givenNames')
    return /\p{L}{4}|\p{Lu}{2}/u.test(between.replace(AND, '')) ? undefined : 'bothNames';
  if (first === second || NARROWER_KINDS[second]?.includes(first)) return first;
  return NARROWER_KINDS[first]?.includes(second) ? second : undefined;
}

// Punctuation, what OCR makes of a slash, or a translation that we don't know.
const BETWEEN_TRANSLATIONS = /^[^\p{L}\d]*[\p{L}1]{0,2}[^\p{L}\d]*$|^\D*\/\D*$/u;

// As in "[a] Name [b] Geburtsname".
const NEXT_FOOTNOTE = /[[(]b|b[\])]/;

/** The labels in a line, from left to right. "Surname / Nom" is one label. */
export function findLabels(text: string): LabelSpan[] {
  const singular = text.replace(/[[(][sn][\])]/gi, '   ');
  const labels: LabelSpan[] = [];
  for (const { key: kind, start, end } of findPhrases(singular)) {
    const isStrayLetter = end - start === 1 && !/^N[°º. ]/.test(text.slice(start));
    if (kind === 'title' || isStrayLetter) continue;

    const previous = labels.at(-1);
    const between = singular.slice(previous?.end, start);
    // In "SERIA RX NR 123456", the second label is within the value.
    if (previous?.kind === 'number' && kind === 'anyNumber' && /^ [A-Z]{2} $/.test(between))
      continue;

    const isShortName = previous && isNameKind(previous.kind) && /^\W+\p{Lu}\p{L} $/u.test(between);
    const isTranslation =
      previous && (AND.test(between) || (!isShortName && BETWEEN_TRANSLATIONS.test(between)));
    const shared =
      isTranslation && !NEXT_FOOTNOTE.test(between) && sharedKind(previous.kind, kind, between);
    // "Pass-Nr." and "V-nummer" are the numbers of something else.
    const endsCompound = kind === 'anyNumber' && text[start - 1] === '-';
    if (shared) Object.assign(previous, { kind: shared, end });
    else labels.push({ kind: endsCompound ? 'other' : kind, start, end });
  }
  return labels;
}

const LETTERS_PER_DOUBT = 3;
let indexed: Map<string, LabelKind> | undefined;

function labelsByWord(): Map<string, LabelKind> {
  indexed ??= new Map(
    (Object.keys(LABELS) as LabelKind[]).flatMap((kind) =>
      LABELS[kind].split(',').map((phrase) => [bareText(phrase), kind] as const),
    ),
  );
  return indexed;
}

export function isOneLabel(text: string): boolean {
  return labelsByWord().has(bareText(text));
}

/** A line that would be a label, but for the letters that the engine itself doubts. */
export function findGarbledLabel({ text, doubts = [] }: TextLine): LabelSpan[] {
  const word = bareText(text);
  const doubted = doubts.filter((place) => text[place] !== ' ').length;
  const slipsAllowed = Math.min(doubted, Math.floor((word.length - 1) / LETTERS_PER_DOUBT));
  if (slipsAllowed < 1 || /\d\d/.test(word)) return [];

  const nearest = closest(word, [...labelsByWord().keys()]);
  const kind = distance(word, nearest) <= slipsAllowed && labelsByWord().get(nearest);
  return kind ? [{ kind, start: 0, end: text.length }] : [];
}
