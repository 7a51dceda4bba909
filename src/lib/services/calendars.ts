/** `undecided`: the system can still ask. */
export type CalendarPermission = 'granted' | 'undecided' | 'denied';

/** A calendar goes by name, as the system's ids differ from phone to phone. */
export interface CalendarName {
  account: string;
  title: string;
}

export function isSameName(a: CalendarName, b: CalendarName): boolean {
  return a.account === b.account && a.title === b.title;
}

export interface CalendarEvent {
  title: string;
  notes: string;
  startsAt: Date;
  minutes: number;
  timeZone: string;
  /** Whether the calendar alerts as it starts. */
  hasAlarm: boolean;
}

/** Any event of the user's, ours or not. */
export interface ListedEvent {
  /** Holds on this phone only. */
  id: string;
  title: string;
  notes: string;
  /** Null where the system's answer cannot be read. */
  startsAt: Date | null;
  update(event: CalendarEvent): Promise<void>;
  remove(): Promise<void>;
}

export interface OpenCalendar {
  /** Ask for a year at most: iOS cuts a long range short without an error. */
  listEvents(from: Date, to: Date): Promise<ListedEvent[]>;
  addEvent(event: CalendarEvent): Promise<void>;
}

/** The user's own calendars. All but the permission calls reject without permission. */
export interface Calendars {
  /** Whether the phone may lack the account's events from more than a year ahead. */
  mayLackFarEvents: boolean;
  getPermission(): Promise<CalendarPermission>;
  requestPermission(): Promise<CalendarPermission>;
  /** Those that can be read and written, and that an account keeps beyond this phone. */
  listSynced(): Promise<CalendarName[]>;
  /** The app's own synced calendar. Null where the system or the accounts allow none. */
  findOrMakeOwn(): Promise<CalendarName | null>;
  /** Null unless it is among `listSynced`. */
  open(name: CalendarName): Promise<OpenCalendar | null>;
}
