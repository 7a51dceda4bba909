import { fromDayNumber } from '@/lib/dates';
import type { Services } from '@/lib/services';
import { type CalendarName, isSameName } from '@/lib/services/calendars';

import { listCalendarsInUse } from './calendarLedger';
import { holdsAnyOf } from './findOurEvents';
import { readSources } from './readSources';
import { findEarlierName } from './renamedCalendars';
import { eventId, listCalendarDeadlines, listCalendarReminders } from '../utils/calendarEvents';

type Offering = Pick<Services, 'database' | 'clock' | 'calendars'>;

export interface CalendarOffer extends CalendarName {
  /** It holds this wallet's events already. */
  wasUsed: boolean;
  /** Stampfold's own, which needs no choosing. */
  isOwn: boolean;
}

const EVENTS_TO_LOOK_FOR = 10;

async function listOffers(services: Offering): Promise<CalendarOffer[]> {
  const { database, clock, calendars } = services;
  const inLedger = await listCalendarsInUse(database);
  // An imported file or an older backup leaves events that the ledger does not know of.
  const deadlines = listCalendarDeadlines(await readSources(services));
  const nextEvents = listCalendarReminders(deadlines, clock.today())
    .slice(0, EVENTS_TO_LOOK_FOR)
    .map((reminder) => ({ reminderId: eventId(reminder), day: fromDayNumber(reminder.dayNumber) }));

  async function wasUsed(name: CalendarName): Promise<boolean> {
    if (inLedger.some((used) => isSameName(used, name))) return true;
    const calendar = await calendars.open(name);
    if (!calendar) return false;
    if (await holdsAnyOf(calendar, nextEvents)) return true;
    return (await findEarlierName(services, name, calendar)) !== null;
  }

  const offers: CalendarOffer[] = [];
  for (const name of await calendars.listSynced()) {
    offers.push({ ...name, wasUsed: await wasUsed(name), isOwn: false });
  }
  return offers.sort((a, b) => Number(b.wasUsed) - Number(a.wasUsed));
}

/** Asks for access, and gives the calendars to choose from, best first. Null without access. */
export async function offerCalendars(services: Offering): Promise<CalendarOffer[] | null> {
  const { calendars } = services;
  if ((await calendars.requestPermission()) !== 'granted') return null;

  const offers = await listOffers(services);
  if (offers.at(0)?.wasUsed) return offers;

  const own = await calendars.findOrMakeOwn();
  return own ? [{ ...own, wasUsed: false, isOwn: true }] : offers;
}
