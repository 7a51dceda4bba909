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
  [COST.twin, 'O0 0O I1 1I 1l Il S$ Q@'],
  [
    COST.close,
    '<KSCXcesxk 0DQ@ 1|]![ 2Z 5S$ 6G 7T/ 8B B8 DO0 G6 IT|]![ J5 MN OQD@ QO0 S5 T7 VY Z2',
  ],
  [
    COST.loose,
    '<ERL56&( 0CU689 1TL47 27 358S 4A6 536 65E48b 71Z2 83S06 9gS50 A4R B3ESR CGO( EFC FEP GC0 ' +
      'HMNW IL JI1U4 KXR LI1E MHW NMH OCU PFR RPABK S839 TI1 UVJ0 VWU WHMNV XK YV Z7',
  ],
];

const ASCII = 128;
const costs = new Float32Array(ASCII * ASCII);
const likeliest: string[] = new Array(ASCII * ASCII).fill('<');

function cell(symbol: string, seen: string): number {
  return symbol.charCodeAt(0) * ASCII + seen.charCodeAt(0);
}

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

for (const symbol of [...ALPHABET, ...Object.keys(PATTERN_SYMBOLS)]) {
  const allowed = [...(PATTERN_SYMBOLS[symbol] ?? symbol)];
  const fillerCost = 'dm'.includes(symbol) ? FILLER_FOR_DIGIT : 0;
  for (let code = 0; code < ASCII; code += 1) {
    const seen = String.fromCharCode(code);
    const each = allowed.map((one) => costOfSeeing(one, seen) + (one === '<' ? fillerCost : 0));
    const least = Math.min(...each);
    costs[cell(symbol, seen)] = least;
    likeliest[cell(symbol, seen)] = allowed[each.indexOf(least)];
  }
}

/** The cost of seeing one ASCII character where a pattern has another, both given by their codes. */
export function swapCost(symbolCode: number, seenCode: number): number {
  return costs[symbolCode * ASCII + seenCode];
}

/** What was most likely printed, given what the position may hold: 0 for an O in a date. */
export function likeliestCharacter(symbol: string, seen: string): string {
  return likeliest[cell(symbol, seen)];
}

/** The other characters that the position may hold and that are often taken for `seen`. */
export function lookAlikesOf(symbol: string, seen: string): string[] {
  return [...(PATTERN_SYMBOLS[symbol] ?? symbol)].filter(
    (printed) => printed !== seen && costs[cell(printed, seen)] <= COST.close,
  );
}
