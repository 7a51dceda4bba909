import { findCountryCode } from '@/lib/countries';
import type { TextLine } from '@/lib/services/textRecognizer';

import { found, guessed } from '../finding';
import { findLabels } from '../text/findLabels';
import { findDates } from '../text/printedDates';
import { findMisreadPhrase, findPhrase, indexPhrases } from '../text/words';
import type { Finding, Reading } from '../types';
import { NAME_KINDS } from '../vocabulary/labels';
import { places } from '../vocabulary/places';
import { NATIONAL_LICENCE_TITLES, TITLES } from '../vocabulary/titles';

const COUNTRIES_BY_TITLE = indexPhrases(NATIONAL_LICENCE_TITLES);
// The letters inside a licence's ring of stars, where they are not the country's ISO code.
const VEHICLE_SIGNS = indexPhrases({
  AUT: 'a',
  BEL: 'b',
  DEU: 'd',
  ESP: 'e',
  FRA: 'f',
  LIE: 'fl',
  LUX: 'l',
});

function isHolderDetail({ text }: TextLine): boolean {
  const isPersonal = findLabels(text).some(({ kind }) =>
    [...NAME_KINDS, 'nationality', 'birthPlace'].includes(kind),
  );
  return isPersonal || /^1\b/.test(text) || findDates(text).length > 0;
}

function firstPhrase<Key>(lines: TextLine[], phrases: Map<string, Key>): Key | undefined {
  const words = lines.map(({ text }) => text).join(' ');
  return findPhrase(words, phrases) ?? findMisreadPhrase(words, phrases);
}

function countryOfSign(heading: TextLine[]): string | null {
  if (firstPhrase(heading, TITLES) !== 'driver_licence') return null;
  const [sign = ''] = heading.flatMap(({ text }) => text.match(/^[A-Z]{1,3}(?= |$)/) ?? []);
  return findPhrase(sign, VEHICLE_SIGNS) ?? findCountryCode(sign);
}

/** Further down, a country may as well be the holder's nationality or place of birth. */
function headingOf(lines: TextLine[]): TextLine[] {
  const firstDetail = lines.findIndex(isHolderDetail);
  return firstDetail === -1 ? lines : lines.slice(0, firstDetail);
}

function readIssuer([front, back = []]: TextLine[][]): Finding | undefined {
  const named = firstPhrase(front, places().issuers);
  // Georgia is a US state too.
  if (named) return found(named, { unsure: named === 'GEO' });
  return guessed(
    firstPhrase(front, COUNTRIES_BY_TITLE) ??
      countryOfSign(front) ??
      firstPhrase(back, places().issuers),
  );
}

/** The kind of card and who issued it, from the words above the holder's details. */
export function readHeading(sides: TextLine[][]): Reading {
  const headings = sides.map(headingOf);
  return {
    fields: {
      type: found(firstPhrase(headings[0], TITLES)) ?? guessed(firstPhrase(sides.flat(), TITLES)),
      issuingCountry: readIssuer(headings),
    },
  };
}
