import { findSearchedCountry } from '@/lib/countries';
import type { IsoDate } from '@/lib/dates';
import { spellings } from '@/lib/spellings';

import type { Term } from '../types';
import { BETWEEN_WORDS } from './documentWords';
import { ASKED_STATUSES, ASKS_FOR_STATUS, FILLER_WORDS, PHRASES } from './vocabulary';

const LONGEST_QUERY = 200;
const MOST_WORDS_IN_A_COUNTRY = 7;
const POSSESSIVE = /['’]s\.?$/i;
const SHORT_COUNTRY_NAMES = ['uk', 'us', 'usa', 'uae'];
const JOINING_WORDS = ['and', 'or'];

/** What the wallet holds, which decides whether "Will" is a name and "CAN" a country. */
export interface Holdings {
  hasName(word: string): boolean;
  hasCountry(code: string): boolean;
}

export interface Query {
  /** A document must fit one term of each group. "Maya and Theo" is one group. */
  groups: Term[][];
  saysMy: boolean;
}

interface TypedTerm extends Term {
  typed: string;
}

function splitWords(text: string, today: IsoDate): string[] {
  const year = Number(today.slice(0, 4));
  return PHRASES.reduce((plain, [phrase, word]) => plain.replace(phrase, word), text)
    .replace(/\bthis year\b/gi, String(year))
    .replace(/\bnext year\b/gi, String(year + 1))
    .replaceAll('&', ' and ')
    .split(BETWEEN_WORDS)
    .filter((word) => spellings(word.replace(POSSESSIVE, ''))[0] !== '');
}

function countryNamed(text: string, holdings: Holdings): string | null {
  const code = findSearchedCountry(text);
  const [plain] = spellings(text.replaceAll(' ', ''));
  if (code === null || plain.length > 3 || SHORT_COUNTRY_NAMES.includes(plain)) return code;
  // Most codes read as other words: ID is Indonesia, and BEN is Benin.
  return text.toUpperCase() === code && holdings.hasCountry(code) ? code : null;
}

/** A term a word, except that "New Zealand" is one. */
function toTerms(words: string[], holdings: Holdings): TypedTerm[] {
  for (let count = Math.min(words.length, MOST_WORDS_IN_A_COUNTRY); count > 0; count -= 1) {
    const typed = words.slice(0, count).join(' ');
    const text = typed.replace(POSSESSIVE, '');
    const country = countryNamed(text, holdings);
    if (country === null && count > 1) continue;

    const term = { typed, spellings: spellings(text), country, isPossessive: text !== typed };
    return [term, ...toTerms(words.slice(count), holdings)];
  }
  return [];
}

function withoutFiller(terms: TypedTerm[], holdings: Holdings): TypedTerm[] {
  const isFiller = (term: Term): boolean => FILLER_WORDS.has(term.spellings[0]);
  // "When will my" opens a sentence, whatever anyone in the wallet is called.
  const opening = terms.findIndex((term) => !isFiller(term) || term.isPossessive);
  return terms
    .slice(opening > 1 ? opening : 0)
    .filter(
      (term) =>
        !isFiller(term) || holdings.hasName(term.spellings[0]) || holdings.hasCountry(term.typed),
    );
}

export function readQuery(text: string, today: IsoDate, holdings: Holdings): Query {
  const terms = toTerms(splitWords(text.slice(0, LONGEST_QUERY), today), holdings);
  const words = terms.map((term) => term.spellings[0]);
  const ignoresStatus =
    ASKS_FOR_STATUS.test(words.join(' ')) || words.some((word) => /^20\d\d$/.test(word));

  const groups: Term[][] = [];
  for (const term of withoutFiller(terms, holdings)) {
    if (ignoresStatus && ASKED_STATUSES.has(term.spellings[0])) continue;
    const isAlternative = JOINING_WORDS.includes(words[terms.indexOf(term) - 1]);
    const group = (isAlternative && groups.pop()) || [];
    groups.push([...group, term]);
  }
  return { groups, saysMy: words.includes('my') };
}
