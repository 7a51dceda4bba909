import { deleteDocument, editDocument } from '@/features/documents/headless';
import { listHolders } from '@/features/holders/headless';
import { storeDocument } from '@test/builders';
import { createTestServices } from '@test/services';
import { storeVisa } from '@test/visits/builders';

import { setEesDate } from './eesStorage';

let services;
let visa;

beforeEach(async () => {
  services = await createTestServices();
  await storeDocument(services);
  visa = await storeVisa(services);
  await setEesDate(services, visa.holderId, '2025-11-03');
});

async function eesDates() {
  return (await listHolders(services.database)).map(({ eesFirstDate }) => eesFirstDate);
}

it.each([
  ['2025-10-11', 'EES began on 12 Oct 2025'],
  ['2027-01-08', 'This day is still to come'],
])('refuses %s', async (date, message) => {
  await expect(setEesDate(services, visa.holderId, date)).rejects.toThrow(message);
});

it('clears one person’s date and not their partner’s', async () => {
  const partner = await storeDocument(services, { givenNames: 'TOM', birthDate: null });
  await setEesDate(services, partner.holderId, '2026-05-01');

  await setEesDate(services, partner.holderId, null);

  expect(await eesDates()).toEqual(['2025-11-03', null]);
});

it('keeps the date when the Schengen switch is turned off and on', async () => {
  await editDocument(services, visa.id, { isSchengen: false });
  await editDocument(services, visa.id, { isSchengen: true });

  expect(await eesDates()).toEqual(['2025-11-03']);
});

it('keeps the date when the only visa is deleted', async () => {
  await deleteDocument(services, visa.id);

  expect(await eesDates()).toEqual(['2025-11-03']);
});
