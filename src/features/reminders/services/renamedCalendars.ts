import type { Services } from '@/lib/services';
import type { CalendarName, OpenCalendar } from '@/lib/services/calendars';

import { listCalendarsInUse, listEntries } from './calendarLedger';
import { holdsAnyOf } from './findOurEvents';

/** iOS calls an account "Gmail" where Android gives its address. Android has no iCloud. */
function isAndroidsNameFor(earlier: CalendarName, name: CalendarName): boolean {
  const isFromIos = !earlier.account.includes('@') && earlier.account !== 'iCloud';
  return isFromIos && name.account.includes('@') && name.title === earlier.title;
}

/** What the ledger calls a calendar that was renamed, or that this phone names otherwise. */
export async function findEarlierName(
  { database, calendars }: Pick<Services, 'database' | 'calendars'>,
  name: CalendarName,
  calendar: OpenCalendar,
): Promise<CalendarName | null> {
  for (const earlier of await listCalendarsInUse(database)) {
    if (await calendars.open(earlier)) continue;
    if (isAndroidsNameFor(earlier, name)) return earlier;
    if (await holdsAnyOf(calendar, await listEntries(database, earlier))) return earlier;
  }
  return null;
}
