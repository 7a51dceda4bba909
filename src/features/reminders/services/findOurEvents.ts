import { addDays, type IsoDate } from '@/lib/dates';
import type { ListedEvent, OpenCalendar } from '@/lib/services/calendars';

import { reminderIdIn } from '../utils/calendarEvents';

/** The first and last of these days in each month that has any. */
function spansByMonth(days: IsoDate[]): { first: IsoDate; last: IsoDate }[] {
  const spans = new Map<string, { first: IsoDate; last: IsoDate }>();
  for (const day of [...days].sort()) {
    const month = day.slice(0, 'YYYY-MM'.length);
    spans.set(month, { first: spans.get(month)?.first ?? day, last: day });
  }
  return [...spans.values()];
}

/**
 * Stampfold's events on and between these days, by reminder id. Whole years would bring thousands
 * of the user's own repeating events across.
 */
export async function findOurEvents(
  calendar: OpenCalendar,
  days: IsoDate[],
): Promise<Map<string, ListedEvent[]>> {
  const found = new Map<string, ListedEvent[]>();
  for (const { first, last } of spansByMonth(days)) {
    // Wide enough for any zone, so two spans can list one event.
    const from = new Date(addDays(first, -1));
    const to = new Date(addDays(last, 1));
    for (const event of await calendar.listEvents(from, to)) {
      const reminderId = reminderIdIn(event.notes);
      if (reminderId === undefined) continue;
      const others = found.get(reminderId)?.filter(({ id }) => id !== event.id) ?? [];
      found.set(reminderId, [...others, event]);
    }
  }
  return found;
}
