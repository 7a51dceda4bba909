import {
  addInPlaceOf,
  byId,
  deleteDocument,
  lifeOf,
  listDocuments,
} from '@/features/documents/headless';
import { holderTable, listHolders } from '@/features/holders/headless';
import { listPlans, planTable } from '@/features/plans/headless';
import { aDocument, storeDocument, storeDocuments } from '@test/builders';
import { createTestServices } from '@test/services';
import { storeVisits } from '@test/visits/builders';

import { markLost, undoLoss } from './lossStorage';
import { markReplaced } from './replacementStorage';

let services;
let passport;
let esta;

beforeEach(async () => {
  services = await createTestServices();
  passport = await storeDocument(services, { expiryDate: '2027-04-17' });
  esta = await storeDocument(services, {
    type: 'visa',
    isElectronic: true,
    passportId: passport.id,
  });
});

async function life({ id }) {
  const wallet = byId(await listDocuments(services.database));
  return lifeOf(wallet.get(id), wallet);
}

async function renew(older) {
  const newer = await storeDocument(services);
  await markReplaced(services, { older, newer });
  return newer;
}

describe('an electronic visa', () => {
  it('expires with its passport', async () => {
    expect(await life(esta)).toMatchObject({ isInUse: true, expiryDate: '2027-04-17' });
  });

  it('ends when its passport is lost', async () => {
    await markLost(services, passport.id);

    expect((await life(esta)).ending).toBe('passportEnded');
  });

  it('stays ended when its replaced passport is deleted', async () => {
    await renew(passport);

    await deleteDocument(services, passport.id);

    expect((await life(esta)).ending).toBe('passportEnded');
  });
});

it('a sticker outlives its passport', async () => {
  const sticker = await storeDocument(services, { type: 'visa', passportId: passport.id });

  await renew(passport);

  expect(await life(sticker)).toMatchObject({ isInUse: true, expiryDate: '2031-11-09' });
});

it('deleting the middle of three passports leaves the oldest replaced', async () => {
  const middle = await renew(passport);
  await renew(middle);

  await deleteDocument(services, middle.id);

  expect((await life(passport)).ending).toBe('replaced');
});

it('deleting a lost passport leaves the one before it replaced', async () => {
  const lost = await renew(passport);
  await markLost(services, lost.id);

  await deleteDocument(services, lost.id);

  expect((await life(passport)).ending).toBe('replaced');
});

describe('a loss', () => {
  it('keeps its plan open when an emergency passport arrives', async () => {
    await markLost(services, passport.id);

    await renew(passport);

    expect(await listPlans(services.database)).toMatchObject([{ status: 'open' }]);
  });

  it('opens one plan, however often it is marked', async () => {
    await markLost(services, passport.id);
    await markLost(services, passport.id);

    expect(await listPlans(services.database)).toMatchObject([{ title: 'Replace lost passport' }]);
  });

  it('is undone with its untouched plan', async () => {
    await markLost(services, passport.id);

    await undoLoss(services, passport.id);

    expect((await life(passport)).isInUse).toBe(true);
    expect(await listPlans(services.database)).toEqual([]);
  });

  it('keeps a plan with notes when it is undone', async () => {
    const planId = await markLost(services, passport.id);
    await planTable.update(services.database, planId, { notes: 'Police report 4471' });

    await undoLoss(services, passport.id);

    expect(await listPlans(services.database)).toMatchObject([{ status: 'archived' }]);
  });
});

describe('a new passport that takes the old one’s place in a full wallet', () => {
  beforeEach(async () => {
    await storeDocuments(services, 7);
  });

  it('keeps the EES date of a holder who had no other document', async () => {
    const toms = await storeDocument(services, { givenNames: 'TOM' });
    await holderTable.update(services.database, toms.holderId, { eesFirstDate: '2025-11-03' });

    await addInPlaceOf(services, toms.id, aDocument({ givenNames: 'TOM' }));

    const [, tom] = await listHolders(services.database);
    expect(tom.eesFirstDate).toBe('2025-11-03');
  });

  it('takes over its visits', async () => {
    await storeVisits(services, passport, [['2026-08-01', '2026-08-20', 'ESP']]);

    const { id } = await addInPlaceOf(
      services,
      passport.id,
      aDocument({ expiryDate: '2037-01-04' }),
    );

    expect(await services.database.all('SELECT documentId FROM visits')).toEqual([
      { documentId: id },
    ]);
  });

  it('ends the old one’s electronic visa', async () => {
    await addInPlaceOf(services, passport.id, aDocument());

    expect((await life(esta)).isInUse).toBe(false);
  });
});
