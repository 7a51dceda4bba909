import { millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';

import { deleteDocument, editDocument } from '@/features/documents/headless';
import { profileTable } from '@/features/profiles/headless';
import type { CatchUpTrigger } from '@/lib/catchUpStep';
import { toIsoDate } from '@/lib/dates';
import { storeDocument } from '@test/builders';
import { createTestServices, type TestServices } from '@test/services';
import { flyWithTheAppOpen, setTimeZone } from '@test/timeZone';

import { scheduledTable, syncReminders } from './syncReminders';

// The passport below has 100 days left, so these are 90, 30 and 7 days before its expiry.
const ITS_REMINDER_DAYS = ['2027-01-17', '2027-03-18', '2027-04-10'];

let services: TestServices;
let phone: TestServices['notifications'];
let passport: Awaited<ReturnType<typeof storeDocument>>;

beforeEach(async () => {
  services = await createTestServices();
  phone = services.notifications;
  passport = await storeDocument(services, { expiryDate: '2027-04-17' });
});

/** Runs a pass, and gives the calls that it made. */
async function sync(trigger: CatchUpTrigger = 'change') {
  const callsBefore = phone.calls.length;
  await syncReminders(services, trigger);
  return phone.calls.slice(callsBefore);
}

const pendingDays = () => phone.pending.map(({ at }) => toIsoDate(at));

describe('after a change', () => {
  it('records each notification’s id and time', async () => {
    await sync();

    expect(await scheduledTable.all(services.database, 'ORDER BY fireAt')).toMatchObject(
      phone.pending.map(({ id, at }) => ({
        documentId: passport.id,
        osNotificationId: id,
        fireAt: at.toISOString(),
      })),
    );
  });

  it('schedules and cancels nothing when nothing has changed', async () => {
    await sync();

    expect(await sync('launch')).toEqual([]);
  });

  it('moves the reminders with the expiry date', async () => {
    await sync();
    await editDocument(services, passport.id, { expiryDate: '2027-02-20' });

    await sync();

    expect(pendingDays()).toEqual(['2027-01-21', '2027-02-13']);
  });

  it('rewords the reminders in place when a profile is renamed', async () => {
    await sync();
    await profileTable.update(services.database, passport.profileId, { name: 'Priya' });

    expect(await sync()).toEqual(['schedule', 'schedule', 'schedule']);
    expect(phone.pending.map(({ title }) => title)).toEqual(
      Array(3).fill('Priya’s passport (Canada)'),
    );
  });

  it('leaves no notification or row of a deleted document', async () => {
    await sync();
    await deleteDocument(services, passport.id);

    await sync();

    expect(phone.pending).toEqual([]);
    expect(await scheduledTable.all(services.database)).toEqual([]);
  });

  it('links the rows again to a document that a backup put back', async () => {
    await sync();
    await deleteDocument(services, passport.id);
    await storeDocument(services, passport);

    await sync();

    const rows = await scheduledTable.all(services.database);
    expect(rows.map(({ documentId }) => documentId)).toEqual(Array(3).fill(passport.id));
  });

  it('moves the reminders to 09:00 in a new zone, even one that Date has not noticed', async () => {
    setTimeZone('Europe/London');
    await sync();
    flyWithTheAppOpen('Asia/Tokyo');

    await sync('foreground');

    expect(phone.pending.map(({ at }) => at.toISOString())).toEqual(
      ITS_REMINDER_DAYS.map((day) => `${day}T00:00:00.000Z`),
    );
  });
});

describe('permission', () => {
  it.each(['undecided', 'denied'] as const)('schedules nothing while it is %s', async (state) => {
    phone.permission = state;

    expect(await sync()).toEqual([]);
  });

  it('keeps what is set when it is taken away, in case it is given back', async () => {
    await sync();
    phone.permission = 'denied';

    await sync('foreground');

    expect(pendingDays()).toEqual(ITS_REMINDER_DAYS);
  });

  it('still cancels the reminders of a deleted document while it is denied', async () => {
    await sync();
    phone.permission = 'denied';
    await deleteDocument(services, passport.id);

    await sync();

    expect(phone.pending).toEqual([]);
  });

  it('schedules on a muted channel, so that unmuting is enough', async () => {
    phone.permission = 'muted';

    await sync();

    expect(pendingDays()).toEqual(ITS_REMINDER_DAYS);
  });
});

describe('after a mishap', () => {
  it('sets again a notification that the system lost', async () => {
    await sync();
    await phone.cancel(phone.pending[1].id);

    await sync('foreground');

    expect(pendingDays()).toEqual(ITS_REMINDER_DAYS);
  });

  it('leaves no duplicate of a notification that was set but never recorded', async () => {
    phone.failAfter(1, { takesEffect: true });
    await expect(sync()).rejects.toThrow();
    phone.recover();

    await sync();

    expect(pendingDays()).toEqual(ITS_REMINDER_DAYS);
  });

  it('undoes a rewording that took effect but was never recorded', async () => {
    await sync();
    await editDocument(services, passport.id, { type: 'visa' });
    phone.failAfter(0, { takesEffect: true });
    await expect(sync()).rejects.toThrow();
    phone.recover();
    await editDocument(services, passport.id, { type: 'passport' });

    await sync();

    expect(phone.pending[0].title).toBe('Your passport (Canada)');
  });

  it('sets the others when the system refuses one', async () => {
    jest.spyOn(phone, 'schedule').mockRejectedValueOnce(new Error('Refused'));

    await expect(sync()).rejects.toThrow('Refused');

    expect(pendingDays()).toEqual(['2027-03-18', '2027-04-10']);
  });
});

describe('on Android', () => {
  beforeEach(async () => {
    phone.losesAlarmsWhenStopped = true;
    phone.delayMs = millisecondsInHour;
    await sync();
  });

  it('re-arms at launch the alarms that a force stop took', async () => {
    phone.forceStop();

    await sync('launch');

    expect(pendingDays()).toEqual(ITS_REMINDER_DAYS);
  });

  it('finishes an interrupted re-arming in the next pass', async () => {
    phone.forceStop();
    phone.failAfter(1);
    await expect(sync('launch')).rejects.toThrow();
    phone.recover();

    await sync('foreground');

    expect(pendingDays()).toEqual(ITS_REMINDER_DAYS);
  });

  it('keeps a 09:00 reminder that is still on its way at 09:01', async () => {
    services.clock.set(new Date(2027, 0, 17, 9, 1));

    await sync('launch');

    expect(pendingDays()).toEqual(ITS_REMINDER_DAYS);
  });

  it('cancels a reminder on its way when its document is deleted', async () => {
    services.clock.set(new Date(2027, 0, 17, 9, 1));
    await deleteDocument(services, passport.id);

    await sync();

    expect(phone.pending).toEqual([]);
  });

  it('gives up on a reminder that is over a day late', async () => {
    phone.delayMs = millisecondsInWeek;
    services.clock.set(new Date(2027, 0, 18, 9, 1));

    await sync('foreground');

    expect(pendingDays()).toEqual(['2027-03-18', '2027-04-10']);
  });

  it('keeps today’s reminder for a traveller who flew east past 09:00', async () => {
    setTimeZone('America/New_York');
    await sync();
    setTimeZone('Europe/Berlin');
    services.clock.set(new Date(2027, 0, 17, 11));

    await sync('foreground');

    expect(phone.pending[0].at).toEqual(new Date(2027, 0, 17, 15));
  });
});
