import { Mutex } from 'async-mutex';

import { readTableGraph } from './tableGraph';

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
  watch(): Watch;
}

/** The same database, which notes the tables that are read through it. */
export interface Watch {
  database: Database;
  /** Whether someone else has written to one of those tables since. */
  isOutdated(): boolean;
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
export async function createDatabase(connection: SqlConnection): Promise<Database> {
  const queue = new Mutex();
  const { namedIn, changedBy } = await readTableGraph(connection);
  const writeCounts = new Map<string, number>();
  const writesTo = (table: string): number => writeCounts.get(table) ?? 0;

  function open(onStatement?: (statement: string) => void): Database {
    function noted(statement: string): string {
      onStatement?.(statement);
      for (const table of changedBy(statement)) writeCounts.set(table, writesTo(table) + 1);
      return statement;
    }

    const sql: Sql = {
      run: (statement, parameters) => connection.run(noted(statement), parameters),
      all: (statement, parameters) => connection.all(noted(statement), parameters),
    };
    return {
      run: (statement, parameters) => queue.runExclusive(() => sql.run(statement, parameters)),
      all: (statement, parameters) => queue.runExclusive(() => sql.all(statement, parameters)),
      transaction: (work) => queue.runExclusive(() => inTransaction(connection, () => work(sql))),
      watch,
    };
  }

  function watch(): Watch {
    const knownWrites = new Map<string, number>();
    const knownWritesTo = (table: string): number => knownWrites.get(table) ?? writesTo(table);
    return {
      database: open((statement) => {
        for (const table of namedIn(statement)) knownWrites.set(table, knownWritesTo(table));
        for (const table of changedBy(statement)) knownWrites.set(table, knownWritesTo(table) + 1);
      }),
      isOutdated: () => [...knownWrites].some(([table, count]) => writesTo(table) > count),
    };
  }

  return open();
}
