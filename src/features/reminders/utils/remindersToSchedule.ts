import { fromDayNumber, type IsoDate } from '@/lib/dates';

import { strings } from '../strings';
import type { Deadline, Reminder, ReminderNotification } from '../types';
import { listReminders, toNotification } from './listReminders';

// The first of these that is still ahead is used.
const NOTE_DAYS_BEFORE = [7, 1];

/** Each deadline's next reminder, then the others. Both groups stay in date order. */
function nextOnesFirst(coming: Reminder[]): Reminder[] {
  const served = new Set<Deadline>();
  const next: Reminder[] = [];
  const later: Reminder[] = [];
  for (const reminder of coming) {
    (served.has(reminder.deadline) ? later : next).push(reminder);
    served.add(reminder.deadline);
  }
  return [...next, ...later];
}

function noteToOpenTheApp(firstLeftOut: Reminder, firstDay: IsoDate): ReminderNotification {
  const days = NOTE_DAYS_BEFORE.map((before) => fromDayNumber(firstLeftOut.dayNumber - before));
  return {
    id: 'open-the-app',
    documentId: null,
    planId: null,
    day: days.find((day) => day >= firstDay) ?? firstDay,
    title: strings.noteTitle,
    body: strings.noteBody,
    link: '/reminders',
  };
}

/** What a system with `limit` slots should hold from `firstDay` on, most needed first. */
export function remindersToSchedule(
  deadlines: Deadline[],
  firstDay: IsoDate,
  limit: number,
): ReminderNotification[] {
  const ranked = nextOnesFirst(listReminders(deadlines, firstDay));
  if (ranked.length <= limit) return ranked.map(toNotification);

  const [firstLeftOut] = ranked.slice(limit - 1).sort((a, b) => a.dayNumber - b.dayNumber);
  return [
    noteToOpenTheApp(firstLeftOut, firstDay),
    ...ranked.slice(0, limit - 1).map(toNotification),
  ];
}
