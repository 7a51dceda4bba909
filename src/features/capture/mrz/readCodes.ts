import type { DocumentType } from '@/features/documents/headless';
import { COUNTRIES } from '@/lib/countries';

import { fitToPattern, misreadCost, voteCost } from './align';
import { blend, toColumns } from './blend';
import { COUNTRY, PATTERNS } from './layouts';
import type { PrintedZone } from './printedZone';
import { leadOf, rank, SURE_LEAD } from './ranking';
import type { Part, Sightings } from './types';

/** As zones write them: Germany is D, and its permits have their own code for Kosovo. */
export const COUNTRY_CODES = new Set([...COUNTRIES.map(({ code }) => code), 'D<<', 'XXK']);
const PERMIT_CODES = ['IR', 'AR', 'CR', 'RP', 'RT', 'C1', 'C2'];
const CARD_CODES = ['I<', 'ID', 'IP', ...PERMIT_CODES];
const PASSPORT_CODES = ['P<', 'PP'];
const VISA_CODES = ['V<', 'VC', 'VD', 'VN'];

const COUNTRY_BLENDS = { count: 16, maxHandicap: 10 };
const UNLISTED_CODE = 5;
const UNLISTED_COUNTRY = 14;
const UNLISTED_COUNTRY_READ_CLEANLY = 9;
const WRONG_SIZE_FOR_CODE = 8;
const NOT_PRINTED = 4;
const FAIR_FRAME = 5.5;

function fairSightings(text: string, seen: string[]): number {
  return seen.filter((one) => one.length >= text.length && misreadCost(text, one) < FAIR_FRAME)
    .length;
}

/** Picks one of a closed list of values, none of which has a check digit. */
function choose(
  { seen, isClean }: Sightings,
  candidates: string[],
  priorCost: (text: string) => number,
  meaningOf: (text: string) => string = (text) => text,
): Part {
  const ranking = rank(candidates, (text) => voteCost(text, seen) + priorCost(text));
  const text = ranking[0].value;
  if (isClean && text === seen[0]) return { text, verdict: 'sure' };
  const isWellSeen = seen.length > 1 ? fairSightings(text, seen) > 0 : seen[0] === text;
  return {
    text,
    verdict: isWellSeen && leadOf(ranking, meaningOf) >= SURE_LEAD ? 'sure' : 'unsure',
  };
}

export function documentType(code: string): DocumentType {
  if (code.startsWith('P')) return 'passport';
  if (code.startsWith('V')) return 'visa';
  return PERMIT_CODES.includes(code) ? 'residence_permit' : 'id_card';
}

/** The two characters that say what kind of document this is. The zone's width narrows them down. */
export function readDocumentCode(sightings: Sightings, width: number): Part {
  const listed = [...PASSPORT_CODES, ...CARD_CODES, ...VISA_CODES];
  const asSeen = sightings.seen.map((one) => fitToPattern(PATTERNS.code, one));
  const suitsWidth = (code: string): boolean => {
    if (code.startsWith('V')) return width !== 30;
    return code.startsWith('P') === (width === 44);
  };
  const priorCost = (code: string): number =>
    (listed.includes(code) ? 0 : UNLISTED_CODE) + (suitsWidth(code) ? 0 : WRONG_SIZE_FOR_CODE);
  // Issuers choose the second character freely, so a clean one is not bent towards a listed code.
  const isPlain = sightings.isClean && /^[PV][A-Z<]$|^[IAC][ACDOP<]$/.test(sightings.seen[0]);
  return choose(sightings, isPlain ? asSeen : [...listed, ...asSeen], priorCost, documentType);
}

/** `expected` holds what the frames show of another field that mostly names the same country. */
export function readCountry(sightings: Sightings, printed: PrintedZone, expected: string[]): Part {
  if (sightings.seen.length === 0) return { text: '<<<', verdict: 'unsure' };
  const isBorneOut = (code: string): boolean =>
    printed.words.has(code === 'D<<' ? 'DEU' : code) || expected.includes(code);
  const [first] = sightings.seen;
  const isUndisputed = isBorneOut(first) && sightings.seen.every((one) => one === first);
  if (isUndisputed && COUNTRY_CODES.has(first)) return { text: first, verdict: 'sure' };

  const asSeen = sightings.seen.map((one) => fitToPattern(COUNTRY, one));
  const near = blend(COUNTRY, toColumns(COUNTRY, sightings.seen), COUNTRY_BLENDS);
  const known = [...near, ...expected, ...printed.words.keys()].filter((code) =>
    COUNTRY_CODES.has(code),
  );
  const part = choose(sightings, [...known, ...asSeen], (code) => {
    if (!COUNTRY_CODES.has(code))
      return sightings.isClean ? UNLISTED_COUNTRY_READ_CLEANLY : UNLISTED_COUNTRY;
    return isBorneOut(code) ? 0 : NOT_PRINTED;
  });
  const isDisputed =
    !printed.words.has(part.text) &&
    sightings.seen.some((one) => one !== part.text && COUNTRY_CODES.has(one));
  const hasTwoWitnesses =
    sightings.isSharp || isBorneOut(part.text) || fairSightings(part.text, sightings.seen) > 1;
  return COUNTRY_CODES.has(part.text) && hasTwoWitnesses && !isDisputed
    ? part
    : { ...part, verdict: 'unsure' };
}

export function readSex(sightings: Sightings): Part {
  const isUnspecified = (text: string): boolean => text === '<' || text === 'X';
  return choose(
    sightings,
    ['F', 'M', '<', 'X'],
    (text) => (isUnspecified(text) ? 1 : 0),
    (text) => (isUnspecified(text) ? 'X' : text),
  );
}
