import { deleteDocument, editDocument } from '@/features/documents/headless';
import { storeDocument } from '@test/builders';
import { storeFullPlan } from '@test/planBuilders';
import { agreeToCalendar, eventDays, makeAndroid, PASSPORT_DAYS } from '@test/reminders/calendar';
import { createTestServices, type TestServices } from '@test/services';
import { flyWithTheAppOpen, setTimeZone } from '@test/timeZone';
import { storeVisa } from '@test/visits/builders';
import { backUp, restore } from '@test/wallets';

import { calendarChoice, turnCalendarOn } from './calendarSettings';
import { syncCalendar } from './syncCalendar';
import { changeOffsets } from './timingStorage';

let phone: TestServices;

beforeEach(async () => {
  setTimeZone('Asia/Tokyo');
  phone = await createTestServices({ pro: true });
  makeAndroid(phone);
  await storeDocument(phone, { id: 'passport', expiryDate: '2031-11-09' });
});

it('writes nothing until the user agrees, even with access', async () => {
  phone.calendars.permission = 'granted';

  await syncCalendar(phone);

  expect(eventDays(phone)).toEqual([]);
});

it('leaves no double of an event that was added but never recorded', async () => {
  phone.calendars.failAfter(2, { takesEffect: true });
  await expect(agreeToCalendar(phone)).rejects.toThrow();
  phone.calendars.recover();

  await syncCalendar(phone);

  expect(eventDays(phone)).toEqual(PASSPORT_DAYS);
});

describe('once it is on', () => {
  beforeEach(() => agreeToCalendar(phone));

  it('has an event for each reminder day and the expiry', () => {
    expect(eventDays(phone)).toEqual(PASSPORT_DAYS);
    expect(phone.calendars.events.slice(-2).map(({ title }) => title)).toEqual([
      'Maya’s passport (Canada) expires in 7 days',
      'Maya’s passport (Canada) expires today',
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

    expect(eventDays(phone)).toEqual(['2027-01-21', '2027-02-13', '2027-02-20']);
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

    expect(eventDays(phone).slice(0, 5)).toEqual([
      '2027-01-20',
      '2027-03-17',
      '2027-03-24',
      '2027-03-30',
      '2027-03-31',
    ]);
    expect(phone.calendars.events[1].title).toBe(
      'Maya’s stay in the Schengen area: leave by 31 Mar 2027',
    );
  });

  it('follows a corrected name', async () => {
    await editDocument(phone, 'passport', { givenNames: 'MAIA' });

    await syncCalendar(phone, 'write');

    expect(phone.calendars.events.at(-1).title).toBe('Maia’s passport (Canada) expires today');
  });

  it('gives no surname for someone without a first name', async () => {
    await editDocument(phone, 'passport', { givenNames: '' });

    await syncCalendar(phone, 'write');

    expect(phone.calendars.events.at(-1).title).toBe('Your passport (Canada) expires today');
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

    expect(eventDays(phone)).toEqual(PASSPORT_DAYS);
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

    expect(eventDays(phone)).toEqual(PASSPORT_DAYS);
  });

  it('removes the events of a document that a restored backup lacks', async () => {
    const backup = await backUp(phone);
    await storeDocument(phone, { expiryDate: '2035-01-01' });
    await syncCalendar(phone);
    await restore(phone, backup);

    await syncCalendar(phone);

    expect(eventDays(phone)).toEqual(PASSPORT_DAYS);
  });
});
