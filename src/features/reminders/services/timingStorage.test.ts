import { NeedsProError } from '@/features/subscription/headless';
import { storeDocument } from '@test/builders';
import { createTestServices, setTier, type TestServices } from '@test/services';

import { changeOffsets, copyReminderOverride, readTiming } from './timingStorage';
import { offsetsFor } from '../utils/offsets';

const GLOBAL = null;
let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ pro: true });
  await storeDocument(services, { id: 'passport' });
  await storeDocument(services, { id: 'other' });
});

function set(documentId: string | null, offsetsDays: number[] | null) {
  return changeOffsets(services, documentId, () => offsetsDays);
}

async function offsetsOf(documentId: string | null) {
  return offsetsFor(await readTiming(services.database), documentId);
}

it('gives a document the global offsets, largest first', async () => {
  await set(GLOBAL, [14, 365]);

  expect(await offsetsOf('passport')).toEqual([365, 14]);
});

it('overrides one document and no other', async () => {
  await set('passport', [3650, 1]);

  expect(await offsetsOf('passport')).toEqual([3650, 1]);
  expect(await offsetsOf('other')).toEqual([180, 90, 30, 7]);
});

it('goes back to the global offsets when an override is removed', async () => {
  await set(GLOBAL, [60]);
  await set('passport', [14]);

  await set('passport', null);

  expect(await offsetsOf('passport')).toEqual([60]);
});

it('keeps both of two changes made at once', async () => {
  await Promise.all([
    changeOffsets(services, GLOBAL, (offsets) => [...offsets, 365]),
    changeOffsets(services, GLOBAL, (offsets) => [...offsets, 1]),
  ]);

  expect(await offsetsOf(GLOBAL)).toEqual([365, 180, 90, 30, 7, 1]);
});

it.each([0, -7, 1.5, 3651, NaN])('refuses an offset of %d days', async (days) => {
  await expect(set('passport', [days])).rejects.toThrow('Enter a whole number from 1 to 3650');
});

it('refuses a seventh offset', async () => {
  await expect(set(GLOBAL, [1, 2, 3, 4, 5, 6, 7])).rejects.toThrow('You can have 6 reminders');
});

it('refuses the same offset twice', async () => {
  await expect(set(GLOBAL, [30, 30])).rejects.toThrow('You have that reminder already');
});

it('refuses to mute the whole wallet', async () => {
  await expect(set(GLOBAL, [])).rejects.toThrow('Keep at least one reminder');
});

it('refuses any change without Pro', async () => {
  await setTier(services, { pro: false });

  await expect(set('passport', [14])).rejects.toThrow(NeedsProError);
});

it('reverts to the free schedule when Pro is lost, a muted document too', async () => {
  await set(GLOBAL, [60]);
  await set('passport', []);

  await setTier(services, { pro: false });

  expect(await offsetsOf('passport')).toEqual([180, 90, 30, 7]);
});

it('brings the custom offsets back with Pro', async () => {
  await set('passport', [14]);
  await setTier(services, { pro: false });

  await setTier(services, { pro: true });

  expect(await offsetsOf('passport')).toEqual([14]);
});

describe('copyReminderOverride', () => {
  const copy = () => copyReminderOverride(services.database, 'passport', 'other');

  it('hands a document’s own timing to its replacement', async () => {
    await set('passport', [365, 14]);

    await copy();

    expect(await offsetsOf('other')).toEqual([365, 14]);
  });

  it('does not hand on a mute', async () => {
    await set('passport', []);

    await copy();

    expect(await offsetsOf('other')).toEqual([180, 90, 30, 7]);
  });

  it('keeps timing that the replacement has already', async () => {
    await set('passport', [365]);
    await set('other', [60]);

    await copy();

    expect(await offsetsOf('other')).toEqual([60]);
  });
});
