import { createTestServices } from '@test/services';

import { hasRoom, isPastCap, readIsPro, refreshEntitlement } from './headless';

it.each([
  ['documents', 10],
  ['profiles', 1],
  ['standalonePlans', 1],
  ['planSteps', 5],
  ['planAttachments', 2],
])('caps %s at %i on Free', (cap, limit) => {
  expect([hasRoom(cap, limit - 1, false), hasRoom(cap, limit, false)]).toEqual([true, false]);
});

it('has no cap on Pro', () => {
  expect(hasRoom('documents', 5000, true)).toBe(true);
});

it('keeps the oldest items within the cap', () => {
  const profiles = [{ id: 'oldest' }, { id: 'newer' }];

  expect(profiles.map(({ id }) => isPastCap('profiles', profiles, id, false))).toEqual([
    false,
    true,
  ]);
});

it('takes the store’s word that Pro has ended', async () => {
  const services = await createTestServices({ pro: true });
  services.billing.pro = false;

  await refreshEntitlement(services);

  expect(await readIsPro(services.database)).toBe(false);
});

it('keeps the cached tier while the store is out of reach', async () => {
  const services = await createTestServices({ pro: true });
  services.billing.fails = true;

  await refreshEntitlement(services);

  expect(await readIsPro(services.database)).toBe(true);
});
