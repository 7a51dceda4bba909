import { readTypedCard } from '@test/cases/smartfill/typedCard';

import { crossCheck } from './merge';

function combine(...layouts) {
  return crossCheck(layouts.map((layout) => readTypedCard(layout)));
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

it('keeps an accent that only the second reading saw', () => {
  expect(combine('Surname: SAHIN', 'Surname: ŞAHIN').fields.surname).toBe('ŞAHIN');
});

it('prefers a labelled value to the guess of a fuller reading', () => {
  const { fields } = combine('Surname: DOE\n\n\n\n09.11.2037', 'Expires 09.11.2031');

  expect(fields.expiryDate).toBe('2031-11-09');
});

it('keeps the extra details of every reading', () => {
  const { extra } = combine('Surname: DOE', 'Place of birth: LYON');

  expect(extra).toEqual({ 'Place of birth': 'LYON' });
});
