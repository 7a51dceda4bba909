import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection } from '@/lib/database';
import { UserError } from '@/lib/errors';
import type { Folder } from '@/lib/files/sealedFiles';
import type { Disk } from '@/lib/openStorage';

import { appendBytes } from './appendBytes';

const DATABASE_NAME = 'wallet.db';

// One rename sets it all aside, and plugins/withWalletTransfer.ts sends it to a new phone.
function walletDirectory(): Directory {
  return new Directory(Paths.document, 'wallet');
}

function sealedDirectory(): Directory {
  return new Directory(walletDirectory(), 'sealed');
}

function wrappedKeyFile(): File {
  return new File(walletDirectory(), 'wallet.key');
}

async function writeWhole(file: File, parts: Uint8Array[]): Promise<void> {
  // In the cache, where the sweep cannot meet it and the system clears what a crash leaves.
  const draft = new File(Paths.cache, `${file.name}.partial`);
  draft.create({ overwrite: true });
  try {
    for (const part of parts) appendBytes(draft, part);
    await draft.move(file, { overwrite: true });
  } catch (error) {
    if (draft.exists) draft.delete();
    throw error;
  }
}

const folder: Folder = {
  write: (name, ...parts) => writeWhole(new File(sealedDirectory(), name), parts),
  read: (name) => new File(sealedDirectory(), name).bytes(),
  async remove(name) {
    const file = new File(sealedDirectory(), name);
    if (file.exists) file.delete();
  },
  list: async () =>
    sealedDirectory()
      .list()
      .map(({ name }) => name),
};

function connectionTo(database: SQLiteDatabase): SqlConnection {
  return {
    async run(statement, parameters = []) {
      await database.runAsync(statement, parameters);
    },
    all: (statement, parameters = []) => database.getAllAsync(statement, parameters),
    runScript: (script) => database.execAsync(script),
    close: () => database.closeAsync(),
  };
}

async function connect(key: string): Promise<SqlConnection> {
  sealedDirectory().create({ intermediates: true, idempotent: true });
  const database = await openDatabaseAsync(
    DATABASE_NAME,
    { useNewConnection: true },
    walletDirectory().uri,
  );
  await database.execAsync(`PRAGMA key = "x'${key}'"`);

  // Built without SQLCipher, SQLite ignores the key and would store everything in the clear.
  if (!(await database.getFirstAsync('PRAGMA cipher_version'))) {
    await database.closeAsync();
    throw new UserError('This build of Stampfold can’t encrypt your wallet, so it stores nothing.');
  }

  return connectionTo(database);
}

export const phoneDisk: Disk = {
  folder,
  connect,
  connectInMemory: async () =>
    connectionTo(await openDatabaseAsync(':memory:', { useNewConnection: true })),
  hasDatabase: async () => new File(walletDirectory(), DATABASE_NAME).exists,
  readWrappedKey: async () => (wrappedKeyFile().exists ? wrappedKeyFile().bytes() : null),
  writeWrappedKey: (bytes) => writeWhole(wrappedKeyFile(), [bytes]),
  setAside: async () => walletDirectory().rename(`wallet-set-aside-${Date.now()}`),
};
