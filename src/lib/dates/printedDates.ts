import { monthNamed } from './monthNames';
import { asDigits, foldInPlace } from '../printedLetters';

/** A date as printed. In one that `mayBeMonthFirst`, `day` and `month` may be the other way round. */
export interface PrintedDate {
  start: number;
  end: number;
  day: number;
  month: number;
  /** Two digits or four. */
  year: string;
  mayBeMonthFirst: boolean;
  /** OCR gave a letter or a space where a digit belongs, or a digit too many. */
  isRepaired: boolean;
  /** The day or month has one digit. */
  isUnpadded: boolean;
}

const DIGIT = '[0-9oilzsb]';
const SHORT = `${DIGIT}{1,2}`;
const FULL_YEAR = `(?:[1il]9|[2z][0o])${DIGIT}{2}`;
const STOP = ' ?[.,:/-] ?';
const SEPARATOR = `(?:${STOP}| )`;
const SPACER = '[ .,/-]{0,3}';
// A bilingual card prints "MAR / MARS". OCR reads the O of OCT, NOV and AOUT as a zero.
const MONTH_WORD = '(?:0[ck]t|n0v|a0ut?|[a-z]{3,10})';
const NAME = `${MONTH_WORD}(?:(?:\\.? ?/ ?| )${MONTH_WORD})?`;
// A date may have run into the word, the long number or a licence's field number before it.
const AFTER_WORD = '(?<=[a-z])(?=\\d\\d[./]\\d\\d[./])';
const AFTER_NUMBER = '(?<=\\w{5})(?=\\d\\d[ .]\\d\\d[ .](?:19|20)\\d\\d)';
const AFTER_FIELD_3 = '(?<=^3)(?=\\d\\d\\.\\d\\d\\.\\d{4})';
const START = `(?:\\b|${AFTER_WORD}|${AFTER_NUMBER}|${AFTER_FIELD_3})`;
const ORDINAL = '(?:st|nd|rd|th|er)?';

/** Each pattern, with the part that each of its groups holds. */
const FORMS = [
  ['dmy', `(${SHORT})${SEPARATOR}(${SHORT})${SEPARATOR}(${FULL_YEAR})`],
  // OCR drops the narrow spaces in "01 02 1980", and sees others in "0 1.02.19 80".
  ['dmy', `(\\d\\d)${SEPARATOR}?(\\d\\d)${SEPARATOR}?((?:19|20)\\d\\d)`],
  ['dmy', `(\\d ?\\d)${STOP}(\\d ?\\d)${STOP}([12] ?[09] ?\\d ?\\d)`],
  ['ymd', `(${FULL_YEAR})${SEPARATOR}(${SHORT})${SEPARATOR}(${SHORT})`],
  // Strict about separators, or the field number in "3. 04.05.88" would be the day.
  ['d-my', `(?<!\\d\\d )(${SHORT})([./ -])(${SHORT})\\3(${DIGIT}{2})(?!\\3\\d\\d)`],
  ['dmy', `(\\d\\d) ?[.,/] ?(\\d\\d) ?[.,/] ?(\\d\\d)(?![.,/]\\d)`],
  [
    'dny',
    `([oil]?\\d|\\d${DIGIT})${ORDINAL}${SPACER}(?:de )?(${NAME})${SPACER}(?:del? )?(${FULL_YEAR}|\\d\\d)`,
  ],
  ['ndy', `(${MONTH_WORD})${SPACER}(\\d\\d?)${ORDINAL}[ ,/-]{1,2}(${FULL_YEAR})`],
  ['ynd', `(${FULL_YEAR})${SPACER}(${NAME})${SPACER}(\\d\\d?)`],
].map(([parts, pattern]) => ({
  parts,
  // Looking ahead, so that "30 days 12", which is no date, does not use up the start of "12 May 2027".
  pattern: new RegExp(`${START}(?=(${pattern})\\b)`, 'g'),
}));

/** 0 for words that name no month. Of two languages, one may be unknown to us. */
function monthOf(name: string): number {
  // OCR drops the slash of "MAA/MAR", or reads it as a letter.
  const spaced = name.replace(/0/g, 'o').replace(/^([a-z]{3})[il]?([a-z]{3})$/, '$& $2');
  const words = spaced.match(/[a-z]+/g) ?? [];
  return monthNamed(words) ?? words.flatMap((word) => monthNamed([word]) ?? []).at(-1) ?? 0;
}

function toPrintedDate(match: RegExpExecArray, parts: string): PrintedDate {
  const [, printed, ...groups] = match;
  const [day, month, name, year] = [...'dmny'].map((part) =>
    parts.includes(part) ? groups[parts.indexOf(part)] : '',
  );
  const digitsOf = (part: string): string => asDigits(part).replace(/ /g, '');
  return {
    start: match.index,
    end: match.index + printed.length,
    day: Number(digitsOf(day)),
    month: name ? monthOf(name) : Number(digitsOf(month)),
    year: digitsOf(year),
    // Countries that put the month first write slashes or dashes, not dots or spaces.
    mayBeMonthFirst: parts.startsWith('d') && !name && /[/-]/.test(printed),
    isRepaired: /\D/.test(day + month + year) || /\d/.test(match.input.charAt(match.index - 1)),
    isUnpadded: day.length === 1 || month.length === 1,
  };
}

/** Every date in a line, from left to right. */
export function findDates(text: string): PrintedDate[] {
  if (!/\d/.test(text)) return [];
  const folded = foldInPlace(text);
  const candidates = FORMS.flatMap(({ parts, pattern }) =>
    [...folded.matchAll(pattern)].map((match) => toPrintedDate(match, parts)),
  )
    .filter(({ day, month }) => Math.min(day, month) >= 1 && Math.max(day, month) <= 31)
    .sort((a, b) => a.start - b.start || b.end - a.end);

  const dates: PrintedDate[] = [];
  for (const date of candidates) {
    if (date.start >= (dates.at(-1)?.end ?? 0)) dates.push(date);
  }
  return dates;
}

/** The line with each character of its dates replaced by #. */
export function maskDates(text: string): string {
  return findDates(text).reduce(
    (masked, { start, end }) =>
      masked.slice(0, start) + '#'.repeat(end - start) + masked.slice(end),
    text,
  );
}
