import { createConnection } from 'mysql2/promise';
import { userInfo } from 'node:os';

import { loginOptions } from '../server/database/login';

// Tried in turn: the login that ADD_LOGIN makes, a root with no password, and the socket by which
// a new MariaDB on Debian or Ubuntu knows its administrator.
const LOCAL_URLS = [
  'mysql://stampfold:stampfold@127.0.0.1:3306/stampfold',
  'mysql://root@127.0.0.1:3306/stampfold',
  `mysql://${userInfo().username}@localhost/stampfold?socketPath=/run/mysqld/mysqld.sock`,
];
const ADD_LOGIN = 'sudo mysql < dev/login.sql';

/** Runs a statement about the database that `url` names (`??`), which need not exist. */
async function administer(url: string, statement: string): Promise<void> {
  const address = new URL(url);
  const name = decodeURIComponent(address.pathname.slice(1));
  address.pathname = '/';

  const login = loginOptions({ ...process.env, DATABASE_URL: address.href });
  const connection = await createConnection(login);
  try {
    await connection.query(statement, [name]);
  } finally {
    await connection.end();
  }
}

/** Makes the development database, or one called `name` beside it, and gives its address. */
export async function createDatabase(name?: string): Promise<string> {
  const failures: NodeJS.ErrnoException[] = [];
  for (const url of process.env.DATABASE_URL ? [process.env.DATABASE_URL] : LOCAL_URLS) {
    try {
      const address = new URL(url);
      if (name) address.pathname = `/${name}`;
      await administer(address.href, 'CREATE DATABASE IF NOT EXISTS ??');
      return address.href;
    } catch (error) {
      failures.push(error as NodeJS.ErrnoException);
    }
  }
  const [{ message, code }] = failures;
  throw new Error(
    `MySQL is not usable (${message || code}). Start it and run "${ADD_LOGIN}" once, or set DATABASE_URL=mysql://user:password@host:3306/stampfold.`,
  );
}

export function dropDatabase(url: string): Promise<void> {
  return administer(url, 'DROP DATABASE IF EXISTS ??');
}
