import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import ICAL from 'ical.js';

import { REMINDER_HOUR } from '@/lib/dates';

import type { Reminder } from '../types';
import { EVENT_MINUTES, toEvent } from './calendarEvents';

const SEQUENCE_START = '2020-01-01T00:00:00Z';

// A line may hold 75 bytes, and the library does not count the space that continues one.
ICAL.foldLength = 74;

// The library's JSON form, jCal, which it writes many times faster than its own objects.
type Property = [name: string, parameters: object, type: string, value: string | number];
type Component = [name: string, properties: Property[], children: Component[]];

/** Leaves out the date, so that a file made after an edit moves the event. */
function uidOf({ deadline: { kind, subjectId }, daysBefore }: Reminder): string {
  const uid = `stampfold-${kind}-${subjectId}`;
  return daysBefore === 0 ? uid : `${uid}-${daysBefore}`;
}

function alarm(description: string): Component {
  const properties: Property[] = [
    ['action', {}, 'text', 'DISPLAY'],
    ['description', {}, 'text', description],
    ['trigger', {}, 'duration', 'PT0S'],
  ];
  return ['valarm', properties, []];
}

function event(reminder: Reminder, version: Property[]): Component {
  const { day, title, notes, hasAlarm } = toEvent(reminder);
  const properties: Property[] = [
    ['uid', {}, 'text', uidOf(reminder)],
    ...version,
    // With no zone, it is that hour wherever the calendar's owner is.
    ['dtstart', {}, 'date-time', `${day}T${String(REMINDER_HOUR).padStart(2, '0')}:00:00`],
    ['duration', {}, 'duration', `PT${EVENT_MINUTES}M`],
    ['summary', {}, 'text', title],
    ['description', {}, 'text', notes],
    ['transp', {}, 'text', 'TRANSPARENT'],
  ];
  return ['vevent', properties, hasAlarm ? [alarm(title)] : []];
}

/** An iCalendar file. Each reminder is an event, as Google drops an alarm over four weeks early. */
export function writeCalendarFile(reminders: Reminder[], now: Date): string {
  const properties: Property[] = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', '-//Stampfold//Expiry dates//EN'],
  ];
  // With the same id and a higher sequence, a later copy updates an event instead of adding one.
  const version: Property[] = [
    ['sequence', {}, 'integer', Math.max(0, differenceInSeconds(now, SEQUENCE_START))],
    ['dtstamp', {}, 'date-time', ICAL.Time.fromJSDate(now, true).toString()],
  ];
  return ICAL.stringify(['vcalendar', properties, reminders.map((each) => event(each, version))]);
}
