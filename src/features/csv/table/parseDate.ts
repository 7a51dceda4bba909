import { type IsoDate, isIsoDate, monthNamed, type ShortDate } from '@/lib/dates';
import { foldText } from '@/lib/text';

import type { DateOrder } from './types';

/** A date as it is written, before the file has shown its order. */
export interface WrittenDate {
  text: string;
  /** What it means in each order. Null where there is no such day. */
  readings: Record<DateOrder, IsoDate | null>;
  hasShortYear?: boolean;
  isDotted?: boolean;
  /** As 90/04/23 must, and 28-03-25 may. */
  suggestsYearFirst?: boolean;
}

type CenturyRule = (short: ShortDate) => IsoDate | null;

const TIME_OF_DAY = /[t ]\d{1,2}:\d{2}.*$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const JOINING_WORDS = ['st', 'nd', 'rd', 'th', 'of', 'de', 'er', 'at'];
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const LONGEST_MONTH = 31;

function inAnyOrder(text: string, date: IsoDate | null): WrittenDate {
  return { text, readings: { dayFirst: date, monthFirst: date, yearFirst: date } };
}

/** Null for a text that is no date at all. One that is impossible has no readings. */
export function parseDate(text: string, inCentury: CenturyRule): WrittenDate | null {
  if (isIsoDate(text)) return inAnyOrder(text, text);

  const plain = foldText(text.normalize('NFKC'))
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(COMPACT_DATE, '$1-$2-$3');
  const numbers: string[] = plain.match(/\d+/g) ?? [];
  const words = plain.match(/[a-z]+/g)?.filter((word) => !JOINING_WORDS.includes(word)) ?? [];
  const namedMonth = words.length > 0 ? monthNamed(words) : undefined;
  if (namedMonth) numbers.splice(1, 0, String(namedMonth));
  if (namedMonth === null || numbers.length !== 3) return null;

  function dayOf(year: string, month: string, day: string): IsoDate | null {
    const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
    if (year.length === 2) return inCentury(date);
    return isIsoDate(date) ? date : null;
  }

  const [first, second, third] = numbers;
  if (first.length === 4) return inAnyOrder(text, dayOf(first, second, third));
  const hasShortYear = third.length === 2;
  if (first.length > 2 || second.length > 2 || (!hasShortYear && third.length !== 4)) return null;

  const dayFirst = dayOf(third, second, first);
  if (namedMonth && !hasShortYear) return inAnyOrder(text, dayFirst);

  const monthFirst = namedMonth ? dayFirst : dayOf(third, first, second);
  const yearFirst = hasShortYear ? dayOf(first, second, third) : null;
  return {
    text,
    readings: { dayFirst, monthFirst, yearFirst },
    hasShortYear,
    isDotted: /^\d+\. ?\d+\./.test(plain),
    suggestsYearFirst:
      yearFirst !== null && (Number(first) > LONGEST_MONTH || /^\d\d-\d\d-\d\d$/.test(plain)),
  };
}

/** Also true of a date that is ambiguous or impossible. */
export function looksLikeDate(text: string): boolean {
  return parseDate(text, () => null) !== null;
}

/** A spreadsheet's count of days, whose first day depends on the program. */
export function isDateSerial(text: string): boolean {
  return /^\d{5}([.,]\d+)?$/.test(text);
}
