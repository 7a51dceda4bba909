import { inTransaction, type SqlConnection } from './database';
import { type Migration, MIGRATIONS } from './migrations';

export const DATABASE_VERSION = MIGRATIONS.length;

export class NewerDatabaseError extends Error {}

/** Brings the database up to date, all or nothing, and leaves foreign keys on. */
export async function migrate(
  connection: SqlConnection,
  migrations: Migration[] = MIGRATIONS,
): Promise<void> {
  const [{ user_version: version }] = await connection.all<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version > migrations.length) throw new NewerDatabaseError();

  if (version < migrations.length) {
    // A migration that rebuilds a table would otherwise fire its delete cascades.
    await connection.runScript('PRAGMA foreign_keys = OFF');
    await inTransaction(connection, async () => {
      for (const migration of migrations.slice(version)) {
        if (typeof migration === 'string') await connection.runScript(migration);
        else await migration(connection);
      }
      await connection.runScript(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  await connection.runScript('PRAGMA foreign_keys = ON');
}

/** Gives an empty database the tables that it had at a version. */
export function createSchema(connection: SqlConnection, version: number): Promise<void> {
  return migrate(connection, MIGRATIONS.slice(0, version));
}
