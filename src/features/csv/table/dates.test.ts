import { readFileSync } from 'node:fs';

import { readDocumentsCsv } from '../utils/readDocumentsCsv';

const TODAY = '2027-01-07';

/** Reads one passport for each text, which holds its cells under `headings`. */
function read(texts: string[], { headings = 'Expiry', country = 'Canada', ...choices } = {}) {
  const rows = texts.map((text, index) => `Passport;A${index + 1};Hall;${country};${text}`);
  const file = [`Type;Number;Surname;Country;${headings}`, ...rows].join('\n');
  return readDocumentsCsv(new TextEncoder().encode(file), TODAY, choices);
}

const expiries = (...input: Parameters<typeof read>) =>
  read(...input).rows.map(({ expiryDate }) => expiryDate);
const readCase = (name: string, choices = {}) =>
  readDocumentsCsv(new Uint8Array(readFileSync(`test/cases/csv/${name}.csv`)), TODAY, choices);

it.each([
  '2031-04-23',
  '2031/4/23',
  '20310423',
  '2031-04-23T00:00:00.000Z',
  '2031年4月23日',
  '23.04.2031',
  '23/04/31',
  '4/23/2031 12:00:00 AM',
  '23 Apr 2031',
  '23APR31',
  '2031-Apr-23',
  'Wednesday, April 23rd, 2031',
  '23 APR/AVR 2031',
  '23 de abril de 2031',
])('reads "%s" as 23 April 2031', (text) => {
  expect(expiries([text])).toEqual(['2031-04-23']);
});

it.each([
  ['2031-02-30', 'isn’t a real date'],
  ['13/13/2031', 'isn’t a real date'],
  ['2031-23-04', 'isn’t a real date'],
  ['31/04/29', 'isn’t a real date'],
  ['April 2031', 'isn’t a date'],
  ['before 23 Apr 2031', 'isn’t a date'],
  ['3 jui 2031', 'isn’t a date'],
  ['47961', 'serial number'],
  ['03/04/2031', 'is ambiguous'],
  ['28-03-25', 'is ambiguous'],
])('says of "%s": %s', (text, problem) => {
  expect(read([text]).skipped[0].reason).toContain(problem);
});

describe('a year of two digits', () => {
  it.each(['excel-mac', 'excel-mmm'])(
    'is past for a birth or an issue, and near for an expiry, in %s',
    (name) => {
      expect(readCase(name).rows[0]).toMatchObject({
        birthDate: '1990-04-23',
        issueDate: '2021-11-10',
        expiryDate: '2031-11-09',
      });
    },
  );

  it('is marked unsure in an expiry over ten years ago', () => {
    expect(read(['15/04/12']).rows).toMatchObject([
      { expiryDate: '2012-04-15', reviewMarks: { expiryDate: 'unsure' } },
    ]);
  });

  it('comes first where the birth dates show it', () => {
    const rows = ['90-04-23;28-03-25', '88-12-25;30-01-14'];

    expect(expiries(rows, { headings: 'Born;Expiry' })).toEqual(['2028-03-25', '2030-01-14']);
  });
});

describe('03/04/2031', () => {
  it.each([
    [['23/04/2030', '25/12/2030'], '2031-04-03'],
    [['04/23/2030', '12/25/2030'], '2031-03-04'],
    [['23/04/2030', '25/12/2030', '14/01/2030', '05/13/2030'], '2031-04-03'],
  ])('is read beside %j as %s', (others, date) => {
    expect(expiries(['03/04/2031', ...others])[0]).toBe(date);
  });

  it.each([
    ['one American date', ['05/13/2030']],
    ['one date that was copied', ['05/13/2030', '05/13/2030']],
    ['dates that disagree', ['23/04/2030', '25/12/2030', '04/23/2030', '12/25/2030']],
    [
      'an impossible date, an ISO date and a named month',
      ['31/02/2030', '2030-04-23', '23 Apr 2030'],
    ],
  ])('takes no order in a British list from %s', (_, others) => {
    const { skipped } = read(['03/04/2031', ...others], { country: 'UK' });

    expect(skipped[0]).toMatchObject({ line: 2 });
  });

  it.each([
    ['UK', '23/04/2030', '2031-04-03'],
    ['USA', '04/23/2030', '2031-03-04'],
    ['Canada', '23/04/2030', '2031-04-03'],
    ['Canada', '04/23/2030', '2031-03-04'],
  ])('takes the order of one date that is written as in %s: %s', (country, other, date) => {
    expect(expiries(['03/04/2031', other], { country })[0]).toBe(date);
  });

  it('takes the order of one date in an export that was saved again in another country', () => {
    const file = { headings: 'expiryDate;stampfoldId', country: 'India' };

    expect(expiries(['3/4/31;first', '4/23/30;second'], file)[0]).toBe('2031-03-04');
  });

  it('takes the order of one date and a passport that lasts whole years in that order', () => {
    const rows = ['04/04/2021;03/04/2031', ';23/04/2030'];

    expect(expiries(rows, { headings: 'Issued;Expiry', country: 'USA' })[0]).toBe('2031-04-03');
  });

  it('takes the order that its heading gives', () => {
    expect(expiries(['03/04/2031'], { headings: 'Expiry (MM/DD/YYYY)' })).toEqual(['2031-03-04']);
  });

  it('is skipped in a row whose other date goes against the file', () => {
    const rows = ['04/23/1990;03/04/2031', '25/12/1988;14/01/2030', '13/01/1960;'];

    expect(read(rows, { headings: 'Born;Expiry' }).skipped).toEqual([
      { line: 2, reason: expect.stringContaining('another order') },
    ]);
  });
});

describe('dotted dates', () => {
  it('are day first, with no question', () => {
    expect(readCase('excel-de')).toMatchObject({
      rows: [{ expiryDate: '2033-05-09' }, { issueDate: '2022-03-04' }],
      dateQuestion: null,
    });
  });

  it('stay day first beside one slip', () => {
    expect(expiries(['03.04.2031', '05.13.2030'])[0]).toBe('2031-04-03');
  });

  it('stay day first among American dates', () => {
    expect(expiries(['03.04.2031', '4/23/2030', '12/25/2030'])[0]).toBe('2031-04-03');
  });

  it('are month first where several of them can be nothing else', () => {
    expect(expiries(['03.04.2031', '04.23.2030', '12.25.2030'])[0]).toBe('2031-03-04');
  });
});

describe('the question of the order', () => {
  it('is left open by one slip in a British list', () => {
    expect(readCase('typo')).toMatchObject({
      skipped: [{ line: 2 }, { line: 3 }],
      dateQuestion: { line: 2, text: '03/04/2031', order: null },
    });
  });

  it('is answered for every row at once', () => {
    const { rows } = readCase('typo', { dateOrder: 'dayFirst' });

    expect(rows.map(({ expiryDate }) => expiryDate)).toEqual([
      '2031-04-03',
      '2027-12-01',
      '2030-05-13',
    ]);
  });

  it('shows how a date was read on only two others', () => {
    expect(read(['03/04/2031', '23/04/2030', '25/12/2030']).dateQuestion).toMatchObject({
      order: 'dayFirst',
    });
  });

  it('is not asked when three dates agree', () => {
    expect(read(['03/04/2031', '23/04/2030', '25/12/2030', '14/01/2030']).dateQuestion).toBeNull();
  });
});
