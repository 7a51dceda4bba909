import { aDocument, aProfile } from '@test/builders';

import { filterEntries, walletEntries } from './search';

const TODAY = '2027-01-07';
const PROFILES = [aProfile({ id: 'profile', name: 'Grandma' })];

function search(documents, query, chips = {}) {
  const entries = walletEntries(documents, PROFILES, TODAY);
  return filterEntries(entries, { query, ...chips }).map(({ document }) => document);
}

it.each([
  ['a given name', 'theo', { givenNames: 'THEODORE' }],
  ['the end of a number', '9079', { number: '09HG29079' }],
  ['a number typed without its hyphens', 'r041762958', { number: 'R0417-62958' }],
  ['a country’s name', 'germ', { issuingCountry: 'DEU' }],
  ['a country’s other name', 'UK', { issuingCountry: 'GBR' }],
  ['a nationality', 'india', { nationality: 'IND' }],
  ['a type', 'residence permit', { type: 'residence_permit' }],
  ['a type in American spelling', "driver's license", { type: 'driver_licence' }],
  ['a status', 'expired', { expiryDate: '2026-01-01' }],
  ['a replaced document', 'replaced', { replacedById: 'newer' }],
  ['one that needs review', 'review', { needsReview: true }],
  ['an ID card, and not all that is valid', 'ID', { type: 'id_card' }],
  ['a number typed with its letter apart', '99999999-Z', { number: '99999999Z' }],
  ['a visa category', 'b1/b2', { visaCategory: 'B1/B2' }],
  ['an extra detail', 'chennai', { extra: { 'Place of birth': 'Chennai' } }],
  ['a name without its accents', 'jose', { givenNames: 'José' }],
  ['Müller, as a passport spells it', 'Müller', { surname: 'MUELLER' }],
  ['MUELLER, as a person spells it', 'mueller', { surname: 'Müller' }],
  ['O’Neil, as a passport spells it', 'O’Neil', { surname: 'ONEIL' }],
  ['Anne-Marie, as a passport spells it', 'Anne-Marie', { givenNames: 'ANNE MARIE' }],
])('finds %s', (_, query, changes) => {
  const wanted = aDocument(changes);

  expect(search([aDocument(), wanted], query)).toEqual([wanted]);
});

it('finds a profile’s name', () => {
  const wanted = aDocument();

  expect(search([wanted, aDocument({ profileId: 'other' })], 'grandma')).toEqual([wanted]);
});

it('needs every word to match some field', () => {
  const visa = aDocument({ type: 'visa' });

  expect(search([aDocument(), visa], 'maya visa')).toEqual([visa]);
});

describe('"CAN"', () => {
  const duncan = aDocument({ givenNames: 'DUNCAN', issuingCountry: 'GBR', nationality: 'GBR' });

  it('means Canada when the wallet holds something Canadian', () => {
    const canadian = aDocument();

    expect(search([duncan, canadian], 'CAN')).toEqual([canadian]);
  });

  it('is part of a name otherwise', () => {
    expect(search([duncan], 'CAN')).toEqual([duncan]);
  });
});

it('takes pattern characters as plain text', () => {
  expect(search([aDocument()], '(*[')).toEqual([]);
});

it('combines the type and status chips', () => {
  const wanted = aDocument({ type: 'visa', expiryDate: '2027-02-01' });
  const others = [aDocument({ type: 'visa' }), aDocument({ expiryDate: '2027-02-01' })];

  expect(search([...others, wanted], '', { type: 'visa', status: 'expiring' })).toEqual([wanted]);
});

it('lists the soonest expiry first, then none, then what was replaced', () => {
  const soon = aDocument({ expiryDate: '2027-02-01' });
  const later = aDocument({ expiryDate: '2031-01-01' });
  const never = aDocument({ expiryDate: null });
  const replaced = aDocument({ expiryDate: '2026-01-01', replacedById: later.id });

  expect(search([replaced, never, later, soon], '')).toEqual([soon, later, never, replaced]);
});
