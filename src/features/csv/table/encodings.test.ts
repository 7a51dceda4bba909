import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { readFileSync } from 'node:fs';

import { accentedNames } from './encodings';
import { readDocumentsCsv } from '../utils/readDocumentsCsv';

const HEADER = 'Type,Number,Country,Surname,Notes\n';

function saved(surname: string, encoding: string, rowsBefore = '') {
  const text = `${HEADER}${rowsBefore}Passport,A1,DEU,${surname},`;
  return encoding === 'utf-8'
    ? new TextEncoder().encode(text)
    : createSinglebyteEncoder(encoding)(text);
}

const read = (bytes: Uint8Array, choices = {}) =>
  readDocumentsCsv(new Uint8Array(bytes), '2027-01-07', choices);

it('reads the accents in the plain CSV of Excel for Windows', () => {
  const { rows } = read(readFileSync('test/cases/csv/excel-win-default.csv'));

  expect(rows.map(({ surname }) => surname)).toEqual(['Müller', 'García', 'O’Brien', 'Smith']);
});

it.each(['utf-8', 'windows-1252'])('reads one accent in %s after pages of English', (encoding) => {
  const english = 'Passport,A2,GBR,Hall,this is in the safe and the other is with the mother\n';

  expect(read(saved('Müller', encoding, english.repeat(500))).rows.at(-1).surname).toBe('Müller');
});

it.each([
  ['Wałęsa', 'windows-1250'],
  ['Иванов', 'windows-1251'],
  ['Müller', 'macintosh'],
  ['Peña', 'macintosh'],
])('skips %s, saved in %s, rather than store it garbled', (surname, encoding) => {
  expect(read(saved(surname, encoding)).skipped[0].reason).toContain('didn’t decode');
});

it('skips a name that could pass, once another shows that the file was misread', () => {
  const { skipped } = read(saved('Jörg', 'macintosh', 'Passport,A2,DEU,Müller,\n'));

  expect(skipped).toMatchObject([{ line: 2 }, { line: 3 }]);
});

it('reads a file in the encoding that the user picks', () => {
  const { rows } = read(saved('Dvořák', 'windows-1250'), { encoding: 'windows-1250' });

  expect(rows).toMatchObject([{ surname: 'Dvořák' }]);
});

it('shows the accented names as an encoding reads them', () => {
  expect(accentedNames(saved('Dvořák', 'windows-1250'), 'windows-1252')).toEqual(['Dvoøák']);
});
