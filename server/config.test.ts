import { readConfig } from './config';

const DATABASE_URL = 'mysql://app@127.0.0.1/stampfold';

it('listens on loopback port 3000 and trusts no proxy by default', () => {
  expect(readConfig({ DATABASE_URL, PORT: '' })).toEqual({
    DATABASE_URL,
    HOST: '127.0.0.1',
    PORT: 3000,
  });
});

it.each([
  [{}, 'DATABASE_URL must be an address like mysql://'],
  [{ DATABASE_URL: 'postgres://app@127.0.0.1/stampfold' }, 'DATABASE_URL must be an address'],
  [{ DATABASE_URL: 'mysql://app@127.0.0.1' }, 'DATABASE_URL must name a database'],
  [{ DATABASE_URL, PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535'],
  [{ DATABASE_URL, PORT: '70000' }, 'PORT must be a whole number from 0 to 65535'],
])('names the setting at fault in %j', (environment, message) => {
  expect(() => readConfig(environment)).toThrow(message);
});
