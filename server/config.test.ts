import { readConfig } from './config';

const DATABASE_URL = 'mysql://app@127.0.0.1/stampfold';

it('listens on loopback port 3000 and trusts no proxy by default', () => {
  const { HOST, PORT, TRUST_PROXY } = readConfig({ DATABASE_URL, PORT: '' });

  expect([HOST, PORT, TRUST_PROXY]).toEqual(['127.0.0.1', 3000, undefined]);
});

it.each([
  [{}, 'DATABASE_URL must be an address like mysql://'],
  [{ DATABASE_URL: 'postgres://app@127.0.0.1/stampfold' }, 'DATABASE_URL must be an address'],
  [{ DATABASE_URL: 'mysql://app@127.0.0.1' }, 'DATABASE_URL must name a database'],
  [{ DATABASE_URL, PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535'],
  [{ DATABASE_URL, PORT: '70000' }, 'PORT must be a whole number from 0 to 65535'],
  [{ DATABASE_URL, DATABASE_TLS: 'yes' }, 'DATABASE_TLS must be verify-identity or verify-ca'],
  [{ DATABASE_URL, DATABASE_TLS: 'verify-ca' }, 'DATABASE_CA_FILE must be set for verify-ca'],
  [{ DATABASE_URL, REQUEST_TIMEOUT_MS: '30s' }, 'REQUEST_TIMEOUT_MS must be a whole number'],
  [{ DATABASE_URL, SUPPORT_EMAIL: 'help' }, 'SUPPORT_EMAIL must be an email address'],
])('names the setting at fault in %j', (environment, message) => {
  expect(() => readConfig(environment)).toThrow(message);
});
