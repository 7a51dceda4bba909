import { createFrameWriter } from '@/features/backup/format/frames';
import { SALT_BYTES, sealingFor } from '@/features/backup/format/header';
import { forEachPage, replaceRows } from '@/features/backup/services/walletTables';
import { createSchema, inTransaction, type SqlConnection } from '@/lib/database';

import { createTestServices, setTier } from '../services';
import { reopen, restore } from '../wallets';

/** Rows as SQLite holds them, by table. Each file that they name holds its own name as text. */
export interface Version6Wallet {
  tables: Record<string, Record<string, string | number | null>[]>;
  files?: string[];
}

const RECOVERY_KEY = 'NSD4-QGYC-BX61-FEN2-MZVS-MXT2-0BEA-4H7E';

async function fill(connection: SqlConnection, { tables }: Version6Wallet) {
  await createSchema(connection, 6);
  await inTransaction(connection, (sql) =>
    replaceRows(sql, async (insertPage) => {
      for (const [table, rows] of Object.entries(tables)) {
        for (const row of rows) {
          await insertPage({
            kind: 'rows',
            table,
            columns: Object.keys(row),
            rows: [Object.values(row)],
          });
        }
      }
    }),
  );
}

async function openAfterUpdate(wallet: Version6Wallet, { pro = false } = {}) {
  const phone = await createTestServices();
  await phone.disk.load();
  await fill(await phone.disk.connect(), wallet);
  for (const name of wallet.files ?? []) await phone.files.write(name, Buffer.from(name));

  const services = await reopen(phone);
  await setTier(services, { pro });
  return services;
}

async function restoreFromBackup(wallet: Version6Wallet, { pro = false } = {}) {
  const services = await createTestServices({ pro });
  const oldDatabase = await services.connectInMemory();
  await fill(oldDatabase, wallet);

  const sealing = sealingFor(RECOVERY_KEY, new Uint8Array(SALT_BYTES));
  const writer = await createFrameWriter(services, 'old.stampfold', sealing);
  await writer.writeEntry({
    kind: 'summary',
    createdAt: '2027-01-06T12:00:00.000Z',
    databaseVersion: 6,
    counts: { profiles: 0, documents: 0, visits: 0, plans: 0, files: 0 },
  });
  await forEachPage(oldDatabase, writer.writeEntry);
  for (const name of wallet.files ?? []) {
    await writer.writeEntry({ kind: 'file', name });
    await writer.writeBytes(Buffer.from(name));
  }
  await writer.writeEntry({ kind: 'end' });

  await restore(services, { bytes: await services.tempFiles.read(writer.uri), key: RECOVERY_KEY });
  return services;
}

/** For `describe.each`: the two ways in which a first-release wallet reaches today's app. */
export const BOTH_WAYS = [
  ['opened after an update', openAfterUpdate],
  ['restored from its backup', restoreFromBackup],
] as const;
