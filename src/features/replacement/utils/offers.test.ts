import type { TravelDocument } from '@/features/documents/headless';
import { blankPlan, type Plan } from '@/features/plans/headless';
import { aDocument } from '@test/builders';

import { findOffers, offerKey } from './offers';

type Changes = Partial<TravelDocument>;

const NO_FACTS = { plans: [], declinedKeys: [] };

/** Whether a document that expires in 2037 is offered in place of one that expires in 2027. */
function isOffered(olderChanges: Changes, newerChanges: Changes, planStatus?: Plan['status']) {
  const older = aDocument({ expiryDate: '2027-04-17', ...olderChanges });
  const newer = aDocument({ expiryDate: '2037-01-04', ...newerChanges });
  const plan = {
    ...blankPlan('profile'),
    id: 'plan',
    documentId: older.id,
    createdAt: '2026-12-01T12:00:00.000Z',
  };
  const plans = planStatus ? [{ ...plan, status: planStatus }] : [];

  const offers = findOffers(newer, [older, newer], { ...NO_FACTS, plans });
  return offers.some((offer) => offer.newer === newer);
}

describe('a later passport', () => {
  it.each<[string, Changes]>([
    ['of the same person and country', {}],
    ['under a new surname', { surname: 'OKAFOR' }],
    ['with a middle name added', { givenNames: 'Maya Anjali' }],
    ['saved to another profile', { profileId: 'other' }],
    ['without a date of birth', { birthDate: null }],
  ])('is offered: %s', (_, changes) => {
    expect(isOffered({}, changes)).toBe(true);
  });

  it.each<[string, Changes]>([
    ['of another country', { issuingCountry: 'DEU' }],
    ['of a namesake in the same profile', { birthDate: '2014-11-20' }],
    ['of a twin', { givenNames: 'MIRA' }],
    ['in another profile, without a date of birth', { profileId: 'other', birthDate: null }],
    ['that expires on the same day', { expiryDate: '2027-04-17' }],
    ['without an expiry date', { expiryDate: null }],
    ['that has itself been replaced', { replacedById: 'another' }],
  ])('is not offered: %s', (_, changes) => {
    expect(isOffered({}, changes)).toBe(false);
  });

  it.each([
    ['Jürgen', 'JUERGEN'],
    ['Søren', 'SOEREN'],
    ['Åsa', 'AASA'],
    ['Łukasz', 'LUKASZ'],
    ['Zoë', 'ZOE'],
    ['Anne-Marie', 'ANNE MARIE'],
    ['D’Arcy', 'DARCY'],
  ])('is offered when %s is scanned as %s', (typed, scanned) => {
    expect(isOffered({ givenNames: typed }, { givenNames: scanned })).toBe(true);
  });

  it('is not offered for a passport that is replaced already', () => {
    expect(isOffered({ replacedById: 'another' }, {})).toBe(false);
  });
});

describe('a later document of another type', () => {
  const visa: Changes = { type: 'visa', issuingCountry: 'FRA' };
  const permit: Changes = { type: 'residence_permit' };

  it('is offered once the renewal plan is done', () => {
    expect(isOffered(visa, visa, 'done')).toBe(true);
  });

  it.each([undefined, 'open', 'archived'] as const)(
    'is not offered when the plan is %s',
    (status) => {
      expect(isOffered(visa, visa, status)).toBe(false);
    },
  );

  it('is not offered when it is another country’s visa', () => {
    expect(isOffered(visa, { ...visa, issuingCountry: 'JPN' }, 'done')).toBe(false);
  });

  it('is offered when it is another member state’s Schengen visa', () => {
    const french = { ...visa, isSchengen: true };

    expect(isOffered(french, { ...french, issuingCountry: 'ITA' }, 'done')).toBe(true);
  });

  it('is offered without an expiry date if it was added after the plan began', () => {
    expect(isOffered(permit, { ...permit, expiryDate: null }, 'done')).toBe(true);
  });

  it('is not offered without an expiry date if it was there before the plan', () => {
    const earlier = { ...permit, expiryDate: null, createdAt: '2026-01-01T12:00:00.000Z' };

    expect(isOffered(permit, earlier, 'done')).toBe(false);
  });
});

describe('an offer', () => {
  const older = aDocument({ expiryDate: '2027-04-17' });
  const newer = aDocument({ expiryDate: '2037-01-04' });

  it('is found from the older document too', () => {
    expect(findOffers(older, [older, newer], NO_FACTS)).toEqual([{ older, newer }]);
  });

  it('is not made again once declined', () => {
    const facts = { plans: [], declinedKeys: [offerKey({ older, newer })] };

    expect(findOffers(newer, [older, newer], facts)).toEqual([]);
  });
});
