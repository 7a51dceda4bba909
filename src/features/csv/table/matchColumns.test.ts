import { readDocumentsCsv } from '../utils/readDocumentsCsv';

const read = (lines: string[], choices = {}) =>
  readDocumentsCsv(new TextEncoder().encode(lines.join('\n')), '2027-01-07', choices);

describe('headings that name a type', () => {
  it.each([
    ['Passport', 'passport'],
    ['Visa', 'visa'],
    ['Driving licence', 'driver_licence'],
  ])('stand in for the type column, as with "%s No."', (word, type) => {
    const { rows } = read([
      `Name,${word} No.,${word} Country,${word} Expiration`,
      'Peter Hale,A1,USA,2031-11-19',
    ]);

    expect(rows).toMatchObject([
      { type, number: 'A1', issuingCountry: 'USA', expiryDate: '2031-11-19' },
    ]);
  });

  it('come before plain ones in a list of passports', () => {
    const { rows } = read(['Name,Country,Passport #,Passport country', 'Peter Hale,Spain,A1,USA']);

    expect(rows).toMatchObject([{ issuingCountry: 'USA' }]);
  });

  it('do not give a passport its visa’s expiry date', () => {
    const { unmatched } = read([
      'Name,Passport #,Country,Visa expiry',
      'Peter Hale,A1,USA,2028-01-01',
    ]);

    expect(unmatched).toEqual(['type', 'expiryDate']);
  });
});

describe('a vague heading', () => {
  it.each(['No.', '#', 'Passport'])('such as "%s" is the number when its cells are', (heading) => {
    const { rows } = read([`Type,Name,Country,${heading}`, 'Passport,Peter Hale,USA,12345678']);

    expect(rows).toMatchObject([{ number: '12345678' }]);
  });

  it('is not the number when it counts the rows', () => {
    const { rows } = read(['No.,Name,Passport,Nationality', '1,Dev Rao,Z1234567,India']);

    expect(rows).toMatchObject([{ type: 'passport', number: 'Z1234567' }]);
  });

  it('gives way to a clear one', () => {
    const { rows } = read(['#,Type,Name,Country,Number', '100001,Visa,Dev Rao,USA,V1']);

    expect(rows).toMatchObject([{ number: 'V1' }]);
  });
});

it.each([
  ['Visa', 'Passport expiry'],
  ['Passport', 'Visa expiry'],
])('does not give a %s the date under "%s"', (type, heading) => {
  const { skipped } = read([
    `Type,Name,Country,Number,${heading}`,
    `${type},Dev Rao,FRA,V1,2031-01-01`,
  ]);

  expect(skipped[0].reason).toContain('may be another document’s');
});

it('marks a licence from the state "CA", which may not be Canada’s', () => {
  const { rows } = read(['Type,Name,Number,Issuing state', 'Driver license,Ann Hale,D1,CA']);

  expect(rows[0].reviewMarks).toEqual({ issuingCountry: 'unsure' });
});

it('marks a passport whose "Country" is not its holder’s nationality', () => {
  const { rows } = read(['Name,Country,Nationality,Passport #', 'Dev Rao,UAE,India,Z1']);

  expect(rows[0].reviewMarks).toEqual({ issuingCountry: 'unsure' });
});

it('reads a name in the order that its heading gives', () => {
  const { rows } = read(['"Name (Last, First)",Passport #,Country', 'Hall Ann,A1,UK']);

  expect(rows).toMatchObject([{ surname: 'Hall', givenNames: 'Ann' }]);
});

it('takes a passport’s country from the nationality where a list has no other', () => {
  const { rows } = read(['Name,Passport #,Nationality', 'Peter Hale,A1,Canadian']);

  expect(rows).toMatchObject([{ issuingCountry: 'CAN' }]);
});

describe('no row is read', () => {
  it.each([
    ['without a number column', 'Type,Name,Country,Ref,Expiry', 'Document number'],
    [
      'while an unknown heading may hide the expiry',
      'Type,Name,Country,Number,Good to',
      'Expiry date',
    ],
    ['with a column twice', 'Type,Name,Country,Number,Expiry,Expiry', 'Expiry date'],
  ])('%s', (_, header, label) => {
    expect(read([header, 'Passport,Peter Hale,USA,A1,2031-11-19'])).toMatchObject({
      rows: [],
      skipped: [{ line: 2, reason: `The header doesn’t say which column holds “${label}”.` }],
    });
  });
});

describe('the user can', () => {
  const choices = {
    positions: { name: 0, number: 1, expiryDate: 2 },
    sameForAll: { type: 'passport', issuingCountry: 'DEU' },
  };

  it('match headings in another language', () => {
    const { rows } = read(
      ['Inhaber;Nummer;Gültig bis', 'Jörg Müller;C7KT41W92;09.05.2033'],
      choices,
    );

    expect(rows).toMatchObject([
      { line: 2, type: 'passport', surname: 'Müller', expiryDate: '2033-05-09' },
    ]);
  });

  it('match a file that has no header, and lose no row', () => {
    expect(read(['Jörg Müller;C7KT41W92;09.05.2033'], choices).rows).toMatchObject([{ line: 1 }]);
  });

  it('say that a file has no expiry dates', () => {
    const file = ['Type,Name,Country,Number,Scanned', 'Passport,Peter Hale,USA,A1,2026-11-19'];

    expect(read(file, { positions: { expiryDate: null } }).rows).toMatchObject([
      { expiryDate: null },
    ]);
  });
});
