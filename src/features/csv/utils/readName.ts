import type { Named } from '@/lib/people';

import type { DocumentColumn } from './documentLayout';
import type { RowCells } from '../table/rowCells';

interface ReadName extends Named {
  /** In "José García López", nothing says where the surname starts. */
  isGuess?: boolean;
}

// A ticket puts it last.
const COURTESY_TITLE = /^(mr|mrs|ms|miss|mx|mstr|dr|prof)\.? | (mr|mrs|ms|miss|mstr)$/i;
const SURNAME_FIRST = /(last|surname|family).*(first|given)/i;
const SUFFIX = /,? (jr|sr|ii|iii|iv)\.?$/i;
const PARTICLE = /^(van|von|de[lnr]?|della|d[aiou]|d[ao]s|l[ae]|te[nr]|bin|binti|[ae]l|st\.?)$/i;

function isInCapitals(word: string): boolean {
  return /^[^.]{2,}$/.test(word) && word === word.toUpperCase() && word !== word.toLowerCase();
}

function splitWords(words: string[]): ReadName {
  if (words.length < 2) return { givenNames: words.join(''), surname: '' };

  const capitals = words.filter(isInCapitals);
  const others = words.filter((word) => !isInCapitals(word));
  if (capitals.length > 0 && others.some((word) => word !== word.toUpperCase())) {
    const surname = capitals.join(' ');
    // "LI Wei" and "JJ Smith" look alike.
    return { givenNames: others.join(' '), surname, isGuess: surname.length === 2 };
  }

  const particle = words.findIndex((word, index) => index > 0 && PARTICLE.test(word));
  const start = particle === -1 ? words.length - 1 : particle;
  return {
    givenNames: words.slice(0, start).join(' '),
    surname: words.slice(start).join(' '),
    isGuess: words.length > 2,
  };
}

/** Takes "Ann Smith", "Smith, Ann", "SMITH Ann" and a ticket's "SMITH/ANN". */
function splitName(fullName: string): ReadName {
  const suffix = SUFFIX.exec(fullName)?.[0].replace(',', '') ?? '';
  const name = fullName.replace(SUFFIX, '').replace(COURTESY_TITLE, '');
  const [surname, ...rest] = name.split(/[,/]/).map((part) => part.trim());
  const split: ReadName =
    rest.length > 0 ? { surname, givenNames: rest.join(' ') } : splitWords(name.split(/\s+/));
  return { ...split, surname: `${split.surname}${suffix}`.trim() };
}

function withoutWordsOf(name: string, other: string): string {
  const words = other.toLowerCase().split(' ');
  return name
    .split(' ')
    .filter((word) => !words.includes(word.toLowerCase().replace(',', '')))
    .join(' ');
}

function readWithoutMiddleName(cells: RowCells<DocumentColumn>): ReadName {
  const surname = cells.name('surname');
  const givenNames = cells.name('givenNames');
  const hasBothColumns = cells.has('surname') && cells.has('givenNames');
  if (hasBothColumns || cells.isBlank('name')) return { surname, givenNames };

  // Beside "Surname" or "First name", "Name" holds the other part.
  const name = cells.name('name');
  if (surname) return { surname, givenNames: withoutWordsOf(name, surname) || name };
  if (givenNames) return { givenNames, surname: withoutWordsOf(name, givenNames) || name };
  const startsWithSurname = SURNAME_FIRST.test(cells.heading('name')) && !/[,/]/.test(name);
  if (!startsWithSurname) return splitName(name);
  const [first, ...rest] = name.split(/\s+/);
  return { surname: first, givenNames: rest.join(' '), isGuess: rest.length > 1 };
}

export function readName(cells: RowCells<DocumentColumn>): ReadName {
  const name = readWithoutMiddleName(cells);
  const middleName = cells.name('middleName');
  if (cells.isBlank('middleName') || name.givenNames.endsWith(` ${middleName}`)) return name;
  return { ...name, givenNames: `${name.givenNames} ${middleName}`.trim() };
}
