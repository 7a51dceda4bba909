import { firstReminderDay, type IsoDate } from '@/lib/dates';
import type { StoredQuery } from '@/lib/queries';
import type { NotificationPermission } from '@/lib/services/notifications';

import { type CalendarStatus, readCalendarStatus } from '../services/calendarSettings';
import { listCallOuts } from '../services/callOutStorage';
import { readSources } from '../services/readSources';
import { readTiming } from '../services/timingStorage';
import type { CallOut, Deadline, Reminder, Timing } from '../types';
import { listCalendarDeadlines, listCalendarReminders } from '../utils/calendarEvents';
import { listDeadlines } from '../utils/deadlines';

export const REMINDERS_KEY = 'reminders';

export const deliveryQuery: StoredQuery<{
  permission: NotificationPermission;
  willPause: boolean;
}> = {
  key: [REMINDERS_KEY, 'delivery'],
  load: async ({ notifications }) => ({
    permission: await notifications.getPermission(),
    willPause: notifications.willPauseIfUnused(),
  }),
};

export const calendarQuery: StoredQuery<CalendarStatus> = {
  key: [REMINDERS_KEY, 'calendar'],
  load: readCalendarStatus,
};

export const nextEventQuery: StoredQuery<Reminder | null> = {
  key: [REMINDERS_KEY, 'nextEvent'],
  async load(services) {
    const deadlines = listCalendarDeadlines(await readSources(services));
    return listCalendarReminders(deadlines, firstReminderDay(services.clock.now())).at(0) ?? null;
  },
};

/** With the time of day, which decides whether today's reminder is past. */
export const timingQuery: StoredQuery<{ timing: Timing; now: Date }> = {
  key: [REMINDERS_KEY, 'timing'],
  load: async ({ database, clock }) => ({ timing: await readTiming(database), now: clock.now() }),
};

export const deadlinesQuery: StoredQuery<{ deadlines: Deadline[]; firstDay: IsoDate }> = {
  key: [REMINDERS_KEY, 'deadlines'],
  load: async (services) => ({
    deadlines: listDeadlines(await readSources(services)),
    firstDay: firstReminderDay(services.clock.now()),
  }),
};

export const callOutsQuery: StoredQuery<CallOut[]> = {
  key: [REMINDERS_KEY, 'callOuts'],
  load: listCallOuts,
};
