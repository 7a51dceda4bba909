import { millisecondsInDay } from 'date-fns/constants';

import { storeDocument, storeDocuments } from '@test/builders';
import { createTestServices, type TestServices } from '@test/services';
import { backUp } from '@test/wallets';

import { putOffBackup, readBackupRequest } from './backupGap';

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
