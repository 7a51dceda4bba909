import { storeDocument } from '@test/builders';
import { createTestServices } from '@test/services';
import { backUp, restore } from '@test/wallets';

import { documentTable, listDocuments } from './documentTable';

let services, database, first, second;
beforeEach(async () => {
  services = await createTestServices();
  database = services.database;
  await storeDocument(services, { number: 'ONE' });
  await storeDocument(services, { number: 'TWO' });
  [first, second] = await listDocuments(database);
});

const numbers = async () => (await listDocuments(database)).map(({ number }) => number);

it('reads again the document that changed, and no other', async () => {
  await documentTable.update(database, first.id, { number: 'NEW' });

  const [changed, other] = await listDocuments(database);

  expect(changed).toEqual({ ...first, number: 'NEW' });
  expect(other).toBe(second);
});

it('sees a change that a foreign key made', async () => {
  await documentTable.update(database, first.id, { replacedById: second.id });
  await listDocuments(database);

  await documentTable.remove(database, second.id);

  expect(await listDocuments(database)).toMatchObject([{ replacedById: null }]);
});

it('forgets a change that was rolled back', async () => {
  const failing = database.transaction(async (sql) => {
    await documentTable.update(sql, first.id, { number: 'NEW' });
    await listDocuments(sql);
    throw new Error('Disk full');
  });
  await expect(failing).rejects.toThrow();

  expect(await numbers()).toEqual(['ONE', 'TWO']);
});

it('loses no document to a write that lands while it reads', async () => {
  await documentTable.update(database, first.id, { number: 'NEW' });

  const [listed] = await Promise.all([
    numbers(),
    documentTable.update(database, first.id, { number: 'NEWER' }),
  ]);

  expect(listed).toEqual(['NEWER', 'TWO']);
});

it('goes back with a restored backup', async () => {
  const backup = await backUp(services);
  await documentTable.update(database, first.id, { number: 'NEW' });
  await listDocuments(database);

  await restore(services, backup);

  expect(await numbers()).toEqual(['ONE', 'TWO']);
});
