import { deleteDocument, editDocument } from '@/features/documents/headless';
import { toIsoDate } from '@/lib/dates';
import { storeDocument } from '@test/builders';
import { storeFullPlan } from '@test/planBuilders';
import { agreeToCalendar, makeAndroid } from '@test/reminders/calendar';
import { createTestServices, type TestServices } from '@test/services';
import { flyWithTheAppOpen, setTimeZone } from '@test/timeZone';
import { storeVisa } from '@test/visits/builders';
import { backUp, moveToNewPhone, restore } from '@test/wallets';

import { doubtLedger } from './calendarLedger';
import {
  calendarChoice,
  offerCalendars,
  readCalendarStatus,
  turnCalendarOn,
} from './calendarSettings';
import { syncCalendar } from './syncCalendar';
import { changeOffsets } from './timingStorage';

// 180, 90, 30 and 7 days before the passport's expiry, and that day itself.
const ITS_DAYS = ['2031-05-13', '2031-08-11', '2031-10-10', '2031-11-02', '2031-11-09'];

let phone: TestServices;

beforeEach(async () => {
  setTimeZone('Asia/Tokyo');
  phone = await createTestServices({ pro: true });
  makeAndroid(phone);
  await storeDocument(phone, { id: 'passport', expiryDate: '2031-11-09' });
});

const eventDays = () => phone.calendars.events.map(({ startsAt }) => toIsoDate(new Date(startsAt)));

it('writes nothing until the user agrees, even with access', async () => {
  phone.calendars.permission = 'granted';

  await syncCalendar(phone);

  expect(eventDays()).toEqual([]);
});

it('leaves no double of an event that was added but never recorded', async () => {
  phone.calendars.failAfter(2, { takesEffect: true });
  await expect(agreeToCalendar(phone)).rejects.toThrow();
  phone.calendars.recover();

  await syncCalendar(phone);

  expect(eventDays()).toEqual(ITS_DAYS);
});

describe('once it is on', () => {
  beforeEach(() => agreeToCalendar(phone));

  it('has an event for each reminder day and the expiry', () => {
    expect(eventDays()).toEqual(ITS_DAYS);
    expect(phone.calendars.events.slice(-2).map(({ title }) => title)).toEqual([
      'Your passport (Canada) expires in 7 days',
      'Your passport (Canada) expires today',
    ]);
  });

  it('changes nothing when nothing has changed, with events either side of a month’s end', async () => {
    await storeDocument(phone, { expiryDate: '2031-10-31' });
    await storeDocument(phone, { expiryDate: '2031-11-01' });
    await syncCalendar(phone);

    await syncCalendar(phone);

    expect(phone.calendars.changes).toBe(15);
  });

  it('moves the events with the expiry date', async () => {
    await editDocument(phone, 'passport', { expiryDate: '2027-02-20' });

    await syncCalendar(phone);

    expect(eventDays()).toEqual(['2027-01-21', '2027-02-13', '2027-02-20']);
  });

  it('moves the events to a new zone, but lets today’s ring late where 09:00 has passed', async () => {
    phone.clock.set(new Date('2031-05-13T10:00+12:00'));
    flyWithTheAppOpen('Pacific/Auckland');

    await syncCalendar(phone);

    expect(phone.calendars.events.slice(0, 2).map(({ startsAt }) => new Date(startsAt))).toEqual([
      new Date('2031-05-13T09:00+09:00'),
      new Date('2031-08-11T09:00+12:00'),
    ]);
  });

  it('has a plan’s reminder, and the days before and on which to leave', async () => {
    await storeFullPlan(phone, { remindAt: '2027-01-20' });
    await storeVisa(phone, {}, [['2027-01-01', null]]);

    await syncCalendar(phone);

    expect(eventDays().slice(0, 5)).toEqual([
      '2027-01-20',
      '2027-03-17',
      '2027-03-24',
      '2027-03-30',
      '2027-03-31',
    ]);
    expect(phone.calendars.events[1].title).toBe(
      'Your stay in the Schengen area: leave by 31 Mar 2027',
    );
  });

  it('puts the first name in once a second person shares the profile', async () => {
    await storeDocument(phone, { givenNames: 'ARUN', expiryDate: null });

    await syncCalendar(phone);

    expect(phone.calendars.events.at(-1).title).toBe('Maya’s passport (Canada) expires today');
  });

  it('keeps only a silent expiry for a muted document', async () => {
    await changeOffsets(phone, 'passport', () => []);

    await syncCalendar(phone);

    expect(phone.calendars.events).toMatchObject([{ hasAlarm: false }]);
  });

  it('removes its events when turned off, past ones too, and no one else’s', async () => {
    const [ours] = phone.calendars.events;
    const dentist = { ...ours, notes: '' };
    const partners = { ...ours, notes: ours.notes.replace('id:passport', 'id:their-passport') };
    phone.calendars.synced[0].events.push(dentist, partners);
    phone.clock.set(new Date(2031, 8, 1));
    await calendarChoice.write(phone.secrets, 'turnedOff');

    await syncCalendar(phone);

    expect(phone.calendars.events).toEqual([dentist, partners]);
  });

  it('knows a double of its own event, in notes that the provider wrapped in HTML', async () => {
    const [ours] = phone.calendars.events;
    phone.calendars.synced[0].events.push({ ...ours, notes: `<p>${ours.notes}</p>` });

    await syncCalendar(phone);

    expect(eventDays()).toEqual(ITS_DAYS);
  });

  it('takes the events along to another calendar', async () => {
    await turnCalendarOn(phone, phone.calendars.synced[1]);

    await syncCalendar(phone);

    expect(phone.calendars.synced.map(({ events }) => events.length)).toEqual([0, 5]);
  });

  it('writes a deleted document’s events again when a backup brings it back', async () => {
    const backup = await backUp(phone);
    await deleteDocument(phone, 'passport');
    await syncCalendar(phone);
    await restore(phone, backup);

    await syncCalendar(phone);

    expect(eventDays()).toEqual(ITS_DAYS);
  });

  it('removes the events of a document that a restored backup lacks', async () => {
    const backup = await backUp(phone);
    await storeDocument(phone, { expiryDate: '2035-01-01' });
    await syncCalendar(phone);
    await restore(phone, backup);

    await syncCalendar(phone);

    expect(eventDays()).toEqual(ITS_DAYS);
  });
});

describe('on a new Android phone, which fetches only a year ahead', () => {
  beforeEach(async () => {
    await offerCalendars(phone);
    await turnCalendarOn(phone, phone.calendars.synced[1]);
    await syncCalendar(phone);
    phone = await moveToNewPhone(phone);
  });

  it('is off, leaves the events alone, and says that they are no longer kept in step', async () => {
    phone.calendars.permission = 'granted';
    phone.clock.set(new Date(2031, 3, 1));

    await syncCalendar(phone);

    expect(eventDays()).toEqual(ITS_DAYS);
    expect(await readCalendarStatus(phone)).toMatchObject({
      calendar: null,
      problem: 'calendarLeftBehind',
    });
  });

  it('doubles no event in the calendar used before, and counts those that it cannot see', async () => {
    expect(await agreeToCalendar(phone)).toBe(5);
    expect(eventDays()).toEqual(ITS_DAYS);
  });

  it('writes a lost event again once it is within eleven months', async () => {
    phone.calendars.synced[1].events = [];
    phone.clock.set(new Date(2030, 5, 13));

    await agreeToCalendar(phone);

    expect(eventDays()).toEqual(['2031-05-13']);
  });

  it('writes all the lost ones when the user asks', async () => {
    phone.calendars.synced[1].events = [];
    await agreeToCalendar(phone);

    await doubtLedger(phone.database);
    await syncCalendar(phone);

    expect(eventDays()).toEqual(ITS_DAYS);
  });

  it('removes a deleted document’s events as they come into view', async () => {
    await deleteDocument(phone, 'passport');
    await agreeToCalendar(phone);
    phone.clock.set(new Date(2031, 0, 1));

    await syncCalendar(phone);

    expect(eventDays()).toEqual([]);
  });

  it('doubles no event on an iPhone either, which names the Google account otherwise', async () => {
    phone.calendars.system = 'ios';
    for (const calendar of phone.calendars.synced) calendar.account = 'Gmail';

    await agreeToCalendar(phone);

    expect(eventDays()).toEqual(ITS_DAYS);
  });
});
