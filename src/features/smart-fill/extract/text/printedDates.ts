import { asDigits, foldInPlace } from './words';

/** A date as printed. In one that `mayBeMonthFirst`, `day` and `month` may be the other way round. */
export interface PrintedDate {
  start: number;
  end: number;
  day: number;
  month: number;
  /** Two digits or four. */
  year: string;
  mayBeMonthFirst: boolean;
  /** OCR gave a letter where a digit belongs. */
  isRepaired: boolean;
}

// English, French, German and Spanish. The start of a name stands for it.
const MONTH_NAMES = [
  'january janvier januar janner enero',
  'february fevrier februar febrero',
  'march mars marz maerz mrz marzo',
  'april avril abril',
  'may mai mayo',
  'june juin juni junio',
  'july juillet juli julio',
  'august aout agosto',
  'september septembre septiembre setiembre',
  'october octobre oktober octubre',
  'november novembre noviembre',
  'december decembre dezember diciembre',
].map((names) => names.split(' '));

const DIGIT = '[0-9oilzsb]';
const SHORT = `${DIGIT}{1,2}`;
const FULL_YEAR = `(?:[1il]9|[2z][0o])${DIGIT}{2}`;
const SEPARATOR = '(?: ?[.,/-] ?| )';
const SPACER = '[ .,/-]{0,3}';
// A bilingual card prints "MAR / MARS". OCR reads the O of OCT, NOV and AOUT as a zero.
const MONTH_WORD = '(?:0[ck]t|n0v|a0ut?|[a-z]{3,10})';
const NAME = `${MONTH_WORD}(?:\\.? ?/ ?${MONTH_WORD})?`;
const ORDINAL = '(?:st|nd|rd|th|er)?';

/** Each pattern, with the part that each of its groups holds. */
const FORMS = [
  ['dmy', `(${SHORT})${SEPARATOR}(${SHORT})${SEPARATOR}(${FULL_YEAR})`],
  // OCR drops one of the narrow spaces in "01 02 1980".
  ['dmy', `(\\d\\d)(\\d\\d) (${FULL_YEAR})`],
  ['dmy', `(\\d\\d) (\\d\\d)(${FULL_YEAR})`],
  ['ymd', `(${FULL_YEAR})${SEPARATOR}(${SHORT})${SEPARATOR}(${SHORT})`],
  // Strict about separators, or the field number in "3. 04.05.88" would be the day.
  ['d-my', `(${SHORT})([./ -])(${SHORT})\\2(${DIGIT}{2})(?!\\2\\d\\d)`],
  ['dmy', `(\\d\\d)[.,] ?(\\d\\d)[.,] ?(\\d\\d)(?![.,]\\d)`],
  [
    'dny',
    `([oil]?\\d|\\d${DIGIT})${ORDINAL}${SPACER}(?:de )?(${NAME})${SPACER}(?:del? )?(${FULL_YEAR}|\\d\\d)`,
  ],
  ['ndy', `(${NAME})${SPACER}(\\d\\d?)${ORDINAL}[ ,/-]{1,2}(${FULL_YEAR})`],
  ['ynd', `(${FULL_YEAR})${SPACER}(${NAME})${SPACER}(\\d\\d?)`],
].map(([parts, pattern]) => ({ parts, pattern: new RegExp(`\\b${pattern}\\b`, 'g') }));

/** 0 for a word that names no month, or two of them, as "JUI" does. */
function monthNamed(words: string): number {
  for (const word of words.replace(/0/g, 'o').match(/[a-z]+/g) ?? []) {
    const months = MONTH_NAMES.filter((names) => names.some((name) => name.startsWith(word)));
    if (months.length === 1) return MONTH_NAMES.indexOf(months[0]) + 1;
  }
  return 0;
}

function toPrintedDate(match: RegExpExecArray, parts: string): PrintedDate {
  const [day, month, name, year] = [...'dmny'].map((part) =>
    parts.includes(part) ? match[parts.indexOf(part) + 1] : '',
  );
  return {
    start: match.index,
    end: match.index + match[0].length,
    day: Number(asDigits(day)),
    month: name ? monthNamed(name) : Number(asDigits(month)),
    year: asDigits(year),
    // Countries that put the month first write slashes or dashes, not dots or spaces.
    mayBeMonthFirst: parts.startsWith('d') && !name && /[/-]/.test(match[0]),
    isRepaired: /\D/.test(day + month + year),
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

/** The line with each character of its dates replaced by `filler`. */
export function maskDates(text: string, filler: string): string {
  return findDates(text).reduce(
    (masked, { start, end }) =>
      masked.slice(0, start) + filler.repeat(end - start) + masked.slice(end),
    text,
  );
}
