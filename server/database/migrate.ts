import type { Connection, RowDataPacket } from 'mysql2/promise';

const MIGRATION_LOCK = 'stampfold_migrations';
const LOCK_WAIT_SECONDS = 60;

// Only append. MySQL commits each schema change at once, so each must be safe to run again.
const MIGRATIONS = [
  `CREATE TABLE IF NOT EXISTS shares (
     id BINARY(32) NOT NULL PRIMARY KEY,
     device_hash BINARY(32) NOT NULL,
     sealed_fields BLOB NULL,
     expires_at_ms BIGINT NULL,
     INDEX shares_by_expiry (expires_at_ms)
   ) ENGINE = InnoDB`,
];

/** Copies that start together take turns. Closing the connection lets the next one in. */
export async function migrate(connection: Connection): Promise<void> {
  const [[{ locked }]] = await connection.query<RowDataPacket[]>(
    'SELECT GET_LOCK(?, ?) AS locked',
    [MIGRATION_LOCK, LOCK_WAIT_SECONDS],
  );
  if (!locked) throw new Error('another copy of the server is still migrating it');

  await connection.query('CREATE TABLE IF NOT EXISTS migrations (version INT PRIMARY KEY)');
  const [applied] = await connection.query<RowDataPacket[]>('SELECT version FROM migrations');
  if (applied.length > MIGRATIONS.length) throw new Error('a newer release has migrated it');

  for (let index = applied.length; index < MIGRATIONS.length; index += 1) {
    await connection.query(MIGRATIONS[index]);
    await connection.query('INSERT INTO migrations (version) VALUES (?)', [index + 1]);
  }
}
