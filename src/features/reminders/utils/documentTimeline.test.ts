import { aDocument } from '@test/builders';

import { outlookFor } from './outlook';

const NOON = new Date(2027, 0, 7, 12);
const visaWith30DaysLeft = aDocument({ type: 'visa', expiryDate: '2027-02-06' });

it('has today’s reminder ahead until 09:00', () => {
  const { stops } = outlookFor(visaWith30DaysLeft, [30], new Date(2027, 0, 7, 8, 59));

  expect(stops.map(({ label }) => label)).toEqual(['Today', '30 days before', 'Expires']);
});

it('has today’s reminder behind from 09:00', () => {
  const { stops } = outlookFor(visaWith30DaysLeft, [30], new Date(2027, 0, 7, 9));

  expect(stops.map(({ label }) => label)).toEqual(['30 days before', 'Today', 'Expires']);
});

it('puts a passport’s six-month day just before its 180-day reminder', () => {
  const { stops } = outlookFor(aDocument({ expiryDate: '2027-12-15' }), [180], NOON);

  expect(stops.slice(1, 3)).toMatchObject([
    { label: 'Under six months', date: '2027-06-16' },
    { label: '180 days before', date: '2027-06-18' },
  ]);
});

it.each([
  ['replaced', { replacedById: 'new' }, [30]],
  ['noExpiry', { expiryDate: null }, [30]],
  ['expired', { expiryDate: '2027-01-06' }, [30]],
  ['allPast', { expiryDate: '2027-01-07' }, [30]],
  ['muted', {}, []],
])('gives "%s" as the reason for having no next reminder', (silence, changes, offsetsDays) => {
  expect(outlookFor(aDocument(changes), offsetsDays, NOON).next).toEqual({ silence });
});
