import type { Sql, SqlValue } from './database';

// Half SQLite's limit. It journals each page that a statement touches, so large ones are quicker.
const MOST_PARAMETERS = 16_000;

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
  const rowsPerStatement = Math.floor(MOST_PARAMETERS / columns.length);
  for (let start = 0; start < rows.length; start += rowsPerStatement) {
    const batch = rows.slice(start, start + rowsPerStatement);
    await sql.run(
      `INSERT INTO ${quoted(table)} (${columns.map(quoted).join()})
       VALUES ${batch.map(() => placeholders).join()} ${onConflict}`,
      batch.flat(),
    );
  }
}
