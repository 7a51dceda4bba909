import { createConnection } from 'mysql2/promise';

const LOCAL_DATABASE_URL = 'mysql://root@127.0.0.1:3306/stampfold';

/** The database for development. Tests make their own on the same MySQL server. */
export function devDatabaseUrl(): string {
  return process.env.DATABASE_URL || LOCAL_DATABASE_URL;
}

/** Runs a statement about the database that `url` names (`??`), which need not exist. */
async function administer(url: string, statement: string): Promise<void> {
  const address = new URL(url);
  const name = decodeURIComponent(address.pathname.slice(1));
  address.pathname = '/';

  const connection = await createConnection(address.href);
  try {
    await connection.query(statement, [name]);
  } finally {
    await connection.end();
  }
}

export function createDatabase(url: string): Promise<void> {
  return administer(url, 'CREATE DATABASE IF NOT EXISTS ??');
}

export function dropDatabase(url: string): Promise<void> {
  return administer(url, 'DROP DATABASE IF EXISTS ??');
}

/** One line for a `createDatabase` that failed: the cause, and what to set. */
export function explainDatabaseError(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return `MySQL is not reachable (${message || code}). Start it, or set DATABASE_URL=mysql://user:password@host:3306/stampfold.`;
}
