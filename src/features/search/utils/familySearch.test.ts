import { lifeOf } from '@/features/documents/headless';
import { aDocument, aHolder, aProfile } from '@test/builders';

import { searchDocuments } from './searchDocuments';

function heldBy(name, relation, person, documents) {
  return Object.entries(documents).map(([id, changes]) => {
    const document = aDocument({ id, ...person, issuingCountry: person.nationality, ...changes });
    const life = lifeOf(document, new Map());
    return {
      document,
      holder: aHolder({ ...person, name }),
      profile: aProfile({ name, relation }),
      life,
    };
  });
}

const priya = { givenNames: 'PRIYA', sex: 'F', nationality: 'IND' };
const will = { givenNames: 'WILL', surname: 'JORDAN', sex: 'M', nationality: 'GBR' };
const maya = { givenNames: 'MAYA', sex: 'F', nationality: 'CAN' };
const theo = { givenNames: 'THEODORE', sex: 'M', nationality: 'NZL' };

const FAMILY = [
  ...heldBy('Me', 'self', priya, {
    priyaPassport: {},
    ukVisa: { type: 'visa', issuingCountry: 'GBR', expiryDate: '2026-12-01' },
    greenCard: { type: 'residence_permit', issuingCountry: 'USA', expiryDate: '2028-03-01' },
  }),
  ...heldBy('Will', 'partner', will, {
    willPassport: {},
    chinaVisa: { type: 'visa', issuingCountry: 'CHN' },
    licence: { type: 'driver_licence', issuingCountry: 'NLD' },
  }),
  ...heldBy('Maya', 'child', maya, {
    mayaPassport: { expiryDate: '2027-04-17' },
    certificate: { type: 'other', title: 'Birth certificate', expiryDate: null },
  }),
  ...heldBy('Theo', 'child', theo, {
    theoPassport: {},
    jordanVisa: { type: 'visa', issuingCountry: 'JOR' },
  }),
];

it.each([
  ['Canadian passport', 'mayaPassport'],
  ['CAN passport', 'mayaPassport'],
  ['UK visa', 'ukVisa'],
  ['visa for the U.K.', 'ukVisa'],
  ['england visa', 'ukVisa'],
  ['new zealand passport', 'theoPassport'],
  ['new zea', 'theoPassport jordanVisa'],
  ['Holland', 'licence'],
  ['EU licence', 'licence'],
  ["Maya's passport", 'mayaPassport'],
  ['mayas passport', 'mayaPassport'],
  ['Maya’s birth certificate', 'certificate'],
  ['certificates', 'certificate'],
  ['passports', 'priyaPassport willPassport mayaPassport theoPassport'],
  ['Maya and Theo’s passports', 'mayaPassport theoPassport'],
  ["the kids' passports", 'mayaPassport theoPassport'],
  ['my daughter’s passport', 'mayaPassport'],
  ['my sons passport', 'theoPassport'],
  ['my passport number', 'priyaPassport'],
  ["what's my passport number?", 'priyaPassport'],
  ['can you show me my passport', 'priyaPassport'],
  ['when will my passport expire', 'priyaPassport'],
  ['when does Will’s passport run out', 'willPassport'],
  ['will passport', 'willPassport'],
  ['is Maya’s passport still valid?', 'mayaPassport'],
  ['has my passport expired', 'priyaPassport'],
  ['Jordan’s visa', 'chinaVisa'],
  ['jordan visa', 'chinaVisa jordanVisa'],
  ['green card', 'greenCard'],
  ['drivers license', 'licence'],
  ['expiring soon', 'mayaPassport'],
  ['which passports are expiring', 'mayaPassport'],
  ['exp', 'ukVisa mayaPassport'],
  ['out of date', 'ukVisa'],
  ['no expiry', 'certificate'],
  ['expiring next year', 'greenCard'],
  ['april 2027', 'mayaPassport'],
  ['theo pasport', 'theoPassport'],
  ['theo passprot', 'theoPassport'],
  ['Maya’s visa', ''],
  ['French passport', ''],
  ['Omar’s passport', ''],
])('finds, for “%s”: %s', (query, ids) => {
  const found = searchDocuments(FAMILY, query, { today: '2027-01-07' });

  expect(found.map(({ document }) => document.id).join(' ')).toBe(ids);
});

it('tells the owner from a family that shares the profile with her name', () => {
  const shared = FAMILY.map((item) => ({ ...item, profile: aProfile({ name: 'Priya' }) }));

  const found = searchDocuments(shared, 'Priya’s passport', { today: '2027-01-07' });

  expect(found).toMatchObject([{ document: { id: 'priyaPassport' } }]);
});
