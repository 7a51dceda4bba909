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
  ])('is offered: %s', (_, changes) => {
    expect(isOffered({}, changes)).toBe(true);
  });

  it.each<[string, Changes]>([
    ['of another country', { issuingCountry: 'DEU' }],
    ['of someone else', { holderId: 'theo' }],
    ['that is lost', { lostOn: '2027-01-02' }],
    ['that expires on the same day', { expiryDate: '2027-04-17' }],
    ['without an expiry date', { expiryDate: null }],
    ['that has itself been replaced', { replacedById: 'another' }],
  ])('is not offered: %s', (_, changes) => {
    expect(isOffered({}, changes)).toBe(false);
  });

  it('is not offered for a passport that is replaced already', () => {
    expect(isOffered({ replacedById: 'another' }, {})).toBe(false);
  });
});

describe('an emergency passport', () => {
  const usual = aDocument({ issueDate: '2022-05-03', createdAt: '2026-01-01T12:00:00.000Z' });
  const emergency = aDocument({ issueDate: '2027-01-05', expiryDate: '2028-01-04' });

  it('is the newer, though it expires first', () => {
    expect(findOffers(emergency, [usual, emergency], NO_FACTS)).toEqual([
      { older: usual, newer: emergency },
    ]);
  });

  it('without an issue date is offered in place of a lost one', () => {
    const [older, newer] = [
      { ...usual, lostOn: '2027-01-02' },
      { ...emergency, issueDate: null },
    ];

    expect(findOffers(newer, [older, newer], NO_FACTS)).toEqual([{ older, newer }]);
  });

  it('without an issue date is not retired for one that was in the wallet before it', () => {
    const undated = { ...emergency, issueDate: null };

    expect(findOffers(undated, [usual, undated], NO_FACTS)).toEqual([]);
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
