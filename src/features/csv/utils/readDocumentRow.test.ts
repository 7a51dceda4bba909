import Papa from 'papaparse';

import { readDocumentsCsv } from './readDocumentsCsv';

const TEXTS = {
  type: 'passport',
  number: 'ZE000509',
  surname: 'Raman',
  givenNames: 'Maya',
  nationality: '',
  issuingCountry: 'CAN',
  birthDate: '',
  issueDate: '2021-11-10',
  expiryDate: '2031-11-09',
  profile: '',
};

function readRow(changes: object) {
  const cells = Object.entries({ ...TEXTS, ...changes }).filter(([, text]) => text !== undefined);
  const file = Papa.unparse([Object.fromEntries(cells)]);
  const { rows, skipped } = readDocumentsCsv(new TextEncoder().encode(file), '2027-01-07');
  return rows[0] ?? skipped[0];
}

it.each([
  ['type', 'Passport', 'passport'],
  ['type', "Driver's license", 'driver_licence'],
  ['type', 'Driving licence', 'driver_licence'],
  ['type', 'National ID', 'id_card'],
  ['type', 'RESIDENCE-PERMIT', 'residence_permit'],
  ['type', 'Canadian passport', 'passport'],
  ['type', 'Passport card', 'id_card'],
  ['type', 'Green card', 'residence_permit'],
  ['type', 'P', 'passport'],
  ['nationality', 'BRITISH CITIZEN', 'GBR'],
  ['sex', 'Female', 'F'],
  ['issuingCountry', 'England', 'GBR'],
  ['issuingCountry', 'Canada', 'CAN'],
  ['issuingCountry', 'ca', 'CAN'],
  ['nationality', 'NA', 'NAM'],
  ['nationality', 'N/A', ''],
  ['expiryDate', '', null],
  ['expiryDate', 'Never', null],
  ['expiryDate', 'Lifetime', null],
  ['number', '1E2345678', '1E2345678'],
  ['number', '12.345.678', '12.345.678'],
  ['givenNames', 'JOÃO ÂNGELO', 'JOÃO ÂNGELO'],
  ['profile', 'Baby (name?)', 'Baby (name?)'],
  ['profile', 'Tomáš’s', 'Tomáš’s'],
  ['surname', 'Null', 'Null'],
  ['surname', 'Åström-Ñúñez O’Šťastný', 'Åström-Ñúñez O’Šťastný'],
])('reads the %s "%s" as %p', (column, text, value) => {
  expect(readRow({ [column]: text })).toMatchObject({
    [column]: value,
  });
});

it.each([
  ['type', '', 'Type is empty.'],
  ['type', 'Library card', 'Type “Library card” isn’t known.'],
  ['type', 'Cancelled passport', 'isn’t known.'],
  ['type', 'Visa-free', 'A visa-free stay is no document.'],
  ['issuingCountry', 'Narnia', 'Issuing country “Narnia” isn’t a known country.'],
  ['number', '', 'Enter the document number.'],
  ['number', '1.23E+08', 'by a spreadsheet. Format the column as text'],
  ['number', '1,23457E+11', 'by a spreadsheet. Format the column as text'],
  ['number', '123456789.00', 'by a spreadsheet. Format the column as text'],
  ['number', '123,456,789', 'by a spreadsheet. Format the column as text'],
  ['number', '#REF!', 'is a spreadsheet’s error.'],
  ['surname', 'MÃ¼ller', 'has letters that didn’t decode.'],
  ['surname', 'M√ºller', 'has letters that didn’t decode.'],
  ['surname', 'O‚ÄôBrien', 'has letters that didn’t decode.'],
  ['surname', 'Ð˜Ð²Ð°Ð½Ð¾Ð²', 'has letters that didn’t decode.'],
  ['surname', 'Petrovi?', 'may be a letter that didn’t decode.'],
  ['surname', 'MUÃ‘OZ', 'has letters that didn’t decode.'],
  ['surname', 'Ã–zil', 'has letters that didn’t decode.'],
  ['surname', 'Oâ€™Brien', 'has letters that didn’t decode.'],
  ['surname', 'Nguyá»…n', 'has letters that didn’t decode.'],
  ['givenNames', '?ukasz', 'may be a letter that didn’t decode.'],
  ['expiryDate', '2020-01-01', 'The expiry date is before the issue date.'],
  ['expiryDate', '3031-11-09', 'Expiry date: Check the year.'],
  ['profile', 'M'.repeat(41), 'Profile: Use at most 40 characters.'],
])('skips a row whose %s is "%s"', (column, text, reason) => {
  expect(readRow({ [column]: text })).toEqual({
    line: 2,
    reason: expect.stringContaining(reason),
  });
});

it('skips a birth in the future', () => {
  expect(readRow({ birthDate: '2090-04-23', issueDate: '' }).reason).toBe(
    'Date of birth: This day is still to come.',
  );
});

it('skips an expiry that a spreadsheet put in 1931', () => {
  expect(readRow({ expiryDate: '11/19/1931', issueDate: '' }).reason).toContain(
    'a century too early',
  );
});

it.each([
  ['Schengen visa', 'France', { type: 'visa', isSchengen: true, visaCategory: null }],
  ['Schengen visa', 'Ireland', { type: 'visa', isSchengen: false }],
  ['Student visa', 'France', { type: 'visa', isSchengen: false, visaCategory: 'Student' }],
  ['ESTA', '', { type: 'visa', issuingCountry: 'USA', isElectronic: true }],
  ['Travel insurance', 'UK', { type: 'other', title: 'Travel insurance' }],
  ['Passport (lost)', 'UK', { type: 'passport', lostOn: '2027-01-07' }],
])('takes what the type "%s" says, with the country "%s"', (type, issuingCountry, fields) => {
  expect(readRow({ type, issuingCountry })).toMatchObject(fields);
});

it('skips a visa whose entries it cannot read, rather than allow any number', () => {
  expect(readRow({ type: 'visa', entries: 'einfach' }).reason).toContain('Entries “einfach”');
});

describe('a name in one column', () => {
  const readName = (name: string) => readRow({ name, surname: undefined, givenNames: undefined });

  it.each([
    ['Ann Smith', 'Ann', 'Smith'],
    ['ANN SMITH', 'ANN', 'SMITH'],
    ['Mrs Ann Smith', 'Ann', 'Smith'],
    ['Peter Hale, Jr.', 'Peter', 'Hale Jr.'],
    ['García López, José María', 'José María', 'García López'],
    ['DUPONT Marie Claire', 'Marie Claire', 'DUPONT'],
    ['SMITH/ANN', 'ANN', 'SMITH'],
    ['SMITH/ANN MRS', 'ANN', 'SMITH'],
    ['Maya', 'Maya', ''],
  ])('splits "%s" into "%s" and "%s"', (name, givenNames, surname) => {
    expect(readName(name)).toEqual(
      expect.objectContaining({ givenNames, surname, reviewMarks: {} }),
    );
  });

  it.each([
    ['Peter James Hale', 'Hale'],
    ['Anna van der Berg', 'van der Berg'],
  ])('marks the surname of "%s" as a guess', (name, surname) => {
    expect(readName(name)).toMatchObject({ surname, reviewMarks: { surname: 'unsure' } });
  });

  it('holds the given names when there is a surname beside it', () => {
    expect(readRow({ name: 'Maya Devi', givenNames: undefined })).toMatchObject({
      givenNames: 'Maya Devi',
      surname: 'Raman',
    });
  });
});

it.each([
  ['Devi', 'Maya Devi'],
  ['N/A', 'Maya'],
])('reads the middle name "%s" into the given names', (middleName, givenNames) => {
  expect(readRow({ middleName })).toMatchObject({ givenNames });
});
