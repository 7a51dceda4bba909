import { requireNativeModule } from 'expo';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { flyWithTheAppOpen, setTimeZone } from '@test/timeZone';

import { createPhoneNotifications } from './notifications';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: jest.fn() }));
jest.mock('expo-application', () => ({ applicationId: 'app.stampfold' }));
jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  AndroidImportance: { NONE: 2, HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const library = jest.mocked(Notifications);
const { NONE, HIGH } = Notifications.AndroidImportance;
const AT = new Date(2031, 4, 13, 9);

function on(system: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', system);
  return createPhoneNotifications();
}

const lastRequest = () => library.scheduleNotificationAsync.mock.lastCall[0];

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 12) });
});

describe('scheduling', () => {
  it('uses a calendar trigger with no zone on iOS', async () => {
    await on('ios').schedule(AT, 'Title', 'Body');

    expect(lastRequest().trigger).toStrictEqual({
      type: 'calendar',
      year: 2031,
      month: 5,
      day: 13,
      hour: 9,
      minute: 0,
      second: 0,
    });
  });

  it('uses a date trigger on the Reminders channel on Android', async () => {
    await on('android').schedule(AT, 'Title', 'Body');

    expect(lastRequest().trigger).toEqual({ type: 'date', date: AT, channelId: 'reminders' });
  });

  it('moves a time that has only just come 5 seconds on, as the system would drop it', async () => {
    jest.setSystemTime(AT);

    await on('android').schedule(AT, 'Title', 'Body');

    expect(lastRequest().trigger).toMatchObject({ date: new Date(2031, 4, 13, 9, 0, 5) });
  });

  it('passes on the words, the link and the id to overwrite', async () => {
    await on('ios').schedule(AT, 'Title', 'Body', { link: '/document/1', replaces: 'old' });

    expect(lastRequest()).toMatchObject({
      identifier: 'old',
      content: { title: 'Title', body: 'Body', data: { link: '/document/1' } },
    });
  });

  it('lists the ids of what is pending', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'first' }]);

    expect(await on('ios').listPending()).toEqual(['first']);
  });

  it('shows a reminder that falls due while the app is open', async () => {
    on('ios');

    const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
  });
});

it('gives iOS the time of day in the new zone, after a flight with the app still running', async () => {
  setTimeZone('Europe/Berlin');
  flyWithTheAppOpen('Asia/Tokyo');

  await on('ios').schedule(new Date('2031-05-13T09:00+09:00'), 'Title', 'Body');

  expect(lastRequest().trigger).toMatchObject({ day: 13, hour: 9 });
});

describe('the pause of unused apps', () => {
  it.each([true, false])('is read from Android’s own switch: %s', (isOn) => {
    jest.mocked(requireNativeModule).mockReturnValue({ isOn: () => isOn });

    expect(on('android').willPauseIfUnused()).toBe(isOn);
  });

  it('is not looked for on iOS, which has no such module', () => {
    expect(on('ios').willPauseIfUnused()).toBe(false);
    expect(requireNativeModule).not.toHaveBeenCalled();
  });
});

describe('permission', () => {
  it.each([
    ['undecided', 'ios', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['granted', 'ios', { status: 'granted', granted: true, canAskAgain: true }],
    ['denied', 'ios', { status: 'denied', granted: false, canAskAgain: false }],
    ['undecided', 'android', { status: 'denied', granted: false, canAskAgain: true }],
    ['denied', 'android', { status: 'denied', granted: false, canAskAgain: false }],
    ['denied', 'android', { status: 'denied', granted: true, canAskAgain: true }],
  ] as const)('is %s when %s reports %j', async (permission, system, report) => {
    library.getPermissionsAsync.mockResolvedValue(report);

    expect(await on(system).getPermission()).toBe(permission);
  });

  it('makes the channel that Android needs before it will ask', async () => {
    library.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

    await on('android').getPermission();

    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
      name: 'Reminders',
      importance: HIGH,
    });
  });

  it('is muted when the channel alone is turned off', async () => {
    library.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
    library.setNotificationChannelAsync.mockResolvedValue({ importance: NONE });

    expect(await on('android').getPermission()).toBe('muted');
  });

  it('opens the settings of the channel itself', async () => {
    await on('android').openChannelSettings();

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.settings.CHANNEL_NOTIFICATION_SETTINGS',
      {
        extra: {
          'android.provider.extra.APP_PACKAGE': 'app.stampfold',
          'android.provider.extra.CHANNEL_ID': 'reminders',
        },
      },
    );
  });
});

describe('taps', () => {
  const tapOn = (identifier: string) => ({
    notification: {
      request: { identifier, content: { data: { link: `/document/${identifier}` } } },
    },
  });

  function listenAfter(launchTap: unknown) {
    const links: string[] = [];
    library.getLastNotificationResponse.mockReturnValue(launchTap);
    on('ios').onTap((link) => links.push(link));
    return { links, emit: library.addNotificationResponseReceivedListener.mock.lastCall[0] };
  }

  it('tells of a tap while the app runs', () => {
    const { links, emit } = listenAfter(null);

    emit(tapOn('visa'));

    expect(links).toEqual(['/document/visa']);
  });

  it('tells once of the tap that started the app, though it comes as an event too', () => {
    const { links, emit } = listenAfter(tapOn('visa'));

    emit(tapOn('visa'));

    expect(links).toEqual(['/document/visa']);
  });

  it('has the library forget a tap that was followed', () => {
    listenAfter(tapOn('visa'));

    expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});
