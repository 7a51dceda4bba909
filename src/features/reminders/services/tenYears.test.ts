import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';

import { agreeToCalendar, makeAndroid } from '@test/reminders/calendar';
import { addingDocuments, edits, nineOn, Notebook } from '@test/reminders/histories';
import { createTestServices, type TestServices } from '@test/services';
import { setTimeZone } from '@test/timeZone';
import { backUp, moveToNewPhone, restore } from '@test/wallets';

import { readCalendarStatus } from './calendarSettings';
import { syncCalendar } from './syncCalendar';

const DAYS_UNTIL_PAUSED = 90;
const END = new Date('2050-01-01');

// A new Android phone cannot move the far events that it has not fetched, so they stay at 09:00 of
// the old zone. Its owner keeps to zones in which that is the same day.
const ZONES = {
  ios: ['Europe/London', 'America/Vancouver', 'Asia/Kolkata', 'Pacific/Auckland'],
  android: ['Europe/London', 'America/Toronto', 'Europe/Athens'],
};

async function restoreOnNewPhone(oldPhone: TestServices) {
  const phone = await createTestServices({ pro: oldPhone.billing.pro });
  phone.clock.set(oldPhone.clock.now());
  phone.calendars.signInAfter(oldPhone.calendars);
  await restore(phone, await backUp(oldPhone));
  return phone;
}

/** Three phones. Each is opened a few times, up to 14 months apart, and the last never again. */
function histories(system: keyof typeof ZONES) {
  const opening = fc.record({
    zone: fc.constantFrom(...ZONES[system]),
    edits: fc.array(edits, { maxLength: 4 }),
    refusal: fc.option(fc.record({ after: fc.nat(6), takesEffect: fc.boolean() }), { freq: 2 }),
    hoursAway: fc.noBias(fc.integer({ min: 1, max: 10_000 })),
  });
  const phone = fc.record({
    arrivesBy: fc.constantFrom('transfer', 'backup'),
    openings: fc.array(opening, { minLength: 3, maxLength: 8 }),
  });
  return fc.tuple(addingDocuments(6), fc.tuple(phone, phone, phone));
}

/** The user opens the app, turns the calendar on if need be, and makes their edits. */
async function openTheApp(phone: TestServices, notebook: Notebook, { zone, edits, refusal }) {
  // A flight around a reminder's hour has a test of its own.
  const isNear = ({ day }) => Math.abs(nineOn(day) - phone.clock.now()) < millisecondsInDay;
  if (!notebook.reminders({ withExpiryDays: true }).some(isNear)) setTimeZone(zone);
  const { calendar, problem } = await readCalendarStatus(phone);
  if (!calendar || problem) await agreeToCalendar(phone);
  await syncCalendar(phone, 'launch');

  if (refusal) phone.calendars.failAfter(refusal.after, refusal);
  for (const { happen } of edits) {
    await happen(phone, notebook);
    await syncCalendar(phone, 'write').catch(() => undefined);
  }
  phone.calendars.recover();
  if (refusal) await syncCalendar(phone, 'change');
}

/** Lets time pass with the app closed. Gives what the calendar rang, and what it should have. */
function stayAwayUntil(end: Date, phone: TestServices, notebook: Notebook) {
  const start = phone.clock.now();
  const isMeanwhile = (moment: Date) => moment > start && moment <= end;
  phone.clock.set(end);
  const isPaused =
    phone.calendars.system === 'android' && end - start > DAYS_UNTIL_PAUSED * millisecondsInDay;
  if (isPaused) phone.calendars.permission = 'undecided';

  return {
    rang: phone.calendars.events
      .filter(({ startsAt, hasAlarm }) => hasAlarm && isMeanwhile(new Date(startsAt)))
      .map(
        ({ startsAt, notes }) =>
          `${new Date(startsAt).toDateString()} ${/id:(.+)\/\d+$/.exec(notes)[1]}`,
      ),
    due: notebook
      .reminders({ withExpiryDays: true })
      .filter(({ day }) => isMeanwhile(nineOn(day)))
      .map(({ id, date, day }) => `${nineOn(day).toDateString()} ${id}/${date}`),
  };
}

async function live(system: keyof typeof ZONES, [firstDocuments, phones]) {
  setTimeZone('Europe/London');
  const notebook = new Notebook();
  let phone = await createTestServices({ pro: true });
  if (system === 'android') makeAndroid(phone);
  await firstDocuments.happen(phone, notebook);
  await agreeToCalendar(phone);

  const absences = [];
  for (const [index, { arrivesBy, openings }] of phones.entries()) {
    if (index > 0)
      phone = await (arrivesBy === 'backup' ? restoreOnNewPhone : moveToNewPhone)(phone);
    for (const opening of openings) {
      await openTheApp(phone, notebook, opening);
      const back = new Date(phone.clock.now().getTime() + opening.hoursAway * millisecondsInHour);
      absences.push(stayAwayUntil(back, phone, notebook));
    }
  }
  absences.push(stayAwayUntil(END, phone, notebook));
  return {
    rang: absences.flatMap(({ rang }) => rang).sort(),
    due: absences.flatMap(({ due }) => due).sort(),
  };
}

// Shrinking a failed history takes minutes.
const SEEDED = { seed: 20270108, numRuns: 40, endOnFailure: true };

it('over three iPhones, the calendar rings each reminder once on its day, and nothing else', async () => {
  const property = fc.asyncProperty(histories('ios'), async (history) => {
    const { rang, due } = await live('ios', history);

    expect(rang).toEqual(due);
  });

  await fc.assert(property, SEEDED);
});

// An event that was retired before this phone had fetched it can ring too.
it('over three Android phones that pause the app, it rings each reminder once on its day', async () => {
  const property = fc.asyncProperty(histories('android'), async (history) => {
    const { rang, due } = await live('android', history);

    expect(rang.filter((alert) => due.includes(alert))).toEqual(due);
    expect(rang).toEqual([...new Set(rang)]);
  });

  await fc.assert(property, SEEDED);
});
