import { LAYOUTS, type MrzFormat, type Part } from '@/lib/mrzFormats';

import { CHARACTERS } from './network';

const DIGITS = '0123456789';
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const CHECK_DIGIT = `<${DIGITS}`;
const WORDS = `<${LETTERS}`;

/** What tells formats of one size apart: the characters that their first positions may hold. */
const OPENINGS: Record<MrzFormat, string[]> = {
  TD1: [LETTERS],
  TD2: [LETTERS.replace(/[PV]/g, '')],
  TD3: ['P'],
  'MRV-A': ['V'],
  'MRV-B': ['V'],
  'French card': [...'IDFRA'],
};

function charactersOf(part: Part, isLast: boolean): string {
  switch (part) {
    case 'issuer':
    case 'nationality':
    case 'name':
    case 'givenNames':
      return WORDS;
    case 'birth':
      return isLast ? CHECK_DIGIT : `${CHECK_DIGIT}X`;
    case 'expiry':
    case 'composite':
      return CHECK_DIGIT;
    case 'sex':
      return '<FMX';
    case 'number':
    case 'personalNumber':
      return isLast ? CHECK_DIGIT : CHARACTERS;
    case 'code':
    case 'optional':
      return CHARACTERS;
  }
}

function allowedIn(format: MrzFormat): number[][] {
  return LAYOUTS[format].parts.map((part, position, parts) => {
    const characters =
      OPENINGS[format][position] ?? charactersOf(part, parts[position + 1] !== part);
    return [...characters].map((character) => CHARACTERS.indexOf(character));
  });
}

export const FORMATS = Object.keys(LAYOUTS) as MrzFormat[];

/** For each position of each format, the network's answers that may stand there. */
export const ALLOWED = Object.fromEntries(
  FORMATS.map((format) => [format, allowedIn(format)]),
) as Record<MrzFormat, number[][]>;
