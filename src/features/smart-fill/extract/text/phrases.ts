import { distance } from 'fastest-levenshtein';

import { bareText, foldInPlace } from '@/lib/printedLetters';

/** For each key, a list of phrases, or one text with commas between them. */
export type Phrases<Key extends string> = Partial<Record<Key, string | string[]>>;

export interface PhraseMatch<Key> {
  key: Key;
  start: number;
  end: number;
  /** Higher for a longer phrase, and lower for each misread letter. */
  score: number;
}

/** A text without its spaces and punctuation, which OCR drops and invents freely. */
interface Letters {
  letters: string;
  /** Where each letter starts and ends in the text. */
  spans: { start: number; end: number }[];
  /** The places in `letters` where a word starts or ends. */
  breaks: Set<number>;
}

const TRIPLE = 3;
// A shorter phrase must be exact, and a whole word.
const SHORT_PHRASE = 7;
// A longer one counts even where it has run into the words on both sides.
const LONG_PHRASE = 10;
const LETTERS_PER_SLIP = 5;
const LETTERS_PER_RUN = 4;
const MOST_SHIFT = 3;
const SLIP_COST = 2.5;
const LETTER = /rn|[a-z\d#]/g;
// OCR mixes up "rn" and "m", and "Card #" is "Card n°".
const COUNTS_AS: Record<string, string | undefined> = { rn: 'm', '#': 'n' };
// Words that OCR ran together: "4dLIC", "9CLASS", "EXP08", "LNDOE". Fewer letters are part of a number,
// and "FNU" stands for an unknown name.
const JOINT =
  /\p{Ll}(?=\p{Lu})|\d(?=\p{L}{3})|(?<=\p{L}{2})\p{L}(?=[\d#])|#|(?<=SE)X(?=[FM]\b)|(?<=^[LF])N(?!U\b)/gu;

function lettersOf(text: string): Letters {
  const joints = [...text.matchAll(JOINT)].map(({ index }) => index + 1);
  const found = [...foldInPlace(text).matchAll(LETTER)];
  const spans = found.map((match) => ({ start: match.index, end: match.index + match[0].length }));
  const starts = spans.flatMap(({ start }, place) =>
    start !== spans[place - 1]?.end || joints.includes(start) ? place : [],
  );
  return {
    letters: found.map(([letter]) => COUNTS_AS[letter] ?? letter).join(''),
    spans,
    breaks: new Set([...starts, spans.length]),
  };
}

interface Index<Key> {
  keys: Map<string, Key>;
  /** The phrases that hold each run of three letters, and where. */
  triples: Map<string, { phrase: string; offset: number }[]>;
}

function append<Item>(lists: Map<string, Item[]>, name: string, item: Item): void {
  const list = lists.get(name);
  if (list) list.push(item);
  else lists.set(name, [item]);
}

function buildIndex<Key extends string>(tables: Phrases<Key>[]): Index<Key> {
  const index: Index<Key> = { keys: new Map(), triples: new Map() };
  for (const [key, phrases] of tables.flatMap(Object.entries) as [Key, string | string[]][]) {
    for (const printed of Array.isArray(phrases) ? phrases : phrases.split(',')) {
      const letters = bareText(printed);
      const phrase = letters.replace(/rn/g, 'm');
      const isNewAndLong = !index.keys.has(phrase) && letters.length >= SHORT_PHRASE;
      for (let offset = 0; isNewAndLong && offset + TRIPLE <= phrase.length; offset += 1) {
        append(index.triples, phrase.slice(offset, offset + TRIPLE), { phrase, offset });
      }
      index.keys.set(phrase, key);
    }
  }
  return index;
}

/** A stretch of the letters that may be this phrase. */
interface Candidate {
  phrase: string;
  from: number;
  to: number;
}

function shortPhrasesIn({ letters, breaks }: Letters, { keys }: Index<unknown>): Candidate[] {
  const candidates: Candidate[] = [];
  for (const from of breaks) {
    for (let to = from + 1; to < from + SHORT_PHRASE; to += 1) {
      const phrase = letters.slice(from, to);
      if (breaks.has(to) && keys.has(phrase)) candidates.push({ phrase, from, to });
    }
  }
  return candidates;
}

/** Each run of three letters that a phrase shares with the text says where it would start. */
function longPhrasesIn({ letters, breaks }: Letters, { triples }: Index<unknown>): Candidate[] {
  const starts = new Map<string, number[]>();
  for (let place = 0; place < letters.length; place += 1) {
    for (const { phrase, offset } of triples.get(letters.slice(place, place + TRIPLE)) ?? []) {
      append(starts, phrase, place - offset);
    }
  }
  // A word may have lost or gained its first or last letter.
  const near = (place: number): number[] =>
    [place - 1, place, place + 1].filter(
      (other) => breaks.has(other) || (other === place && place > 0 && place < letters.length),
    );

  const candidates: Candidate[] = [];
  for (const [phrase, places] of starts) {
    const fewestRuns = phrase.length / LETTERS_PER_RUN;
    if (places.length < fewestRuns) continue;
    for (const start of new Set(places)) {
      // A lost or added letter shifts the runs after it.
      const shifted = places.filter((place) => Math.abs(place - start) <= MOST_SHIFT);
      if (shifted.length < fewestRuns) continue;
      const ends = [...new Set(shifted)].flatMap((place) => near(place + phrase.length));
      for (const from of near(start)) candidates.push(...ends.map((to) => ({ phrase, from, to })));
    }
  }
  return candidates;
}

/** Null if the stretch is too unlike the phrase. */
function scoreOf(candidate: Candidate, text: Letters, lettersPerSlip: number): number | null {
  const { phrase, from, to } = candidate;
  const slipsAllowed = Math.floor(phrase.length / lettersPerSlip);
  if (Math.abs(to - from - phrase.length) > slipsAllowed) return null;

  // In "Surname SMITH", the S belongs to the name and not to "surnames".
  const cuts = (place: number, inwards: number): boolean =>
    !text.breaks.has(place) && [1, 2].some((step) => text.breaks.has(place + step * inwards));
  if (cuts(from, 1) || cuts(to, -1)) return null;

  const slips = distance(phrase, text.letters.slice(from, to));
  const runOnEnds = [from, to].filter((place) => !text.breaks.has(place)).length;
  const flawsAllowed = phrase.length < LONG_PHRASE ? 1 : Math.max(2, slipsAllowed);
  if (slips > slipsAllowed || slips + runOnEnds > flawsAllowed) return null;
  return phrase.length - SLIP_COST * slips - runOnEnds / 2;
}

/**
 * Makes a function that finds the phrases in a text, from left to right, despite lost spaces and a
 * few misread letters. Of two that overlap, the better counts: "New Mexico" is not Mexico.
 * The tables are indexed on first use, not at the app's launch.
 */
export function phraseFinder<Key extends string>(
  tables: () => Phrases<Key>[],
  usualLettersPerSlip: number = LETTERS_PER_SLIP,
): (text: string, lettersPerSlip?: number) => PhraseMatch<Key>[] {
  let built: Index<Key> | undefined;

  return (printed, lettersPerSlip = usualLettersPerSlip) => {
    const index = (built ??= buildIndex(tables()));
    const text = lettersOf(printed);
    const matches = [...shortPhrasesIn(text, index), ...longPhrasesIn(text, index)].flatMap(
      (candidate) => {
        const score = scoreOf(candidate, text, lettersPerSlip);
        if (score === null) return [];
        const [{ start }, { end }] = [text.spans[candidate.from], text.spans[candidate.to - 1]];
        return { key: index.keys.get(candidate.phrase) as Key, start, end, score };
      },
    );

    const kept: PhraseMatch<Key>[] = [];
    for (const match of matches.sort((a, b) => b.score - a.score)) {
      if (kept.every(({ start, end }) => match.end <= start || match.start >= end))
        kept.push(match);
    }
    return kept.sort((a, b) => a.start - b.start);
  };
}
