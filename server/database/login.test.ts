import { createTestDatabase } from '@test/server';

import { readConfig } from '../config';
import { loginOptions } from './login';
import { openDatabase } from './openDatabase';

it.each([
  ['127.0.0.1', true],
  ['localhost', true],
  ['[::1]', true],
  ['db.example.com', false],
  ['127.0.0.1.example.com', false],
  ['192.0.2.7', false],
])('trusts a key that %s sends without TLS: %s', (host, isTrusted) => {
  const options = loginOptions({ DATABASE_URL: `mysql://app:secret@${host}:3306/stampfold` });

  expect(options.allowPublicKeyRetrieval).toBe(isTrusted);
});

// MariaDB has neither this login nor a certificate. CI sets this for the MySQL that it starts.
const MYSQL_CA_FILE = process.env.MYSQL_CA_FILE;
const describeOnMysql = MYSQL_CA_FILE ? describe : describe.skip;

describeOnMysql('MySQL’s default login', () => {
  const AS_IF_REMOTE = '?allowPublicKeyRetrieval=false';
  let database;
  beforeAll(async () => {
    database = await createTestDatabase();
  });
  // This empties MySQL's login cache, as a restart does.
  beforeEach(() => database.query('FLUSH PRIVILEGES'));
  afterAll(() => database.drop());

  /** Gives the connection's TLS cipher, which is empty without TLS. */
  async function logIn(query, settings) {
    const config = readConfig({ DATABASE_URL: database.url + query, ...settings });
    const pool = await openDatabase(config);
    const [{ Value }] = await pool.query("SHOW STATUS LIKE 'Ssl_cipher'").finally(pool.close);
    return Value;
  }

  it('works on loopback without TLS', async () => {
    expect(await logIn('')).toBe('');
  });

  it('asks for TLS elsewhere', async () => {
    await expect(logIn(AS_IF_REMOTE)).rejects.toThrow('Set DATABASE_TLS');
  });

  it('asks for TLS although the login cache would let it in for now', async () => {
    await logIn('');

    await expect(logIn(AS_IF_REMOTE)).rejects.toThrow('Set DATABASE_TLS');
  });

  it('works over TLS with the certificate that MySQL made itself', async () => {
    const settings = { DATABASE_TLS: 'verify-ca', DATABASE_CA_FILE: MYSQL_CA_FILE };

    expect(await logIn(AS_IF_REMOTE, settings)).toMatch(/^TLS_/);
  });

  it('refuses a certificate that no known authority signed', async () => {
    await expect(logIn('', { DATABASE_TLS: 'verify-identity' })).rejects.toThrow('self-signed');
  });

  it('refuses a certificate for another name', async () => {
    const settings = { DATABASE_TLS: 'verify-identity', DATABASE_CA_FILE: MYSQL_CA_FILE };

    await expect(logIn('', settings)).rejects.toThrow('does not match');
  });
});
