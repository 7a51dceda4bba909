import cases from '@test/cases/reminders.json';
import { setTimeZone } from '@test/timeZone';

import { reminderTimes, underSixMonthsFrom } from './reminderTimes';

describe('reminderTimes', () => {
  it.each(cases)('$timeZone: $why', ({ timeZone, now, expiryDate, offsetsDays, expect: times }) => {
    setTimeZone(timeZone);

    expect(reminderTimes(expiryDate, offsetsDays, new Date(now))).toEqual(
      times.map((time) => new Date(time)),
    );
  });

  it('keeps 09:00 on a day that has no midnight', () => {
    setTimeZone('America/Santiago');

    const times = reminderTimes('2027-09-12', [7], new Date('2027-01-07T12:00:00Z'));

    expect(times).toEqual([new Date('2027-09-05T12:00:00Z')]);
  });
});

describe('underSixMonthsFrom', () => {
  it('is the day after the last one with six full months left', () => {
    expect(underSixMonthsFrom('2027-12-15')).toBe('2027-06-16');
  });

  it('starts with March for a passport that ends with August', () => {
    expect(underSixMonthsFrom('2027-08-31')).toBe('2027-03-01');
  });
});
