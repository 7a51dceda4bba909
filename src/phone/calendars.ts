import { addMinutes } from 'date-fns/addMinutes';
import { isValid } from 'date-fns/isValid';
import {
  AlarmMethod,
  Availability,
  createCalendar,
  EntityTypes,
  type ExpoCalendar,
  type ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  getSourcesSync,
  type ModifiableEventProperties,
  type PermissionResponse,
  requestCalendarPermissions,
  type Source,
  SourceType,
} from 'expo-calendar';
import { Platform } from 'react-native';

import {
  type CalendarEvent,
  type CalendarName,
  type CalendarPermission,
  type Calendars,
  isSameName,
  type ListedEvent,
  type OpenCalendar,
} from '@/lib/services/calendars';
import { lightColors } from '@/shared/theme';

const OWN_TITLE = 'Stampfold';
const SYNCED_SOURCES: string[] = [SourceType.CALDAV, SourceType.EXCHANGE, SourceType.MOBILEME];

function toPermission({ granted, canAskAgain }: PermissionResponse): CalendarPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undecided' : 'denied';
}

function isSynced({ source, isSynced, isVisible }: ExpoCalendar): boolean {
  if (Platform.OS === 'ios') return SYNCED_SOURCES.includes(source.type);
  // Android lists no events of a hidden calendar.
  return Boolean(isSynced && isVisible && !source.isLocalAccount);
}

async function syncedCalendars(): Promise<ExpoCalendar[]> {
  // Without the argument iOS wants access to Reminders too, and throws.
  const calendars = await getCalendars(EntityTypes.EVENT);
  return calendars.filter((calendar) => calendar.allowsModifications && isSynced(calendar));
}

function nameOf({ source, title }: ExpoCalendar): CalendarName {
  return { account: source.name, title };
}

async function listSynced(): Promise<CalendarName[]> {
  const names = (await syncedCalendars()).map(nameOf);
  return names.filter((name) => names.find((other) => isSameName(other, name)) === name);
}

/** Google's accounts, and some of work, refuse a new calendar. */
function tryToMakeOwn({ id, name }: Source): Promise<CalendarName | null> {
  const details = { title: OWN_TITLE, color: lightColors.valid, entityType: EntityTypes.EVENT };
  return createCalendar({ ...details, sourceId: id }).then(
    () => ({ account: name, title: OWN_TITLE }),
    () => null,
  );
}

async function findOrMakeOwn(): Promise<CalendarName | null> {
  // A calendar that an app makes on Android never syncs.
  if (Platform.OS === 'android') return null;

  const own = (await listSynced()).find(({ title }) => title === OWN_TITLE);
  if (own) return own;

  // Only in iCloud, unasked: another account may be an employer's. It is listed twice, and the
  // entry that holds Reminders refuses.
  for (const source of getSourcesSync().filter(({ name }) => name === 'iCloud')) {
    const made = await tryToMakeOwn(source);
    if (made) return made;
  }
  return null;
}

function toDetails(event: CalendarEvent): Partial<ModifiableEventProperties> {
  return {
    title: event.title,
    notes: event.notes,
    startDate: event.startsAt,
    endDate: addMinutes(event.startsAt, event.minutes),
    timeZone: event.timeZone,
    allDay: false,
    availability: Availability.FREE,
    alarms: event.hasAlarm ? [{ relativeOffset: 0, method: AlarmMethod.ALERT }] : [],
  };
}

function toListedEvent(listed: ExpoCalendarEvent): ListedEvent {
  // Android writes it in the phone's own digits, such as Arabic ones.
  const startsAt = new Date(listed.startDate);
  return {
    id: listed.id,
    // Null when it has none, whatever the library's types say.
    title: listed.title ?? '',
    notes: listed.notes ?? '',
    startsAt: isValid(startsAt) ? startsAt : null,
    update: (event) => listed.update(toDetails(event)),
    remove: () => listed.delete(),
  };
}

async function open(name: CalendarName): Promise<OpenCalendar | null> {
  // There are two if a new iPhone made its own before the old one had synced. They count as one.
  const calendars = (await syncedCalendars()).filter((each) => isSameName(nameOf(each), name));
  if (calendars.length === 0) return null;

  return {
    async listEvents(from, to) {
      const lists = await Promise.all(calendars.map((calendar) => calendar.listEvents(from, to)));
      return lists.flat().map(toListedEvent);
    },
    async addEvent(event) {
      await calendars[0].createEvent(toDetails(event));
    },
  };
}

export function createPhoneCalendars(): Calendars {
  return {
    mayLackFarEvents: Platform.OS === 'android',
    getPermission: async () => toPermission(await getCalendarPermissions()),
    requestPermission: async () => toPermission(await requestCalendarPermissions()),
    listSynced,
    findOrMakeOwn,
    open,
  };
}
