import { readTypedCard } from '@test/cases/smartfill/typedCard';
import { LICENCE_BARCODE } from '@test/licence';

const BACK = `
IDFRAX4RTBPFW46<<<<<<<<<<<<<<<
9007138F3202115FRA<<<<<<<<<<<6
MARCHAND<<CAMILLE<LOUISE<<<<<<`;

it.each([
  ['another person’s', 'Surname: ROSSI\nGiven names: BIANCA', ['surname', 'givenNames']],
  ['a twin’s', 'Surname: MARCHAND\nGiven names: JULIETTE', ['givenNames']],
  ['a namesake’s', 'Date of birth: 02.03.1961', ['birthDate']],
  ['the holder’s older card', 'Document No: D2H6862M2', ['number']],
])('tells that the front is %s', (_whose, front, fields) => {
  expect(readTypedCard(front, BACK).mismatchedFields).toEqual(fields);
});

it('compares a licence’s front with its barcode', () => {
  const { mismatchedFields } = readTypedCard('DLN Z9911002', '', [LICENCE_BARCODE]);

  expect(mismatchedFields).toEqual(['number']);
});

it('marks every field when the sides differ', () => {
  const { fields, unsureFields } = readTypedCard('Surname: ROSSI\nIssued 30.05.2022', BACK);

  expect(unsureFields).toEqual(Object.keys(fields));
});

it.each([
  ['one misread letter', 'Surname: MARCHANO'],
  [
    'more given names than the zone has room for',
    'Surname: MARCHAND\nPrénoms: Camille, Louise, Zoé',
  ],
  ['a second number beside the zone’s', 'DNI 99999999R\nNUM SOPORTE X4RTBPFW4'],
])('accepts a front with %s', (_what, front) => {
  expect(readTypedCard(front, BACK).mismatchedFields).toEqual([]);
});

it('takes the accents of a name from the print', () => {
  const back = BACK.replace('MARCHAND<<CAMILLE<LOUISE', 'MUELLER<<CAMILLE<LOUISE<');

  expect(readTypedCard('Surname: MÜLLER', back)).toMatchObject({
    fields: { surname: 'MÜLLER' },
    mismatchedFields: [],
  });
});
