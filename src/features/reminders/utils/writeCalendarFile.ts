import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import ICAL from 'ical.js';

import { REMINDER_HOUR } from '@/lib/dates';

import type { Reminder } from '../types';
import { EVENT_MINUTES, toEvent } from './calendarEvents';

const SEQUENCE_START = '2020-01-01T00:00:00Z';

// A line may hold 75 bytes, and the library does not count the space that continues one.
ICAL.foldLength = 74;

function component(
  name: string,
  properties: Record<string, string | number | object>,
  children: ICAL.Component[] = [],
): ICAL.Component {
  const made = new ICAL.Component(name);
  for (const [key, value] of Object.entries(properties)) made.addPropertyWithValue(key, value);
  for (const child of children) made.addSubcomponent(child);
  return made;
}

/** Leaves out the date, so that a file made after an edit moves the event. */
function uidOf({ deadline: { kind, subjectId }, daysBefore }: Reminder): string {
  const uid = `stampfold-${kind}-${subjectId}`;
  return daysBefore === 0 ? uid : `${uid}-${daysBefore}`;
}

function event(reminder: Reminder, now: Date): ICAL.Component {
  const { day, title, notes, hasAlarm } = toEvent(reminder);
  const properties = {
    // With the same id and a higher sequence, a later copy updates the event instead of adding one.
    uid: uidOf(reminder),
    sequence: Math.max(0, differenceInSeconds(now, SEQUENCE_START)),
    dtstamp: ICAL.Time.fromJSDate(now, true),
    // With no zone, it is that hour wherever the calendar's owner is.
    dtstart: ICAL.Time.fromDateTimeString(`${day}T${String(REMINDER_HOUR).padStart(2, '0')}:00:00`),
    duration: ICAL.Duration.fromData({ minutes: EVENT_MINUTES }),
    summary: title,
    description: notes,
    transp: 'TRANSPARENT',
  };
  const alarm = { action: 'DISPLAY', description: title, trigger: ICAL.Duration.fromSeconds(0) };
  return component('vevent', properties, hasAlarm ? [component('valarm', alarm)] : []);
}

/** An iCalendar file. Each reminder is an event, as Google drops an alarm over four weeks early. */
export function writeCalendarFile(reminders: Reminder[], now: Date): string {
  const properties = { version: '2.0', prodid: '-//Stampfold//Expiry dates//EN' };
  const events = reminders.map((reminder) => event(reminder, now));
  return ICAL.stringify(component('vcalendar', properties, events).toJSON());
}
