import type { Sql, SqlValue } from './database';

type Column<Row> = keyof Row & string;

interface TableOptions<Row> {
  key: Column<Row>;
  /** Columns that SQLite holds as 0 or 1. */
  booleans?: Column<Row>[];
  /** Columns that SQLite holds as JSON text. */
  json?: Column<Row>[];
}

export interface Table<Row> {
  /** `clause` follows the table's name, as in `WHERE profileId = ? ORDER BY createdAt`. */
  all(sql: Sql, clause?: string, parameters?: SqlValue[]): Promise<Row[]>;
  find(sql: Sql, key: string): Promise<Row | null>;
  /** Adds the row, or overwrites the one with its key. */
  put(sql: Sql, row: Row): Promise<void>;
  putAll(sql: Sql, rows: Row[]): Promise<void>;
  update(sql: Sql, key: string, changes: Partial<Row>): Promise<void>;
  remove(sql: Sql, key: string): Promise<void>;
}

// Well under SQLite's limit of 32,766 parameters a statement.
const ROWS_PER_STATEMENT = 100;

/** Reads and writes a table whose columns are named after the fields of `Row`. */
export function defineTable<Row extends object>(
  name: string,
  { key, booleans = [], json = [] }: TableOptions<Row>,
): Table<Row> {
  function columnsOf(row: Partial<Row>): Column<Row>[] {
    return Object.keys(row) as Column<Row>[];
  }

  function encode(row: Partial<Row>, columns: Column<Row>[]): SqlValue[] {
    return columns.map((column) => {
      if (json.includes(column)) return JSON.stringify(row[column]);
      if (booleans.includes(column)) return Number(row[column]);
      return row[column] as SqlValue;
    });
  }

  function decode(stored: Record<string, unknown>): Row {
    for (const column of booleans) stored[column] = stored[column] === 1;
    for (const column of json) stored[column] = JSON.parse(stored[column] as string);
    return stored as Row;
  }

  async function all(sql: Sql, clause: string = '', parameters: SqlValue[] = []): Promise<Row[]> {
    const statement = `SELECT * FROM ${name} ${clause}`;
    return (await sql.all<Record<string, unknown>>(statement, parameters)).map(decode);
  }

  async function putBatch(sql: Sql, rows: Row[]): Promise<void> {
    const columns = columnsOf(rows[0]);
    const names = columns.map((column) => `"${column}"`);
    const placeholders = `(${columns.map(() => '?').join()})`;
    // Not INSERT OR REPLACE, which deletes the old row first and so fires its cascades.
    await sql.run(
      `INSERT INTO ${name} (${names.join()}) VALUES ${rows.map(() => placeholders).join()}
       ON CONFLICT ("${key}") DO UPDATE SET ${names.map((column) => `${column} = excluded.${column}`).join()}`,
      rows.flatMap((row) => encode(row, columns)),
    );
  }

  return {
    all,
    find: async (sql, id) => (await all(sql, `WHERE "${key}" = ?`, [id]))[0] ?? null,
    put: (sql, row) => putBatch(sql, [row]),
    async putAll(sql, rows) {
      for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
        await putBatch(sql, rows.slice(start, start + ROWS_PER_STATEMENT));
      }
    },
    update(sql, id, changes) {
      const columns = columnsOf(changes);
      const assignments = columns.map((column) => `"${column}" = ?`).join();
      const parameters = [...encode(changes, columns), id];
      return sql.run(`UPDATE ${name} SET ${assignments} WHERE "${key}" = ?`, parameters);
    },
    remove: (sql, id) => sql.run(`DELETE FROM ${name} WHERE "${key}" = ?`, [id]),
  };
}
