import { type IsoDate, isIsoDate } from '@/shared/dates';
import { foldText } from '@/shared/text';

import { cleanLine } from './cleanLine';

/** Words as a zone would spell them, and how many frames show each. */
export type PrintedWords = Map<string, number>;

/** The page's ordinary print, as a second witness. Its labels and layout play no part. */
export interface PrintedZone {
  words: PrintedWords;
  /** Words that could be a document number, once for each frame that shows them. */
  numbers: string[];
  /** Every date that the print could mean. */
  dates: IsoDate[];
  /** Each printed date, as its one or two meanings: day first, then month first. */
  dateMeanings: IsoDate[][];
}

/** ICAO Doc 9303-3, section 6. Issuers may also just drop the accent. */
// prettier-ignore
const TRANSLITERATIONS: Record<string, string> = {
  Ä: 'AE', Å: 'AA', Æ: 'AE', Ð: 'D', Đ: 'D', Ħ: 'H', Ĳ: 'IJ', Ł: 'L', Ö: 'OE', Ø: 'OE', Œ: 'OE', Ü: 'UE', Þ: 'TH',
};

const MONTHS = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ');
const YEAR_LAST = /(\d\d)[ ./-]{0,2}(\d\d)[ .,/-]{1,2}((?:19|20)\d\d)/g;
const YEAR_FIRST = /\b((?:19|20)\d\d)[./-](\d\d)[./-](\d\d)\b/g;
// Many passports name the month twice: 09 NOV/NOV 31.
const MONTH_NAMED = /(\d\d?) ?([A-Z][A-Z /]{2,11}?) ?((?:19|20)\d\d|\d\d\b)/g;

function unaccented(text: string): string {
  return foldText(text).toUpperCase();
}

function wordsIn(text: string): string[] {
  // A zone leaves out apostrophes, and an OCR reads Ø as @ or 0.
  const unbroken = text.replace(/['’]/g, '').replace(/([A-Z])[@0](?=[A-Z])/g, '$1O');
  // Names are printed with a capital, and specks are mostly read as lower case.
  const words = (unbroken.match(/[A-Za-zÀ-žḀ-ỹ]{2,39}/g) ?? [])
    .filter((word) => word !== word.toLowerCase())
    .join(' ')
    .toUpperCase();
  const transliterated = words.replace(/[^ -~]/g, (letter) => TRANSLITERATIONS[letter] ?? letter);
  return unaccented(`${words} ${transliterated}`)
    .split(' ')
    .filter((word) => /^[A-Z]{2,39}$/.test(word));
}

function datesIn(text: string): IsoDate[][] {
  const yearLast = [...text.matchAll(YEAR_LAST)].map(([written, day, month, year]) => [
    `${year}-${month}-${day}`,
    ...(written.includes('/') ? [`${year}-${day}-${month}`] : []),
  ]);
  const yearFirst = [...text.matchAll(YEAR_FIRST)].map((match) => [match.slice(1).join('-')]);
  const named = [...unaccented(text).matchAll(MONTH_NAMED)].map(([, day, names, year]) => {
    const month = String(MONTHS.findIndex((name) => names.includes(name)) + 1);
    const years = year.length === 4 ? [year] : [`20${year}`, `19${year}`];
    return years.map((one) => `${one}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`);
  });
  return [...yearLast, ...yearFirst, ...named].map((meanings) => meanings.filter(isIsoDate));
}

export function readPrintedZone(frames: string[][]): PrintedZone {
  // A stray piece of the zone must not bear witness to itself.
  const texts = frames.map((rows) =>
    rows.filter((row) => !/[A-Z0-9<«][<«‹]|[<«‹][A-Z]/.test(row)).join('\n'),
  );
  const words = new Map<string, number>();
  for (const word of texts.flatMap((text) => [...new Set(wordsIn(text))])) {
    words.set(word, (words.get(word) ?? 0) + 1);
  }
  const numbers = texts
    .flatMap((text) => text.split(/\s+/))
    .filter((word) => word.length >= 6 && !/[a-z]{4}/.test(word))
    .map(cleanLine)
    .filter((word) => word.length <= 24);
  const rowsWithDigits = new Set(
    texts.flatMap((text) => text.split('\n')).filter((row) => /\d\d/.test(row)),
  );
  const dateMeanings = datesIn([...rowsWithDigits].join('\n'));
  return { words, numbers, dates: [...new Set(dateMeanings.flat())], dateMeanings };
}
