import { documentFieldsSchema } from '@/features/documents/headless';

import { readRow } from './readRow';

const TEXTS = {
  line: 2,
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

it.each([
  ['type', 'Passport', 'passport'],
  ['type', "Driver's license", 'driver_licence'],
  ['type', 'Driving licence', 'driver_licence'],
  ['type', 'National ID', 'id_card'],
  ['type', 'RESIDENCE-PERMIT', 'residence_permit'],
  ['issuingCountry', 'Canada', 'CAN'],
  ['issuingCountry', 'ca', 'CAN'],
  ['nationality', 'NA', 'NAM'],
  ['nationality', 'N/A', ''],
  ['expiryDate', '', null],
  ['expiryDate', 'Never', null],
  ['number', '1E2345678', '1E2345678'],
  ['number', '12.345.678', '12.345.678'],
  ['givenNames', 'JOÃO ÂNGELO', 'JOÃO ÂNGELO'],
  ['surname', 'Null', 'Null'],
  ['surname', 'Åström-Ñúñez O’Šťastný', 'Åström-Ñúñez O’Šťastný'],
])('reads the %s "%s" as %p', (column, text, value) => {
  expect(readRow({ ...TEXTS, [column]: text }, null, documentFieldsSchema)).toMatchObject({
    [column]: value,
  });
});

it.each([
  ['type', '', 'Type is empty.'],
  ['type', 'Library card', 'Type “Library card” isn’t known.'],
  ['issuingCountry', 'Narnia', 'Issuing country “Narnia” isn’t a known country.'],
  ['number', '', 'Enter the document number.'],
  ['number', '1.23E+08', 'by a spreadsheet. Format the column as text'],
  ['number', '1,23457E+11', 'by a spreadsheet. Format the column as text'],
  ['number', '123456789.00', 'by a spreadsheet. Format the column as text'],
  ['number', '123,456,789', 'by a spreadsheet. Format the column as text'],
  ['number', '#REF!', 'is a spreadsheet’s error.'],
  ['surname', 'MÃ¼ller', 'has letters that didn’t decode.'],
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
  expect(readRow({ ...TEXTS, [column]: text }, null, documentFieldsSchema)).toEqual({
    line: 2,
    reason: expect.stringContaining(reason),
  });
});
