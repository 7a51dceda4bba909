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

const LIKENESSES = ['twin', 'close', 'loose'] as const;

/** What an OCR takes each printed character for. */
const MISREADINGS: Record<string, { twin?: string; close?: string; loose?: string }> = {
  '<': { close: 'KLSCXcesxk', loose: 'ER56&(' },
  0: { twin: 'O', close: 'DQ@', loose: 'CU689' },
  1: { twin: 'l', close: '|]![', loose: 'TL47' },
  2: { close: 'Z', loose: '7?' },
  3: { loose: '58S' },
  4: { loose: 'A6SLahs' },
  5: { close: 'S$', loose: '36' },
  6: { loose: 'G5EOB48be' },
  7: { close: 'T/', loose: '1Z2' },
  8: { close: 'B', loose: '3S06' },
  9: { close: 'O', loose: 'gS50I' },
  A: { loose: '4R' },
  B: { close: '8', loose: '3ESR' },
  C: { close: 'e', loose: 'GO(' },
  D: { close: 'O0' },
  E: { loose: 'FC' },
  F: { loose: 'EP' },
  G: { close: '6', loose: 'C0' },
  H: { loose: 'MNW4' },
  I: { twin: '1', close: 'TLl|]![', loose: 'E' },
  J: { close: '5)', loose: 'I1US49/' },
  K: { loose: 'XR' },
  L: { close: '1', loose: 'IE' },
  M: { close: 'N', loose: 'HWR' },
  N: { loose: 'MH' },
  O: { twin: '0', close: 'QD@', loose: 'CU' },
  P: { loose: 'FR' },
  Q: { twin: '@', close: 'O0', loose: 'a' },
  R: { loose: 'PABK' },
  S: { twin: '$', close: '5', loose: '839' },
  T: { close: '7', loose: 'I1' },
  U: { loose: 'VJ0' },
  V: { close: 'Y', loose: 'WU' },
  W: { loose: 'HMNV' },
  X: { loose: 'K' },
  Y: { loose: 'V' },
  Z: { close: '2', loose: '7' },
};

const ASCII = Array.from({ length: 128 }, (_, code) => String.fromCharCode(code));

function costOfSeeing(printed: string, seen: string): number {
  if (printed === seen) return 0;
  const likeness = LIKENESSES.find((one) => MISREADINGS[printed]?.[one]?.includes(seen));
  if (likeness) return COST[likeness];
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
