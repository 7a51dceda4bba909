import { addDays, addMonths, type IsoDate } from '@/lib/dates';
import type { ListedEvent, OpenCalendar } from '@/lib/services/calendars';

import { reminderIdOf } from '../utils/calendarEvents';

interface Span {
  first: IsoDate;
  last: IsoDate;
}

/**
 * The first and last of these days in each month that has any. Whole years would bring thousands
 * of the user's own repeating events across.
 */
export function spansByMonth(days: IsoDate[]): Span[] {
  const spans = new Map<string, Span>();
  for (const day of [...days].sort()) {
    const month = day.slice(0, 'YYYY-MM'.length);
    spans.set(month, { first: spans.get(month)?.first ?? day, last: day });
  }
  return [...spans.values()];
}

/** Each year that comes within six months of one of these days. */
export function yearsAround(days: IsoDate[]): Span[] {
  const years = days
    .flatMap((day) => [addMonths(day, -6), addMonths(day, 6)])
    .map((day) => day.slice(0, 'YYYY'.length));
  return [...new Set(years)].map((year) => ({ first: `${year}-01-01`, last: `${year}-12-31` }));
}

/** Stampfold's events in these spans, by reminder id. */
export async function findOurEvents(
  calendar: OpenCalendar,
  spans: Span[],
): Promise<Map<string, ListedEvent[]>> {
  const found = new Map<string, ListedEvent[]>();
  for (const { first, last } of spans) {
    // Wide enough for any zone, so two spans can list one event.
    const from = new Date(addDays(first, -1));
    const to = new Date(addDays(last, 2));
    for (const event of await calendar.listEvents(from, to)) {
      const reminderId = reminderIdOf(event);
      if (reminderId === undefined) continue;
      const others = found.get(reminderId)?.filter(({ id }) => id !== event.id) ?? [];
      found.set(reminderId, [...others, event]);
    }
  }
  return found;
}

/** Whether the calendar has any of these events. */
export async function holdsAnyOf(
  calendar: OpenCalendar,
  events: { reminderId: string; day: IsoDate }[],
): Promise<boolean> {
  const found = await findOurEvents(calendar, spansByMonth(events.map(({ day }) => day)));
  return events.some(({ reminderId }) => found.has(reminderId));
}
