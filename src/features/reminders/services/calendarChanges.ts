import type { Sql } from '@/lib/database';
import { momentAt, REMINDER_HOUR } from '@/lib/dates';
import type { CalendarName, ListedEvent, OpenCalendar } from '@/lib/services/calendars';

import type { Reminder } from '../types';
import { type LedgerEntry, putEntries } from './calendarLedger';
import { EVENT_MINUTES, eventId, toEvent } from '../utils/calendarEvents';
import { runAll } from '../utils/runAll';

interface Change {
  /** What the ledger says once it is made. */
  entry: LedgerEntry;
  /** What it says until then, should the pass stop midway. */
  stateMeanwhile: LedgerEntry['state'];
  make(): Promise<void>;
}

/** All that can change about an event while its id stays the same. */
export function writtenAs({ deadline: { name, detail } }: Reminder, timeZone: string): string {
  return [timeZone, name, detail].join('\n');
}

async function removeAll(events: ListedEvent[]): Promise<void> {
  for (const event of events) await event.remove();
}

export function removal(entry: LedgerEntry, copies: ListedEvent[]): Change {
  return {
    entry: { ...entry, state: 'removed', writtenAs: null },
    stateMeanwhile: 'unsure',
    make: () => removeAll(copies),
  };
}

/** Leaves exactly one copy of the event, with its present time and words. */
export function writing(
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
    stateMeanwhile: copies.length === 0 ? 'unsure' : 'written',
    async make() {
      const startsAt = momentAt(day, REMINDER_HOUR, timeZone);
      const details = { ...words, startsAt, minutes: EVENT_MINUTES, timeZone };
      if (copies.length === 0) return calendar.addEvent(details);

      const [kept, ...doubles] = copies;
      // The user may have added to them.
      const notes = kept.notes.includes(words.notes) ? kept.notes : words.notes;
      await kept.update({ ...details, notes });
      await removeAll(doubles);
    },
  };
}

export async function makeChanges(sql: Sql, name: CalendarName, changes: Change[]): Promise<void> {
  await putEntries(
    sql,
    name,
    changes.map(({ entry, stateMeanwhile }) => ({
      ...entry,
      state: stateMeanwhile,
      writtenAs: null,
    })),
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
