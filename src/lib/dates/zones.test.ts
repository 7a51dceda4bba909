import { flyWithTheAppOpen, setTimeZone } from '@test/timeZone';

import { firstReminderDay, formatInstant, momentAt, toIsoDate } from '.';

it('takes the local day of a moment late in the evening', () => {
  expect(toIsoDate(new Date(2027, 0, 7, 23, 59))).toBe('2027-01-07');
});

it.each([
  ['America/Los_Angeles', '2027-03-14', '-07:00'],
  ['America/Los_Angeles', '2027-11-07', '-08:00'],
  ['Pacific/Auckland', '2027-04-03', '+13:00'],
  ['Pacific/Auckland', '2027-04-04', '+12:00'],
  ['Australia/Lord_Howe', '2027-10-03', '+11:00'],
  ['Asia/Kathmandu', '2036-02-29', '+05:45'],
])('finds 09:00 in %s on %s', (timeZone, date, offset) => {
  expect(momentAt(date, 9, timeZone)).toEqual(new Date(`${date}T09:00${offset}`));
});

it('has today’s reminders ahead only until 09:00', () => {
  expect(firstReminderDay(new Date(2027, 0, 7, 8, 59))).toBe('2027-01-07');
  expect(firstReminderDay(new Date(2027, 0, 7, 9, 0))).toBe('2027-01-08');
});

describe('after a flight from Toronto to Tokyo that Date has not noticed', () => {
  const landing = new Date('2027-01-08T06:30+09:00');

  beforeEach(() => {
    setTimeZone('America/Toronto');
    flyWithTheAppOpen('Asia/Tokyo');
  });

  it('gives the day in Tokyo', () => {
    expect(toIsoDate(landing)).toBe('2027-01-08');
  });

  it('writes the time in Tokyo', () => {
    expect(formatInstant(landing)).toBe('8 Jan 2027, 06:30');
  });

  it('finds 09:00 in Tokyo', () => {
    expect(momentAt('2027-01-08', 9)).toEqual(new Date('2027-01-08T09:00+09:00'));
  });
});
