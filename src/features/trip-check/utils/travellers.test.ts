import { aDocument, aProfile } from '@test/builders';

import { listTravellers } from './travellers';

const maya = (changes = {}) =>
  aDocument({ id: 'maya', givenNames: 'MAYA', birthDate: '2015-02-03', ...changes });
const theo = (changes = {}) =>
  aDocument({ id: 'theo', givenNames: 'THEO', birthDate: '2019-05-06', ...changes });

const ONE_EACH = { 'Maya Raman': ['maya'], 'Theo Raman': ['theo'] };

/** The ids of each traveller's documents, when all are in the profile "Me". */
function travellersOf(...wallet) {
  const travellers = listTravellers([aProfile({ id: 'profile', name: 'Me' })], wallet);
  return Object.fromEntries(
    travellers.map(({ name, documents }) => [name, documents.map(({ id }) => id)]),
  );
}

it('tells apart a family that shares one profile', () => {
  expect(travellersOf(maya(), theo())).toEqual(ONE_EACH);
});

it('tells apart twins', () => {
  expect(travellersOf(maya(), theo({ birthDate: '2015-02-03' }))).toEqual(ONE_EACH);
});

it('tells apart people whose birth dates were left out', () => {
  expect(travellersOf(maya({ birthDate: null }), theo({ birthDate: null }))).toEqual(ONE_EACH);
});

it('counts someone who has only an ID card', () => {
  expect(travellersOf(maya(), theo({ type: 'id_card' }))).toEqual(ONE_EACH);
});

it('takes a dual national for one person, though the passports spell the name differently', () => {
  const german = maya({ id: 'german', givenNames: 'MAJA', issuingCountry: 'DEU' });

  expect(travellersOf(maya(), german)).toEqual({ Me: ['maya', 'german'] });
});

it('gives a visa without a birth date to the person it names', () => {
  const visa = theo({ id: 'visa', type: 'visa', birthDate: null });

  expect(travellersOf(maya(), theo(), visa)).toEqual({
    'Maya Raman': ['maya'],
    'Theo Raman': ['theo', 'visa'],
  });
});
