import type { Sql } from './database';

/** Which tables a statement involves. Both answers may name too many, and never too few. */
export interface TableGraph {
  namedIn(statement: string): string[];
  changedBy(statement: string): string[];
}

interface SchemaEntry {
  type: 'table' | 'trigger';
  table: string;
  definition: string;
}

export async function readTableGraph(sql: Sql): Promise<TableGraph> {
  const schema = await sql.all<SchemaEntry>(`
    SELECT type, tbl_name AS "table", sql AS definition FROM sqlite_master
    WHERE type IN ('table', 'trigger')`);
  const tables = schema.filter(({ type }) => type === 'table').map(({ table }) => table);

  function namedIn(statement: string): string[] {
    const words = new Set(statement.match(/\w+/g));
    return tables.filter((table) => words.has(table));
  }

  const entries = schema.map((entry) => ({ ...entry, names: namedIn(entry.definition) }));

  function triggeredFrom(table: string): string[] {
    return entries
      .filter((entry) => entry.type === 'trigger' && entry.table === table)
      .flatMap(({ names }) => names);
  }

  function childrenOf(parent: string): string[] {
    return entries
      .filter(({ type, names }) => type === 'table' && names.includes(parent))
      .map(({ table }) => table);
  }

  function changedBy(statement: string): string[] {
    if (!/\b(INSERT|UPDATE|DELETE)\b/.test(statement)) return [];
    const cascades = /\bDELETE\b/.test(statement);
    // A Set's loop also visits what is added on the way.
    const changed = new Set(namedIn(statement));
    for (const table of changed) {
      const reached = [...triggeredFrom(table), ...(cascades ? childrenOf(table) : [])];
      reached.forEach((other) => changed.add(other));
    }
    return [...changed];
  }

  return { namedIn, changedBy };
}
