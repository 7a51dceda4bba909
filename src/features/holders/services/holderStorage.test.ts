import {
  deleteDocument,
  editDocument,
  findDocument,
  NEW_HOLDER,
} from '@/features/documents/headless';
import { listPlans } from '@/features/plans/headless';
import {
  markVisaFree,
  readTravellers,
  saveStayRule,
  stayRuleTable,
} from '@/features/visits/headless';
import { storeDocument, storeProfile } from '@test/builders';
import { storeFullPlan } from '@test/planBuilders';
import { createTestServices, setTier } from '@test/services';
import { storeVisits } from '@test/visits/builders';

import { holderTable, listHolders, mergeHolders } from './holderStorage';
import { giveOwnProfiles } from './ownProfiles';
import { possessives } from '../utils/holderNames';

const TOM = { givenNames: 'TOM', birthDate: '1984-02-17' };
const ANNA = { givenNames: 'ANNA KATHARINA', birthDate: '1986-03-11' };

let services;
let tom;
let anna;
let annasVisa;

beforeEach(async () => {
  services = await createTestServices({ pro: true });
  tom = await storeDocument(services, TOM);
  anna = await storeDocument(services, ANNA);
  annasVisa = await storeDocument(services, { ...ANNA, type: 'visa', isSchengen: true });
  await holderTable.update(services.database, anna.holderId, { eesFirstDate: '2025-11-03' });
});

async function holderOf({ id }) {
  const { holderId } = await findDocument(services.database, id);
  return (await listHolders(services.database)).find((holder) => holder.id === holderId);
}

describe('a document is called', () => {
  it('by its holder’s first name where people share a profile', async () => {
    const whose = possessives(await listHolders(services.database));

    expect([tom, annasVisa].map(whose)).toEqual(['Tom’s', 'Anna’s']);
  });

  it('"Your" again once its holder is alone', async () => {
    await deleteDocument(services, tom.id);

    expect(possessives(await listHolders(services.database))(anna)).toBe('Your');
  });
});

it.each([{ birthDate: '1986-03-17' }, { givenNames: 'HANNA' }, { isSchengen: false }])(
  'an edit of %j keeps the holder and their EES date',
  async (changes) => {
    await editDocument(services, annasVisa.id, changes);

    expect(await holderOf(annasVisa)).toMatchObject({
      id: anna.holderId,
      eesFirstDate: '2025-11-03',
    });
  },
);

describe('moving a passport to another profile', () => {
  let profileId;

  beforeEach(async () => {
    profileId = (await storeProfile(services, { name: 'Anna' })).id;
  });

  it('takes its holder’s visa and EES date along', async () => {
    await editDocument(services, anna.id, { profileId });

    expect(await holderOf(annasVisa)).toMatchObject({ profileId, eesFirstDate: '2025-11-03' });
  });

  it('takes the plans of their other documents along', async () => {
    await storeFullPlan(services, { documentId: annasVisa.id });

    await editDocument(services, anna.id, { profileId });

    expect(await listPlans(services.database)).toMatchObject([{ profileId }]);
  });

  it('takes its days along, and leaves none with their partner', async () => {
    await storeVisits(services, anna, [['2026-10-01', '2026-12-19', 'ESP']]);

    await editDocument(services, anna.id, { profileId });

    const travellers = await readTravellers(services.database);
    expect(travellers.map(({ holder, visits }) => [holder.name, visits.length])).toEqual([
      ['Me', 0],
      ['Anna', 1],
    ]);
  });

  it('leaves their partner behind', async () => {
    await editDocument(services, anna.id, { profileId });

    expect(await holderOf(tom)).toMatchObject({ profileId: tom.profileId, eesFirstDate: null });
  });

  it('joins them to their documents that are there already', async () => {
    const card = await storeDocument(services, { ...ANNA, type: 'id_card', profileId });

    await editDocument(services, anna.id, { profileId });

    expect(await holderOf(annasVisa)).toMatchObject({
      id: card.holderId,
      eesFirstDate: '2025-11-03',
    });
  });
});

describe('a document that is said to be someone else’s', () => {
  it('goes to them without the EES date', async () => {
    await editDocument(services, annasVisa.id, { holderId: tom.holderId });

    expect(await holderOf(annasVisa)).toMatchObject({ id: tom.holderId, eesFirstDate: null });
  });

  it('can go to a new person of the same name', async () => {
    await editDocument(services, annasVisa.id, { holderId: NEW_HOLDER });

    expect(await listHolders(services.database)).toHaveLength(3);
  });
});

it('two people who become one keep the earlier EES date', async () => {
  await holderTable.update(services.database, tom.holderId, { eesFirstDate: '2026-05-05' });

  await mergeHolders(services.database, anna.holderId, tom.holderId);

  expect(await listHolders(services.database)).toMatchObject([{ eesFirstDate: '2025-11-03' }]);
});

it('two people who become one keep the places where either needs no visa', async () => {
  await markVisaFree(services, { holderId: anna.holderId, place: 'JPN' });

  await mergeHolders(services.database, anna.holderId, tom.holderId);

  expect(await services.database.all('SELECT holderId, place FROM stayRules')).toEqual([
    { holderId: tom.holderId, place: 'JPN' },
  ]);
});

it.each([
  [{ daysPerVisit: 30 }, { daysPerVisit: 60 }, { daysPerVisit: 30 }],
  [{ monthsPerVisit: 6 }, { daysPerVisit: 90 }, { daysPerVisit: 90 }],
  [{ maxDays: 90, windowDays: 180 }, { daysPerVisit: 90 }, { maxDays: 90 }],
])('two people with the limits %j and %j keep the stricter', async (annas, toms, kept) => {
  await saveStayRule(services, { holderId: anna.holderId, place: 'THA' }, annas);
  await saveStayRule(services, { holderId: tom.holderId, place: 'THA' }, toms);

  await mergeHolders(services.database, anna.holderId, tom.holderId);

  expect(await stayRuleTable.all(services.database)).toMatchObject([kept]);
});

it('two people who become one keep a limit that only one of them had', async () => {
  await saveStayRule(services, { holderId: anna.holderId, place: 'THA' }, { daysPerVisit: 30 });
  await markVisaFree(services, { holderId: tom.holderId, place: 'THA' });

  await mergeHolders(services.database, anna.holderId, tom.holderId);

  expect(await stayRuleTable.all(services.database)).toMatchObject([{ daysPerVisit: 30 }]);
});

it('nothing is kept of a person whose last document is deleted', async () => {
  await deleteDocument(services, tom.id);

  expect(await holderTable.find(services.database, tom.holderId)).toBeNull();
});

describe('a profile of their own', () => {
  it('is named after them', async () => {
    await giveOwnProfiles(services, [await holderOf(anna)]);

    expect(await listHolders(services.database)).toMatchObject([{ name: 'Me' }, { name: 'Anna' }]);
  });

  it('is the empty one that was made for them', async () => {
    const { id } = await storeProfile(services, { name: 'anna' });

    await giveOwnProfiles(services, [await holderOf(anna)]);

    expect((await holderOf(anna)).profileId).toBe(id);
  });

  it('is not a namesake’s', async () => {
    const { id } = await storeProfile(services, { name: 'Anna' });
    await storeDocument(services, { ...ANNA, birthDate: '1951-01-01', profileId: id });

    await giveOwnProfiles(services, [await holderOf(anna)]);

    expect((await holderOf(anna)).name).toBe('Anna 2');
  });

  it('needs Pro', async () => {
    await setTier(services, { pro: false });

    const giving = giveOwnProfiles(services, [await holderOf(anna)]);

    await expect(giving).rejects.toMatchObject({ reason: 'profiles' });
  });
});
