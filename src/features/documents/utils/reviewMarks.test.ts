import { aDocument } from '@test/builders';

import { remainingMarks } from './reviewMarks';

// ICAO's specimen, L898902C3 born 12 August 1974, with one character of each misread.
const asRead = aDocument({
  mrzRaw:
    'P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<\nL898802C36UTO7408132F1204159ZE184226B<<<<<10',
  number: 'L898802C3',
  birthDate: '1974-08-13',
  surname: 'ERIKSS0N',
  reviewMarks: { number: 'failed', birthDate: 'failed', surname: 'unsure' },
});

it.each([
  ['number', 'L898902C3'],
  ['number', 'l898 902c3'],
  ['birthDate', '1974-08-12'],
  ['surname', 'ERIKSSON'],
])('takes the mark off a %s that is corrected to %s', (field, value) => {
  expect(remainingMarks(asRead, { ...asRead, [field]: value })).not.toHaveProperty(field);
});

it.each([
  ['number', 'L898702C3'],
  ['birthDate', '1974-08-14'],
  ['surname', 'ERIKSS0N '],
])('keeps the mark on a %s that is changed to "%s"', (field, value) => {
  expect(remainingMarks(asRead, { ...asRead, [field]: value })).toHaveProperty(field);
});

it('still holds a number to its check digit when glare hid a letter of the name', () => {
  const scanned = { ...asRead, mrzRaw: asRead.mrzRaw.replace('ANNA', 'AN?A') };

  expect(remainingMarks(scanned, { ...scanned, number: 'L898702C3' })).toHaveProperty('number');
});
