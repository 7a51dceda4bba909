import { isCountryCode } from '@/lib/countries';
import { bareText } from '@/lib/printedLetters';

import { guessed } from '../reading';
import { looksLikeName, type Names, readFullName, readName } from '../text/names';
import type { Reading } from '../types';
import { type Form, looseValues } from './form';
import { isLeftAligned, rowsBetween } from './layout';
import { isGarbled, type Value } from './pieces';
import { findNotices } from '../vocabulary/notices';
import { findIssuers } from '../vocabulary/places';
import { findTitles } from '../vocabulary/titles';

// In line heights: with room for a label between two lines, and without.
const FARTHEST_NAME = 5;
const NEXT_ROW = 1.5;
const STREET = /^\d.* (?:st|street|rd|road|ave|avenue|dr|drive|lane)\b|^(?:apt|flat|unit)\W+\d/i;
const TWO_SURNAME_COUNTRIES = 'BOL CHL COL CRI ECU ESP MEX PER'.split(' ');

function couldBeName(value: Value): boolean {
  const { text, line } = value;
  const isWholeLine = text.length > Math.max(2, line.text.length / 2);
  if (!isWholeLine || !looksLikeName(text) || isGarbled(value) || STREET.test(text)) return false;
  return (
    !isCountryCode(text) &&
    [findTitles, findIssuers, findNotices].every((find) => find(text).length === 0)
  );
}

function isOver({ box: upper }: Value, { box: lower }: Value, rows: number): boolean {
  const size = upper.height / lower.height;
  const gap = rowsBetween(upper, lower);
  return gap > 0.7 && gap < rows && isLeftAligned(upper, lower) && size > 0.75 && size < 1.33;
}

/** The values that no label claims and that could be names. A title on two lines is none. */
function looseNames(form: Form): Value[] {
  const names = looseValues(form).filter(couldBeName);
  const makeTitle = (upper: Value, lower: Value): boolean =>
    isOver(upper, lower, NEXT_ROW) && findTitles(`${upper.text} ${lower.text}`).length > 0;
  return names.filter(
    (name) => !names.some((other) => makeTitle(name, other) || makeTitle(other, name)),
  );
}

function hasDetailsBelow(name: Value, { values }: Form): boolean {
  return values.some(
    ({ date, text, box, line }) =>
      (date || STREET.test(text)) &&
      box.top > name.box.top &&
      isLeftAligned(line.box, name.line.box),
  );
}

/** The surname's lines, then the given names: the first such stack, best one with details below. */
function findStack(
  loose: Value[],
  form: Form,
  { issuingCountry = '' }: Reading['fields'],
): Value[] {
  const under = (upper: Value): Value | undefined =>
    loose.find((lower) => isOver(upper, lower, FARTHEST_NAME));

  const tops = loose.filter(under);
  const first =
    tops.find(({ text }) => text.endsWith(',')) ??
    tops.find((top) => hasDetailsBelow(top, form)) ??
    tops.find(({ text, doubted }) => doubted.length < text.length / 6);
  const second = first && under(first);
  if (!second) return [];
  const hasTwoSurnames =
    TWO_SURNAME_COUNTRIES.includes(issuingCountry) && isOver(first, second, NEXT_ROW);
  const third = hasTwoSurnames && under(second);
  return third ? [first, second, third] : [first, second];
}

function surnameOver(givenNames: Value, loose: Value[]): Value[] {
  const last = loose.filter((value) => isOver(value, givenNames, FARTHEST_NAME)).at(-1);
  return last ? [...loose.filter((value) => isOver(value, last, NEXT_ROW)), last] : [];
}

const nameIn = (lines: Value[]): Names['surname'] =>
  guessed(readName(lines.map(({ text }) => text).join(' '))?.value);

/** "Name" may be all that OCR left of "Given name" or "Surname". The other name is then next to it. */
export function namesAround(name: Value, form: Form): Names | undefined {
  const loose = looseNames(form);
  const over = surnameOver(name, loose);
  if (over.length > 0) return { surname: nameIn(over), givenNames: nameIn([name]) };
  const under = loose.find((value) => isOver(name, value, FARTHEST_NAME));
  return under && { surname: nameIn([name]), givenNames: nameIn([under]) };
}

/** Cards print the surname over the given names, before the holder's other details. */
export function guessNames(form: Form, { fields }: Reading): Names {
  if (fields.surname && fields.givenNames) return {};
  const loose = looseNames(form);

  const knownName = fields.surname ?? fields.givenNames;
  if (knownName) {
    // The line of it that is next to the other name: a surname's last, or the given names' first.
    const known = form.values.find(({ text }) => {
      const [name, line] = [knownName, readName(text)?.value ?? ''].map(bareText);
      return line.length > 1 && (fields.surname ? name.endsWith(line) : name.startsWith(line));
    });
    if (!known) return {};
    const below = loose.filter((value) => isOver(known, value, FARTHEST_NAME)).slice(0, 1);
    return fields.surname
      ? { givenNames: nameIn(below) }
      : { surname: nameIn(surnameOver(known, loose)) };
  }

  const stack = findStack(loose, form, fields);
  if (stack.length > 0)
    return { surname: nameIn(stack.slice(0, -1)), givenNames: nameIn(stack.slice(-1)) };

  const fullName =
    loose.find(({ text }) => /,|\p{Lu}{2} \p{Lu}\p{Ll}/u.test(text)) ??
    loose.find((value) => value.text.includes(' ') && hasDetailsBelow(value, form));
  const { surname, givenNames } = readFullName(fullName?.text ?? '');
  return { surname: guessed(surname?.value), givenNames: guessed(givenNames?.value) };
}
