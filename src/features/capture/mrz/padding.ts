import { COST, swapCosts } from './lookAlikes';

const MAX_SURPLUS = 2;
const LETTER_IN_PADDING = 2.5;
// Where some of the padding is misread, a look-alike before it is likelier to be padding too.
const SHARE_IF_MISREAD = 0.7;
const SHARE_IF_CLEAN = 1.3;
// How many characters like a filler one letter outweighs, and how many more if it is a vowel.
const LETTER_WEIGHT = 4.5;
const VOWEL_WEIGHT = 6;
// Once an OCR has lost its way in a run of fillers, it writes almost anything but these.
const UNLIKE_A_FILLER = 'ABDFGHIJMNOPQRTUVWYZ01imnoruvw';

const PADDING_SIGNS = [
  /([<KLSCE])\1\1/, // one character three times
  /<(?!.{0,4}E)/, // a filler with no vowel after it
  /[^A-Z]{4}/, // no capital for a while
  /(?<=[KLSCX]{2})[KLSCX<]{3}/, // more consonants in a row than a name has
  /(?<=^.)[^<]{6,}$/, // nothing but look-alikes to the end
];

/** One frame's name field, and where its padding may start. */
export interface PaddedName {
  text: string;
  hasCleanPadding: boolean;
  /** How many characters the field has too many, if its length can be trusted. */
  surplus: number | null;
  /** From here on the text is padding, unless it holds letters unlike a filler. */
  paddingStart: number;
  /** For each index, the cost of taking everything from there on as padding. */
  paddingCosts: number[];
}

/** The end of the last stretch that is rich in letters unlike a filler. A stray one does not count. */
function endOfLetters(text: string): number {
  let score = 0;
  let best = { score: -Infinity, end: 0 };
  [...text].forEach((character, index) => {
    const isLetter = UNLIKE_A_FILLER.includes(character);
    score += isLetter ? LETTER_WEIGHT : -1;
    if ('AIOUY1'.includes(character)) score += VOWEL_WEIGHT;
    if (isLetter && score >= best.score) best = { score, end: index + 1 };
  });
  return best.end;
}

function startOfNoisyPadding(text: string): number {
  const lettersEnd = endOfLetters(text);
  const rest = text.slice(lettersEnd);
  const starts = PADDING_SIGNS.map((sign) => rest.search(sign)).filter((start) => start >= 0);
  return lettersEnd + Math.min(rest.length, ...starts);
}

/** An OCR that misreads fillers miscounts them too. */
function surplusOf(text: string, length: number, hasCleanPadding: boolean): number | null {
  const surplus = text.length - length;
  if (surplus === 0) return 0;
  return surplus > 0 && surplus <= MAX_SURPLUS && hasCleanPadding ? surplus : null;
}

/** In a flawless field only fillers are padding. */
export function findPadding(text: string, length: number, isFlawless: boolean): PaddedName {
  const paddingStart = isFlawless ? text.search(/<*$/) : startOfNoisyPadding(text);

  const hasCleanPadding = !/[^<]/.test(text.slice(paddingStart));
  const share = hasCleanPadding ? SHARE_IF_CLEAN : SHARE_IF_MISREAD;
  const paddingCosts: number[] = new Array(text.length + 1).fill(0);
  for (let index = text.length - 1; index >= 0; index -= 1) {
    const inPadding = UNLIKE_A_FILLER.includes(text[index]) ? LETTER_IN_PADDING : 0;
    const asFiller = swapCosts('<')[text.charCodeAt(index)];
    const inName = asFiller <= COST.close ? asFiller * share : asFiller;
    const cost = index > paddingStart ? inPadding : inName;
    paddingCosts[index] = paddingCosts[index + 1] + cost;
  }
  return {
    text,
    hasCleanPadding,
    surplus: surplusOf(text, length, hasCleanPadding),
    paddingStart,
    paddingCosts,
  };
}
