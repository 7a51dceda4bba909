import { subHours } from 'date-fns/subHours';

import type { CatchUpTrigger } from '@/lib/catchUpStep';
import { defineTable } from '@/lib/database';
import { toIsoDate } from '@/lib/dates';
import type { Services } from '@/lib/services';

import type { Reminder, ReminderWords, ScheduledReminder } from '../types';
import { readSources } from './readSources';
import { listReminders } from '../utils/listReminders';
import { remindersToSchedule } from '../utils/remindersToSchedule';

type Scheduling = Pick<Services, 'database' | 'clock' | 'notifications'>;

interface Arming {
  reminder: Reminder;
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

function armedWith({ title, body }: ReminderWords, timeZone: string): string {
  return [timeZone, title, body].join('\n');
}

function isArmedFor(row: ScheduledReminder, reminder: Reminder, timeZone: string): boolean {
  return (
    row.armedWith === armedWith(reminder.words(), timeZone) &&
    row.fireAt === reminder.at.toISOString() &&
    row.documentId === reminder.documentId &&
    row.planId === reminder.planId
  );
}

/** Those that are due but not shown yet. Cancelling one would lose it. */
function stillOnTheirWay(held: ScheduledReminder[], reminders: Reminder[], now: Date): string[] {
  const dueIds = new Set(reminders.filter(({ at }) => at <= now).map(({ id }) => id));
  const lostUpTo = subHours(now, LONGEST_DELAY_HOURS).toISOString();
  return held.filter(({ id, fireAt }) => dueIds.has(id) && fireAt > lostUpTo).map(({ id }) => id);
}

async function findWork({ database, clock, notifications }: Scheduling): Promise<Work> {
  const { pendingLimit } = notifications;
  const sources = await readSources(database);
  const rows = await scheduledTable.all(database);
  const pendingIds = new Set(await notifications.listPending());
  const timeZone = notifications.getTimeZone();
  const now = clock.now();

  const reminders = listReminders(sources, toIsoDate(now), pendingLimit);
  const held = rows.filter((row) => pendingIds.has(row.osNotificationId));
  // They never take the last slot, which the note to open the app may need.
  const lateIds = stillOnTheirWay(held, reminders, now).slice(0, pendingLimit - 1);
  const wanted = remindersToSchedule(reminders, now, pendingLimit - lateIds.length);

  const keptIds = new Set([...lateIds, ...wanted.map(({ id }) => id)]);
  const kept = new Map(held.filter(({ id }) => keptIds.has(id)).map((row) => [row.id, row]));
  const keptNotificationIds = new Set([...kept.values()].map((row) => row.osNotificationId));

  return {
    strayNotificationIds: [...pendingIds].filter((id) => !keptNotificationIds.has(id)),
    staleRowIds: rows.map(({ id }) => id).filter((id) => !kept.has(id)),
    toArm: wanted.flatMap((reminder) => {
      const row = kept.get(reminder.id);
      if (row && isArmedFor(row, reminder, timeZone)) return [];
      return { reminder, replaces: row?.osNotificationId };
    }),
  };
}

async function arm(
  { database, notifications }: Scheduling,
  { reminder, replaces }: Arming,
): Promise<void> {
  const { id, documentId, planId, at, link } = reminder;
  const { title, body } = reminder.words();
  const timeZone = notifications.getTimeZone();
  // Should the pass stop midway, the row must not vouch for what the system used to hold.
  if (replaces) await scheduledTable.update(database, id, { armedWith: null });

  const osNotificationId = await notifications.schedule(at, title, body, { link, replaces });
  await scheduledTable.put(database, {
    id,
    documentId,
    planId,
    fireAt: at.toISOString(),
    osNotificationId,
    armedWith: armedWith({ title, body }, timeZone),
  });
}

/** One failure must not cost the other reminders, so it is thrown only at the end. */
async function runAll(tasks: (() => Promise<void>)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const task of tasks) await task().catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw errors[0];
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
  const { strayNotificationIds, staleRowIds, toArm } = await findWork(services);

  await runAll([
    ...strayNotificationIds.map((id) => () => notifications.cancel(id)),
    ...staleRowIds.map((id) => () => scheduledTable.remove(database, id)),
    ...(mayArm ? toArm : []).map((arming) => () => arm(services, arming)),
  ]);
}
