import { readTypedCard, TODAY } from '@test/cases/smartfill/typedCard';

import { combineResults } from './results';

function combine(...layouts) {
  return combineResults(
    layouts.map((layout) => readTypedCard(layout)),
    TODAY,
  );
}

it('fills the gaps of one reading from another', () => {
  const { fields } = combine('Surname: DOE', 'Expires 09.11.2031');

  expect(fields).toEqual({ surname: 'DOE', expiryDate: '2031-11-09' });
});

it('marks a field on which two readings disagree', () => {
  expect(combine('Expires 09.11.2031', 'Expires 09.11.2037').unsureFields).toEqual(['expiryDate']);
});

it('does not count a lost accent as a disagreement', () => {
  expect(combine('Surname: MÜLLER', 'Surname: MULLER')).toMatchObject({
    fields: { surname: 'MÜLLER' },
    unsureFields: [],
  });
});
