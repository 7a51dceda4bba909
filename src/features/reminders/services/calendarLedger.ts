import { type Database, defineTable, type Sql } from '@/lib/database';
import type { IsoDate } from '@/lib/dates';
import type { CalendarName } from '@/lib/services/calendars';

/**
 * What Stampfold did to one reminder's event in one calendar. The ledger travels with the wallet,
 * as a new phone may not be able to see what the old one wrote.
 */
export interface LedgerEntry {
  reminderId: string;
  day: IsoDate;
  /** `unsure`: it may or may not be in the calendar. */
  state: 'written' | 'removed' | 'unsure';
  /** The zone and words of a written event. Null while they are in doubt. */
  writtenAs: string | null;
}

const table = defineTable<LedgerEntry & CalendarName & { id: string }>('calendarEvents', {
  key: 'id',
});

/** Those whose events may still be in the calendar. */
export function listEntries(sql: Sql, { account, title }: CalendarName): Promise<LedgerEntry[]> {
  return sql.all(
    `SELECT reminderId, day, state, writtenAs FROM calendarEvents
     WHERE account = ? AND title = ? AND state <> 'removed'`,
    [account, title],
  );
}

export function putEntries(
  sql: Sql,
  { account, title }: CalendarName,
  entries: LedgerEntry[],
): Promise<void> {
  const rows = entries.map((entry) => ({
    ...entry,
    id: JSON.stringify([account, title, entry.reminderId]),
    account,
    title,
  }));
  return table.putAll(sql, rows);
}

export function renameInLedger(
  database: Database,
  from: CalendarName,
  to: CalendarName,
): Promise<void> {
  return database.transaction(async (sql) => {
    const entries = await listEntries(sql, from);
    await putEntries(sql, to, entries);
    // Not deleted, or a restore would bring them back.
    await putEntries(
      sql,
      from,
      entries.map((entry) => ({ ...entry, state: 'removed', writtenAs: null })),
    );
  });
}

/** The calendars that may still hold events of Stampfold's. */
export function listCalendarsInUse(sql: Sql): Promise<CalendarName[]> {
  return sql.all("SELECT DISTINCT account, title FROM calendarEvents WHERE state <> 'removed'");
}

export async function countEventsFrom(sql: Sql, day: IsoDate): Promise<number> {
  const [{ count }] = await sql.all<{ count: number }>(
    "SELECT count(DISTINCT reminderId) AS count FROM calendarEvents WHERE state <> 'removed' AND day >= ?",
    [day],
  );
  return count;
}

/** Has the next pass write every event that it cannot find, however far ahead. */
export function doubtLedger(sql: Sql): Promise<void> {
  return sql.run(
    "UPDATE calendarEvents SET state = 'unsure', writtenAs = NULL WHERE state = 'written'",
  );
}
