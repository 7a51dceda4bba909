import fc from 'fast-check';

import { readTypedCard } from '@test/cases/smartfill/typedCard';

import { readingSchema } from './schema';

const ZONE = `
IDFRAX4RTBPFW46<<<<<<<<<<<<<<<
9007138F3202115FRA<<<<<<<<<<<6
MARCHAND<<CAMILLE<LOUISE<<<<<<`;
const BARCODE = '@\n\x1e\rANSI 636014100001DL00310040DLDAQI1234568\nDCSRIVERA\nDBB03041991\r';

it.each([
  ['front', ZONE, ''],
  ['back', '', ZONE],
])('reads an MRZ on the %s', (_side, front, back) => {
  expect(readTypedCard(front, back)).toMatchObject({
    fields: { type: 'id_card', number: 'X4RTBPFW4', expiryDate: '2032-02-11' },
    mrzRaw: ZONE.trim(),
  });
});

it('trusts the MRZ over the barcode', () => {
  expect(readTypedCard('', ZONE, [BARCODE]).fields.surname).toBe('MARCHAND');
});

it('trusts the barcode over numbered fields', () => {
  expect(readTypedCard('1. RIVIERA\n4b. 01.02.2030', '', [BARCODE]).fields.surname).toBe('RIVERA');
});

it('marks a field for which a page gives two values', () => {
  const { unsureFields } = readTypedCard('Valid until 10.03.2046\nExpires 01.02.2030');

  expect(unsureFields).toEqual(['expiryDate']);
});

it('fills in from print what the MRZ does not hold', () => {
  expect(readTypedCard('Date of issue 12.02.2022', ZONE).fields.issueDate).toBe('2022-02-12');
});

it('reports a field whose check digit fails', () => {
  const altered = ZONE.replace('X4RTBPFW46', 'X4RTBPFW43');

  expect(readTypedCard('', altered).failedFields).toEqual(['number']);
});

it('calls a card a permit by its title, though its MRZ has an ID card’s code', () => {
  expect(readTypedCard('TITRE DE SÉJOUR', ZONE).fields.type).toBe('residence_permit');
});

it('takes the order of printed dates from one that the barcode holds too', () => {
  const { fields, unsureFields } = readTypedCard('DOB 04/03/1991\nEXP 05/06/2031', '', [BARCODE]);

  expect(fields.expiryDate).toBe('2031-06-05');
  expect(unsureFields).not.toContain('expiryDate');
});

it('marks all that it guesses from values without labels', () => {
  expect(readTypedCard('ZX4471902\n14.03.1988\n01.02.2022\n31.01.2032')).toMatchObject({
    fields: {
      number: 'ZX4471902',
      birthDate: '1988-03-14',
      issueDate: '2022-02-01',
      expiryDate: '2032-01-31',
    },
    unsureFields: ['number', 'birthDate', 'issueDate', 'expiryDate'],
  });
});

it('guesses a licence’s names by their place when OCR has lost the field numbers', () => {
  expect(readTypedCard('DRIVING LICENCE\nROSSI\nMARIA\n17.02.1985')).toMatchObject({
    fields: { surname: 'ROSSI', givenNames: 'MARIA' },
    unsureFields: ['surname', 'givenNames', 'birthDate'],
  });
});

it('marks an expiry that comes before the issue date, and that date too', () => {
  const { unsureFields } = readTypedCard('Issued 01.02.2022\nExpires 31.01.2012');

  expect(unsureFields).toEqual(['issueDate', 'expiryDate']);
});

it('has no fields for a card without text', () => {
  expect(readTypedCard('')).toEqual({
    fields: {},
    mismatchedFields: [],
    unsureFields: [],
    failedFields: [],
    extra: {},
    mrzRaw: null,
  });
});

it('gives a well-formed result for any text', () => {
  const word = fc.oneof(
    fc.constantFrom('Name', 'Sex', 'Expires', '1.', '4b.', '31/12/99', '00.00.00', '\n', ' ', '/'),
    fc.string({ unit: 'grapheme' }),
  );
  const layout = fc.array(word, { maxLength: 40, size: 'max' }).map((words) => words.join(' '));

  fc.assert(
    fc.property(layout, layout, (front, back) => {
      const result = readTypedCard(front, back, [back]);
      expect(readingSchema.parse(result)).toEqual(result);
    }),
  );
});
