import type { IsoDate } from '@/lib/dates';
import { foldText } from '@/lib/text';

import { cleanLine } from './cleanLine';

/** Words as a zone would spell them, and how many frames show each. */
export type PrintedWords = Map<string, number>;

/** The page's ordinary print, as a second witness. Its labels and layout play no part. */
export interface PrintedZone {
  frameCount: number;
  words: PrintedWords;
  /** Words that could be a document number, once for each frame that shows them. */
  numbers: string[];
  /** Each printed date, as its one or two meanings: day first, then month first. Some may not exist. */
  dateMeanings: IsoDate[][];
}

/** ICAO Doc 9303-3, section 6. Issuers may also just drop the accent. */
// prettier-ignore
const TRANSLITERATIONS: Record<string, string> = {
  Ä: 'AE', Å: 'AA', Æ: 'AE', Ð: 'D', Đ: 'D', Ħ: 'H', Ĳ: 'IJ', Ł: 'L', Ö: 'OE', Ø: 'OE', Œ: 'OE', Ü: 'UE', Þ: 'TH',
};

const ACCENTED = /[À-žḀ-ỹ]/;
const PIECE_OF_ZONE = /[A-Z0-9<«][<«‹]|[<«‹][A-Z]/;
const MAX_NUMBER_LENGTH = 24;

const MONTHS = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ');
const YEAR_LAST = /(\d\d)[ ./-]{0,2}(\d\d)[ .,/-]{1,2}((?:19|20)\d\d)/g;
const YEAR_FIRST = /\b((?:19|20)\d\d)[./-](\d\d)[./-](\d\d)\b/g;
// Many passports name the month twice: 09 NOV/NOV 31.
const MONTH_NAMED = /(\d\d?) ?([A-Z][A-Z /]{2,11}?) ?((?:19|20)\d\d|\d\d\b)/g;

function unaccented(text: string): string {
  return (ACCENTED.test(text) ? foldText(text) : text).toUpperCase();
}

/** The word with its accents dropped, and with them transliterated. */
function spellingsOf(word: string): string[] {
  if (!ACCENTED.test(word)) return [word];
  const transliterated = word.replace(/[^A-Z]/g, (letter) => TRANSLITERATIONS[letter] ?? letter);
  return [word, transliterated].map(unaccented).filter((spelling) => /^[A-Z]+$/.test(spelling));
}

function wordsIn(text: string): Set<string> {
  // A zone leaves out apostrophes, and an OCR reads Ø as @ or 0.
  const unbroken = text.replace(/['’]/g, '').replace(/([A-Z])[@0](?=[A-Z])/g, '$1O');
  const words = new Set<string>();
  for (const word of unbroken.match(/[A-Za-zÀ-žḀ-ỹ]{2,39}/g) ?? []) {
    // Names are printed with a capital, and specks are mostly read as lower case.
    if (!/[A-ZÀ-ÞĀ-ỹ]/.test(word)) continue;
    for (const spelling of spellingsOf(word.toUpperCase())) words.add(spelling);
  }
  return words;
}

function numbersIn(text: string): string[] {
  return (text.match(/\S{6,}/g) ?? [])
    .filter((word) => !/[a-z]{4}/.test(word))
    .map(cleanLine)
    .filter((word) => word.length <= MAX_NUMBER_LENGTH);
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
  return [...yearLast, ...yearFirst, ...named];
}

export function readPrintedZone(frames: string[][]): PrintedZone {
  // A stray piece of the zone must not bear witness to itself.
  const pages = frames.map((rows) => rows.filter((row) => !PIECE_OF_ZONE.test(row)));
  const texts = pages.map((rows) => rows.join('\n'));
  const words: PrintedWords = new Map();
  for (const text of texts) {
    for (const word of wordsIn(text)) words.set(word, (words.get(word) ?? 0) + 1);
  }
  const rowsWithDigits = new Set(pages.flatMap((rows) => rows.filter((row) => /\d\d/.test(row))));
  const dateMeanings = datesIn([...rowsWithDigits].join('\n'));
  return { frameCount: frames.length, words, numbers: numbersIn(texts.join('\n')), dateMeanings };
}
