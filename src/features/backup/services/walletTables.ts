import { insertRows, quoted, type Sql } from '@/lib/database';
import { UserError } from '@/lib/errors';

import { strings } from '../strings';
import type { RowsEntry } from '../types';

// These describe this phone and not the wallet. Any other table is backed up, a future one too.
const PHONE_TABLES = ['entitlement', 'scheduledReminders', 'unansweredShares'];

// This phone's links stay, so that each can be revoked and a revoked one does not look live again.
const LINKS_TABLE = 'shareLinks';
const KEEP_LINK = 'ON CONFLICT (id) DO UPDATE SET documentId = excluded.documentId';

const ROWS_PER_PAGE = 250;

function listSchema(sql: Sql, type: 'table' | 'trigger'): Promise<{ name: string; sql: string }[]> {
  return sql.all("SELECT name, sql FROM sqlite_master WHERE type = ? AND name NOT LIKE 'sqlite%'", [
    type,
  ]);
}

async function listWalletTables(sql: Sql): Promise<string[]> {
  const names = (await listSchema(sql, 'table')).map(({ name }) => name);
  return names.filter((name) => !PHONE_TABLES.includes(name));
}

export async function forEachPage(
  sql: Sql,
  take: (page: RowsEntry) => Promise<unknown>,
): Promise<void> {
  for (const table of await listWalletTables(sql)) {
    for (let offset = 0; ; offset += ROWS_PER_PAGE) {
      const rows = await sql.all<object>(
        `SELECT * FROM ${quoted(table)} ORDER BY rowid LIMIT ? OFFSET ?`,
        [ROWS_PER_PAGE, offset],
      );
      if (rows.length === 0) break;
      await take({
        kind: 'rows',
        table,
        columns: Object.keys(rows[0]),
        rows: rows.map(Object.values),
      });
    }
  }
}

/** Empties the wallet's tables and fills them from `nextPage`. Call it inside a transaction. */
export async function replaceRows(
  sql: Sql,
  nextPage: () => Promise<RowsEntry | null>,
): Promise<void> {
  const tables = await listWalletTables(sql);
  await sql.run('PRAGMA defer_foreign_keys = ON');

  // The rows are consistent as they are, and a trigger would act on half of them.
  const triggers = await listSchema(sql, 'trigger');
  for (const { name } of triggers) await sql.run(`DROP TRIGGER ${quoted(name)}`);

  for (const table of tables.filter((name) => name !== LINKS_TABLE)) {
    await sql.run(`DELETE FROM ${quoted(table)}`);
  }
  for (let page = await nextPage(); page; page = await nextPage()) {
    if (!tables.includes(page.table)) throw new UserError(strings.damaged);
    await insertRows(sql, {
      ...page,
      onConflict: page.table === LINKS_TABLE ? KEEP_LINK : undefined,
    });
  }

  for (const trigger of triggers) await sql.run(trigger.sql);
}
