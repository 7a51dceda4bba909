import { FakeDisk } from '@test/fakes/disk';

import { createDatabase } from './database';

async function watching(table) {
  const connection = await new FakeDisk().connect();
  await connection.runScript(`
    CREATE TABLE shelves (id TEXT PRIMARY KEY, name TEXT);
    CREATE TABLE books (id TEXT PRIMARY KEY, shelfId TEXT REFERENCES shelves ON DELETE CASCADE);
    CREATE TABLE pages (bookId TEXT REFERENCES books ON DELETE CASCADE);
    CREATE TABLE labels (text TEXT);
    CREATE TRIGGER relabel AFTER UPDATE ON shelves BEGIN UPDATE labels SET text = NEW.name; END;
  `);
  const database = await createDatabase(connection);
  const watch = database.watch();
  await watch.database.all(`SELECT * FROM ${table}`);
  return { database, watch };
}

it('is outdated by a write to a table that it read', async () => {
  const { database, watch } = await watching('books');

  await database.transaction((sql) => sql.run("INSERT INTO books (id) VALUES ('a')"));

  expect(watch.isOutdated()).toBe(true);
});

it('is not outdated by a write to another table', async () => {
  const { database, watch } = await watching('books');

  await database.run("INSERT INTO shelves (id) VALUES ('a')");

  expect(watch.isOutdated()).toBe(false);
});

it('is outdated by a delete that cascades into its table', async () => {
  const { database, watch } = await watching('pages');

  await database.run('DELETE FROM shelves');

  expect(watch.isOutdated()).toBe(true);
});

it('is outdated by a trigger that writes to its table', async () => {
  const { database, watch } = await watching('labels');

  await database.run("UPDATE shelves SET name = 'Top'");

  expect(watch.isOutdated()).toBe(true);
});

it('is not outdated by its own write', async () => {
  const { watch } = await watching('books');

  await watch.database.run("INSERT INTO books (id) VALUES ('a')");

  expect(watch.isOutdated()).toBe(false);
});
