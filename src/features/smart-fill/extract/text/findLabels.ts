import { distance } from 'fastest-levenshtein';

import { foldInPlace, LONGEST_PHRASE_WORDS } from './words';
import { LABELS, type LabelKind } from '../vocabulary/labels';

export interface Label {
  kind: LabelKind;
  start: number;
  end: number;
}

interface Match extends Label {
  score: number;
  wordCount: number;
}

/** OCR mixes up "rn" and "m", and reads "ü" as "ii". */
function byShape(letters: string): string {
  return letters.replace(/rn/g, 'm').replace(/ii/g, 'u');
}

const LETTERS_PER_SLIP = 7;
const MOST_SLIPS = 2;
const PHRASES = [...LABELS].map(([phrase, kind]) => ({
  phrase: byShape(phrase),
  kind,
  slipsAllowed: Math.min(MOST_SLIPS, Math.floor(phrase.length / LETTERS_PER_SLIP)),
}));

/** The longest and closest label that starts with the first of `words`. */
function bestMatch(words: RegExpExecArray[]): Match | undefined {
  let best: Match | undefined;
  let letters = '';
  for (const [index, word] of words.entries()) {
    letters += byShape(word[0]);
    for (const { phrase, kind, slipsAllowed } of PHRASES) {
      if (Math.abs(phrase.length - letters.length) > slipsAllowed) continue;
      const slips = distance(phrase, letters);
      const score = phrase.length - 2 * slips;
      if (slips > slipsAllowed || score <= (best?.score ?? 0)) continue;
      const end = word.index + word[0].length;
      best = { kind, start: words[0].index, end, score, wordCount: index + 1 };
    }
  }
  return best;
}

// "Name" and "No." take their meaning from a translation beside them, as in "Nombre / Name".
const NARROWER_KINDS: Partial<Record<LabelKind, LabelKind[]>> = {
  name: ['surname', 'givenNames'],
  anyNumber: ['number', 'cardNumber', 'personalNumber'],
  cardNumber: ['number'],
  validity: ['issueDate', 'expiryDate'],
};

function sharedKind(a: LabelKind, b: LabelKind): LabelKind | undefined {
  if (a === b || NARROWER_KINDS[b]?.includes(a)) return a;
  return NARROWER_KINDS[a]?.includes(b) ? b : undefined;
}

// Punctuation, or what OCR makes of a slash.
const SLASH = /^\W*[il1]?\W*$/;

function joinTranslations(labels: Label[], text: string): Label[] {
  const joined: Label[] = [];
  for (const { kind, start, end } of labels) {
    const previous = joined.at(-1);
    const isAdjacent = previous && SLASH.test(text.slice(previous.end, start));
    const shared = isAdjacent && sharedKind(previous.kind, kind);
    if (shared) Object.assign(previous, { kind: shared, end });
    else joined.push({ kind, start, end });
  }
  return joined;
}

/** The labels in a line, from left to right. "Surname / Nom" is one label. */
export function findLabels(text: string): Label[] {
  const folded = foldInPlace(text).replace(/\([sn]\)/g, '   ');
  // OCR runs "SEX F" together.
  // A 0 or 1 between letters is a misread letter. Letters among digits belong to a number.
  const words = [...folded.matchAll(/sex(?=[fm]\b)|[a-z]+(?:[01][a-z]+)*\d*|\d[a-z\d]*/g)];

  const labels: Label[] = [];
  let index = 0;
  while (index < words.length) {
    const match = bestMatch(words.slice(index, index + LONGEST_PHRASE_WORDS));
    const next = match && bestMatch(words.slice(index + 1, index + match.wordCount));
    // In "F Nationality", the F is a value and not a slip at the start of the label.
    const isLabel = match && match.score > (next?.score ?? 0);
    if (isLabel) labels.push(match);
    index += isLabel ? match.wordCount : 1;
  }
  return joinTranslations(labels, folded);
}
