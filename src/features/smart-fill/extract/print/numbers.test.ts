import { readTypedCard } from '@test/cases/smartfill/typedCard';

it.each([
  ['Licence No. 482917365 3', '482917365'],
  ['Licence No. K01-75-4269 4a', 'K01-75-4269'],
  ['Card No. 204-581-773 C09', '204-581-773'],
])('parts the number in "%s" from the next column, and marks it', (line, number) => {
  expect(readTypedCard(line)).toMatchObject({ fields: { number }, unsureFields: ['number'] });
});

it.each(['D6101-40706 - 60905', '1234-567-890 AB', 'TN-09-2011 0012345'])(
  'keeps all of %s',
  (printed) => {
    expect(readTypedCard(`Card No. ${printed}`).fields.number).toBe(printed.replaceAll(' ', ''));
  },
);

it('marks a number that may start with the capitals before it', () => {
  expect(readTypedCard('Document No. GMVL MR80070501').unsureFields).toEqual(['number']);
});

it.each(['Card# SRC2190055512', 'Policy #: SRC2190055512', 'License #SRC2190055512'])(
  'reads the sign in "%s" as "number"',
  (line) => {
    expect(readTypedCard(line)).toMatchObject({
      fields: { number: 'SRC2190055512' },
      unsureFields: [],
    });
  },
);

it('tells a health card’s number from its institution’s by their labels', () => {
  const reading = readTypedCard(`
    7 Identification number of the institution
    101575519
    8 Identification number of the card
    4200043672`);

  expect(reading).toMatchObject({ fields: { number: '4200043672' }, unsureFields: [] });
});

it('knows a European health card’s number by its form', () => {
  const { fields } = readTypedCard(
    'EUROPEISKT SJUKFÖRSÄKRINGSKORT\nSE2462460\n80752100007291840365',
  );

  expect(fields).toMatchObject({
    title: 'Health insurance',
    number: '80752100007291840365',
  });
});

it('guesses no number when it could be the passport’s', () => {
  const { fields } = readTypedCard('e-Visa\nNOMOR PASPOR      C4J7X21K9\nPassport number');

  expect(fields.number).toBeUndefined();
});
