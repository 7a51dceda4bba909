import { found, guessed } from '../finding';
import type { Finding, Findings } from '../types';
import { maskDates } from './printedDates';
import { asDigits, asLetters, findPhrase, indexPhrases } from './words';

const SEXES = indexPhrases({
  F: 'f, w, female, féminin, femme, weiblich, femenino, mujer',
  M: 'm, h, male, masculin, homme, männlich, masculino, hombre, varón',
  X: 'x, divers',
});

const HONORIFIC = /^(mr|mrs|miss|ms|mx|dr|prof|rev|sir)\.? +(?=\S)/i;
const NAME_WORD = /^\p{L}[\p{L}'’.-]*$/u;
// Capitals and digits in groups, such as "EA 123456" or "D6101-40706-60905".
const NUMBER =
  /\b(?:[A-Z]{1,3}[ -])?[A-Za-z/-]*\d[A-Za-z\d/-]*(?:(?: - |[ .])[A-Z]*\d[A-Z\d/-]*\b)*/g;
const SHORTEST_NUMBER = 5;

export function readSex(text: string): Finding | undefined {
  return found(findPhrase(text.replace(/\S*\d\S*/g, ''), SEXES));
}

/** Unsure when a word had to be repaired or left out, or its case suggests a misread. */
export function readName(text: string): Finding | undefined {
  const printed = text.replace(HONORIFIC, '').match(/[^\s,]+/g) ?? [];
  const name = printed
    .map((word) => (/\p{L}.*\p{L}/u.test(word) ? asLetters(word) : word))
    .filter((word) => NAME_WORD.test(word))
    .join(' ');
  if (!/\p{Lu}/u.test(name)) return undefined;

  const hasMixedCase = /\p{Lu}{2}/u.test(name) && /(?!ß)\p{Ll}/u.test(name);
  return found(name, { unsure: name !== printed.join(' ') || hasMixedCase || name.length === 1 });
}

/** "DOE, JANE" says where the surname ends. In "Jane Doe", the last word is only a guess. */
export function readFullName(text: string): Findings {
  const [beforeComma, ...afterComma] = text.split(',');
  if (afterComma.length > 0) {
    return { surname: readName(beforeComma), givenNames: readName(afterComma.join(' ').trim()) };
  }
  const words = readName(text)?.value.split(' ') ?? [];
  return { surname: guessed(words.at(-1)), givenNames: guessed(words.slice(0, -1).join(' ')) };
}

/** Without its spaces, as an MRZ would give it. */
export function readNumber(text: string): Finding | undefined {
  const number = (maskDates(text, '#').match(NUMBER) ?? [])
    .map((groups) => groups.replace(/ /g, ''))
    .find((candidate) => candidate.length >= SHORTEST_NUMBER);
  if (!number) return undefined;
  // No check digit guards a printed number, and OCR takes 0 and 1 for O and I.
  const likeliest = number.toUpperCase().replace(/O+(?=\d)|(?<=\d)O+/g, asDigits);
  return found(likeliest, { unsure: likeliest !== number || /I\d|\dI/.test(number) });
}
