import { listHolders } from '@/features/holders/headless';
import { storeDocument } from '@test/builders';
import { createTestServices } from '@test/services';

it.each([
  ['documents', 'surname'],
  ['documents', 'givenNames'],
  ['documents', 'birthDate'],
  ['documents', 'nationality'],
  ['documents', 'sex'],
  ['holders', 'eesFirstDate'],
  ['profiles', 'name'],
])('lists the holders anew after a change to %s.%s', async (table, column) => {
  const { database } = await createTestServices();
  await storeDocument({ database });
  await listHolders(database);

  await database.run(`UPDATE ${table} SET ${column} = 'changed'`);

  expect(await listHolders(database)).toMatchObject([{ [column]: 'changed' }]);
});
