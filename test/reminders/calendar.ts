import { turnCalendarOn } from '@/features/reminders/services/calendarSettings';
import { offerCalendars } from '@/features/reminders/services/offerCalendars';
import { syncCalendar } from '@/features/reminders/services/syncCalendar';
import { toIsoDate } from '@/lib/dates';
import { aGoogleCalendar } from '@dev/fakeCalendars';

import type { TestServices } from '../services';

/** 180, 90, 30 and 7 days before an expiry on 9 November 2031, and that day itself. */
export const PASSPORT_DAYS = ['2031-05-13', '2031-08-11', '2031-10-10', '2031-11-02', '2031-11-09'];

/** Of all that the calendar's provider holds, soonest first. */
export function eventDays({ calendars }: TestServices) {
  return calendars.events.map(({ startsAt }) => toIsoDate(new Date(startsAt)));
}

export function makeAndroid({ calendars, notifications }: TestServices) {
  calendars.system = 'android';
  if (calendars.synced.length === 0)
    calendars.synced.push(aGoogleCalendar(), aGoogleCalendar('Family'));
  notifications.pendingLimit = 450;
  notifications.losesAlarmsWhenStopped = true;
}

/** Agrees to the calendar, takes the first that is offered, and runs the pass. */
export async function agreeToCalendar(services: TestServices) {
  const [calendar] = (await offerCalendars(services))!;
  await turnCalendarOn(services, calendar);
  return syncCalendar(services);
}
