import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { insertRows, quoted, type Sql } from '@/lib/database';
import { UserError } from '@/lib/errors';

import { strings } from '../strings';
import type { RowsEntry } from '../types';

type TakePage = (page: RowsEntry) => Promise<unknown>;

// These describe this phone and not the wallet. Any other table is backed up, a future one too.
const PHONE_TABLES = ['entitlement', 'scheduledReminders', 'unansweredShares'];

/** Tables that a restore adds to and does not empty, each with what becomes of a row in both. */
const MERGED_TABLES: Record<string, string> = {
  // So that each link can be revoked, and a revoked one does not look live again.
  shareLinks: 'ON CONFLICT (id) DO UPDATE SET documentId = excluded.documentId',
  // This phone knows better than an older backup what it has written to the calendar, or removed.
  calendarEvents: 'ON CONFLICT (id) DO NOTHING',
};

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

export async function forEachPage(sql: Sql, take: TakePage): Promise<void> {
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

/** Changes with the wallet's rows. It leaves the preferences out, as each backup writes some. */
export async function fingerprintOf(sql: Sql, alsoLeftOut: string[] = []): Promise<string> {
  const leftOut = ['preferences', ...alsoLeftOut];
  const hash = sha256.create();
  await forEachPage(sql, async (page) => {
    if (!leftOut.includes(page.table)) hash.update(utf8ToBytes(JSON.stringify(page)));
  });
  return bytesToHex(hash.digest());
}

/** Empties the wallet's tables and lets `fill` put pages in. Call it inside a transaction. */
export async function replaceRows(
  sql: Sql,
  fill: (insertPage: TakePage) => Promise<void>,
): Promise<void> {
  const tables = await listWalletTables(sql);
  await sql.run('PRAGMA defer_foreign_keys = ON');

  // The rows are consistent as they are, and a trigger would act on half of them.
  const triggers = await listSchema(sql, 'trigger');
  for (const { name } of triggers) await sql.run(`DROP TRIGGER ${quoted(name)}`);

  for (const table of tables.filter((name) => !(name in MERGED_TABLES))) {
    await sql.run(`DELETE FROM ${quoted(table)}`);
  }
  await fill(async (page) => {
    if (!tables.includes(page.table)) throw new UserError(strings.damaged);
    await insertRows(sql, { ...page, onConflict: MERGED_TABLES[page.table] });
  });

  for (const trigger of triggers) await sql.run(trigger.sql);
}
