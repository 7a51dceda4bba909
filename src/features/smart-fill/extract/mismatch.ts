import { distance } from 'fastest-levenshtein';

import type { DocumentField } from '@/features/documents/headless';

import { plainValue } from './merge';
import { isSureOf } from './reading';
import type { Reading } from './types';

export interface Side {
  reading: Reading;
  /** All its print. */
  text: string;
}

const NAMES: DocumentField[] = ['surname', 'givenNames'];
const IDENTIFYING: DocumentField[] = [...NAMES, 'birthDate', 'number'];
const LETTERS_PER_SLIP = 5;

function differ(field: DocumentField, sides: Side[]): boolean {
  if (sides.some(({ reading }) => !reading.fields[field])) return false;
  const [first, second] = sides.map(({ reading }) => plainValue(reading.fields[field]));
  // A zone cuts names short, and may hold another of the numbers printed on the front.
  const [firstText, secondText] = sides.map(({ text }) => plainValue(text));
  if ((first + firstText).includes(second) || (second + secondText).includes(first)) return false;

  const slipsAllowed = NAMES.includes(field) ? Math.floor(first.length / LETTERS_PER_SLIP) : 1;
  return distance(first, second) > slipsAllowed;
}

function mismatchBetween(sides: Side[]): DocumentField[] {
  const differing = IDENTIFYING.filter((field) => differ(field, sides));
  const isCertain = differing.some((field) =>
    sides.every(({ reading }) => isSureOf(reading, field)),
  );
  // One doubtful value may be a misreading, and so may both names in a script that we cannot read.
  const isLikely = differing.length > 1 && differing.some((field) => !NAMES.includes(field));
  return isCertain || isLikely ? differing : [];
}

/** The fields which show that a later side is not of the same document as the first. */
export function findMismatch([first, ...others]: Side[]): DocumentField[] {
  return [...new Set(others.flatMap((other) => mismatchBetween([first, other])))];
}
