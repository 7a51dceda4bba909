import { asLetters } from '@/lib/printedLetters';

import { doubtedIf, type Finding, found, guessed } from '../reading';

export interface Names {
  surname?: Finding;
  givenNames?: Finding;
}

const HONORIFIC = /^(?:(?:mr|mrs|miss|ms|mx|dr|prof|rev|sir)(?:\. ?| )|(?:mag|ing)\. ?)+/i;
// Such as "[a]", whose brackets OCR misreads.
const FOOTNOTE = /^[Iil1]?[ab\d](?: ?[\])]|[lJj]? (?=\p{Lu}{2})) ?/u;
// A degree, or the partner's name that a Dutch card adds.
const ADDITION = /[ ,]+(?:\p{Lu}\p{L}{0,2}Dr|Ph\.? ?D|Mgr|Bc|[BM]Sc)\.?$| [ewp]\/[vy] .*/u;
const NAME_WORD = /^['’]?\p{L}[\p{L}'’.-]*$/u;
export const PARTICLES =
  /^(?:d[aeiou]s?|de[lnr]|dell[ao]|v[ao]n|te[nr]?|l[ae]|los|[ae]l|bin|zu|[yei]|['’]t)$/i;

function nameWords(text: string): string[] {
  const name = text.replace(FOOTNOTE, '').replace(HONORIFIC, '').replace(ADDITION, '');
  const words = name.replace(/ ?- ?/g, '-');
  return words.replace(/^[^\p{L}\d]+|[^\p{L}\d.]+$/gu, '').match(/[^\s,]+/g) ?? [];
}

export function isInCapitals(text: string): boolean {
  return /\p{Lu}{2}/u.test(text) && !/(?!ß)\p{Ll}{2}/u.test(text);
}

/** A sentence is no name, and nor is a label that we don't know, which most often has a slash. */
export function looksLikeName(text: string): boolean {
  const words = nameWords(text).filter((word) => word.length > 1);
  const isNameWord = (word: string): boolean =>
    NAME_WORD.test(asLetters(word)) && (/\p{Lu}/u.test(word) || PARTICLES.test(word));
  return (
    words.some((word) => /\p{Lu}/u.test(word)) &&
    words.every(isNameWord) &&
    !/\d.*\d|[/:].*\p{Ll}|:$/u.test(text.replace(ADDITION, ''))
  );
}

/** Unsure when a word had to be repaired or left out, or its case suggests a misread. */
export function readName(text: string): Finding | undefined {
  const printed = nameWords(text);
  const name = printed
    .map((word) => (/\p{L}.*\p{L}/u.test(word) ? asLetters(word) : word))
    .filter((word) => NAME_WORD.test(word))
    .join(' ');
  const hasOddCase = /\p{Lu}{2}(?!ß)\p{Ll}|(?<!Ma?)(?!ß)\p{Ll}\p{Lu}|^\p{Ll} /u.test(name);
  return found(name, name !== printed.join(' ') || hasOddCase || name.length === 1);
}

/** "DOE, JANE" and "DOE Jane" say where the surname ends. In "Jane Doe", that is only a guess. */
export function readFullName(text: string, isSurnameFirst: boolean = false): Names {
  const [beforeComma, ...afterComma] = text.split(',');
  if (afterComma.length > 0) {
    return { surname: readName(beforeComma), givenNames: readName(afterComma.join(' ')) };
  }

  const name = readName(text);
  const words = name?.value.split(' ') ?? [];
  const capitals = words.filter(isInCapitals);
  const others = words.filter((word) => !isInCapitals(word));
  if (name && capitals.length > 0 && others.some((word) => /^\p{Lu}\p{Ll}/u.test(word))) {
    const part = (some: string[]): Finding | undefined =>
      doubtedIf(name.isUnsure, found(some.join(' ')));
    return { surname: part(capitals), givenNames: part(others) };
  }

  const particle = words.findIndex((word, index) => index > 0 && PARTICLES.test(word));
  const split = isSurnameFirst || particle === -1 ? -1 : particle;
  const [start, end] = [words.slice(0, split), words.slice(split)].map((some) =>
    guessed(some.join(' ')),
  );
  return isSurnameFirst && start
    ? { surname: start, givenNames: end }
    : { surname: end, givenNames: start };
}
