import { definePreference } from '@/lib/database';
import type { IsoInstant } from '@/lib/dates';
import { definePhoneSetting } from '@/lib/phoneSettings';
import type { Services } from '@/lib/services';
import type { CalendarName } from '@/lib/services/calendars';

import { countEventsFrom, listEntries } from './calendarLedger';

/** `turnedOff` has the events removed. `declined` leaves those of an earlier phone as they are. */
export type CalendarChoice = CalendarName | 'unasked' | 'declined' | 'turnedOff';

export const calendarChoice = definePhoneSetting<CalendarChoice>('calendar', 'unasked');

/** A backup from before this knows of no events, so a new Android phone would double far ones. */
export const calendarStartedAt = definePreference<IsoInstant | null>('calendarStartedAt', null);

export interface CalendarStatus {
  /** Null while it is off. */
  calendar: CalendarName | null;
  problem: 'calendarLeftBehind' | 'calendarRefused' | 'calendarMissing' | null;
  /** By the ledger, the coming events in that calendar, or while it is off, in any. */
  eventCount: number;
}

export async function readCalendarStatus({
  database,
  clock,
  secrets,
  calendars,
}: Pick<Services, 'database' | 'clock' | 'secrets' | 'calendars'>): Promise<CalendarStatus> {
  const choice = await calendarChoice.read(secrets);
  const today = clock.today();
  if (typeof choice === 'string') {
    const eventCount = await countEventsFrom(database, today);
    const isLeftBehind = choice === 'unasked' && eventCount > 0;
    return { calendar: null, problem: isLeftBehind ? 'calendarLeftBehind' : null, eventCount };
  }

  const coming = (await listEntries(database, choice)).filter(({ day }) => day >= today);
  const status = { calendar: choice, eventCount: coming.length };
  if ((await calendars.getPermission()) !== 'granted')
    return { ...status, problem: 'calendarRefused' };
  return { ...status, problem: (await calendars.open(choice)) ? null : 'calendarMissing' };
}

export async function turnCalendarOn(
  { database, clock, secrets }: Pick<Services, 'database' | 'clock' | 'secrets'>,
  { account, title }: CalendarName,
): Promise<void> {
  const isNew = (await listEntries(database, { account, title })).length === 0;
  if (isNew) await calendarStartedAt.write(database, clock.now().toISOString());
  await calendarChoice.write(secrets, { account, title });
}
