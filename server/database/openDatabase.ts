import { type ConnectionOptions, createConnection } from 'mysql2/promise';

import type { Config } from '../config';
import { loginOptions, NEEDS_TLS, reliesOnLoginCache } from './login';
import { migrate } from './migrate';
import { type Database, openPool } from './pool';

async function checkAndMigrate(login: ConnectionOptions): Promise<void> {
  const connection = await createConnection(login);
  try {
    if (await reliesOnLoginCache(connection)) throw new Error(NEEDS_TLS);
    await migrate(connection);
  } finally {
    await connection.end();
  }
}

/** Brings the database up to date and opens a pool on it. */
export async function openDatabase(config: Config): Promise<Database> {
  try {
    await checkAndMigrate(loginOptions(config));
  } catch (error) {
    const { host, pathname } = new URL(config.DATABASE_URL);
    const { message, code } = error as NodeJS.ErrnoException;
    const cause = code === 'PUBLIC_KEY_RETRIEVAL_NOT_ALLOWED' ? NEEDS_TLS : message || code;
    throw new Error(`DATABASE_URL (${host}${pathname}) is not usable: ${cause}.`);
  }
  return openPool(loginOptions(config), config.DATABASE_TIMEOUT_MS);
}
