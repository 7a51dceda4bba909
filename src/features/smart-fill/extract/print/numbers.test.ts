import { readTypedCard } from '@test/cases/smartfill/typedCard';

it.each([
  ['Licence No. 482917365 3', '482917365'],
  ['Licence No. K01-75-4269 4a', 'K01-75-4269'],
  ['Card No. 204-581-773 C09', '204-581-773'],
])('parts the number in "%s" from the next column, and marks it', (line, number) => {
  expect(readTypedCard(line)).toMatchObject({ fields: { number }, unsureFields: ['number'] });
});

it('keeps a long number whole across spaced dashes', () => {
  expect(readTypedCard('Licence No. D6101-40706 - 60905').fields.number).toBe('D6101-40706-60905');
});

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

it.each([
  [
    'its label',
    'EUROPEAN HEALTH INSURANCE CARD\n7 Identification number of the institution\n0019 - HSE\n8 Identification number of the card',
  ],
  ['its form', 'EUROPEISKT SJUKFÖRSÄKRINGSKORT\nSE2462460'],
])('knows a European health card’s own number by %s', (_how, layout) => {
  expect(readTypedCard(`${layout}\n80752100007291840365`).fields).toMatchObject({
    title: 'Health insurance',
    number: '80752100007291840365',
  });
});

it('guesses no number when it could be the passport’s', () => {
  const { fields } = readTypedCard('e-Visa\nNOMOR PASPOR      C4J7X21K9\nPassport number');

  expect(fields.number).toBeUndefined();
});
