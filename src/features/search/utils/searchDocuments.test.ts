import { lifeOf } from '@/features/documents/headless';
import { aDocument, aHolder, aProfile } from '@test/builders';

import { searchDocuments } from './searchDocuments';

function search(documents, query) {
  const items = documents.map((document) => ({
    document,
    holder: aHolder({ givenNames: document.givenNames, surname: document.surname }),
    profile: aProfile({ name: document.profileId === 'profile' ? 'Grandma' : 'Other' }),
    life: lifeOf(document, new Map()),
  }));
  return searchDocuments(items, query, { today: '2027-01-07' }).map(({ document }) => document);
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
  ['MUELLER, typed without the mark', 'Muller', { surname: 'MUELLER' }],
  ['part of a Chinese name', '小明', { givenNames: '王小明' }],
  ['a title', 'insurance', { type: 'other', title: 'Travel insurance' }],
  ['a title with a possessive', "seaman's book", { type: 'other', title: 'Seaman’s book' }],
  ['a visa category without its hyphen', 'h1b', { visaCategory: 'H-1B' }],
  ['St for Saint', 'St Vincent', { issuingCountry: 'VCT' }],
  ['a number as the row shows it', '•••• 9079', { number: '09HG29079' }],
  ['a name that starts like a filler word', 'the', { givenNames: 'THEO' }],
  ['a country that starts like another', 'niger', { issuingCountry: 'NGA' }],
  ['a country by its two letters', 'NZ', { issuingCountry: 'NZL' }],
  ['a country whose code is a word', 'ARE passport', { issuingCountry: 'ARE' }],
  ['an electronic visa', 'e-visa', { type: 'visa', isElectronic: true }],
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

  it('is also someone called Can', () => {
    const canadian = aDocument();
    const can = { ...duncan, givenNames: 'CAN' };

    expect(search([duncan, canadian, can], 'CAN')).toEqual([canadian, can]);
  });

  it('is part of a name otherwise', () => {
    expect(search([duncan], 'CAN')).toEqual([duncan]);
  });
});

it('takes pattern characters as plain text', () => {
  expect(search([aDocument()], '(*[')).toEqual([]);
});

it.each([
  ['Oman', { issuingCountry: 'ROU' }],
  ['Austria', { issuingCountry: 'AUS' }],
  ['Iceland', { issuingCountry: 'IRL' }],
  ['UK passport', { issuingCountry: 'UKR' }],
  ['ID', { issuingCountry: 'IDN' }],
  ['Joe', { givenNames: 'JONAS' }],
  ['583921', { number: 'HK583920' }],
  ['passport', { type: 'visa', extra: { 'Passport number': 'HK583920' } }],
])('does not take "%s" for %j', (query, changes) => {
  expect(search([aDocument(changes)], query)).toEqual([]);
});
