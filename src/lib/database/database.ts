import { Mutex } from 'async-mutex';

export type SqlValue = string | number | Uint8Array | null;

/** The database, or a transaction in it. */
export interface Sql {
  run(statement: string, parameters?: SqlValue[]): Promise<void>;
  all<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends Sql {
  /** Runs several statements that take no parameters. */
  runScript(script: string): Promise<void>;
  close(): Promise<void>;
}

export interface Database extends Sql {
  /** All or nothing. Inside, use only the `sql` handed in: the database itself waits its turn. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
}

export async function inTransaction<Result>(
  connection: SqlConnection,
  work: (sql: Sql) => Promise<Result>,
): Promise<Result> {
  await connection.runScript('BEGIN IMMEDIATE');
  try {
    const result = await work(connection);
    await connection.runScript('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and saying so would hide the cause.
    await connection.runScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** One queue over one connection, so that no query lands inside another's transaction. */
export function createDatabase(connection: SqlConnection): Database {
  const queue = new Mutex();
  return {
    run: (statement, parameters) => queue.runExclusive(() => connection.run(statement, parameters)),
    all: (statement, parameters) => queue.runExclusive(() => connection.all(statement, parameters)),
    transaction: (work) => queue.runExclusive(() => inTransaction(connection, work)),
  };
}
