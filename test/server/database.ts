import { createPool, type RowDataPacket } from 'mysql2/promise';
import { randomBytes } from 'node:crypto';

import { createDatabase, dropDatabase } from '../../dev/database';
import { loginOptions } from '../../server/database/login';

/** An empty database of its own, on the MySQL server that development uses. */
export async function createTestDatabase() {
  const url = await createDatabase(`stampfold_test_${randomBytes(6).toString('hex')}`);
  const pool = createPool(loginOptions({ ...process.env, DATABASE_URL: url }));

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
