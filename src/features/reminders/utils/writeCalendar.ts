import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import ICAL from 'ical.js';

import { addDays } from '@/lib/dates';

import { strings } from '../strings';
import type { Expiry } from '../types';
import { REMINDER_HOUR } from './reminderTimes';

const HOURS_IN_DAY = 24;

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

function alarm(description: string, daysBefore: number): ICAL.Component {
  // Counted back from the midnight at which the all-day event starts.
  const trigger = ICAL.Duration.fromData({
    isNegative: true,
    days: daysBefore - 1,
    hours: HOURS_IN_DAY - REMINDER_HOUR,
  });
  return component('valarm', { action: 'DISPLAY', description, trigger });
}

function event(expiry: Expiry, now: Date): ICAL.Component {
  const summary = strings.calendarEvent(expiry.name);
  const properties = {
    // With the same id and a higher sequence, a later copy updates the event instead of adding one.
    uid: `stampfold-expiry-${expiry.documentId}`,
    sequence: Math.max(0, differenceInSeconds(now, expiry.addedAt)),
    dtstamp: ICAL.Time.fromJSDate(now, true),
    dtstart: ICAL.Time.fromDateString(expiry.expiryDate),
    dtend: ICAL.Time.fromDateString(addDays(expiry.expiryDate, 1)),
    summary,
    transp: 'TRANSPARENT',
  };
  const alarms = expiry.offsetsDays.map((days) => alarm(summary, days));
  return component('vevent', properties, alarms);
}

/** An iCalendar file: an all-day event on each expiry date, with an alarm for each reminder. */
export function writeCalendar(expiries: Expiry[], now: Date): string {
  const properties = { version: '2.0', prodid: '-//Stampfold//Expiry dates//EN' };
  const events = expiries.map((expiry) => event(expiry, now));
  return ICAL.stringify(component('vcalendar', properties, events).toJSON());
}
