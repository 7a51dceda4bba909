import { offerCalendars, turnCalendarOn } from '@/features/reminders/services/calendarSettings';
import { syncCalendar } from '@/features/reminders/services/syncCalendar';
import { aGoogleCalendar } from '@dev/fakeCalendars';

import type { TestServices } from '../services';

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
