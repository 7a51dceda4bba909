import { aDocument } from '@test/builders';
import { aTraveller, aVisa } from '@test/visits/builders';

import { proposeDocument } from './proposeDocument';

const PASSPORT = aDocument({ issueDate: '2026-06-01' });

function proposed(documents, country, entryDate = '2027-03-01', visits = []) {
  return proposeDocument(
    aTraveller(documents, visits),
    { country, entryDate, exitDate: entryDate },
    '2027-01-07',
  );
}

it('takes a French Schengen visa for Italy', () => {
  const visa = aVisa();

  expect(proposed([visa, PASSPORT], 'ITA')).toBe(visa);
});

it('takes the passport for a trip before the visa began', () => {
  expect(proposed([aVisa({ issueDate: '2027-01-01' }), PASSPORT], 'ITA', '2026-08-01')).toBe(
    PASSPORT,
  );
});

it('passes over a visa whose one entry is used', () => {
  const visits = [['2026-08-01', '2026-08-09']];

  expect(proposed([aVisa({ entries: 'single' }), PASSPORT], 'ITA', '2027-03-01', visits)).toBe(
    PASSPORT,
  );
});

it('takes the passport that was valid at the time', () => {
  const older = aDocument({ expiryDate: '2026-07-01', replacedById: PASSPORT.id });

  expect(proposed([older, PASSPORT], 'THA', '2025-08-01')).toBe(older);
});

it('takes a dual national’s European passport for Europe', () => {
  const irish = aDocument({ nationality: 'IRL', issuingCountry: 'IRL' });

  expect(proposed([irish, aVisa(), PASSPORT], 'ITA')).toBe(irish);
});

it('takes a European’s ID card in place of a lost passport', () => {
  const german = { nationality: 'DEU', issuingCountry: 'DEU' };
  const idCard = aDocument({ ...german, type: 'id_card' });

  expect(proposed([idCard, aDocument({ ...german, lostOn: '2027-01-01' })], 'ITA')).toBe(idCard);
});

it('finds none for someone with only a driver’s licence', () => {
  expect(proposed([aDocument({ type: 'driver_licence' })], 'ITA')).toBeNull();
});
