import { FakeDisk } from '@test/fakes/disk';

import { createDatabase, defineTable, migrate } from '.';

const FIRST_VERSION = `
  CREATE TABLE people (id TEXT PRIMARY KEY, name TEXT, isAdult INTEGER, tags TEXT);
  CREATE TABLE pets (id TEXT PRIMARY KEY, ownerId TEXT REFERENCES people ON DELETE CASCADE);
`;
const people = defineTable('people', { key: 'id', booleans: ['isAdult'], json: ['tags'] });
const pets = defineTable('pets', { key: 'id' });
const ada = { id: 'ada', name: 'Ada', isAdult: true, tags: ['a', 'b'] };

async function openDatabase() {
  const connection = await new FakeDisk().connect();
  await migrate(connection, [FIRST_VERSION]);
  return { connection, database: await createDatabase(connection) };
}

describe('a table', () => {
  it('gives back booleans and JSON as they were put', async () => {
    const { database } = await openDatabase();
    await people.put(database, ada);

    expect(await people.find(database, 'ada')).toEqual(ada);
  });

  it('keeps text that looks like SQL as text', async () => {
    const { database } = await openDatabase();
    await people.put(database, { ...ada, name: "'); DROP TABLE people; --" });

    expect((await people.find(database, 'ada')).name).toBe("'); DROP TABLE people; --");
  });

  it('overwrites a row without firing its delete cascades', async () => {
    const { database } = await openDatabase();
    await people.put(database, ada);
    await pets.put(database, { id: 'cat', ownerId: 'ada' });

    await people.put(database, { ...ada, name: 'Ada L.' });

    expect(await pets.all(database)).toHaveLength(1);
  });

  it('puts more rows than one statement holds', async () => {
    const { database } = await openDatabase();

    await people.putAll(
      database,
      Array.from({ length: 250 }, (_, id) => ({ ...ada, id: `${id}` })),
    );

    expect(await people.all(database)).toHaveLength(250);
  });

  it('enforces foreign keys', async () => {
    const { database } = await openDatabase();

    await expect(pets.put(database, { id: 'cat', ownerId: 'nobody' })).rejects.toThrow(
      'FOREIGN KEY',
    );
  });
});

describe('a transaction that fails', () => {
  function addAdaAndFail(database) {
    return database.transaction(async (sql) => {
      await people.put(sql, ada);
      throw new Error('halfway');
    });
  }

  it('leaves nothing behind', async () => {
    const { database } = await openDatabase();

    await expect(addAdaAndFail(database)).rejects.toThrow('halfway');
    expect(await people.all(database)).toEqual([]);
  });

  it('does not take a write made meanwhile down with it', async () => {
    const { database } = await openDatabase();

    await Promise.allSettled([addAdaAndFail(database), people.put(database, { ...ada, id: 'bo' })]);

    expect(await people.all(database)).toMatchObject([{ id: 'bo' }]);
  });
});

describe('a migration', () => {
  it('rebuilds a table without losing the rows that hang on it', async () => {
    const { connection, database } = await openDatabase();
    await people.put(database, ada);
    await pets.put(database, { id: 'cat', ownerId: 'ada' });
    const rebuild = `
      CREATE TABLE rebuilt (id TEXT PRIMARY KEY);
      INSERT INTO rebuilt SELECT id FROM people;
      DROP TABLE people;
      ALTER TABLE rebuilt RENAME TO people;
    `;

    await migrate(connection, [FIRST_VERSION, rebuild]);

    expect(await pets.all(database)).toHaveLength(1);
  });

  it('changes nothing when a later one fails', async () => {
    const { connection, database } = await openDatabase();
    await people.put(database, ada);

    const upgrade = migrate(connection, [FIRST_VERSION, 'DELETE FROM people', 'NOT SQL']);

    await expect(upgrade).rejects.toThrow('syntax error');
    expect(await people.all(database)).toEqual([ada]);
  });
});
