import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';

import {
  aShare,
  createTestDatabase,
  openLink,
  postShare,
  randomToken,
  startServerProcess,
} from '@test/server';

let database;
let servers;
beforeEach(async () => {
  database = await createTestDatabase();
  servers = [];
});
afterEach(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await database.drop();
});

async function start() {
  const server = await startServerProcess({ DATABASE_URL: database.url });
  servers.push(server);
  return server;
}

it('answers its health check, then exits with 0 when asked to stop', async () => {
  const server = await start();

  expect(await (await fetch(`${server.url}/health`)).json()).toEqual({ status: 'ok' });
  expect(await server.stop()).toBe(0);
});

it('stops although a client holds a connection open', async () => {
  const server = await start();
  const { port, hostname } = new URL(server.url);
  await once(connect(Number(port), hostname), 'connect');
  await fetch(`${server.url}/health`);

  expect(await server.stop()).toBe(0);
});

it('serves the same links from copies that start together on an empty database', async () => {
  const [first, second] = await Promise.all([start(), start()]);
  const share = aShare();

  await postShare(first, share);

  expect((await openLink(second, share.token)).status).toBe(200);
});

it('erases the fields of an expired link that nobody opens', async () => {
  await postShare(await start(), aShare());
  await database.query('UPDATE shares SET expires_at_ms = ?', [Date.now()]);

  await start();

  const rows = await database.query('SELECT sealed_fields FROM shares');
  expect(rows).toEqual([{ sealed_fields: null }]);
});

it('erases a backlog of 2,500 expired links', async () => {
  await start();
  const rows = Array.from({ length: 2500 }, () => [randomBytes(32), randomBytes(32), 'fields', 1]);
  await database.query('INSERT INTO shares VALUES ?', [rows]);

  await start();

  expect(await database.query('SELECT id FROM shares WHERE sealed_fields IS NOT NULL')).toEqual([]);
});

it('does not call a link ended when the database fails', async () => {
  const server = await start();
  await database.query('DROP TABLE shares');

  expect(await openLink(server, randomToken())).toMatchObject({
    status: 503,
    html: expect.stringContaining('Try again shortly'),
  });
});

it('says why it cannot use the database', async () => {
  await expect(startServerProcess({ DATABASE_URL: `${database.url}_missing` })).rejects.toThrow(
    /exited with 1: .*DATABASE_URL .* is not usable: .*database/,
  );
});

it('refuses a database that a newer release has migrated', async () => {
  await start();
  await database.query('INSERT INTO migrations (version) VALUES (1000)');

  await expect(start()).rejects.toThrow('a newer release has migrated it');
});
