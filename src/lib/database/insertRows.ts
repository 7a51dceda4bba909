import type { Sql, SqlValue } from './database';

// Well under SQLite's limit of 32,766 parameters a statement.
const ROWS_PER_STATEMENT = 100;

export function quoted(name: string): string {
  return `"${name.replaceAll('"', '""')}"`;
}

interface Insert {
  table: string;
  columns: string[];
  rows: SqlValue[][];
  /** An ON CONFLICT clause. INSERT OR REPLACE would delete the old row, and fire its cascades. */
  onConflict?: string;
}

export async function insertRows(
  sql: Sql,
  { table, columns, rows, onConflict = '' }: Insert,
): Promise<void> {
  const placeholders = `(${columns.map(() => '?').join()})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await sql.run(
      `INSERT INTO ${quoted(table)} (${columns.map(quoted).join()})
       VALUES ${batch.map(() => placeholders).join()} ${onConflict}`,
      batch.flat(),
    );
  }
}
