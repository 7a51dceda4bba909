import { NeedsProError } from '@/features/subscription/headless';
import { storeDocument } from '@test/builders';
import { createTestServices, setTier } from '@test/services';

import { markVisaFree, removeStayRule, saveStayRule, stayRuleTable } from './stayRuleStorage';

let services;
let thailand;

beforeEach(async () => {
  services = await createTestServices({ pro: true });
  thailand = { holderId: (await storeDocument(services)).holderId, place: 'THA' };
});

const listRules = () => stayRuleTable.all(services.database);

it.each([
  ['Enter a whole number from 1 to 3650', { daysPerVisit: 0 }],
  ['Enter a whole number from 1 to 120', { monthsPerVisit: 1.5 }],
  ['The period must be longer', { maxDays: 90, windowDays: 90 }],
  ['A stay rule has one limit', { daysPerVisit: 60, monthsPerVisit: 2 }],
])('refuses a rule with "%s"', async (message, limit) => {
  await expect(saveStayRule(services, thailand, limit)).rejects.toThrow(message);
});

it('replaces the earlier rule of a person and place', async () => {
  await saveStayRule(services, thailand, { maxDays: 90, windowDays: 180 });
  await saveStayRule(services, thailand, { daysPerVisit: 60 });

  expect(await listRules()).toMatchObject([{ maxDays: null, daysPerVisit: 60 }]);
});

it('needs Pro for a limit', async () => {
  await setTier(services, { pro: false });

  await expect(saveStayRule(services, thailand, { daysPerVisit: 60 })).rejects.toThrow(
    NeedsProError,
  );
});

it('lets Free say that no visa is needed, and keeps a limit from before', async () => {
  await saveStayRule(services, thailand, { daysPerVisit: 60 });
  await setTier(services, { pro: false });

  await markVisaFree(services, thailand);

  expect(await listRules()).toMatchObject([{ ...thailand, daysPerVisit: 60 }]);
});

it('still knows that no visa is needed once the limit is removed', async () => {
  await saveStayRule(services, thailand, { daysPerVisit: 60 });

  await removeStayRule(services, (await listRules())[0]);

  expect(await listRules()).toMatchObject([{ ...thailand, daysPerVisit: null }]);
});
