import { createPool, type RowDataPacket } from 'mysql2/promise';
import { randomBytes } from 'node:crypto';

import {
  createDatabase,
  devDatabaseUrl,
  dropDatabase,
  explainDatabaseError,
} from '../../dev/database';

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** An empty database of its own, on the MySQL server that development uses. */
export async function createTestDatabase() {
  const address = new URL(devDatabaseUrl());
  address.pathname = `/stampfold_test_${randomBytes(6).toString('hex')}`;
  const url = address.href;
  await createDatabase(url).catch((error) => {
    throw new Error(explainDatabaseError(error));
  });
  const pool = createPool(url);

  return {
    url,
    async query(statement: string, values: unknown[] = []) {
      const [rows] = await pool.query<RowDataPacket[]>(statement, values);
      return rows;
    },
    async drop() {
      await pool.end();
      await dropDatabase(url);
    },
  };
}
