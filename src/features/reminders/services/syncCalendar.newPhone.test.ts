import { deleteDocument } from '@/features/documents/headless';
import { aGoogleCalendar } from '@dev/fakeCalendars';
import { storeDocument } from '@test/builders';
import { agreeToCalendar, eventDays, makeAndroid, PASSPORT_DAYS } from '@test/reminders/calendar';
import { createTestServices, type TestServices } from '@test/services';
import { setTimeZone } from '@test/timeZone';
import { backUp, moveToNewPhone, restore } from '@test/wallets';

import { doubtLedger } from './calendarLedger';
import { calendarChoice, readCalendarStatus, turnCalendarOn } from './calendarSettings';
import { offerCalendars } from './offerCalendars';
import { syncCalendar } from './syncCalendar';

let phone: TestServices;

beforeEach(async () => {
  setTimeZone('Asia/Tokyo');
  phone = await createTestServices({ pro: true });
  makeAndroid(phone);
  await storeDocument(phone, { id: 'passport', expiryDate: '2031-11-09' });
});

async function chooseTheFamilyCalendar() {
  await offerCalendars(phone);
  await turnCalendarOn(phone, phone.calendars.synced[1]);
  await syncCalendar(phone);
}

async function anEmptyInstall() {
  const newPhone = await createTestServices({ pro: true });
  newPhone.calendars.signInAfter(phone.calendars);
  return newPhone;
}

it('an empty install leaves the events alone, turned on and then off', async () => {
  await agreeToCalendar(phone);
  const newPhone = await anEmptyInstall();

  await agreeToCalendar(newPhone);
  await calendarChoice.write(newPhone.secrets, 'turnedOff');
  await syncCalendar(newPhone);

  expect(eventDays(newPhone)).toEqual(PASSPORT_DAYS);
});

it('an iPhone finds the calendar that was turned on after its backup was made', async () => {
  const backup = await backUp(phone);
  await chooseTheFamilyCalendar();
  const newPhone = await anEmptyInstall();
  newPhone.calendars.system = 'ios';
  await restore(newPhone, backup);

  await agreeToCalendar(newPhone);

  expect(eventDays(newPhone)).toEqual(PASSPORT_DAYS);
});

it('a new Android phone doubles no event that the old one failed to move', async () => {
  await agreeToCalendar(phone);
  setTimeZone('Asia/Singapore');
  phone.calendars.failAfter(0);
  await expect(syncCalendar(phone)).rejects.toThrow();

  await agreeToCalendar(await moveToNewPhone(phone));

  expect(eventDays(phone)).toEqual(PASSPORT_DAYS);
});

describe('from an iPhone to Android', () => {
  beforeEach(() => {
    phone.calendars.system = 'ios';
  });

  it('doubles no event in a Google calendar, whose account Android names otherwise', async () => {
    const family = phone.calendars.synced[1];
    family.account = 'Gmail';
    await chooseTheFamilyCalendar();
    phone = await moveToNewPhone(phone);
    makeAndroid(phone);
    family.account = 'maya@example.com';

    await agreeToCalendar(phone);

    expect(eventDays(phone)).toEqual(PASSPORT_DAYS);
  });

  it('fills a Google calendar that only shares its title with the one in iCloud', async () => {
    await agreeToCalendar(phone);
    phone = await moveToNewPhone(phone);
    phone.calendars.synced = [aGoogleCalendar('Stampfold')];
    makeAndroid(phone);

    await agreeToCalendar(phone);

    expect(eventDays(phone)).toEqual(PASSPORT_DAYS);
  });
});

describe('on a new Android phone, which fetches only a year ahead', () => {
  beforeEach(async () => {
    await chooseTheFamilyCalendar();
    phone = await moveToNewPhone(phone);
  });

  it('is off, leaves the events alone, and says that they are no longer kept in step', async () => {
    phone.calendars.permission = 'granted';
    phone.clock.set(new Date(2031, 3, 1));

    await syncCalendar(phone);

    expect(eventDays(phone)).toEqual(PASSPORT_DAYS);
    expect(await readCalendarStatus(phone)).toMatchObject({
      calendar: null,
      problem: 'calendarLeftBehind',
    });
  });

  it('doubles no event in the calendar used before, and counts those that it cannot see', async () => {
    expect(await agreeToCalendar(phone)).toBe(5);
    expect(eventDays(phone)).toEqual(PASSPORT_DAYS);
  });

  it('writes a lost event again once it is within eleven months', async () => {
    phone.calendars.synced[1].events = [];
    phone.clock.set(new Date(2030, 5, 13));

    await agreeToCalendar(phone);

    expect(eventDays(phone)).toEqual(['2031-05-13']);
  });

  it('writes all the lost ones when the user asks', async () => {
    phone.calendars.synced[1].events = [];
    await agreeToCalendar(phone);

    await doubtLedger(phone.database);
    await syncCalendar(phone);

    expect(eventDays(phone)).toEqual(PASSPORT_DAYS);
  });

  it('removes a deleted document’s events as they come into view', async () => {
    await deleteDocument(phone, 'passport');
    await agreeToCalendar(phone);
    phone.clock.set(new Date(2031, 0, 1));

    await syncCalendar(phone);

    expect(eventDays(phone)).toEqual([]);
  });

  it('still removes them after the user has asked for the lost ones', async () => {
    await deleteDocument(phone, 'passport');
    await doubtLedger(phone.database);
    await agreeToCalendar(phone);
    phone.clock.set(new Date(2031, 0, 1));

    await syncCalendar(phone);

    expect(eventDays(phone)).toEqual([]);
  });

  it('does not count a deleted document’s events among those to add again', async () => {
    await deleteDocument(phone, 'passport');

    expect(await agreeToCalendar(phone)).toBe(0);
  });

  it('doubles no event in a renamed calendar, once it sees one of them', async () => {
    phone.calendars.synced[1].title = 'The Ramans';
    phone.clock.set(new Date(2030, 5, 1));

    await agreeToCalendar(phone);

    expect(eventDays(phone)).toEqual(PASSPORT_DAYS);
  });

  it('doubles no event on an iPhone either, which names the Google account otherwise', async () => {
    phone.calendars.system = 'ios';
    for (const calendar of phone.calendars.synced) calendar.account = 'Gmail';

    await agreeToCalendar(phone);

    expect(eventDays(phone)).toEqual(PASSPORT_DAYS);
  });
});
