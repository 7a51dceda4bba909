import type { CatchUpTrigger } from '@/lib/catchUpStep';
import type { Sql } from '@/lib/database';
import {
  addMonths,
  deviceTimeZone,
  firstReminderDay,
  fromDayNumber,
  momentAt,
  REMINDER_HOUR,
} from '@/lib/dates';
import type { Services } from '@/lib/services';
import type { CalendarName, ListedEvent, OpenCalendar } from '@/lib/services/calendars';

import type { Deadline, Reminder } from '../types';
import { type LedgerEntry, listCalendarsInUse, listEntries, putEntries } from './calendarLedger';
import { calendarChoice } from './calendarSettings';
import { findOurEvents } from './findOurEvents';
import { readSources } from './readSources';
import { EVENT_MINUTES, eventId, listCalendarReminders, toEvent } from '../utils/calendarEvents';
import { listDeadlines } from '../utils/deadlines';
import { runAll } from '../utils/runAll';

type Syncing = Pick<Services, 'database' | 'clock' | 'secrets' | 'calendars'>;

interface Change {
  /** What the ledger says once it is made. */
  entry: LedgerEntry;
  make(): Promise<void>;
}

// A new Android phone may fetch only a year ahead. An event that is missing later than this may
// well be in the account, and writing it again would double it.
const MONTHS_SURELY_FETCHED = 11;

/** All that can change about an event while its id stays the same. */
function writtenAs({ deadline: { name, detail } }: Reminder, timeZone: string): string {
  return [timeZone, name, detail].join('\n');
}

async function removeAll(events: ListedEvent[]): Promise<void> {
  for (const event of events) await event.remove();
}

function removal(entry: LedgerEntry, copies: ListedEvent[]): Change {
  return { entry: { ...entry, state: 'removed', writtenAs: null }, make: () => removeAll(copies) };
}

/** Leaves exactly one copy of the event, with its present time and words. */
function writing(
  calendar: OpenCalendar,
  reminder: Reminder,
  copies: ListedEvent[],
  timeZone: string,
): Change {
  const { day, ...words } = toEvent(reminder);
  return {
    entry: {
      reminderId: eventId(reminder),
      day,
      state: 'written',
      writtenAs: writtenAs(reminder, timeZone),
    },
    async make() {
      const startsAt = momentAt(day, REMINDER_HOUR, timeZone);
      const details = { ...words, startsAt, minutes: EVENT_MINUTES, timeZone };
      if (copies.length === 0) return calendar.addEvent(details);
      await copies[0].update(details);
      await removeAll(copies.slice(1));
    },
  };
}

async function makeChanges(sql: Sql, name: CalendarName, changes: Change[]): Promise<void> {
  // Should the pass stop midway, the ledger must know of these events and vouch for none.
  await putEntries(
    sql,
    name,
    changes.map(({ entry }) => ({ ...entry, state: 'unsure', writtenAs: null })),
  );

  const made: LedgerEntry[] = [];
  try {
    await runAll(
      changes.map(({ entry, make }) => async () => {
        await make();
        made.push(entry);
      }),
    );
  } finally {
    await putEntries(sql, name, made);
  }
}

/** Makes one calendar hold these deadlines' events. Gives how many are too far ahead to check. */
async function syncOne(
  services: Syncing,
  name: CalendarName,
  deadlines: Deadline[],
  trigger: CatchUpTrigger,
): Promise<number> {
  const { database, clock, calendars } = services;
  const calendar = await calendars.open(name);
  if (!calendar) return 0;

  const timeZone = deviceTimeZone();
  const entries = await listEntries(database, name);
  const written = new Map(entries.map((entry) => [entry.reminderId, entry.writtenAs]));
  const isWritten = (reminder: Reminder): boolean =>
    written.get(eventId(reminder)) === writtenAs(reminder, timeZone);

  // After a save, only what it changed is looked up. Any other pass checks every event.
  const coming = listCalendarReminders(deadlines, firstReminderDay(clock.now())).filter(
    (reminder) => trigger !== 'write' || !isWritten(reminder),
  );
  // A past event stays for as long as its deadline does.
  const currentIds = new Set(listCalendarReminders(deadlines).map(eventId));
  const retired = entries.filter((entry) => !currentIds.has(entry.reminderId));
  const found = await findOurEvents(calendar, [
    ...coming.map(({ dayNumber }) => fromDayNumber(dayNumber)),
    ...retired.map(({ day }) => day),
  ]);

  const lastFetchedDay = addMonths(clock.today(), MONTHS_SURELY_FETCHED);
  const unchecked = entries
    .filter(({ day }) => calendars.mayLackFarEvents && day > lastFetchedDay)
    .filter((entry) => entry.state === 'written' && !found.has(entry.reminderId));
  const uncheckedIds = new Set(unchecked.map((entry) => entry.reminderId));

  const copiesOf = (id: string): ListedEvent[] => found.get(id) ?? [];
  const changes = [
    ...coming
      .filter((reminder) => !isWritten(reminder) || copiesOf(eventId(reminder)).length !== 1)
      .map((reminder) => writing(calendar, reminder, copiesOf(eventId(reminder)), timeZone)),
    ...retired.map((entry) => removal(entry, copiesOf(entry.reminderId))),
  ].filter(({ entry }) => !uncheckedIds.has(entry.reminderId));

  await makeChanges(database, name, changes);
  return unchecked.length;
}

/**
 * Keeps the chosen calendar in step, and takes Stampfold's events out of any other. It touches only
 * events that carry the id of one of this wallet's reminders. It can stop anywhere and be run
 * again, but must not overlap itself. Gives how many events are too far ahead to check, or null
 * after a `write`, when it does not count them.
 */
export async function syncCalendar(
  services: Syncing,
  trigger: CatchUpTrigger = 'change',
): Promise<number | null> {
  const choice = await calendarChoice.read(services.secrets);
  if (choice === 'unasked' || choice === 'declined') return 0;
  if ((await services.calendars.getPermission()) !== 'granted') return 0;

  const chosen = choice === 'turnedOff' ? null : choice;
  const uncheckedCount = chosen
    ? await syncOne(services, chosen, listDeadlines(await readSources(services)), trigger)
    : 0;
  for (const name of await listCalendarsInUse(services.database)) {
    const isChosen = name.account === chosen?.account && name.title === chosen.title;
    if (!isChosen) await syncOne(services, name, [], trigger);
  }
  return trigger === 'write' ? null : uncheckedCount;
}
