import { aDocument } from '@test/builders';

import { currentPassports } from './currentPassports';

const current = (...documents) => currentPassports(documents, '2027-01-07').get('holder');

it('takes the new passport, though the old one was never marked replaced', () => {
  const newer = aDocument({ expiryDate: '2036-12-01' });

  expect(current(aDocument({ expiryDate: '2027-04-17' }), newer)).toEqual([newer]);
});

it('takes both passports of someone with two nationalities', () => {
  expect(current(aDocument(), aDocument({ issuingCountry: 'DEU' }))).toHaveLength(2);
});

it('leaves out an expired passport beside a valid one', () => {
  const valid = aDocument();

  expect(current(aDocument({ issuingCountry: 'DEU', expiryDate: '2020-01-01' }), valid)).toEqual([
    valid,
  ]);
});

it('keeps an expired passport that is the only one, as its renewal form asks for it', () => {
  expect(current(aDocument({ expiryDate: '2020-01-01' }))).toHaveLength(1);
});

it.each([{ lostOn: '2027-01-01' }, { replacedById: 'newer' }, { type: 'visa' }])(
  'leaves out %j',
  (changes) => {
    expect(current(aDocument(changes))).toBeUndefined();
  },
);
