import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { toIsoDate } from '@/lib/dates';
import { launchApp, leaveAppFor, tap, typeInto } from '@test/app';
import { storeDocument } from '@test/builders';
import { createTestServices, type TestServices } from '@test/services';

let services: TestServices;

async function open({ pro = true, url = '/document/passport/reminders' } = {}) {
  services = await createTestServices({ pro });
  await storeDocument(services, { id: 'passport', expiryDate: '2027-04-17' });
  return launchApp(services, url);
}

async function typeOffset(text: string) {
  await tap('Other');
  await typeInto('Days before expiry', text);
  await tap('Add reminder');
}

const timeline = () => screen.getAllByRole('listitem').map(({ props }) => props['aria-label']);
const pendingDays = () => services.notifications.pending.map(({ at }) => toIsoDate(at));

describe('Document Detail', () => {
  it('shows the next reminder, which leads to the rest', async () => {
    const app = await open({ url: '/document/passport' });

    await tap(/Next on 17 Jan 2027, 90 days before/);

    expect(app.getPathname()).toBe('/document/passport/reminders');
  });

  it('shows the day on which a passport drops under six months', async () => {
    await open({ url: '/document/passport' });

    expect(screen.getByText('Under six months’ validity')).toBeOnTheScreen();
    expect(screen.getByText(/^Since 18 Oct 2026/)).toBeOnTheScreen();
  });

  it('promises no next reminder while notifications are off', async () => {
    await open({ url: '/document/passport' });

    services.notifications.permission = 'denied';
    await leaveAppFor(services, 5000);

    expect(screen.getByRole('button', { name: /^Reminders/ })).toHaveTextContent(/are off$/);
  });
});

it('draws every reminder on a line to expiry, with past ones marked', async () => {
  await open();

  expect(timeline()).toEqual([
    'Under six months, 18 Oct 2026, passed',
    '180 days before, 19 Oct 2026, passed',
    'Today, 7 Jan 2027',
    '90 days before, 17 Jan 2027',
    '30 days before, 18 Mar 2027',
    '7 days before, 10 Apr 2027',
    'Expires, 17 Apr 2027',
  ]);
});

it('says why there is no line once the document has expired', async () => {
  await open();

  await leaveAppFor(services, 101 * millisecondsInDay);

  expect(screen.getByText('Its expiry date has passed.')).toBeOnTheScreen();
});

it('says so when a link names a document that is gone', async () => {
  await open({ url: '/document/gone/reminders' });

  expect(screen.getByText('Document not found')).toBeOnTheScreen();
});

describe('on Free', () => {
  it('shows the fixed schedule with nothing to change', async () => {
    await open({ pro: false });

    expect(screen.getByText('180, 90, 30 and 7 days before expiry, at 09:00.')).toBeOnTheScreen();
    expect(screen.queryAllByRole('checkbox')).toEqual([]);
  });

  it('leads to the Paywall', async () => {
    await open({ pro: false });

    await tap(/Choose your own timing/);

    expect(screen.getByText('Choosing when you’re reminded is part of Pro.')).toBeOnTheScreen();
  });
});

describe('on Pro', () => {
  it('puts a chosen preset on the line and schedules it', async () => {
    await open();

    await tap('14 days', 'checkbox');

    expect(timeline()).toContain('14 days before, 3 Apr 2027');
    expect(pendingDays()).toEqual(['2027-01-17', '2027-03-18', '2027-04-03', '2027-04-10']);
  });

  it('cancels a reminder that is taken off', async () => {
    await open();

    await tap('30 days', 'checkbox');

    expect(pendingDays()).toEqual(['2027-01-17', '2027-04-10']);
  });

  it('adds a typed number of days', async () => {
    await open();

    await typeOffset(' 45 ');

    expect(screen.getByRole('checkbox', { name: '45 days' })).toBeChecked();
    expect(pendingDays()).toContain('2027-03-03');
  });

  it.each([
    ['3651', 'Enter a whole number from 1 to 3650'],
    ['1e2', 'Enter a whole number from 1 to 3650'],
    ['90', 'You have that reminder already'],
  ])('answers a typed %s with "%s"', async (text, error) => {
    await open();

    await typeOffset(text);

    expect(screen.getByText(error)).toBeOnTheScreen();
  });

  it('explains why a seventh reminder is refused', async () => {
    await open();

    for (const preset of ['60 days', '14 days', '1 day']) await tap(preset, 'checkbox');

    expect(screen.getByText('You can have 6 reminders. Remove one first.')).toBeOnTheScreen();
  });

  it('mutes the document, visibly', async () => {
    await open();

    await tap('Turn off');

    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
    expect(pendingDays()).toEqual([]);
  });

  it('goes back to the default', async () => {
    await open();
    await tap('Turn off');

    await tap('Use the default');

    expect(pendingDays()).toEqual(['2027-01-17', '2027-03-18', '2027-04-10']);
  });

  it('schedules the free reminders again when the store reports that Pro has ended', async () => {
    await open();
    await tap('Turn off');

    services.billing.pro = false;
    await leaveAppFor(services, 5000);

    expect(pendingDays()).toEqual(['2027-01-17', '2027-03-18', '2027-04-10']);
  });
});
