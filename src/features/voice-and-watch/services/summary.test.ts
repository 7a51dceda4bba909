import { deleteDocument, DOCUMENT_TYPES } from '@/features/documents/headless';
import { changePin, turnOffLock, turnOnLock } from '@/features/lock/services/lockStorage';
import { storeDocument, storeDocuments, storeProfile } from '@test/builders';
import { createTestServices, type TestServices } from '@test/services';
import { backUp, moveToNewPhone, restore } from '@test/wallets';

import { voiceAndWatchStep, setSummaryOn } from './summary';

let services: TestServices;
beforeEach(async () => {
  services = await createTestServices();
});

async function publish() {
  await voiceAndWatchStep.run(services, 'change');
  return services.voiceAndWatch.summary;
}

describe('the summary', () => {
  beforeEach(() => setSummaryOn(services, true));

  it('holds id, profile name, type, country and expiry, and nothing else', async () => {
    const profile = await storeProfile(services, { name: 'Mimi' });
    const { id } = await storeDocument(services, { profileId: profile.id });

    expect(await publish()).toStrictEqual([
      { id, person: 'Mimi', type: 'passport', country: 'Canada', expiryDate: '2031-11-09' },
    ]);
  });

  it('holds every type of document', async () => {
    for (const type of DOCUMENT_TYPES) await storeDocument(services, { type });

    expect((await publish()).map(({ type }) => type).sort()).toEqual([...DOCUMENT_TYPES].sort());
  });

  it('puts the soonest expiry first, and none last', async () => {
    for (const expiryDate of [null, '2030-01-01', '2026-01-01']) {
      await storeDocument(services, { expiryDate });
    }

    const dates = (await publish()).map(({ expiryDate }) => expiryDate);

    expect(dates).toEqual(['2026-01-01', '2030-01-01', null]);
  });

  it('loses a deleted document', async () => {
    const { id } = await storeDocument(services);
    await publish();

    await deleteDocument(services, id);

    expect(await publish()).toEqual([]);
  });

  it('leaves out a document that a renewal replaced', async () => {
    const { id } = await storeDocument(services);
    await storeDocument(services, { replacedById: id });

    expect(await publish()).toMatchObject([{ id }]);
  });

  it('leaves out a lost passport, and the electronic visa that ended with it', async () => {
    const { id } = await storeDocument(services, { lostOn: '2027-01-01' });
    await storeDocument(services, { type: 'visa', isElectronic: true, passportId: id });

    expect(await publish()).toEqual([]);
  });

  it('ends an electronic visa when its passport expires', async () => {
    const { id } = await storeDocument(services, { expiryDate: '2027-06-01' });
    await storeDocument(services, { type: 'visa', isElectronic: true, passportId: id });

    expect((await publish()).map(({ expiryDate }) => expiryDate)).toEqual([
      '2027-06-01',
      '2027-06-01',
    ]);
  });

  it('gives first names where a family shares a profile', async () => {
    await storeDocument(services, { givenNames: 'ANNA KATHARINA' });
    await storeDocument(services, { givenNames: 'TOM' });

    expect(await publish()).toMatchObject([{ person: 'Anna' }, { person: 'Tom' }]);
  });

  it('stops at 200 documents', async () => {
    await storeDocuments(services, 201);

    expect(await publish()).toHaveLength(200);
  });

  it('is not made where nothing reads it', async () => {
    services.voiceAndWatch.needsSummary = false;

    expect(await publish()).toBeNull();
  });
});

describe('the switch', () => {
  beforeEach(() => storeDocument(services));

  it('is off on a new phone', async () => {
    await setSummaryOn(services, true);

    services = await moveToNewPhone(services);

    expect(await publish()).toEqual([]);
  });

  it('is not turned back on by a restore', async () => {
    await setSummaryOn(services, true);
    const backup = await backUp(services);
    await setSummaryOn(services, false);

    await restore(services, backup);

    expect(await publish()).toEqual([]);
  });

  it('is turned off by the app lock, although the user had turned it on', async () => {
    await setSummaryOn(services, true);

    await turnOnLock(services, '2468');

    expect(await publish()).toEqual([]);
  });

  it('stays off when that lock is turned off again', async () => {
    await turnOnLock(services, '2468');
    await publish();

    await turnOffLock(services, '2468');

    expect(await publish()).toEqual([]);
  });

  describe('turned on behind the lock', () => {
    beforeEach(async () => {
      await turnOnLock(services, '2468');
      await setSummaryOn(services, true);
    });

    it('fills the summary', async () => {
      expect(await publish()).toHaveLength(1);
    });

    it('stays on when the PIN changes', async () => {
      await changePin(services, { currentPin: '2468', newPin: '1357' });

      expect(await publish()).toHaveLength(1);
    });

    it('is turned off by a new lock', async () => {
      await turnOffLock(services, '2468');
      await turnOnLock(services, '2468');

      expect(await publish()).toEqual([]);
    });
  });
});
