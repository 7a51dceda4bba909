import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import { createPhoneCalendars } from './calendars';

jest.mock('expo-calendar', () => ({
  AlarmMethod: { ALERT: 'alert' },
  Availability: { FREE: 'free' },
  EntityTypes: { EVENT: 'event' },
  SourceType: { CALDAV: 'caldav', EXCHANGE: 'exchange', MOBILEME: 'mobileme' },
  createCalendar: jest.fn(),
  getCalendarPermissions: jest.fn(),
  getCalendars: jest.fn(),
  getSourcesSync: jest.fn(),
}));

const library = jest.mocked(Calendar);

const ICLOUD = { id: 'icloud', name: 'iCloud', type: 'caldav' };
const GOOGLE = { name: 'maya@example.com', type: 'com.google', isLocalAccount: false };
const OWN = { account: 'iCloud', title: 'Stampfold' };
const EVENT = {
  title: 'Your passport (Canada) expires today',
  notes: 'Notes',
  startsAt: new Date('2031-11-09T14:00Z'),
  minutes: 15,
  timeZone: 'America/Toronto',
  hasAlarm: true,
};

function aCalendar(title, source, { events = [], ...changes } = {}) {
  const flags = { allowsModifications: true, isSynced: true, isVisible: true };
  const methods = { createEvent: jest.fn(), listEvents: async () => events };
  return { title, source, ...flags, ...methods, ...changes };
}

function on(system: 'ios' | 'android', calendars = []) {
  jest.replaceProperty(Platform, 'OS', system);
  library.getCalendars.mockImplementation(async (type) => {
    if (type !== 'event') throw new Error('REMINDERS permission is required');
    return calendars;
  });
  return createPhoneCalendars();
}

beforeEach(() => jest.resetAllMocks());

it.each([
  ['granted', { granted: true, canAskAgain: false }],
  ['undecided', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('reads the permission as %s from %j', async (permission, report) => {
  library.getCalendarPermissions.mockResolvedValue(report);

  expect(await on('ios').getPermission()).toBe(permission);
});

describe('on Android', () => {
  it('offers only calendars that are synced, visible, writable and an account’s', async () => {
    const calendars = on('android', [
      aCalendar('Phone', { name: 'My phone', isLocalAccount: true }),
      aCalendar('Holidays', GOOGLE, { allowsModifications: false }),
      aCalendar('Hidden', GOOGLE, { isVisible: false }),
      aCalendar('Not synced', GOOGLE, { isSynced: false }),
      aCalendar('Family', GOOGLE),
    ]);

    expect(await calendars.listSynced()).toEqual([{ account: GOOGLE.name, title: 'Family' }]);
  });

  it('has no start for an event whose date comes in Arabic digits', async () => {
    const events = [{ startDate: '٢٠٣١-١١-٠٩T١٤:٠٠:٠٠.٠٠٠Z' }];
    const calendars = on('android', [aCalendar('Family', GOOGLE, { events })]);
    const calendar = await calendars.open({ account: GOOGLE.name, title: 'Family' });

    expect(await calendar.listEvents(new Date(0), new Date(1))).toMatchObject([{ startsAt: null }]);
  });

  it('makes no calendar of its own, which would not sync', async () => {
    expect(await on('android').findOrMakeOwn()).toBeNull();
    expect(library.createCalendar).not.toHaveBeenCalled();
  });
});

describe('its own calendar on iOS', () => {
  it('is the one that an earlier phone made', async () => {
    expect(await on('ios', [aCalendar('Stampfold', ICLOUD)]).findOrMakeOwn()).toEqual(OWN);
    expect(library.createCalendar).not.toHaveBeenCalled();
  });

  it('is made in the iCloud source that takes it', async () => {
    library.getSourcesSync.mockReturnValue([{ ...ICLOUD, id: 'reminders' }, ICLOUD]);
    library.createCalendar.mockRejectedValueOnce(new Error('Refused')).mockResolvedValue({});

    expect(await on('ios').findOrMakeOwn()).toEqual(OWN);
    expect(library.createCalendar.mock.lastCall).toMatchObject([
      { sourceId: 'icloud', entityType: 'event' },
    ]);
  });

  it('is not made on the phone alone, or in an employer’s account', async () => {
    library.getSourcesSync.mockReturnValue([
      { id: 'local', name: 'Default', type: 'local' },
      { id: 'work', name: 'Work', type: 'exchange' },
    ]);

    expect(await on('ios').findOrMakeOwn()).toBeNull();
  });

  it('is offered once when it has a twin', async () => {
    const twins = [aCalendar('Stampfold', ICLOUD), aCalendar('Stampfold', ICLOUD)];

    expect(await on('ios', twins).listSynced()).toEqual([OWN]);
  });

  it('is read as one with its twin, events without notes included', async () => {
    const calendar = await on('ios', [
      aCalendar('Stampfold', ICLOUD, { events: [{ notes: 'First' }] }),
      aCalendar('Home', ICLOUD, { events: [{ notes: 'Dentist' }] }),
      aCalendar('Stampfold', ICLOUD, { events: [{ notes: null }] }),
    ]).open(OWN);

    const events = await calendar.listEvents(new Date(0), new Date(1));

    expect(events.map(({ notes }) => notes)).toEqual(['First', '']);
  });
});

it('writes an event that leaves the time free, with one alarm as it starts', async () => {
  const own = aCalendar('Stampfold', ICLOUD);
  const calendar = await on('ios', [own]).open(OWN);

  await calendar.addEvent(EVENT);

  expect(own.createEvent).toHaveBeenCalledWith({
    title: EVENT.title,
    notes: 'Notes',
    startDate: new Date('2031-11-09T14:00Z'),
    endDate: new Date('2031-11-09T14:15Z'),
    timeZone: 'America/Toronto',
    allDay: false,
    availability: 'free',
    alarms: [{ relativeOffset: 0, method: 'alert' }],
  });
});

it('opens nothing for a calendar that is gone', async () => {
  expect(await on('ios', [aCalendar('Home', ICLOUD)]).open(OWN)).toBeNull();
});
