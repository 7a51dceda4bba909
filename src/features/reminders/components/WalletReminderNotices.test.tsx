import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { useWindowDimensions } from 'react-native';

import { launchApp, leaveAppFor, pickCountry, tap, typeInto } from '@test/app';
import { storeDocument } from '@test/builders';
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

  it('comes with its reason after the first save', async () => {
    services.notifications.permission = 'undecided';
    await launchApp(services, '/review');

    await typeInto('Document number', 'AT204817');
    await pickCountry('Issuing country', 'Canada');
    await typeInto('Surname', 'Raman');
    await tap('Save');

    expect(screen.getByText(/^Allow notifications to be told before/)).toBeOnTheScreen();
  });

  it('schedules everything on a yes', async () => {
    await launchWithPassport({ permission: 'undecided' });

    await tap('Turn on reminders');

    expect(services.notifications.pending).toHaveLength(3);
    expect(screen.queryByText('Turn on reminders')).toBeNull();
  });

  it('gives way to a banner on a no, and the expiry badge stays', async () => {
    await launchWithPassport({ permission: 'undecided', answer: 'denied' });

    await tap('Turn on reminders');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Maya Raman/ })).toHaveTextContent(/Expiring/);
  });
});

describe('with the list and a document side by side', () => {
  const phone = useWindowDimensions.getMockImplementation();
  beforeEach(() => useWindowDimensions.mockImplementation(() => ({ width: 1024, height: 768 })));
  afterEach(() => useWindowDimensions.mockImplementation(phone));

  it('the permission question is asked once', async () => {
    await launchWithPassport({ permission: 'undecided' });

    expect(screen.getAllByText('Turn on reminders')).toHaveLength(1);
  });
});

describe('what blocks delivery', () => {
  it('leads to Settings when permission is denied', async () => {
    await launchWithPassport({ permission: 'denied' });

    await tap('Open Settings');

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

    await tap('Open Settings');

    expect(services.notifications.channelSettingsOpened).toBe(1);
  });

  it('offers another try when the phone refused a reminder', async () => {
    const warning = jest.spyOn(console, 'warn').mockImplementation();
    services.notifications.failAfter(1);
    await launchWithPassport();
    services.notifications.recover();
    warning.mockRestore();

    await tap('Try again');

    expect(services.notifications.pending).toHaveLength(3);
    expect(screen.queryByText('Some reminders aren’t set')).toBeNull();
  });
});

describe('Android’s pause of unused apps', () => {
  it('is explained with a way to the setting', async () => {
    await launchWithPassport({ pausesUnusedApps: true });

    await tap('Open Settings');

    expect(screen.getByText('Android pauses unused apps')).toBeOnTheScreen();
    expect(services.system.settingsOpened).toBe(1);
  });

  it('is not explained again after a restart', async () => {
    const { app } = await launchWithPassport({ pausesUnusedApps: true });
    await tap('Got it');
    app.unmount();

    await launchApp(services);

    expect(screen.queryByText('Android pauses unused apps')).toBeNull();
  });

  it('is explained again when the wallet has moved to another phone', async () => {
    const { app } = await launchWithPassport({ pausesUnusedApps: true });
    await tap('Got it');
    app.unmount();
    services.notifications.installTime = Date.UTC(2027, 0, 7);

    await launchApp(services);

    expect(screen.getByText('Android pauses unused apps')).toBeOnTheScreen();
  });
});

describe('call-outs', () => {
  it('open a document whose reminder fell due while the app was closed', async () => {
    const { app, passport } = await launchWithPassport();
    await leaveAppFor(services, 12 * millisecondsInDay);

    await tap(/Reminder due: expires in 88 days/);

    expect(app.getPathname()).toBe(`/document/${passport.id}`);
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

  it('share one banner, which lists them soonest expiry first', async () => {
    await storeDocument(services, { expiryDate: '2027-01-12' });
    await launchWithPassport({}, '2027-01-07');

    await tap(/2 documents need a look/);

    const [first, second] = screen.getAllByText(/Too late for reminders/);
    expect(first).toHaveTextContent(/expires today/);
    expect(second).toHaveTextContent(/expires in 5 days/);
  });

  it('are listed twenty at a time', async () => {
    for (let count = 0; count < 21; count += 1) {
      await storeDocument(services, { expiryDate: '2027-01-12' });
    }
    await launchApp(services);

    await tap(/21 documents need a look/);

    expect(screen.getAllByText(/Too late for reminders/)).toHaveLength(20);
  });

  it('can all be dismissed at once', async () => {
    await storeDocument(services, { expiryDate: '2027-01-12' });
    await launchWithPassport({}, '2027-01-07');

    await tap(/2 documents need a look/);
    await tap('Dismiss all');

    expect(screen.queryByText(/need a look|Too late/)).toBeNull();
  });
});
