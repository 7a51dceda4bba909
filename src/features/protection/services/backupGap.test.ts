import { millisecondsInDay } from 'date-fns/constants';

import { storeDocument, storeDocuments } from '@test/builders';
import { agreeToCalendar } from '@test/reminders/calendar';
import { createTestServices, type TestServices } from '@test/services';
import { backUp } from '@test/wallets';

import { putOffBackup, readBackupGap, readBackupRequest } from './backupGap';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function requestAfter(days: number) {
  services.clock.advance(days * millisecondsInDay);
  return readBackupRequest(services);
}

it('never asks for a backup of an empty wallet', async () => {
  expect(await requestAfter(400)).toBeNull();
});

it('asks for a backup of one document only after a week', async () => {
  await storeDocument(services);

  expect(await requestAfter(0)).toBeNull();
  expect(await requestAfter(8)).toBe('never');
});

describe('with three documents', () => {
  beforeEach(() => storeDocuments(services, 3));

  it('asks at once', async () => {
    expect(await requestAfter(0)).toBe('never');
  });

  it('asks again a month after being put off', async () => {
    await putOffBackup(services);

    expect(await requestAfter(30)).toBeNull();
    expect(await requestAfter(1)).toBe('never');
  });

  it('is content with an old backup while nothing has changed', async () => {
    await backUp(services);

    expect(await requestAfter(400)).toBeNull();
  });

  it('asks once a backup that lacks a document is over a month old', async () => {
    await backUp(services);
    await storeDocument(services);

    expect(await requestAfter(30)).toBeNull();
    expect(await requestAfter(1)).toBe('old');
  });
});

describe('yesterday’s backup', () => {
  beforeEach(async () => {
    await storeDocument(services);
    await backUp(services);
    services.clock.advance(millisecondsInDay);
  });

  it('does not protect a document that was saved today', async () => {
    await storeDocument(services, { updatedAt: services.clock.now().toISOString() });

    expect(await readBackupGap(services)).toMatchObject({ gap: 'old' });
  });

  it('is out of date once the calendar is on, as it knows of no events', async () => {
    await agreeToCalendar(services);

    expect(await readBackupGap(services)).toMatchObject({ gap: 'old' });
  });
});

it('is content with a backup of a document that was saved while the clock was ahead', async () => {
  await storeDocument(services, { updatedAt: '2035-01-01T12:00:00.000Z' });

  await backUp(services);

  expect(await readBackupGap(services)).toMatchObject({ gap: null });
});
