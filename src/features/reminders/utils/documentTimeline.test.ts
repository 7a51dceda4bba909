import { documentTimeline } from './documentTimeline';

const NOON = new Date(2027, 0, 7, 12);

function timelineOf(changes, offsetsDays: number[], now = NOON) {
  const passport = { type: 'passport', expiryDate: '2027-12-15', ending: null, isInUse: true };
  return documentTimeline({ ...passport, ...changes }, offsetsDays, now);
}

it.each([
  ['ahead until', new Date(2027, 0, 7, 8, 59), ['Today', '30 days before', 'Expires']],
  ['behind from', new Date(2027, 0, 7, 9), ['30 days before', 'Today', 'Expires']],
])('has today’s reminder %s 09:00', (_, now, labels) => {
  const { stops } = timelineOf({ type: 'visa', expiryDate: '2027-02-06' }, [30], now);

  expect(stops.map(({ label }) => label)).toEqual(labels);
});

it.each([
  ['2027-12-15', '2027-06-16'],
  ['2027-08-31', '2027-03-01'],
])('has a passport that ends on %s drop under six months on %s', (expiryDate, date) => {
  expect(timelineOf({ expiryDate }, [180]).stops[1]).toMatchObject({
    label: 'Under six months',
    date,
  });
});

it.each([
  ['replaced', { ending: 'replaced' }, [30]],
  ['lost', { ending: 'lost' }, [30]],
  ['noExpiry', { expiryDate: null }, [30]],
  ['expired', { expiryDate: '2027-01-06' }, [30]],
  ['allPast', { expiryDate: '2027-01-07' }, [30]],
  ['muted', {}, []],
])('gives "%s" as the reason for having no next reminder', (whyNone, changes, offsetsDays) => {
  expect(timelineOf(changes, offsetsDays).next).toEqual({ whyNone });
});
