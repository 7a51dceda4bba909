import { deleteDocument } from '@/features/documents/headless';
import type { SyncedCalendar, SyncedEvent } from '@dev/fakeCalendars';
import { storeDocument } from '@test/builders';
import { agreeToCalendar, eventDays, PASSPORT_DAYS } from '@test/reminders/calendar';
import { createTestServices, type TestServices } from '@test/services';
import { setTimeZone } from '@test/timeZone';

import { syncCalendar } from './syncCalendar';

let phone: TestServices;
let calendar: SyncedCalendar;
let firstEvent: SyncedEvent;

beforeEach(async () => {
  setTimeZone('Europe/London');
  phone = await createTestServices();
  await storeDocument(phone, { id: 'passport', expiryDate: '2031-11-09' });
  await agreeToCalendar(phone);
  [calendar] = phone.calendars.synced;
  [firstEvent] = calendar.events;
});

it.each(['2031-05-12', '2031-06-20', '2030-12-24'])(
  'puts back an event that was dragged to %s, and leaves no double',
  async (day) => {
    firstEvent.startsAt = `${day}T08:00:00.000Z`;

    await syncCalendar(phone);

    expect(eventDays(phone)).toEqual(PASSPORT_DAYS);
  },
);

it('removes a dragged event with its document', async () => {
  firstEvent.startsAt = '2031-06-20T08:00:00.000Z';
  await deleteDocument(phone, 'passport');

  await syncCalendar(phone, 'write');

  expect(eventDays(phone)).toEqual([]);
});

it('leaves an event at another hour of its day', async () => {
  firstEvent.startsAt = '2031-05-13T18:00:00.000Z';

  await syncCalendar(phone);

  expect(firstEvent.startsAt).toBe('2031-05-13T18:00:00.000Z');
});

it('leaves a retitled copy of an event to the user', async () => {
  const appointment = { ...firstEvent, title: 'Passport office, counter 4' };
  calendar.events.push(appointment);
  await syncCalendar(phone);
  await deleteDocument(phone, 'passport');

  await syncCalendar(phone);

  expect(calendar.events).toEqual([appointment]);
});

it('keeps what the user added to the notes through a flight', async () => {
  firstEvent.notes += '\nTake two photos';
  setTimeZone('Asia/Tokyo');

  await syncCalendar(phone);

  expect(firstEvent).toMatchObject({
    startsAt: '2031-05-13T00:00:00.000Z',
    notes: expect.stringContaining('Take two photos'),
  });
});

it('makes no second calendar when its own was renamed', async () => {
  calendar.title = 'Passports';

  await agreeToCalendar(phone);

  expect(eventDays(phone)).toEqual(PASSPORT_DAYS);
});

it('fills a new calendar when its own was deleted', async () => {
  phone.calendars.synced = [];

  await agreeToCalendar(phone);

  expect(eventDays(phone)).toEqual(PASSPORT_DAYS);
});
