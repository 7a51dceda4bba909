import { subHours } from 'date-fns/subHours';

import type { CatchUpTrigger } from '@/lib/catchUpStep';
import { defineTable } from '@/lib/database';
import {
  deviceTimeZone,
  firstReminderDay,
  momentAt,
  REMINDER_HOUR,
  toDayNumber,
} from '@/lib/dates';
import type { Services } from '@/lib/services';

import type { Deadline, ReminderNotification, ScheduledReminder } from '../types';
import { readSources } from './readSources';
import { listDeadlines } from '../utils/deadlines';
import { listReminders, reminderId } from '../utils/listReminders';
import { remindersToSchedule } from '../utils/remindersToSchedule';
import { runAll } from '../utils/runAll';

type Scheduling = Pick<Services, 'database' | 'clock' | 'notifications'>;

interface Arming {
  notification: ReminderNotification;
  /** The notification that the system already holds for it. */
  replaces?: string;
}

/** What it takes to make the system and the rows agree with what should be scheduled. */
interface Work {
  strayNotificationIds: string[];
  staleRowIds: string[];
  toArm: Arming[];
}

// Android may hold an alarm back for hours. One that is later than this is taken as lost.
const LONGEST_DELAY_HOURS = 24;

export const scheduledTable = defineTable<ScheduledReminder>('scheduledReminders', { key: 'id' });

function armedWith({ day, title, body }: ReminderNotification, timeZone: string): string {
  return [timeZone, day, title, body].join('\n');
}

function isArmedFor(
  row: ScheduledReminder,
  wanted: ReminderNotification,
  timeZone: string,
): boolean {
  return (
    row.armedWith === armedWith(wanted, timeZone) &&
    row.documentId === wanted.documentId &&
    row.planId === wanted.planId
  );
}

/** Those that are due but not shown yet. Cancelling one would lose it. */
function stillOnTheirWay(
  held: ScheduledReminder[],
  deadlines: Deadline[],
  now: Date,
): ScheduledReminder[] {
  const ownerIds = new Set(held.map(({ documentId, planId }) => documentId ?? planId));
  const theirs = deadlines.filter(({ documentId, planId }) => ownerIds.has(documentId ?? planId));
  const firstDayNumber = toDayNumber(firstReminderDay(now));
  const due = listReminders(theirs).filter(({ dayNumber }) => dayNumber < firstDayNumber);
  const dueIds = new Set(due.map(reminderId));
  const lostUpTo = subHours(now, LONGEST_DELAY_HOURS).toISOString();
  return held.filter(({ id, fireAt }) => dueIds.has(id) && fireAt > lostUpTo);
}

async function findWork(services: Scheduling, timeZone: string): Promise<Work> {
  const { database, clock, notifications } = services;
  const { pendingLimit } = notifications;
  const deadlines = listDeadlines(await readSources(services));
  const rows = await scheduledTable.all(database);
  const pendingIds = new Set(await notifications.listPending());
  const held = rows.filter((row) => pendingIds.has(row.osNotificationId));
  const now = clock.now();

  // They never take the last slot, which the note to open the app may need.
  const late = stillOnTheirWay(held, deadlines, now).slice(0, pendingLimit - 1);
  const wanted = remindersToSchedule(deadlines, firstReminderDay(now), pendingLimit - late.length);

  const keptIds = new Set([...late, ...wanted].map(({ id }) => id));
  const kept = new Map(held.filter(({ id }) => keptIds.has(id)).map((row) => [row.id, row]));
  const keptNotificationIds = new Set([...kept.values()].map((row) => row.osNotificationId));

  return {
    strayNotificationIds: [...pendingIds].filter((id) => !keptNotificationIds.has(id)),
    staleRowIds: rows.map(({ id }) => id).filter((id) => !kept.has(id)),
    toArm: wanted.flatMap((notification) => {
      const row = kept.get(notification.id);
      if (row && isArmedFor(row, notification, timeZone)) return [];
      return { notification, replaces: row?.osNotificationId };
    }),
  };
}

async function arm(
  { database, notifications }: Scheduling,
  { notification, replaces }: Arming,
  timeZone: string,
): Promise<void> {
  const { id, documentId, planId, day, title, body, link } = notification;
  const at = momentAt(day, REMINDER_HOUR, timeZone);
  // Should the pass stop midway, the row must not vouch for what the system used to hold.
  if (replaces) await scheduledTable.update(database, id, { armedWith: null });

  const osNotificationId = await notifications.schedule(at, title, body, { link, replaces });
  await scheduledTable.put(database, {
    id,
    documentId,
    planId,
    fireAt: at.toISOString(),
    osNotificationId,
    armedWith: armedWith(notification, timeZone),
  });
}

/**
 * Makes the system's pending notifications, and the rows that record them, agree with what should
 * be scheduled. It can stop anywhere and be run again, but must not overlap itself.
 */
export async function syncReminders(services: Scheduling, trigger: CatchUpTrigger): Promise<void> {
  const { database, notifications } = services;
  if (trigger === 'launch' && notifications.losesAlarmsWhenStopped) {
    await database.run('UPDATE scheduledReminders SET armedWith = NULL');
  }

  // Without permission, what is set stays set: it may be given back without the app being opened.
  const permission = await notifications.getPermission();
  const mayArm = permission === 'granted' || permission === 'muted';
  const timeZone = deviceTimeZone();
  const { strayNotificationIds, staleRowIds, toArm } = await findWork(services, timeZone);

  await runAll([
    ...strayNotificationIds.map((id) => () => notifications.cancel(id)),
    ...staleRowIds.map((id) => () => scheduledTable.remove(database, id)),
    ...(mayArm ? toArm : []).map((arming) => () => arm(services, arming, timeZone)),
  ]);
}
