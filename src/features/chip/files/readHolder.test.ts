import { writeDg1 } from '@dev/chip/files/passportFiles';
import { filesOf } from '@test/chip/passport';

import { readHolder } from './readHolder';

const TODAY = '2027-01-07';
const fromLines = (...lines) => readHolder(writeDg1(lines.join('')), TODAY);
const fromDetails = (details) => readHolder(filesOf({}, details).dataGroups[1], TODAY);

it.each([
  [
    'TD3',
    [
      'P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<',
      'D231458907UTO7408122F1204159<<<<<<<<<<<<<<06',
    ],
  ],
  ['TD2', ['I<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<', 'D231458907UTO7408122F1204159<<<<<<<6']],
  [
    'TD1',
    [
      'I<UTOD231458907<<<<<<<<<<<<<<<',
      '7408122F1204159UTO<<<<<<<<<<<6',
      'ERIKSSON<<ANNA<MARIA<<<<<<<<<<',
    ],
  ],
])('reads the fields of a %s', (_, lines) => {
  expect(fromLines(...lines)).toEqual({
    number: 'D23145890',
    surname: 'ERIKSSON',
    givenNames: 'ANNA MARIA',
    namesMayBeCut: false,
    issuingCountry: 'UTO',
    nationality: 'UTO',
    sex: 'F',
    birthDate: '1974-08-12',
    expiryDate: '2012-04-15',
  });
});

it('joins a number that runs on into the optional data', () => {
  const { number } = fromLines(
    'I<UTOD23145890<7349<<<<<<<<<<<',
    '3407127M9507122UTO<<<<<<<<<<<2',
    'STEVENSON<<PETER<JOHN<<<<<<<<<',
  );

  expect(number).toBe('D23145890734');
});

it("reads Germany's D as DEU", () => {
  expect(fromDetails({ issuingCountry: 'D' }).issuingCountry).toBe('DEU');
});

it('reads a holder with one name', () => {
  expect(fromDetails({ givenNames: '' })).toMatchObject({ surname: 'ERIKSSON', givenNames: '' });
});

it('assumes no sex from a filler', () => {
  expect(fromDetails({ sex: null }).sex).toBeNull();
});

it.each([
  ['270107', '2027-01-07'],
  ['270108', '1927-01-08'],
])('reads a birth on %s as %s', (birthDate, whole) => {
  expect(fromDetails({ birthDate }).birthDate).toBe(whole);
});

it.each([
  ['1925-03-04', '1925-03-04'],
  ['2025-03-04', '2025-03-04'],
  ['1825-03-04', '2025-03-04'],
])('reads a birth that the record puts on %s as %s', (recorded, whole) => {
  const dg1 = filesOf({}, { birthDate: '250304' }).dataGroups[1];

  expect(readHolder(dg1, TODAY, recorded).birthDate).toBe(whole);
});

it('makes up no birth date where the day and month are unknown', () => {
  expect(fromDetails({ birthDate: '71<<<<' }).birthDate).toBeNull();
});

it('refuses text that is no MRZ', () => {
  expect(fromLines('P<UTO')).toBeNull();
});
