import { aDocument } from '@test/builders';
import { BORN_IN_1971 } from '@test/chip/wallet';

import { chipAccessOf } from './chipAccess';

const birthDateOf = (changes) => chipAccessOf(aDocument(changes))?.birthDate;

it('writes the record’s dates as the MRZ does', () => {
  const record = { number: 'AT204817', birthDate: '2014-11-20', expiryDate: '2031-11-09' };

  expect(chipAccessOf(aDocument(record))).toEqual({
    number: 'AT204817',
    birthDate: '141120',
    expiryDate: '311109',
  });
});

it.each(['birthDate', 'expiryDate'])('gives nothing for a record without its %s', (field) => {
  expect(chipAccessOf(aDocument({ [field]: null }))).toBeNull();
});

it.each([
  ['71<<<<', 'P4827361<8AFG71<<<<2F2906128<<<<<<<<<<<<<<04', '2029-06-12'],
  ['5807<<', 'RT58291744MAR5807<<8F3003057<<<<<<<<<<<<<<08', '2030-03-05'],
  ['520000', 'WX39174258MAR5200001M2908225<<<<<<<<<<<<<<02', '2029-08-22'],
])('takes the birth date %s from the scan', (partial, line, expiryDate) => {
  expect(birthDateOf({ mrzRaw: `P<\n${line}`, birthDate: null, expiryDate })).toBe(partial);
});

it('prefers the scanned year to a 1 January that was typed in its place', () => {
  expect(birthDateOf({ ...BORN_IN_1971, birthDate: '1971-01-01' })).toBe('71<<<<');
});

it('ignores the scan of the passport before this one', () => {
  const renewed = { ...BORN_IN_1971, birthDate: '1971-01-01', expiryDate: '2039-05-01' };

  expect(birthDateOf(renewed)).toBe('710101');
});

it('ignores an 08 that the camera read as 00', () => {
  const mrzRaw = 'P<\nL898902C36UTO7408005F3204153<<<<<<<<<<<<<<04';

  expect(birthDateOf({ mrzRaw, birthDate: '1974-08-08', expiryDate: '2032-04-15' })).toBe('740808');
});
