import { passport, permit, schengenVisa, trip, visaFree, visit } from './builders';
import { play } from './play';

const PARTNER = { key: 'partner', givenNames: 'Sam', birthDate: '1989-07-02' };

// prettier-ignore
it.each([
  ['permit lets nobody else in',
    { documents: [passport('IND'), permit('DEU', '2024-01-01', '2029-01-01', PARTNER)], trip: trip('DEU') },
    { verdict: { passport: 'unchecked' } }],
  ['citizenship lifts nobody else’s limit',
    { documents: [passport('USA'), passport('DEU', PARTNER)], visits: [visit('passport', 'DEU', '2026-09-01', null)] },
    { leaveBy: { passport: '2026-11-29' } }],
  ['rule binds nobody else',
    { documents: [passport('USA'), passport('USA', PARTNER)], rules: [{ on: 'partner', country: 'THA', daysPerVisit: 30 }], visits: [visit('passport', 'THA', '2026-11-01', null)] },
    { overstay: { passport: false } }],
  ['visa does not take over from one that ends',
    { documents: [passport('IND'), schengenVisa('2026-12-01', '2027-01-20'), schengenVisa('2027-01-21', '2028-01-20', PARTNER)], visits: [visit('visa', 'FRA', '2027-01-01', null)] },
    { leaveBy: { passport: '2027-01-20' } }],
  ['other trip is a clash for them alone',
    { documents: [passport('USA'), passport('USA', PARTNER)], rules: [visaFree('JPN', { daysPerVisit: 90 })], visits: [visit('partner', 'ESP', '2027-03-18', '2027-03-25')], trip: trip('JPN') },
    { verdict: { passport: 'fine', partner: 'look' } }],
])('a partner’s %s', async (_, life, expected) => {
  expect(await play({ today: '2027-01-08', pro: true, ...life })).toMatchObject(expected);
});

it('three passports in a row are one person’s, across a change of first name', async () => {
  const documents = [
    passport('USA', { givenNames: 'Daniel' }),
    passport('USA', { key: 'second', replacedBy: 'passport' }),
    passport('USA', { key: 'first', replacedBy: 'second' }),
  ];

  const { people } = await play({ today: '2027-01-08', pro: true, documents });

  expect(people).toEqual([['first', 'passport', 'second']]);
});
