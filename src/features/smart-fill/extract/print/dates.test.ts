import { readTypedCard } from '@test/cases/smartfill/typedCard';

it.each([
  '09.11.2031',
  '09 11 2031',
  '9.11.31',
  '09.11 .31',
  '2031-11-09',
  '2031/11/09',
  '2031-Nov-09',
  '09NOV2031',
  '09 N0V 31',
  '09 NOV/NOV 2031',
  '9th November 2031',
  'November 9, 2031',
  '9 novembre 2031',
  '9. November 2031',
  '9 de noviembre de 2031',
])('is sure that %s is 9 November 2031', (printed) => {
  expect(readTypedCard(`Expiry date: ${printed}`)).toMatchObject({
    fields: { expiryDate: '2031-11-09' },
    unsureFields: [],
  });
});

it.each([
  ['1er août 2030', '2030-08-01'],
  ['14 JUIL. 2030', '2030-07-14'],
  ['14 JUI/JUN 2030', '2030-06-14'],
  ['3. März 2030', '2030-03-03'],
  ['24 DEZ 2030', '2030-12-24'],
  ['06 ENE 2030', '2030-01-06'],
  ['06 ABR / APR 30', '2030-04-06'],
])('reads the month in %s', (printed, date) => {
  expect(readTypedCard(`Expiry date: ${printed}`).fields.expiryDate).toBe(date);
});

it.each([
  ['no country', '', '2031-04-03'],
  ['a US card', 'TEXAS', '2031-03-04'],
])('guesses the order of 03/04/2031 for %s, and marks it', (_name, heading, expiryDate) => {
  expect(readTypedCard(`${heading}\nExpires 03/04/2031`)).toMatchObject({
    fields: { expiryDate },
    unsureFields: ['expiryDate'],
  });
});

it.each([
  ['25/12/1990', '2031-04-03'],
  ['12/25/1990', '2031-03-04'],
])('takes the order of 03/04/2031 from %s on the same card', (birth, expiryDate) => {
  expect(readTypedCard(`DOB ${birth}\nExpires 03/04/2031`)).toMatchObject({
    fields: { expiryDate },
    unsureFields: [],
  });
});

it('repairs letters among a date’s digits, and marks it', () => {
  expect(readTypedCard('Expires O9.1l.2O31')).toMatchObject({
    fields: { expiryDate: '2031-11-09' },
    unsureFields: ['expiryDate'],
  });
});

it.each([
  ['07.01.27', '2027-01-07'],
  ['08.01.27', '1927-01-08'],
])('puts a birth on %s in the past', (printed, date) => {
  expect(readTypedCard(`Date of birth ${printed}`).fields.birthDate).toBe(date);
});

it('leaves out a day that does not exist', () => {
  expect(readTypedCard('Expires 30.02.2031').fields).toEqual({});
});

it('marks the only date that OCR read of a period', () => {
  const { unsureFields } = readTypedCard('Validity\n12.03.2020 - 12.03');

  expect(unsureFields).toContain('expiryDate');
});

it('marks a lone digit on a card that pads its dates, as OCR has lost the one before it', () => {
  expect(readTypedCard('DRIVER LICENCE\nExpires 3.09.2031').unsureFields).toEqual(['expiryDate']);
});

it('finds a date that follows a time', () => {
  const { fields } = readTypedCard('Valid until: 23:59 hrs 24-May-2027');

  expect(fields.expiryDate).toBe('2027-05-24');
});

it('keeps a young driver’s expiry date, marked, when a later date is printed', () => {
  const reading = readTypedCard('DRIVER LICENSE\nEXP 06/17/2029\nTurns 21 on 06/17/2031');

  expect(reading).toMatchObject({
    fields: { expiryDate: '2029-06-17' },
    unsureFields: ['expiryDate'],
  });
});
