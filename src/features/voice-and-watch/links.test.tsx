import { act, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

import { turnOnLock } from '@/features/lock/services/lockStorage';
import { launchApp, leaveAppFor, settle, tap } from '@test/app';
import { storeDocument, storeDocuments, storeProfile } from '@test/builders';
import { createTestServices, type TestServices } from '@test/services';

let services: TestServices;
let linkListeners: Set<(event: { url: string }) => unknown>;

beforeEach(async () => {
  services = await createTestServices();
  linkListeners = new Set();
  jest.spyOn(require('expo-linking'), 'addEventListener').mockImplementation((_type, listener) => {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) };
  });
});

/** As the system hands a link to the running app. */
async function follow(url: string) {
  await act(() => Promise.all([...linkListeners].map((listener) => listener({ url }))));
  await settle();
}

async function unlock() {
  for (const digit of '2468') await tap(digit);
}

async function storeFamily() {
  await storeDocument(services, { id: 'mine', number: 'ZE000509', expiryDate: '2031-11-09' });
  const { id: profileId } = await storeProfile(services, { name: 'Omar' });
  await storeDocument(services, { profileId, number: 'OM770001', expiryDate: '2027-04-17' });
}

const heading = (name: string) => screen.queryByRole('heading', { name });
const scanner = () => screen.queryByLabelText(/flashlight/i);

describe.each([
  ['document/mine', () => screen.queryByText('ZE000509')],
  ['scan', scanner],
  ['expiry?person=Omar', () => screen.queryByText('100 days left')],
  ['expiry?type=passport', () => heading('Which document?')],
  ['expiry?q=next&show=document', () => screen.queryByText('OM770001')],
])('stampfold://%s', (address, destination) => {
  beforeEach(storeFamily);

  it('opens in the running app', async () => {
    await launchApp(services);

    await follow(`stampfold://${address}`);

    expect(destination()).toBeOnTheScreen();
  });

  it.each([
    ['starts the app', () => launchApp(services, `/${address}`)],
    [
      'arrives before the first unlock',
      async () => {
        await launchApp(services);
        await follow(`stampfold://${address}`);
      },
    ],
    [
      'arrives once the app has locked again',
      async () => {
        await launchApp(services);
        await unlock();
        await leaveAppFor(services, 90_000);
        await follow(`stampfold://${address}`);
      },
    ],
  ])('waits for the PIN when it %s', async (_when, arrive) => {
    await turnOnLock(services, '2468');

    await arrive();
    expect(destination()).toBeNull();

    await unlock();
    expect(destination()).toBeOnTheScreen();
  });
});

describe('a question about expiry', () => {
  it.each([
    ['2031-11-09', '4 years 10 months', 'Expires on 9 Nov 2031'],
    ['2027-01-07', 'Last day', 'Expires on 7 Jan 2027'],
    ['2027-01-06', '1 day ago', 'Expired on 6 Jan 2027'],
    [null, 'No expiry', 'No expiry date is set'],
  ])('is answered for %s with “%s”', async (expiryDate, timeLeft, when) => {
    await storeDocument(services, { expiryDate });

    await launchApp(services, '/expiry?q=my+passport');

    expect(heading('Your passport')).toBeOnTheScreen();
    expect(screen.getByText(timeLeft)).toBeOnTheScreen();
    expect(screen.getByText(when)).toBeOnTheScreen();
  });

  it('leads from its answer to the document', async () => {
    await storeFamily();
    await launchApp(services, '/expiry?person=Omar');

    await tap('Open document');

    expect(screen.getByText('OM770001')).toBeOnTheScreen();
  });

  it('opens the one that is chosen among several', async () => {
    await storeFamily();
    await launchApp(services, '/expiry?country=CAN');

    await tap(/Omar’s passport/);

    expect(screen.getByText('OM770001')).toBeOnTheScreen();
  });

  it('keeps nothing of the question before it', async () => {
    await storeFamily();
    await launchApp(services, '/expiry?person=Omar');

    await follow('stampfold://expiry?q=my%20passport');

    expect(heading('Your passport')).toBeOnTheScreen();
  });

  it('repeats what it was asked when nothing matches', async () => {
    await storeFamily();

    await launchApp(services, '/expiry?person=Omar&type=visa');

    expect(screen.getByText('Nothing in your wallet matches “Omar visa”.')).toBeOnTheScreen();
  });

  it('says so when the wallet is empty', async () => {
    await launchApp(services, '/expiry');

    expect(heading('No documents yet')).toBeOnTheScreen();
  });

  it('says so when nothing is next to expire', async () => {
    await storeDocument(services, { expiryDate: '2026-01-01' });

    await launchApp(services, '/expiry?q=next');

    expect(heading('Nothing is due to expire')).toBeOnTheScreen();
  });
});

it('meets the Paywall on the way to the scanner with 10 documents on Free', async () => {
  await storeDocuments(services, 10);
  await launchApp(services);

  await follow('stampfold://scan');

  expect(screen.getByText('You’ve reached the 10 documents that Free holds.')).toBeOnTheScreen();
});

it.each([
  ['stampfold://document/deleted-long-ago', 'Document not found'],
  ['stampfold://document', 'Nothing at this address'],
  ['stampfold://no/such/screen', 'Nothing at this address'],
  ['stampfold://document/%E0%A4%A', 'Nothing at this address'],
  ['stampfold://[', 'Nothing at this address'],
  ['stampfold://constructor/__proto__', 'Nothing at this address'],
  ['stampfold://_sitemap', 'Nothing at this address'],
  ['stampfold://expiry?q=%E0%A4%A&type=%&type=%00', 'No documents yet'],
  ['stampfold://settings?state=x&screen=y&params=z', 'Settings'],
  ['stampfold://expo-development-client/?url=http://', 'Wallet'],
])('takes the stale or malformed %s to “%s”', async (link, title) => {
  await launchApp(services);

  await follow(link);

  expect(heading(title)).toBeOnTheScreen();
});

const nativeLinks = [
  'plugins/shortcuts.xml',
  'intents/OpenDocumentIntent.swift',
  'intents/ScanDocumentIntent.swift',
].flatMap((file) =>
  readFileSync(file, 'utf8')
    .replaceAll('&amp;', '&')
    .replace('\\($0.id)', 'mine')
    .match(/stampfold:\/\/[^"{]+/g),
);

it.each([...new Set(nativeLinks)])('has a screen for the native sources’ %s', async (link) => {
  await storeFamily();
  const app = await launchApp(services);

  await follow(link);

  expect(app.getSegments().join('/')).toMatch(/^(scan|expiry|document\/\[id\])$/);
});

describe('a quick action', () => {
  beforeEach(storeFamily);

  it('opens the scanner', async () => {
    await launchApp(services);

    act(() => services.voiceAndWatch.chooseQuickAction('scan'));
    await settle();

    expect(scanner()).toBeOnTheScreen();
  });

  it('opens the next document to expire, once the PIN is given', async () => {
    await turnOnLock(services, '2468');
    services.voiceAndWatch.chooseQuickAction('next');

    await launchApp(services);
    expect(screen.queryByText('OM770001')).toBeNull();

    await unlock();
    expect(screen.getByText('OM770001')).toBeOnTheScreen();
  });
});
