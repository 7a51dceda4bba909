import type { Sql, SqlValue } from './database';
import { insertRows, quoted } from './insertRows';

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

  async function putAll(sql: Sql, rows: Row[]): Promise<void> {
    if (rows.length === 0) return;
    const columns = columnsOf(rows[0]);
    const overwrites = columns.map(quoted).map((column) => `${column} = excluded.${column}`);
    await insertRows(sql, {
      table: name,
      columns,
      rows: rows.map((row) => encode(row, columns)),
      onConflict: `ON CONFLICT (${key}) DO UPDATE SET ${overwrites.join()}`,
    });
  }

  return {
    all,
    find: async (sql, id) => (await all(sql, `WHERE ${key} = ?`, [id]))[0] ?? null,
    put: (sql, row) => putAll(sql, [row]),
    putAll,
    update(sql, id, changes) {
      const columns = columnsOf(changes);
      const assignments = columns.map((column) => `${quoted(column)} = ?`).join();
      const parameters = [...encode(changes, columns), id];
      return sql.run(`UPDATE ${name} SET ${assignments} WHERE ${key} = ?`, parameters);
    },
    remove: (sql, id) => sql.run(`DELETE FROM ${name} WHERE ${key} = ?`, [id]),
  };
}
