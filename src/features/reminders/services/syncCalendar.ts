import { millisecondsInDay } from 'date-fns/constants';

import type { CatchUpTrigger } from '@/lib/catchUpStep';
import {
  addMonths,
  deviceTimeZone,
  firstReminderDay,
  fromDayNumber,
  toDayNumber,
  utcOffsetMs,
} from '@/lib/dates';
import type { Services } from '@/lib/services';
import {
  type CalendarName,
  isSameName,
  type ListedEvent,
  type OpenCalendar,
} from '@/lib/services/calendars';

import type { Deadline, Reminder } from '../types';
import { makeChanges, removal, writing, writtenAs } from './calendarChanges';
import {
  type LedgerEntry,
  listCalendarsInUse,
  listEntries,
  renameInLedger,
} from './calendarLedger';
import { calendarChoice } from './calendarSettings';
import { findOurEvents, spansByMonth, yearsAround } from './findOurEvents';
import { readSources } from './readSources';
import { findEarlierName } from './renamedCalendars';
import { eventId, listCalendarDeadlines, listCalendarReminders } from '../utils/calendarEvents';

type Syncing = Pick<Services, 'database' | 'clock' | 'secrets' | 'calendars'>;

// A new Android phone may fetch only a year ahead. An event that is missing later than this may
// well be in the account, and writing it again would double it.
const MONTHS_SURELY_FETCHED = 11;

/** The events of these reminders and entries, and which entries lie too far ahead to be seen. */
async function lookUp(
  { clock, calendars }: Syncing,
  calendar: OpenCalendar,
  reminders: Reminder[],
  entries: LedgerEntry[],
): Promise<{ found: Map<string, ListedEvent[]>; unseenIds: Set<string> }> {
  const spans = spansByMonth([
    ...reminders.map(({ dayNumber }) => fromDayNumber(dayNumber)),
    ...entries.map(({ day }) => day),
  ]);
  const found = await findOurEvents(calendar, spans);

  const lastFetchedDay = addMonths(clock.today(), MONTHS_SURELY_FETCHED);
  const isTooFar = ({ day }: LedgerEntry): boolean =>
    calendars.mayLackFarEvents && day > lastFetchedDay;
  const missing = entries.filter(({ reminderId }) => !found.has(reminderId));
  const unseenIds = new Set(missing.filter(isTooFar).map(({ reminderId }) => reminderId));

  // The user may have moved the others.
  const years = yearsAround(missing.filter((entry) => !isTooFar(entry)).map(({ day }) => day));
  if (years.length === 0) return { found, unseenIds };
  return { found: await findOurEvents(calendar, [...spans, ...years]), unseenIds };
}

/** The user may move an event within its day. On another day, its words would be wrong. */
function isThereOnce({ dayNumber }: Reminder, copies: ListedEvent[], offsetMs: number): boolean {
  if (copies.length !== 1) return false;
  const [{ startsAt }] = copies;
  if (startsAt === null) return true;
  return Math.floor((startsAt.getTime() + offsetMs) / millisecondsInDay) === dayNumber;
}

async function readLedger(
  services: Syncing,
  name: CalendarName,
  calendar: OpenCalendar,
): Promise<LedgerEntry[]> {
  const entries = await listEntries(services.database, name);
  if (entries.length > 0) return entries;

  const earlierName = await findEarlierName(services, name, calendar);
  if (earlierName) await renameInLedger(services.database, earlierName, name);
  return listEntries(services.database, name);
}

/** Makes one calendar hold these deadlines' events. Gives how many are too far ahead to check. */
async function syncOne(
  services: Syncing,
  name: CalendarName,
  deadlines: Deadline[],
  trigger: CatchUpTrigger,
): Promise<number> {
  const calendar = await services.calendars.open(name);
  if (!calendar) return 0;

  const timeZone = deviceTimeZone();
  const entries = await readLedger(services, name, calendar);
  const written = new Map(
    entries.filter(({ state }) => state === 'written').map((entry) => [entry.reminderId, entry]),
  );
  const isUpToDate = (reminder: Reminder): boolean =>
    written.get(eventId(reminder))?.writtenAs === writtenAs(reminder, timeZone);

  const reminders = listCalendarReminders(deadlines);
  const firstDayNumber = toDayNumber(firstReminderDay(services.clock.now()));
  // After a save, only what it changed is looked up. Any other pass checks every event.
  const coming = reminders
    .filter(({ dayNumber }) => dayNumber >= firstDayNumber)
    .filter((reminder) => trigger !== 'write' || !isUpToDate(reminder));
  // A past event stays for as long as its deadline does.
  const currentIds = new Set(reminders.map(eventId));
  const retired = entries.filter(({ reminderId }) => !currentIds.has(reminderId));

  const { found, unseenIds } = await lookUp(services, calendar, coming, [
    ...coming.flatMap((reminder) => written.get(eventId(reminder)) ?? []),
    ...retired,
  ]);
  const copiesOf = (id: string): ListedEvent[] => found.get(id) ?? [];
  const checked = coming.filter((reminder) => !unseenIds.has(eventId(reminder)));
  // Today's serves for any day: clocks change by an hour, and asking for each event is slow.
  const offsetMs = utcOffsetMs(services.clock.now(), timeZone);
  const isRight = (reminder: Reminder): boolean =>
    isUpToDate(reminder) && isThereOnce(reminder, copiesOf(eventId(reminder)), offsetMs);

  await makeChanges(services.database, name, [
    ...checked
      .filter((reminder) => !isRight(reminder))
      .map((reminder) => writing(calendar, reminder, copiesOf(eventId(reminder)), timeZone)),
    ...retired
      .filter(({ reminderId }) => !unseenIds.has(reminderId))
      .map((entry) => removal(entry, copiesOf(entry.reminderId))),
  ]);
  return coming.length - checked.length;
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
    ? await syncOne(services, chosen, listCalendarDeadlines(await readSources(services)), trigger)
    : 0;
  for (const name of await listCalendarsInUse(services.database)) {
    if (!chosen || !isSameName(name, chosen)) await syncOne(services, name, [], trigger);
  }
  return trigger === 'write' ? null : uncheckedCount;
}
