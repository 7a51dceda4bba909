import type { Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/lib/database';

/** Real SQLite, compiled to WebAssembly, for the preview and the tests. It does not encrypt. */
export function sqlJsConnection(database: Database): SqlConnection {
  return {
    async run(statement, parameters = []) {
      database.run(statement, parameters);
    },
    async all<Row>(statement: string, parameters: SqlValue[] = []): Promise<Row[]> {
      const [result] = database.exec(statement, parameters);
      return (result?.values ?? []).map((values) => {
        const row: Record<string, SqlValue> = {};
        result.columns.forEach((column, index) => (row[column] = values[index]));
        return row as Row;
      });
    },
    async runScript(script) {
      database.exec(script);
    },
    // The data lives in this object, which its owner keeps for the next connection.
    close: async () => undefined,
  };
}
