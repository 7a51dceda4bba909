import { findCountryCode } from '@/lib/countries';
import { findDates } from '@/lib/dates';
import type { TextLine } from '@/lib/services/textRecognizer';

import { type Finding, found, guessed, toReading } from '../reading';
import { findLabels } from './findLabels';
import type { PhraseMatch } from '../text/phrases';
import type { Reading } from '../types';
import { rowsOf } from './layout';
import { isNameKind, type LabelKind } from '../vocabulary/labels';
import { findIssuers } from '../vocabulary/places';
import { findNationalTitles, findTitles, type TitleKind } from '../vocabulary/titles';

const MEANINGS: Record<TitleKind, Reading['fields']> = {
  driver_licence: { type: 'driver_licence' },
  residence_permit: { type: 'residence_permit' },
  id_card: { type: 'id_card' },
  visa: { type: 'visa' },
  electronicVisa: { type: 'visa', isElectronic: true },
  travelInsurance: { type: 'other', title: 'Travel insurance' },
  healthInsurance: { type: 'other', title: 'Health insurance' },
  insurance: { type: 'other', title: 'Insurance' },
  other: { type: 'other' },
};

// The letters inside a ring of stars: a licence has the vehicle sign, and other cards the ISO code.
const VEHICLE_SIGNS: Record<string, string | undefined> = {
  A: 'AUT',
  B: 'BEL',
  D: 'DEU',
  E: 'ESP',
  F: 'FRA',
  FL: 'LIE',
  L: 'LUX',
};
const CODE =
  /^(?:[A-Z]{3}|AT|B[EG]|C[HYZ]|D[EK]|E[ES]|F[IR]|GR|H[RU]|I[ET]|L[TUV]|MT|NL|P[LT]|RO|S[EIK]|UK)$/;
// For a heading too blurred to be sure of.
const LETTERS_PER_SLIP = 4;
const SHORTEST_BLURRED_NAME = 7;
const PERSONAL_KINDS: LabelKind[] = ['nationality', 'birthPlace', 'birthDate', 'address'];
const MOST_HEADING_LINES = 16;
const LONGEST_HEADING = 90;
const MOST_TITLE_LINES = 40;

function isAboutHolder({ text }: TextLine): boolean {
  const kinds = findLabels(text).map(({ kind }) => kind);
  return (
    /^1[. ]/.test(text) || kinds.some((kind) => isNameKind(kind) || PERSONAL_KINDS.includes(kind))
  );
}

/** Further down, a country may as well be the holder's nationality or place of birth. */
function headingOf(lines: TextLine[]): TextLine[] {
  const top = lines.slice(0, MOST_HEADING_LINES);
  const end =
    top.find((line) => isAboutHolder(line) && findTitles(line.text).length === 0) ??
    top.find(({ text }) => findDates(text).length > 0);
  return end ? top.slice(0, top.indexOf(end)) : top;
}

/** A phrase may go on beside a line or under it, so the lines are read both ways. */
function textOf(allLines: TextLine[]): string {
  const lines = allLines.filter(({ text }) => text.length <= LONGEST_HEADING);
  const byColumn = [...lines].sort((a, b) =>
    Math.abs(a.box.left - b.box.left) < a.box.height ? 0 : a.box.left - b.box.left,
  );
  return [...rowsOf(lines).flat(), ...byColumn].map(({ text }) => text).join(' ');
}

/** The key with the most print to its name. */
function likeliest<Key>(matches: PhraseMatch<Key>[]): Key | undefined {
  const totals = new Map<Key, number>();
  for (const { key, score } of matches) totals.set(key, (totals.get(key) ?? 0) + score);
  return [...totals].sort(([, a], [, b]) => b - a)[0]?.[0];
}

function titleIn(text: string): TitleKind | undefined {
  const titles = findTitles(text);
  const title = likeliest(titles);
  const names = (kind: TitleKind): boolean => titles.some(({ key }) => key === kind);
  if (title === 'visa' && names('electronicVisa')) return 'electronicVisa';
  if (title === 'id_card' && names('residence_permit')) return 'residence_permit';
  return title === 'insurance' && names('travelInsurance') ? 'travelInsurance' : title;
}

function countryOfSign(heading: TextLine[]): string | undefined {
  const signs = heading
    // OCR sees a lone letter in many an emblem.
    .filter(({ text, doubts }) => text.length > 1 || !doubts?.length)
    .flatMap(({ text }) => text.match(/^[A-Z]{1,2}(?= )|^(?!CAN)[A-Z]{1,3}$/) ?? []);
  return signs.flatMap(
    (sign) => (CODE.test(sign) ? findCountryCode(sign) : VEHICLE_SIGNS[sign]) ?? [],
  )[0];
}

function readIssuer([front = [], back = []]: TextLine[][]): Finding | undefined {
  const named = findIssuers(textOf(front));
  // Georgia is a US state too.
  const issuer = likeliest(named.filter(({ key }) => key !== 'GEO')) ?? likeliest(named);
  if (issuer) return found(issuer, issuer === 'GEO' || named.some(({ key }) => key !== issuer));
  return guessed(
    likeliest(findNationalTitles(textOf(front))) ??
      likeliest(
        findIssuers(textOf(front), LETTERS_PER_SLIP).filter(
          ({ start, end }) => end - start >= SHORTEST_BLURRED_NAME,
        ),
      ) ??
      countryOfSign(front) ??
      likeliest(findIssuers(textOf(back))),
  );
}

/** The kind of document and who issued it, from the words above the holder's details. */
export function readHeading(pages: TextLine[][]): Reading {
  const headings = pages.slice(0, 2).map(headingOf);
  const title =
    found(titleIn(textOf(headings[0] ?? []))) ??
    guessed(titleIn(textOf(pages.flat().slice(0, MOST_TITLE_LINES))));
  const meaning = title ? MEANINGS[title.value] : {};
  return toReading({
    type: found(meaning.type, title?.isUnsure),
    title: found(meaning.title),
    isElectronic: found(meaning.isElectronic),
    issuingCountry: readIssuer(headings),
  });
}
