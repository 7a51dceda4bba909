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

const NEAR_ZONES = ['Europe/London', 'America/Toronto', 'Europe/Athens'];
const DISTANT_ZONES = ['Europe/London', 'America/Vancouver', 'Asia/Kolkata', 'Pacific/Auckland'];

async function restoreOnNewPhone(oldPhone: TestServices) {
  const phone = await createTestServices({ pro: oldPhone.billing.pro });
  phone.clock.set(oldPhone.clock.now());
  phone.calendars.signInAfter(oldPhone.calendars);
  await restore(phone, await backUp(oldPhone));
  return phone;
}

/** Three phones. Each is opened a few times, up to 14 months apart, and the last never again. */
function histories(zones: string[]) {
  const opening = fc.record({
    zone: fc.constantFrom(...zones),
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
  if (!notebook.reminders({ withLastDays: true }).some(isNear)) setTimeZone(zone);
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

const anAlert = (id: string, at: Date) => ({ id, at, day: at.toDateString() });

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
      .map(({ startsAt, notes }) => anAlert(notes.split('id:')[1], new Date(startsAt))),
    due: notebook
      .reminders({ withLastDays: true })
      .filter(({ day }) => isMeanwhile(nineOn(day)))
      .map(({ id, date, daysBefore, day }) => anAlert(`${id}/${date}/${daysBefore}`, nineOn(day))),
  };
}

async function live(system: 'ios' | 'android', [firstDocuments, phones]) {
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
    rang: absences.flatMap(({ rang }) => rang),
    due: absences.flatMap(({ due }) => due),
  };
}

const idsAndDays = (alerts) => alerts.map(({ id, day }) => `${id} ${day}`).sort();

// Shrinking a failed history takes minutes.
const SEEDED = { seed: 20270108, numRuns: 15, endOnFailure: true };

it('over three iPhones, the calendar rings each reminder once on its day, and nothing else', async () => {
  const property = fc.asyncProperty(histories(DISTANT_ZONES), async (history) => {
    const { rang, due } = await live('ios', history);

    expect(idsAndDays(rang)).toEqual(idsAndDays(due));
  });

  await fc.assert(property, SEEDED);
});

// A phone can neither move nor remove a far event until it has fetched it.
describe('over three Android phones that pause the app', () => {
  it('rings each reminder on its day, and nothing twice', async () => {
    const property = fc.asyncProperty(histories(NEAR_ZONES), async (history) => {
      const { rang, due } = await live('android', history);

      expect(idsAndDays(rang)).toEqual(expect.arrayContaining(idsAndDays(due)));
      expect(new Set(rang.map(({ id }) => id)).size).toBe(rang.length);
    });

    await fc.assert(property, SEEDED);
  });

  it('rings each reminder once, within a day, for someone who moves across the world', async () => {
    const property = fc.asyncProperty(histories(DISTANT_ZONES), async (history) => {
      const { rang, due } = await live('android', history);

      for (const { id, at } of due) {
        const alerts = rang.filter((alert) => alert.id === id);
        expect(alerts).toMatchObject([{ id }]);
        expect(Math.abs(alerts[0].at - at)).toBeLessThan(millisecondsInDay);
      }
    });

    await fc.assert(property, SEEDED);
  });
});
