import { aDocument, aHolder, aProfile } from '@test/builders';

import { questionSchema } from '../schema';
import { heldDocuments } from './heldDocuments';
import { matchDocuments, narrowToNext } from './matchDocuments';

const profiles = [
  aProfile({ id: 'me', name: 'Me', relation: 'self' }),
  aProfile({ id: 'ben', name: 'Ben', relation: 'partner' }),
  aProfile({ id: 'zoe', name: 'Zoë', relation: 'child' }),
];
const me = { profileId: 'me', holderId: 'me', givenNames: 'PRIYA' };
const ben = { profileId: 'ben', holderId: 'ben', givenNames: 'BENJAMIN' };
const zoe = { profileId: 'zoe', holderId: 'zoe', givenNames: 'ZOE' };
const holders = [me, ben, zoe].map(({ holderId, ...person }, index) =>
  aHolder({ id: holderId, name: profiles[index].name, ...person }),
);

const documents = [
  aDocument({ ...me, id: 'my passport', expiryDate: '2031-11-09' }),
  aDocument({ ...me, id: 'my old passport', replacedById: 'my passport' }),
  aDocument({ ...me, id: 'my licence', type: 'driver_licence', expiryDate: '2029-05-01' }),
  aDocument({
    ...me,
    id: 'my visa',
    type: 'visa',
    issuingCountry: 'BEN',
    expiryDate: '2026-12-01',
  }),
  aDocument({ ...ben, id: 'Ben’s passport', issuingCountry: 'GBR', expiryDate: '2030-01-01' }),
  aDocument({ ...ben, id: 'Ben’s ID', type: 'id_card', issuingCountry: 'USA', expiryDate: null }),
  aDocument({
    ...me,
    id: 'my certificate',
    type: 'other',
    title: 'Birth certificate',
    expiryDate: null,
  }),
  aDocument({
    ...zoe,
    id: 'Zoë’s visa',
    type: 'visa',
    issuingCountry: 'FRA',
    isSchengen: true,
    expiryDate: '2027-04-17',
  }),
];

function ask(parameters, today = '2027-01-07') {
  const question = questionSchema.parse(parameters);
  const matches = matchDocuments(heldDocuments(documents, holders, profiles), question, today);
  return narrowToNext(matches, question, today).map(({ document }) => document.id);
}

it.each([
  [{ person: 'ben' }, ['Ben’s passport', 'Ben’s ID']],
  [{ person: 'ZOE' }, ['Zoë’s visa']],
  [{ person: 'Priya', type: 'passport' }, ['my passport']],
  [{ type: 'driver_licence' }, ['my licence']],
  [{ type: 'ID card' }, ['Ben’s ID']],
  [{ country: 'FRA' }, ['Zoë’s visa']],
  [{ country: 'gb' }, ['Ben’s passport']],
  [{ country: 'United States' }, ['Ben’s ID']],
  [{ country: 'Schengen' }, ['Zoë’s visa']],
])('finds by %j', (parameters, ids) => {
  expect(ask(parameters)).toEqual(ids);
});

it.each([
  ['my passport', 'my passport'],
  ["When does my driver's license expire?", 'my licence'],
  ['my husband’s passport', 'Ben’s passport'],
  ["Zoe's French visa", 'Zoë’s visa'],
  ['the visa for Benin', 'my visa'],
  ['when will my passport expire', 'my passport'],
  ["Priya's birth certificate", 'my certificate'],
  ['how long is Zoë’s visa valid for', 'Zoë’s visa'],
  ['Benjamins passport', 'Ben’s passport'],
  ['UK passport', 'Ben’s passport'],
  ['U.S. I.D.', 'Ben’s ID'],
])('understands “%s”', (q, id) => {
  expect(ask({ q })).toEqual([id]);
});

it.each([
  { person: 'Zoë', type: 'passport' },
  { person: 'Be' },
  { person: 'France' },
  { type: 'library card' },
  { country: 'Atlantis' },
  { q: 'Omar’s passport' },
  { q: 'my Canadian visa' },
])('finds nothing by %j', (parameters) => {
  expect(ask(parameters)).toEqual([]);
});

it('does not take the name Ben for Benin’s code', () => {
  expect(ask({ q: 'Ben’s visa' })).toEqual([]);
});

it('offers all that are held when nothing is asked, soonest expiry first', () => {
  expect(ask({})).toEqual([
    'my visa',
    'Zoë’s visa',
    'my licence',
    'Ben’s passport',
    'my passport',
    'Ben’s ID',
    'my certificate',
  ]);
});

describe('“next”', () => {
  it('is still a document on its last day', () => {
    expect(ask({ q: 'next' }, '2027-04-17')).toEqual(['Zoë’s visa']);
  });

  it('passes over what has expired', () => {
    expect(ask({ q: 'next' }, '2027-04-18')).toEqual(['my licence']);
  });

  it('keeps to the rest of the question', () => {
    expect(ask({ q: 'the next passport to expire' })).toEqual(['Ben’s passport']);
  });

  it('is never a document with no expiry', () => {
    expect(ask({ q: 'next' }, '2040-01-01')).toEqual([]);
  });
});
