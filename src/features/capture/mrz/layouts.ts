import type { MrzFormat } from './types';

export const COUNTRY = 'laa';

/** The parts with a fixed place, in the pattern symbols of lookAlikes.ts. */
export const PATTERNS = {
  code: 'tn',
  issuer: COUNTRY,
  number: 'nnnnnnnnnd',
  nationality: COUNTRY,
  birth: 'ddmdddd',
  sex: 's',
  expiry: 'ddmdddd',
};

export type FixedPart = keyof typeof PATTERNS;

/** `tail` is optional data and any closing check digits; `optional` is a TD1's first such field. */
export type OpenPart = 'name' | 'optional' | 'tail';

export interface LineLayout {
  fixed: FixedPart[];
  /** Takes the rest of the line. It is padded with fillers, which an OCR counts badly. */
  rest: OpenPart;
}

export function patternOf(line: LineLayout): string {
  return line.fixed.map((part) => PATTERNS[part]).join('');
}

export const TWO_LINES: LineLayout[] = [
  { fixed: ['code', 'issuer'], rest: 'name' },
  { fixed: ['number', 'nationality', 'birth', 'sex', 'expiry'], rest: 'tail' },
];

export const THREE_LINES: LineLayout[] = [
  { fixed: ['code', 'issuer', 'number'], rest: 'optional' },
  { fixed: ['birth', 'sex', 'expiry', 'nationality'], rest: 'tail' },
  { fixed: [], rest: 'name' },
];

/** In both layouts, the line with the date, sex, date run. */
export const DATES_LINE = 1;

export type IcaoFormat = Exclude<MrzFormat, 'French card'>;

export interface FormatLayout {
  lines: LineLayout[];
  lengths: Record<OpenPart, number>;
  /** How many check digits close the tail: the optional data's own, then the composite. */
  closingChecks: number;
}

export const FORMATS: Record<IcaoFormat, FormatLayout> = {
  TD1: { lines: THREE_LINES, lengths: { name: 30, optional: 15, tail: 12 }, closingChecks: 1 },
  TD2: { lines: TWO_LINES, lengths: { name: 31, optional: 0, tail: 8 }, closingChecks: 1 },
  TD3: { lines: TWO_LINES, lengths: { name: 39, optional: 0, tail: 16 }, closingChecks: 2 },
  'MRV-A': { lines: TWO_LINES, lengths: { name: 39, optional: 0, tail: 16 }, closingChecks: 0 },
  'MRV-B': { lines: TWO_LINES, lengths: { name: 31, optional: 0, tail: 8 }, closingChecks: 0 },
};
