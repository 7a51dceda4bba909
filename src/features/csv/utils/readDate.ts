import { type IsoDate, isIsoDate } from '@/lib/dates';
import { monthNamed } from '@/lib/dates';
import { foldText } from '@/lib/text';

import { strings } from '../strings';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** `shows` is the order that a date such as 31/01/2031 gives away. */
type DateReading = { date: IsoDate; shows?: DateOrder } | { problem: string };

const TIME_OF_DAY = /[t ]\d{1,2}:\d{2}.*$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const JOINING_WORDS = ['st', 'nd', 'rd', 'th', 'of', 'de', 'er'];
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const SERIAL_NUMBER = /^\d{5}([.,]\d+)?$/;

function realDate(year: string, month: string, day: string): IsoDate | null {
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isIsoDate(date) ? date : null;
}

function reading(date: IsoDate | null, shows?: DateOrder): DateReading {
  return date ? { date, shows } : { problem: strings.cell.impossibleDate };
}

function isYear(digits: string): boolean {
  return digits.length === 4;
}

function withoutFullYear(numbers: string[]): DateReading {
  const isShort = numbers.every((digits) => digits.length <= 2);
  return { problem: isShort ? strings.cell.shortYear : strings.cell.notADate };
}

function readNamedMonth(words: string[], numbers: string[]): DateReading {
  const month = monthNamed(words);
  if (!month || numbers.length !== 2) return { problem: strings.cell.notADate };

  const [first, second] = numbers;
  if (isYear(second)) return reading(realDate(second, String(month), first));
  if (isYear(first)) return reading(realDate(first, String(month), second));
  return withoutFullYear(numbers);
}

function readFigures(numbers: string[], order: DateOrder | null): DateReading {
  if (numbers.length !== 3) return { problem: strings.cell.notADate };

  const [first, second, third] = numbers;
  if (isYear(first)) return reading(realDate(first, second, third));
  if (!isYear(third)) return withoutFullYear(numbers);

  const dayFirst = realDate(third, second, first);
  const monthFirst = realDate(third, first, second);
  if (dayFirst === monthFirst) return reading(dayFirst);
  if (!monthFirst) return reading(dayFirst, 'dayFirst');
  if (!dayFirst) return reading(monthFirst, 'monthFirst');
  if (!order) return { problem: strings.cell.ambiguousDate };
  return reading(order === 'dayFirst' ? dayFirst : monthFirst);
}

/** `order` settles a date that could be read both ways. Without it, nothing is guessed. */
export function readDate(text: string, order: DateOrder | null): DateReading {
  if (SERIAL_NUMBER.test(text)) return { problem: strings.cell.serialDate };

  const plain = foldText(text.normalize('NFKC'))
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(COMPACT_DATE, '$1-$2-$3');
  const numbers = plain.match(/\d+/g) ?? [];
  const words = plain.match(/[a-z]+/g)?.filter((word) => !JOINING_WORDS.includes(word)) ?? [];
  return words.length > 0 ? readNamedMonth(words, numbers) : readFigures(numbers, order);
}

/** Also true of a date that is ambiguous or impossible. */
export function looksLikeDate(text: string): boolean {
  const result = readDate(text, null);
  return 'date' in result || result.problem !== strings.cell.notADate;
}

/** The order that a file's dates show. Null when none shows one, or when they disagree. */
export function findDateOrder(texts: string[]): DateOrder | null {
  const shown = new Set<DateOrder>();
  for (const text of texts) {
    const result = readDate(text, null);
    if ('date' in result && result.shows) shown.add(result.shows);
  }
  return shown.size === 1 ? [...shown][0] : null;
}
