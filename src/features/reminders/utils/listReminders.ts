import {
  addDays,
  formatDate,
  formatSpan,
  fromDayNumber,
  type IsoDate,
  toDayNumber,
} from '@/lib/dates';

import { strings } from '../strings';
import type { Deadline, Reminder, ReminderNotification } from '../types';

/** Earliest first. Past ones too, unless a first day is given. */
export function listReminders(deadlines: Deadline[], firstDay?: IsoDate): Reminder[] {
  const firstDayNumber = firstDay ? toDayNumber(firstDay) : -Infinity;
  return deadlines
    .flatMap((deadline) => {
      const lastDayNumber = toDayNumber(deadline.date);
      return deadline.offsetsDays.map((daysBefore) => ({
        deadline,
        daysBefore,
        dayNumber: lastDayNumber - daysBefore,
      }));
    })
    .filter(({ dayNumber }) => dayNumber >= firstDayNumber)
    .sort((a, b) => a.dayNumber - b.dayNumber);
}

/** The same in every pass and zone, and on every phone. Calendars hold it, so its form is fixed. */
export function reminderId({ deadline, daysBefore }: Reminder): string {
  return `${deadline.subjectId}/${deadline.date}/${daysBefore}`;
}

/** "in 90 days" or "today", as of the reminder's day. */
export function timeLeft({ deadline: { date }, daysBefore }: Reminder): string {
  if (daysBefore === 0) return strings.onTheDay;
  return strings.inSpan(formatSpan(addDays(date, -daysBefore), date));
}

function bodyOf(reminder: Reminder): string {
  const { kind, date, detail = '' } = reminder.deadline;
  if (kind === 'plan') return detail;
  const sentence = kind === 'leaveBy' ? strings.leaveByBody : strings.expiryBody;
  return `${sentence(timeLeft(reminder), formatDate(date))} ${detail}`.trim();
}

export function toNotification(reminder: Reminder): ReminderNotification {
  const { documentId, planId, name, link } = reminder.deadline;
  return {
    id: reminderId(reminder),
    documentId,
    planId,
    day: fromDayNumber(reminder.dayNumber),
    title: name,
    body: bodyOf(reminder),
    link,
  };
}
