import { addYears } from 'date-fns/addYears';

import type { IsoInstant } from '@/lib/dates';
import {
  type CalendarEvent,
  type CalendarName,
  type CalendarPermission,
  type Calendars,
  isSameName,
  type ListedEvent,
  type OpenCalendar,
} from '@/lib/services/calendars';
import type { Clock } from '@/lib/services/system';

export interface SyncedEvent extends Pick<CalendarEvent, 'title' | 'notes' | 'hasAlarm'> {
  startsAt: IsoInstant;
  /** The phone that added it, which has it however far ahead it lies. */
  addedBy: string;
}

/** A calendar as its provider keeps it, for every phone of the account. */
export interface SyncedCalendar extends CalendarName {
  events: SyncedEvent[];
}

const OWN_CALENDAR: CalendarName = { account: 'iCloud', title: 'Stampfold' };
const IOS_RANGE_YEARS = 4;

export function aGoogleCalendar(title: string = 'Personal'): SyncedCalendar {
  return { account: 'maya@example.com', title, events: [] };
}

/**
 * One phone's view of the user's calendars. Like Android, it fetches only a year ahead and can make
 * no synced calendar. Like iOS, it cuts a range at four years.
 */
export class FakeCalendars implements Calendars {
  system: 'ios' | 'android' = 'ios';
  phoneId = 'first phone';
  synced: SyncedCalendar[] = [];
  permission: CalendarPermission = 'undecided';
  /** What the user says when the system asks. */
  answer: CalendarPermission = 'granted';
  changes = 0;
  onChange?: () => void;

  private clock: Clock;
  private failure: { fromChange: number; takesEffect: boolean } | null = null;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  get mayLackFarEvents(): boolean {
    return this.system === 'android';
  }

  /** All that the provider holds, soonest first. */
  get events(): SyncedEvent[] {
    const events = this.synced.flatMap((calendar) => calendar.events);
    return events.sort((a, b) => a.startsAt.localeCompare(b.startsAt));
  }

  /** Makes this the next phone of the other's owner. */
  signInAfter(oldPhone: FakeCalendars): void {
    this.system = oldPhone.system;
    this.synced = oldPhone.synced;
    this.phoneId = `after ${oldPhone.phoneId}`;
  }

  /** Lets some more changes through and fails the rest, before or after they take effect. */
  failAfter(changes: number, { takesEffect = false } = {}): void {
    this.failure = { fromChange: this.changes + changes, takesEffect };
  }

  recover(): void {
    this.failure = null;
  }

  async getPermission(): Promise<CalendarPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<CalendarPermission> {
    if (this.permission === 'undecided') this.permission = this.answer;
    this.onChange?.();
    return this.permission;
  }

  async listSynced(): Promise<CalendarName[]> {
    return this.permitted().map(({ account, title }) => ({ account, title }));
  }

  async findOrMakeOwn(): Promise<CalendarName | null> {
    if (this.system === 'android') return null;
    if (!this.find(OWN_CALENDAR)) this.synced.push({ ...OWN_CALENDAR, events: [] });
    this.onChange?.();
    return OWN_CALENDAR;
  }

  async open(name: CalendarName): Promise<OpenCalendar | null> {
    const calendar = this.find(name);
    if (!calendar) return null;
    return {
      listEvents: async (from, to) => this.list(calendar, from, to),
      addEvent: (event) => this.change(() => calendar.events.push(stored(event, this.phoneId))),
    };
  }

  private permitted(): SyncedCalendar[] {
    if (this.permission !== 'granted') throw new Error('Calendar permission is required');
    return this.synced;
  }

  private find(name: CalendarName): SyncedCalendar | undefined {
    return this.permitted().find((other) => isSameName(other, name));
  }

  private list(calendar: SyncedCalendar, from: Date, to: Date): ListedEvent[] {
    const isAndroid = this.system === 'android';
    const limit = isAndroid ? addYears(this.clock.now(), 1) : addYears(from, IOS_RANGE_YEARS);
    const [first, last, lastFetched] = [from, to, limit].map((moment) => moment.toISOString());
    return [...calendar.events.entries()]
      .filter(([, { startsAt }]) => startsAt >= first && startsAt <= last)
      .filter(
        ([, event]) =>
          event.startsAt <= lastFetched || (isAndroid && event.addedBy === this.phoneId),
      )
      .map(([index, event]) => ({
        id: String(index),
        title: event.title,
        notes: event.notes,
        startsAt: new Date(event.startsAt),
        update: (changed) =>
          this.change(() => Object.assign(event, stored(changed, event.addedBy))),
        remove: () =>
          this.change(() => (calendar.events = calendar.events.filter((other) => other !== event))),
      }));
  }

  private async change(effect: () => void): Promise<void> {
    const fails = this.failure !== null && this.changes >= this.failure.fromChange;
    this.changes += 1;
    if (!fails || this.failure?.takesEffect) effect();
    this.onChange?.();
    if (fails) throw new Error('The calendar refused the change');
  }
}

function stored({ title, notes, hasAlarm, startsAt }: CalendarEvent, addedBy: string): SyncedEvent {
  return { title, notes, hasAlarm, startsAt: startsAt.toISOString(), addedBy };
}
