import { strToU8, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';

import { readDocumentsCsv } from './readDocumentsCsv';

const HEADER =
  'type,number,surname,givenNames,nationality,issuingCountry,birthDate,issueDate,expiryDate,profile';
const ROW = 'passport,ZE000509,Müller,Zoë,CAN,CAN,1990-04-23,2021-11-10,2031-11-09,Maya';
const CLEAN = `${HEADER}\n${ROW}\n`;
const PASSPORT = {
  type: 'passport',
  number: 'ZE000509',
  surname: 'Müller',
  givenNames: 'Zoë',
  nationality: 'CAN',
  issuingCountry: 'CAN',
  birthDate: '1990-04-23',
  issueDate: '2021-11-10',
  expiryDate: '2031-11-09',
  profile: 'Maya',
};

const read = (file: string | Buffer) =>
  readDocumentsCsv(new Uint8Array(Buffer.from(file)), '2027-01-07');
const reversed = (line: string) => line.split(',').reverse().join();

describe('a file reads like a clean one with', () => {
  it.each([
    ['nothing changed', CLEAN],
    ['semicolons', CLEAN.replaceAll(',', ';')],
    ['tabs', CLEAN.replaceAll(',', '\t')],
    ['a byte-order mark', `\ufeff${CLEAN}`],
    ['little-endian UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
    ['big-endian UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le').swap16()],
    ['mixed line ends', `${HEADER}\r${ROW}\r\n`],
    ['no last line end', CLEAN.trim()],
    ['headings in capitals', `${HEADER.toUpperCase()}\n${ROW}`],
    ['headings as words', `${HEADER.replace(/[A-Z]/g, ' $&')}\n${ROW}`],
    ['a hint in a heading', CLEAN.replace('expiryDate', '"Expiry\ndate (YYYY-MM-DD)"')],
    ['# for number', CLEAN.replace('number', 'Document #')],
    ['columns in another order', `${reversed(HEADER)}\n${reversed(ROW)}`],
    ['an extra column', `Notes,${HEADER}\nIn the safe,${ROW}`],
    ['a looser heading beside the exact one', `Country,${HEADER}\nFrance,${ROW}`],
    ['a title', `"Our" documents, 2027\n\n${CLEAN}`],
    ['a sep= line', `sep=;\n${CLEAN.replaceAll(',', ';')}`],
    ['a code fence', `\`\`\`csv\n${CLEAN}\`\`\``],
    ['empty rows', `${HEADER}\n\n,,,\n${ROW}\n  \n`],
    ['numbered rows that were never filled in', `Row,${HEADER}\n1,${ROW}\n2,,,,,,,,,,`],
    ['the header twice', `${CLEAN}${HEADER}`],
    ['a separator after each row', `${HEADER}\n${ROW},`],
    ['padded cells', CLEAN.replaceAll(',', ' ,\u00a0')],
    ['padded cells in quotes', CLEAN.replace(/[^,\n]+/g, ' "$&" ')],
    ['accents as separate characters', CLEAN.normalize('NFD')],
  ])('%s', (_, file) => {
    expect(read(file)).toMatchObject({ rows: [PASSPORT], skipped: [] });
  });
});

it('ignores an extra column in a file that has only the needed ones', () => {
  const file = 'type,number,country,surname,Notes\nID card,L01X00T47,DEU,Müller,Lost in 2019';

  expect(read(file)).toMatchObject({ rows: [{ number: 'L01X00T47' }], unusedColumns: ['Notes'] });
});

it('reads a family’s own spreadsheet', () => {
  expect(read(readFileSync('test/cases/csv/family-spreadsheet.csv'))).toMatchObject({
    rows: [
      { line: 4, type: 'passport', issuingCountry: 'CAN', expiryDate: '2031-11-09' },
      { line: 5, type: 'id_card', issuingCountry: 'DEU', expiryDate: '2032-06-14' },
      { line: 7, type: 'driver_licence', issuingCountry: 'IRL', expiryDate: '2031-04-03' },
    ],
    skipped: [{ line: 8 }],
    unusedColumns: ['Notes'],
  });
});

describe('a line is the row that a spreadsheet shows', () => {
  it('after a cell with line breaks', () => {
    expect(read(readFileSync('test/cases/csv/notes.csv')).skipped).toMatchObject([{ line: 3 }]);
  });

  it('after a sep= line, which has no row', () => {
    expect(read(`sep=,\n${CLEAN}`).rows).toMatchObject([{ line: 2 }]);
  });
});

describe('a row is skipped', () => {
  it('alone when its quote mark is never closed', () => {
    const file = [HEADER, ROW.replace('Zoë', '"Zoë'), ROW.replace('Zoë', '"Zoë"'), ROW].join('\n');

    expect(read(file)).toMatchObject({
      rows: [{ line: 3 }, { line: 4 }],
      skipped: [{ line: 2, reason: expect.stringContaining('quote mark') }],
    });
  });

  it('when a comma outside quotes shifts its cells', () => {
    const { skipped } = read(CLEAN.replace('Müller', 'Müller, Jr'));

    expect(skipped[0].reason).toContain('more cells than the header');
  });

  it('when it is a visa-free stay as version 1.0 exported it', () => {
    const { skipped } = read(`${CLEAN}visa,ZE000509,Müller,Zoë,CAN,THA,1990-04-23,,,Maya`);

    expect(skipped).toEqual([{ line: 3, reason: expect.stringContaining('visa-free stay') }]);
  });

  it('when it ends before its expiry date', () => {
    const { skipped } = read(CLEAN.replace(',2031-11-09,Maya', ''));

    expect(skipped[0].reason).toBe('The row ends before its “Expiry date” cell.');
  });
});

describe('a file is refused', () => {
  it.each([
    ['when empty', ' \n', 'The file is empty.'],
    ['without a table', 'Milk, eggs, bread', 'no header row'],
    [
      'when it is a workbook',
      Buffer.from(zipSync({ 'xl/workbook.xml': strToU8(CLEAN) })),
      'isn’t CSV text',
    ],
    [
      'with a line of over 100,000 characters',
      CLEAN + 'x'.repeat(100_001),
      'Line 3 is far too long',
    ],
    ['over 5 MB', Buffer.alloc(5 * 2 ** 20 + 1), 'over 5 MB'],
    ['over 10,000 rows', `${HEADER}${`\n${ROW}`.repeat(10_001)}`, 'over 10,000 rows'],
  ])('%s', (_, file, message) => {
    expect(() => read(file)).toThrow(message);
  });
});

it('takes exactly 10,000 rows, not counting empty ones', () => {
  expect(read(`${HEADER}${`\n\n${ROW}`.repeat(10_000)}`).rows).toHaveLength(10_000);
});
