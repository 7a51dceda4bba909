import { toIsoDate } from '@/lib/dates';
import type { StoredQuery } from '@/lib/queries';
import type { NotificationPermission } from '@/lib/services/notifications';

import { listCallOuts } from '../services/callOutStorage';
import { readSources } from '../services/readSources';
import { readTiming } from '../services/timingStorage';
import type { CallOut, Reminder, Timing } from '../types';
import { listReminders } from '../utils/listReminders';

export const REMINDERS_KEY = 'reminders';

export const permissionQuery: StoredQuery<NotificationPermission> = {
  key: [REMINDERS_KEY, 'permission'],
  load: ({ notifications }) => notifications.getPermission(),
};

/** With the time of day, which decides whether today's reminder is past. */
export const timingQuery: StoredQuery<{ timing: Timing; now: Date }> = {
  key: [REMINDERS_KEY, 'timing'],
  load: async ({ database, clock }) => ({ timing: await readTiming(database), now: clock.now() }),
};

export const comingQuery: StoredQuery<Reminder[]> = {
  key: [REMINDERS_KEY, 'coming'],
  async load({ database, clock, notifications }) {
    const sources = await readSources(database);
    const now = clock.now();
    const reminders = listReminders(sources, toIsoDate(now), notifications.pendingLimit);
    return reminders.filter(({ at }) => at > now);
  },
};

export const callOutsQuery: StoredQuery<CallOut[]> = {
  key: [REMINDERS_KEY, 'callOuts'],
  load: listCallOuts,
};
