import type { TextLine } from '@/lib/services/textRecognizer';

import { found, guessed } from '../finding';
import { findLabels } from '../text/findLabels';
import { lineBeside, wrappedLine } from '../text/layout';
import { findDates, maskDates } from '../text/printedDates';
import { readDate, type DateContext } from '../text/readDate';
import { readName, readNumber } from '../text/values';
import { asDigits, asLetters, findPhrase } from '../text/words';
import type { Finding, Reading } from '../types';
import { places } from '../vocabulary/places';

// Each field's number as OCR gives it: rightly, or as a lookalike with its full stop.
// A bare digit counts only at the start of a line, since an address holds digits too.
const STOP = ' ?[.,:)]';
const digit = (number: number): string => `^${number}(?:${STOP}| |$)| ${number}${STOP}(?!\\d\\b)`;
const SPELLINGS = {
  // Canadian licences put "1,2" before the label of both names.
  '1': `(?!1, ?2 )${digit(1)}|^[Iil|]${STOP}`,
  '2': `${digit(2)}|^[Zz]${STOP}`,
  '3': digit(3),
  '4a': `\\b4 ?[aA](?:${STOP}|\\b)|\\b(?:[Ad]a|4[28])(?:${STOP})?(?= ?#)`,
  '4b': `\\b4 ?[bB](?:${STOP}|\\b)|\\b(?:[Aad]b|4[6h])(?:${STOP})?(?= ?#)`,
  '4c': `\\b4 ?[cC¢]{1,2}(?:${STOP}| |$)|\\b(?:[Ad]c|4e)${STOP}`,
  '4d': `\\b4 ?[dD](?:${STOP}|\\b)`,
  '5': `${digit(5)}|^[Ss§]${STOP}`,
  '7': digit(7),
  '8': digit(8),
  '9': digit(9),
};

type FieldNumber = keyof typeof SPELLINGS;
type Entries = Partial<Record<FieldNumber, string>>;

const FIELD_NUMBERS = Object.keys(SPELLINGS) as FieldNumber[];
const MARKER = new RegExp(FIELD_NUMBERS.map((number) => `(${SPELLINGS[number]})`).join('|'), 'g');
const FIELDS_THAT_WRAP: FieldNumber[] = ['1', '2', '8'];

// Five letters of the surname, six digits of the birth date, initials, a digit and two letters.
// The two digits printed after it count the cards issued, and are no part of it.
const BRITISH_NUMBER = /^([A-Z][A-Z019]{4})([\dOISB]{6})([A-Z\d]{2})([A-Z\d]{3})(?:\d\d)?$/;

function findMarkers(text: string): { number: FieldNumber; start: number; end: number }[] {
  return [...maskDates(text, '#').matchAll(MARKER)].map((match) => ({
    number: FIELD_NUMBERS[match.slice(1).findIndex(Boolean)],
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** OCR often gives a field's number and its value as two lines. */
function joinLoneMarkers(lines: TextLine[]): TextLine[] {
  const values = lines.map((line) => {
    const [marker] = findMarkers(line.text);
    return marker?.end === line.text.length ? lineBeside(line, lines) : undefined;
  });
  return lines.flatMap((line, index) => {
    const value = values[index];
    if (value) return { text: `${line.text} ${value.text}`, box: value.box };
    return values.includes(line) ? [] : line;
  });
}

function wrappedText(line: TextLine, lines: TextLine[]): string {
  const text = wrappedLine(line, lines)?.text ?? '';
  const isAnotherField = [findMarkers, findLabels, findDates].some((find) => find(text).length > 0);
  return isAnotherField ? '' : text;
}

function readEntries(printedLines: TextLine[]): Entries {
  const lines = joinLoneMarkers(printedLines);
  const entries: Entries = {};
  for (const line of lines) {
    const text = line.text.replace(/\b4[ab](?=\d)/g, '$& ');
    const markers = findMarkers(text);
    for (const [index, { number, end }] of markers.entries()) {
      const wrap = FIELDS_THAT_WRAP.includes(number) ? wrappedText(line, lines) : '';
      const goesOn = number === '8' || !/\d/.test(wrap);
      entries[number] ||=
        `${text.slice(end, markers[index + 1]?.start)} ${goesOn ? wrap : ''}`.trim();
    }
  }
  return entries;
}

function readBritishNumber(text: string): Finding | undefined {
  const printed = text.replace(/ /g, '');
  const [, name, birth, initials, ending] = printed.match(BRITISH_NUMBER) ?? [];
  if (!name) return undefined;
  const number = asLetters(name) + asDigits(birth) + asLetters(initials) + ending;
  return found(number, { unsure: !printed.startsWith(number) || !/^\d\D\D$/.test(ending) });
}

/** The fields of an EU or UK licence, numbered as in Directive 2006/126/EC. */
export function readNumberedFields(lines: TextLine[], context: DateContext): Reading | null {
  const entries = readEntries(lines);
  // Other cards number their fields differently, and say what each is: "5 DD", "3. Sex".
  const isLabelled = (text: string): boolean => findLabels(text)[0]?.start === 0;
  const hasLabels = !entries['4b'] || isLabelled(entries['4b']);
  const entry = (number: FieldNumber): string => {
    const text = entries[number] ?? '';
    return hasLabels && isLabelled(text) ? '' : text;
  };
  const dated = [entry('3'), entries['4a'], entries['4b']];
  if (!dated.some((text = '') => findDates(text).length > 0)) return null;

  const dates = context.isMonthFirst ? context : { ...context, isOrderCertain: true };
  const britishNumber = readBritishNumber(entry('5'));
  return {
    fields: {
      type: guessed((entry('4a') || entry('4b')) && 'driver_licence'),
      issuingCountry: guessed(britishNumber ? 'GBR' : findPhrase(entry('4c'), places().issuers)),
      // If OCR lost the 2, the given names have been read as a second line of the surname.
      surname: entry('2') ? readName(entry('1')) : guessed(readName(entry('1'))?.value),
      givenNames: readName(entry('2')),
      birthDate: readDate(entry('3'), 'birthDate', dates),
      issueDate: readDate(entry('4a'), 'issueDate', dates),
      expiryDate: readDate(entry('4b'), 'expiryDate', dates),
      number: britishNumber ?? readNumber(entry('5')),
    },
    extra: {
      'Place of birth': maskDates(entry('3'), ' ').replace(/^[\s.,]+/, ''),
      'Issued by': entry('4c'),
      Address: entry('8'),
      Categories: entry('9'),
    },
  };
}
