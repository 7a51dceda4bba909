import { firstName, type Holder } from '@/features/holders/headless';
import { possessive } from '@/features/profiles/headless';
import { formatDate, type IsoDate } from '@/lib/dates';
import type { ListedEvent } from '@/lib/services/calendars';

import { strings } from '../strings';
import type { Deadline, Reminder, ReminderEvent, ReminderSources } from '../types';
import { listDeadlines } from './deadlines';
import { listReminders, reminderId, timeLeft, toNotification } from './listReminders';

export const EVENT_MINUTES = 15;

// An event's own id differs from phone to phone, so its notes carry ours. A provider may wrap
// them in HTML.
const ID_LABEL = 'stampfold-id:';
const ID_IN_NOTES = new RegExp(`${ID_LABEL}([^\\s<]+)`);

// How each of `titleOf`'s titles ends. Calendars hold them, so an ending stays here for good.
const OUR_TITLE = /(expires today|expires in( \d+ \w+)+|the next step|leave by \d+ \w+ \d+)$/;

function byFirstName(holder: Holder): Holder {
  const isUnnamed = possessive(holder) === 'Your' && holder.givenNames !== '';
  return isUnnamed ? { ...holder, name: firstName(holder) } : holder;
}

/** "Maya’s" in place of "Your", as others may share the calendar. */
export function listCalendarDeadlines(sources: ReminderSources): Deadline[] {
  return listDeadlines({
    ...sources,
    holders: sources.holders.map(byFirstName),
    leaveDates: sources.leaveDates.map((stay) => ({ ...stay, holder: byFirstName(stay.holder) })),
  });
}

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

/** Undefined for an event that is not Stampfold's. One that the user has retitled is theirs. */
export function reminderIdOf({ title, notes }: ListedEvent): string | undefined {
  return OUR_TITLE.test(title) ? ID_IN_NOTES.exec(notes)?.[1] : undefined;
}
