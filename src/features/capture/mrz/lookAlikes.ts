import { rank, type Ranked, remembered } from './ranking';

/**
 * What it costs to believe that the OCR made a given mistake. Every step of the reader counts in
 * this unit: roughly the negative logarithm of the mistake's chance, so costs add up.
 */
export const COST = { twin: 0.7, lowerCase: 0.7, close: 2.5, loose: 4, smudge: 4.5, unrelated: 7 };

const DIGITS = '0123456789';
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const ALPHABET = `<${DIGITS}${LETTERS}`;

/** In a pattern, these stand for what a position may hold. Other characters stand for themselves. */
const PATTERN_SYMBOLS: Record<string, string> = {
  a: `<${LETTERS}`,
  d: `${DIGITS}<`,
  l: LETTERS,
  m: '01<',
  n: ALPHABET,
  s: '<FMX',
  t: 'PVIACR',
};

/** Each entry is a printed character, then what an OCR takes it for. */
const MISREADINGS: [cost: number, entries: string][] = [
  [COST.twin, 'O0 0O I1 1I 1l S$ Q@'],
  [
    COST.close,
    '<KLSCXcesxk 0DQ@ 1|]![ 2Z 5S$ 7T/ 8B 9O B8 Ce DO0 G6 ITl|]![ J5) L1 MN OQD@ QO0 S5 T7 VY Z2',
  ],
  [
    COST.loose,
    '<ER56&( 0CU689 1TL47 27? 358S 4A6SLahs 536 6G5EOB48be 71Z2 83S06 9gS50I A4R B3ESR CGO( EFC FEP ' +
      'GC0 HMNW4 ILE JI1US49/ KXR LIE MHW NMH OCU PFR Qa RPABK S839 TI1 UVJ0 VWU WHMNV XK YV Z7',
  ],
];

const ASCII = Array.from({ length: 128 }, (_, code) => String.fromCharCode(code));

const listedCosts = new Map(
  MISREADINGS.flatMap(([cost, entries]) =>
    entries
      .split(' ')
      .flatMap(([printed, ...misread]) => misread.map((seen) => [printed + seen, cost] as const)),
  ),
);

function costOfSeeing(printed: string, seen: string): number {
  if (printed === seen) return 0;
  const listed = listedCosts.get(printed + seen);
  if (listed !== undefined) return listed;
  if (ALPHABET.includes(seen)) return COST.unrelated;
  if (seen === seen.toUpperCase()) return COST.smudge;
  return Math.min(COST.smudge, COST.lowerCase + costOfSeeing(printed, seen.toUpperCase()));
}

// Unknown dates are written as fillers, but rarely: a run of padding must not pass for a date.
const FILLER_FOR_DIGIT = 2;

/** What the position may hold, likeliest first, down to loose look-alikes of `seen`. */
function explain(symbol: string, seen: string): Ranked<string>[] {
  const fillerCost = 'dm'.includes(symbol) ? FILLER_FOR_DIGIT : 0;
  return rank(
    [...(PATTERN_SYMBOLS[symbol] ?? symbol)],
    (printed) => costOfSeeing(printed, seen) + (printed === '<' ? fillerCost : 0),
  ).filter(({ cost }, place) => place === 0 || cost <= COST.loose);
}

const explanations = remembered((symbol) => ASCII.map((seen) => explain(symbol, seen)));

/** By character code, the cost of seeing each ASCII character where a pattern has `symbol`. */
export const swapCosts = remembered((symbol) =>
  Float64Array.from(explanations(symbol), ([best]) => best.cost),
);

/** The characters that the position may hold and that could be taken for `seen`. */
export function readingsOf(symbol: string, seen: string): string[] {
  return explanations(symbol)[seen.charCodeAt(0)].map(({ value }) => value);
}

/** What was most likely printed, given what the position may hold: 0 for an O in a date. */
export function likeliestCharacter(symbol: string, seen: string): string {
  return explanations(symbol)[seen.charCodeAt(0)][0].value;
}
