import {
  aShare,
  askAboutLink,
  createTestDatabase,
  openLink,
  postShare,
  randomToken,
  revokeLink,
  startDatabaseProxy,
  startServerProcess,
} from '@test/server';

const MORE_THAN_THE_POOL = 25;

let database;
let proxy;
let server;

const checkHealth = () => fetch(`${server.url}/health`);
const manyChecks = () => Promise.all(Array.from({ length: MORE_THAN_THE_POOL }, checkHealth));
const statusesOf = (responses) => new Set(responses.map(({ status }) => status));

beforeAll(async () => {
  database = await createTestDatabase();
});
beforeEach(async () => {
  proxy = await startDatabaseProxy(database.url);
  server = await startServerProcess({ DATABASE_URL: proxy.url, DATABASE_TIMEOUT_MS: '1000' });
  await manyChecks();
  proxy.silenceOpenConnections();
});
afterEach(async () => {
  await server.stop();
  proxy.stop();
});
afterAll(() => database.drop());

it('answers 503 on every route that needs the database', async () => {
  proxy.passNewConnections(false);

  const responses = await Promise.all([
    checkHealth(),
    postShare(server, aShare()),
    askAboutLink(server, randomToken()),
    revokeLink(server, randomToken()),
    openLink(server, randomToken()),
  ]);

  expect(statusesOf(responses)).toEqual(new Set([503]));
});

it('loses one request to a whole pool of silent connections', async () => {
  expect((await checkHealth()).status).toBe(503);

  expect(statusesOf(await manyChecks())).toEqual(new Set([200]));
});

it('answers the requests that wait for a connection too', async () => {
  proxy.passNewConnections(false);

  expect(statusesOf(await manyChecks())).toEqual(new Set([503]));
});

it('recovers from a spell in which new connections were silent too', async () => {
  proxy.passNewConnections(false);
  await manyChecks();

  proxy.passNewConnections(true);
  await checkHealth();

  expect((await checkHealth()).status).toBe(200);
});

it('still shuts down', async () => {
  expect(await server.stop()).toBe(0);
});
