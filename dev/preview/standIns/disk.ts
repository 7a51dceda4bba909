import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection } from '@/lib/database';
import type { Folder } from '@/lib/files/sealedFiles';
import type { Disk } from '@/lib/openStorage';
import type { Secrets } from '@/lib/services/security';

import { sqlJsConnection } from '../../sqlJsConnection';

const DATABASE_NAME = 'wallet.db';
const WRAPPED_KEY_NAME = 'wallet.key';

/** A folder in the browser's origin-private file system. */
export function browserFolder(folderName: string): Folder {
  const opened = navigator.storage
    .getDirectory()
    .then((root) => root.getDirectoryHandle(folderName, { create: true }));

  async function fileNamed(name: string): Promise<File> {
    return (await (await opened).getFileHandle(name)).getFile();
  }

  return {
    async write(name, ...parts) {
      const handle = await (await opened).getFileHandle(name, { create: true });
      const stream = await handle.createWritable();
      for (const part of parts) await stream.write(part.slice());
      await stream.close();
    },
    read: async (name) => new Uint8Array(await (await fileNamed(name)).arrayBuffer()),
    remove: async (name) => (await opened).removeEntry(name),
    async list() {
      const names: string[] = [];
      for await (const name of (await opened).keys()) names.push(name);
      return names;
    },
  };
}

const databaseFolder = browserFolder('database');

async function hasDatabase(): Promise<boolean> {
  return (await databaseFolder.list()).includes(DATABASE_NAME);
}

async function loadDatabase(bytes: Uint8Array | null): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: (file) => `/vendor/${file}` });
  return new sqlJs.Database(bytes);
}

async function connect(): Promise<SqlConnection> {
  const database = await loadDatabase(
    (await hasDatabase()) ? await databaseFolder.read(DATABASE_NAME) : null,
  );
  const connection = sqlJsConnection(database);
  let isInTransaction = false;

  async function persist(): Promise<void> {
    const bytes = database.export();
    // Exporting reopens the database, which forgets this.
    database.run('PRAGMA foreign_keys = ON');
    await databaseFolder.write(DATABASE_NAME, bytes);
  }

  return {
    ...connection,
    async run(statement, parameters) {
      await connection.run(statement, parameters);
      if (!isInTransaction) await persist();
    },
    async runScript(script) {
      if (/^(BEGIN|COMMIT|ROLLBACK)/.test(script)) isInTransaction = script.startsWith('BEGIN');
      await connection.runScript(script);
      if (script === 'COMMIT') await persist();
    },
  };
}

export const previewDisk: Disk = {
  folder: browserFolder('sealed'),
  hasDatabase,
  connect,
  connectInMemory: async () => sqlJsConnection(await loadDatabase(null)),
  readWrappedKey: () => databaseFolder.read(WRAPPED_KEY_NAME).catch(() => null),
  writeWrappedKey: (bytes) => databaseFolder.write(WRAPPED_KEY_NAME, bytes),
  async setAside() {
    const aside = browserFolder(`set-aside-${Date.now()}`);
    for (const name of await databaseFolder.list()) {
      await aside.write(name, await databaseFolder.read(name));
      await databaseFolder.remove(name);
    }
  },
};

export const previewSecrets: Secrets = {
  get: async (name) => localStorage.getItem(name),
  set: async (name, value) => localStorage.setItem(name, value),
  remove: async (name) => localStorage.removeItem(name),
};
