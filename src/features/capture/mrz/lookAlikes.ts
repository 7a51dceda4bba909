import { rank, type Ranked, remembered } from './ranking';

/**
 * What it costs to believe that the OCR made a given mistake. Every step of the reader counts in
 * this unit: roughly the negative logarithm of the mistake's chance, so costs add up.
 */
export const COST = {
  twin: 0.7,
  lowerCase: 0.7,
  often: 1.6,
  close: 2.5,
  loose: 4.5,
  smudge: 5.5,
  unrelated: 7,
};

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

// Unknown dates are written as fillers, but rarely: a run of padding must not pass for a date.
const FILLER_FOR_DIGIT = 2;

const LIKENESSES = ['twin', 'often', 'close', 'loose'] as const;
type Likeness = (typeof LIKENESSES)[number];

/** What an OCR takes each printed character for. */
const MISREADINGS: Record<string, Partial<Record<Likeness, string>>> = {
  '<': { often: 'Cce', close: 'KSsxk', loose: 'LXERG56&(' },
  0: { twin: 'O', close: 'DQ@', loose: 'CU689' },
  1: { twin: 'l', close: 'I|]![', loose: 'TL47' },
  2: { close: 'Z', loose: '7?' },
  3: { close: 'S', loose: '58B' },
  4: { close: '6', loose: 'AGSLahs' },
  5: { often: 'S', close: '$', loose: '36' },
  6: { loose: 'G5EOB48be' },
  7: { close: 'T/', loose: '1Z2PI?' },
  8: { often: 'B', loose: '3S06E' },
  9: { close: 'O', loose: 'gS50IQPGD' },
  A: { loose: '4R' },
  B: { close: '8', loose: '3EGSR' },
  C: { often: 'e', loose: 'EGO(' },
  D: { close: 'O0', loose: 'PB' },
  E: { loose: 'FC' },
  F: { loose: 'EP56' },
  G: { often: '6', loose: 'C0' },
  H: { close: 'MNW4' },
  I: { twin: '1', close: 'TLl|]![', loose: 'E' },
  J: { close: '45S$)', loose: 'I1U397/}' },
  K: { loose: 'XR' },
  L: { often: '1', loose: 'IE' },
  M: { close: 'N', loose: 'HWR04' },
  N: { loose: 'MHW' },
  O: { twin: '0', close: 'QD@', loose: 'CU' },
  P: { loose: 'FR' },
  Q: { twin: '@', close: 'O09Ga' },
  R: { loose: 'PABK' },
  S: { twin: '$', close: '5', loose: '839' },
  T: { close: '71', loose: 'I' },
  U: { close: '0', loose: 'VJ' },
  V: { close: 'YW', loose: 'U' },
  W: { loose: 'HMNUV4' },
  X: { often: 'K', loose: 'RY' },
  Y: { close: 'Vv' },
  Z: { often: '2', close: '7', loose: '1ELT' },
};

export const ASCII = Array.from({ length: 128 }, (_, code) => String.fromCharCode(code));

const UNLISTED_COSTS = ASCII.map((seen) =>
  ALPHABET.includes(seen) ? COST.unrelated : COST.smudge,
);

function costsOfSeeing(printed: string): Float64Array {
  const costs = new Float64Array(UNLISTED_COSTS);
  costs[printed.charCodeAt(0)] = 0;
  for (const likeness of LIKENESSES) {
    for (const seen of MISREADINGS[printed]?.[likeness] ?? '') {
      costs[seen.charCodeAt(0)] = COST[likeness];
    }
  }
  for (const capital of LETTERS) {
    const small = capital.toLowerCase().charCodeAt(0);
    costs[small] = Math.min(costs[small], COST.lowerCase + costs[capital.charCodeAt(0)]);
  }
  return costs;
}

function costAt(symbol: string, printed: string, seenCode: number): number {
  const isFillerForDigit = printed === '<' && (symbol === 'd' || symbol === 'm');
  return swapCosts(printed)[seenCode] + (isFillerForDigit ? FILLER_FOR_DIGIT : 0);
}

function costsOfSeeingAny(symbol: string): Float64Array {
  const costs = new Float64Array(UNLISTED_COSTS);
  for (const printed of PATTERN_SYMBOLS[symbol]) {
    for (let code = 0; code < costs.length; code += 1) {
      costs[code] = Math.min(costs[code], costAt(symbol, printed, code));
    }
  }
  return costs;
}

const swapCostsByCode: (Float64Array | undefined)[] = ASCII.map(() => undefined);

/** By character code, the cost of seeing each ASCII character where a pattern has `symbol`. */
export function swapCosts(symbol: string): Float64Array {
  return (swapCostsByCode[symbol.charCodeAt(0)] ??=
    symbol in PATTERN_SYMBOLS ? costsOfSeeingAny(symbol) : costsOfSeeing(symbol));
}

const readingsAt = remembered((symbol) =>
  remembered((seen): Ranked<string>[] =>
    rank([...(PATTERN_SYMBOLS[symbol] ?? symbol)], (printed) =>
      costAt(symbol, printed, seen.charCodeAt(0)),
    ).filter(({ cost }, place) => place === 0 || cost <= COST.loose),
  ),
);

/** The characters that the position may hold and that could be taken for `seen`, likeliest first. */
export function readingsOf(symbol: string, seen: string): Ranked<string>[] {
  return readingsAt(symbol)(seen);
}

/** What was most likely printed, given what the position may hold: 0 for an O in a date. */
export function likeliestCharacter(symbol: string, seen: string): string {
  return swapCosts(symbol)[seen.charCodeAt(0)] === 0 ? seen : readingsOf(symbol, seen)[0].value;
}
