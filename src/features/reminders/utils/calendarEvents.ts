import { formatDate, type IsoDate } from '@/lib/dates';

import { strings } from '../strings';
import type { Deadline, Reminder, ReminderEvent } from '../types';
import { listReminders, reminderId, timeLeft, toNotification } from './listReminders';

export const EVENT_MINUTES = 15;

// An event's own id differs from phone to phone, so its notes carry ours. A provider may wrap
// them in HTML.
const ID_LABEL = 'stampfold-id:';
const ID_IN_NOTES = new RegExp(`${ID_LABEL}([^\\s<]+)`);

/** The reminders, and the day of each deadline itself. Past ones too, without a first day. */
export function listCalendarReminders(deadlines: Deadline[], firstDay?: IsoDate): Reminder[] {
  const withTheDayItself = deadlines.map((deadline) => ({
    ...deadline,
    offsetsDays: [...new Set([...deadline.offsetsDays, 0])],
  }));
  return listReminders(withTheDayItself, firstDay);
}

/** A calendar's alert may show no notes, so the title says it all. */
function titleOf(reminder: Reminder): string {
  const { kind, name, date } = reminder.deadline;
  if (kind === 'plan') return strings.planEvent(name);
  if (kind === 'leaveBy') return strings.leaveByEvent(name, formatDate(date));
  return strings.expiryEvent(name, timeLeft(reminder));
}

/** A muted document keeps only its expiry, without an alarm. */
function isSilent({ deadline: { kind, offsetsDays } }: Reminder): boolean {
  return kind === 'expiry' && offsetsDays.every((days) => days === 0);
}

/** A silent event has an id of its own, so that unmuting need not find it to add the alarm. */
export function eventId(reminder: Reminder): string {
  return isSilent(reminder) ? `${reminderId(reminder)}/silent` : reminderId(reminder);
}

export function toEvent(reminder: Reminder): ReminderEvent {
  const { day, body } = toNotification(reminder);
  return {
    day,
    title: titleOf(reminder),
    notes: `${body}\n\n${strings.eventOrigin}\n${ID_LABEL}${eventId(reminder)}`,
    hasAlarm: !isSilent(reminder),
  };
}

/** Undefined for an event that is not Stampfold's. */
export function reminderIdIn(notes: string): string | undefined {
  return ID_IN_NOTES.exec(notes)?.[1];
}
