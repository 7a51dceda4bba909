import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { launchApp, leaveAppFor, settle, tap } from '@test/app';
import { storeDocument } from '@test/builders';
import { storeFullPlan } from '@test/planBuilders';
import { createTestServices, type TestServices } from '@test/services';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function launchWithPassport(phone = {}, expiryDate = '2027-04-17') {
  Object.assign(services.notifications, phone);
  const passport = await storeDocument(services, { expiryDate });
  return { passport, app: await launchApp(services) };
}

describe('the permission question', () => {
  it('is not asked of an empty wallet', async () => {
    services.notifications.permission = 'undecided';

    await launchApp(services);

    expect(screen.queryByText('Turn on reminders')).toBeNull();
    expect(services.notifications.permission).toBe('undecided');
  });

  it('schedules everything on a yes', async () => {
    await launchWithPassport({ permission: 'undecided' });

    await tap(/Turn on reminders/);

    expect(services.notifications.pending).toHaveLength(3);
    expect(screen.queryByText('Turn on reminders')).toBeNull();
  });

  it('gives way to a banner on a no, and the expiry badge stays', async () => {
    await launchWithPassport({ permission: 'undecided', answer: 'denied' });

    await tap(/Turn on reminders/);

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Maya Raman/ })).toHaveTextContent(/Expiring/);
  });
});

describe('what blocks delivery', () => {
  it('leads to Settings when permission is denied', async () => {
    await launchWithPassport({ permission: 'denied' });

    await tap(/Open Settings/);

    expect(services.system.settingsOpened).toBe(1);
  });

  it('is gone, with everything scheduled, on a return from granting permission', async () => {
    await launchWithPassport({ permission: 'denied' });

    services.notifications.permission = 'granted';
    await leaveAppFor(services, 5000);

    expect(services.notifications.pending).toHaveLength(3);
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  it('leads to the channel’s own settings when that is muted', async () => {
    await launchWithPassport({ permission: 'muted' });

    await tap(/Open Settings/);

    expect(services.notifications.channelSettingsOpened).toBe(1);
  });

  it('offers another try when the phone refused a reminder', async () => {
    const warning = jest.spyOn(console, 'warn').mockImplementation();
    services.notifications.failAfter(1);
    await launchWithPassport();
    services.notifications.recover();
    warning.mockRestore();

    await tap(/Try again/);

    expect(services.notifications.pending).toHaveLength(3);
    expect(screen.queryByText('Some reminders aren’t set')).toBeNull();
  });
});

describe('Android’s pause of unused apps', () => {
  it('is warned of for as long as it is on, however often Settings was opened', async () => {
    await launchWithPassport({ pausesUnusedApps: true });

    await tap(/Open Settings/);
    await leaveAppFor(services, 5000);

    expect(services.system.settingsOpened).toBe(1);
    expect(screen.getByText('Android will pause Stampfold')).toBeOnTheScreen();
  });

  it('is no longer warned of on a return from turning it off', async () => {
    await launchWithPassport({ pausesUnusedApps: true });

    services.notifications.pausesUnusedApps = false;
    await leaveAppFor(services, 5000);

    expect(screen.queryByText('Android will pause Stampfold')).toBeNull();
  });
});

describe('call-outs', () => {
  it('open a document whose reminder fell due while the app was closed', async () => {
    const { app, passport } = await launchWithPassport();
    await leaveAppFor(services, 12 * millisecondsInDay);

    await tap(/Reminder due: expires in 88 days/);

    expect(app.getPathname()).toBe(`/document/${passport.id}`);
  });

  it('appear on a Wallet that was left open across 09:00', async () => {
    services.clock.set(new Date(2027, 0, 17, 8, 59));
    await launchWithPassport();

    services.clock.set(new Date(2027, 0, 17, 9));
    await act(() => jest.advanceTimersByTimeAsync(15_000));
    await settle();

    expect(screen.getByText('Reminder due: expires in 90 days')).toBeOnTheScreen();
  });

  it('open a plan whose reminder was missed, in a Wallet with no document too', async () => {
    await storeFullPlan(services, { id: 'japan', remindAt: '2027-01-05' });
    const app = await launchApp(services);

    await tap(/Reminder of 5 Jan 2027/);

    expect(app.getPathname()).toBe('/plan/japan');
  });

  it('leave out a plan whose notification was tapped', async () => {
    await storeFullPlan(services, { remindAt: '2027-01-08' });
    await launchWithPassport();
    const [notification] = services.notifications.pending;
    await leaveAppFor(services, millisecondsInDay);

    act(() => services.notifications.tap(notification));
    await tap('Back');

    expect(screen.queryByText(/^Reminder of/)).toBeNull();
  });

  it('end once the document is opened from the list', async () => {
    await launchWithPassport();
    await leaveAppFor(services, 12 * millisecondsInDay);

    await tap(/Maya Raman/);
    await tap('Back');

    expect(screen.queryByText(/Reminder due/)).toBeNull();
  });

  it('outlast the first look at a document that was added too late', async () => {
    await launchWithPassport({}, '2027-01-12');

    await tap(/Maya Raman/);
    await tap('Back');

    expect(screen.getByText('Too late for reminders: expires in 5 days')).toBeOnTheScreen();
  });

  it('can be dismissed', async () => {
    await launchWithPassport({}, '2027-01-12');

    await tap('Dismiss reminder');

    expect(screen.queryByText(/Too late for reminders/)).toBeNull();
  });

  it('are listed under the bell, soonest expiry first', async () => {
    await storeDocument(services, { expiryDate: '2027-01-12' });
    await launchWithPassport({}, '2027-01-07');

    await tap('2 notices');

    const [first, second] = screen.getAllByText(/Too late for reminders/);
    expect(first).toHaveTextContent(/expires today/);
    expect(second).toHaveTextContent(/expires in 5 days/);
  });

  it('are listed twenty at a time', async () => {
    for (let count = 0; count < 21; count += 1) {
      await storeDocument(services, { expiryDate: '2027-01-12' });
    }
    await launchApp(services);

    await tap(/\d notices/);

    expect(screen.getAllByText(/Too late for reminders/)).toHaveLength(20);
  });

  it('can all be dismissed at once', async () => {
    await storeDocument(services, { expiryDate: '2027-01-12' });
    await launchWithPassport({}, '2027-01-07');

    await tap('2 notices');
    await tap('Dismiss all reminders');

    expect(screen.queryByText(/Too late/)).toBeNull();
  });
});
