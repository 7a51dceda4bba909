import cases from '@test/cases/reminders.json';
import { setTimeZone } from '@test/timeZone';

import { reminderTimes } from './reminderTimes';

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
