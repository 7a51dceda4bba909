import { definePhoneSetting } from '@/lib/phoneSettings';
import type { Services } from '@/lib/services';
import type { CalendarName } from '@/lib/services/calendars';

import { countEventsFrom, listCalendarsInUse } from './calendarLedger';

/** `turnedOff` has the events removed. `declined` leaves those of an earlier phone as they are. */
export type CalendarChoice = CalendarName | 'unasked' | 'declined' | 'turnedOff';

export const calendarChoice = definePhoneSetting<CalendarChoice>('calendar', 'unasked');

export interface CalendarStatus {
  /** Null while it is off. */
  calendar: CalendarName | null;
  problem: 'calendarLeftBehind' | 'calendarRefused' | 'calendarMissing' | null;
  /** Coming events, as far as the ledger knows. */
  eventCount: number;
}

export async function readCalendarStatus({
  database,
  clock,
  secrets,
  calendars,
}: Pick<Services, 'database' | 'clock' | 'secrets' | 'calendars'>): Promise<CalendarStatus> {
  const choice = await calendarChoice.read(secrets);
  const eventCount = await countEventsFrom(database, clock.today());
  if (typeof choice === 'string') {
    const isLeftBehind = choice === 'unasked' && eventCount > 0;
    return { calendar: null, problem: isLeftBehind ? 'calendarLeftBehind' : null, eventCount };
  }

  const status = { calendar: choice, eventCount };
  if ((await calendars.getPermission()) !== 'granted')
    return { ...status, problem: 'calendarRefused' };
  return { ...status, problem: (await calendars.open(choice)) ? null : 'calendarMissing' };
}

export interface CalendarOffer extends CalendarName {
  /** It holds the events that an earlier phone wrote. */
  wasUsed: boolean;
  /** Stampfold's own, which needs no choosing. */
  isOwn: boolean;
}

/** Asks for access, and gives the calendars to choose from, best first. Null without access. */
export async function offerCalendars({
  database,
  calendars,
}: Pick<Services, 'database' | 'calendars'>): Promise<CalendarOffer[] | null> {
  if ((await calendars.requestPermission()) !== 'granted') return null;

  // By title alone: Android names a Google account by its address, and iOS as "Gmail".
  const usedTitles = (await listCalendarsInUse(database)).map(({ title }) => title);
  const offers = (await calendars.listSynced())
    .map((name) => ({ ...name, wasUsed: usedTitles.includes(name.title), isOwn: false }))
    .sort((a, b) => Number(b.wasUsed) - Number(a.wasUsed));
  if (offers.at(0)?.wasUsed) return offers;

  const own = await calendars.findOrMakeOwn();
  return own ? [{ ...own, wasUsed: false, isOwn: true }] : offers;
}

export function turnCalendarOn(
  { secrets }: Pick<Services, 'secrets'>,
  { account, title }: CalendarName,
): Promise<void> {
  return calendarChoice.write(secrets, { account, title });
}
