import { storeDocument } from '@test/builders';
import cases from '@test/cases/reminders.json';
import { createTestServices } from '@test/services';
import { setTimeZone } from '@test/timeZone';

import { syncReminders } from './syncReminders';
import { changeOffsets } from './timingStorage';

const DAY_WITHOUT_MIDNIGHT = {
  why: 'The reminder’s day has no midnight.',
  timeZone: 'America/Santiago',
  now: '2027-01-07T12:00:00Z',
  expiryDate: '2027-09-12',
  offsetsDays: [7],
  expect: ['2027-09-05T12:00:00Z'],
};

it.each([...cases, DAY_WITHOUT_MIDNIGHT])(
  '$timeZone: $why',
  async ({ timeZone, now, expiryDate, offsetsDays, expect: times }) => {
    setTimeZone(timeZone);
    const services = await createTestServices({ pro: true });
    services.clock.set(new Date(now));
    await storeDocument(services, { expiryDate });
    await changeOffsets(services, null, () => [...new Set(offsetsDays)]);

    await syncReminders(services, 'write');

    expect(services.notifications.pending.map(({ at }) => at)).toEqual(
      times.map((time) => new Date(time)),
    );
  },
);
