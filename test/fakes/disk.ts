import { concatBytes } from '@noble/hashes/utils.js';
import initSqlJs, { type Database } from 'sql.js';

import type { Folder } from '@/lib/files/sealedFiles';
import type { Disk } from '@/lib/openStorage';
import { sqlJsConnection } from '@dev/sqlJsConnection';

/** Real SQLite and a folder, both in memory, on a disk that can fill up. */
export class FakeDisk implements Disk {
  sqlite: Database | null = null;
  stored = new Map<string, { bytes: Uint8Array }>();
  wrappedKey: Uint8Array | null = null;
  /** How many more statements, commits and file writes succeed. */
  writesLeft = Infinity;

  folder: Folder = {
    write: async (name, ...parts) => {
      await this.spendWrite();
      this.stored.set(name, { bytes: concatBytes(...parts) });
    },
    read: async (name) => this.fileNamed(name).bytes,
    remove: async (name) => void this.stored.delete(name),
    list: async () => [...this.stored.keys()],
  };

  async hasDatabase() {
    return this.sqlite !== null;
  }

  /** Puts a database file on the disk, or an empty database. */
  async load(bytes?: Uint8Array) {
    this.sqlite = new (await initSqlJs()).Database(bytes);
    return this.sqlite;
  }

  async connect(): ReturnType<Disk['connect']> {
    const connection = sqlJsConnection(this.sqlite ?? (await this.load()));
    return {
      ...connection,
      run: async (statement, parameters) => {
        await this.spendWrite();
        await connection.run(statement, parameters);
      },
      runScript: async (script) => {
        if (script === 'COMMIT') await this.spendWrite();
        await connection.runScript(script);
      },
    };
  }

  async connectInMemory() {
    return sqlJsConnection(new (await initSqlJs()).Database());
  }

  async readWrappedKey() {
    return this.wrappedKey;
  }

  async writeWrappedKey(bytes: Uint8Array) {
    await this.spendWrite();
    this.wrappedKey = bytes;
  }

  /** As the system's transfer does. */
  async copyTo(other: FakeDisk) {
    await other.load(this.sqlite?.export());
    // Exporting reopens the database, which forgets this.
    this.sqlite?.run('PRAGMA foreign_keys = ON');
    other.stored = new Map(this.stored);
    other.wrappedKey = this.wrappedKey;
  }

  async setAside() {
    this.wrappedKey = null;
    this.sqlite = null;
    this.stored = new Map();
  }

  /** Resolves at the write that the app does not survive. The work that made it never goes on. */
  killAppAfter(writes: number) {
    this.writesLeft = writes;
    return new Promise<void>((resolve) => {
      this.atLastWrite = () => {
        this.writesLeft = Infinity;
        // As the journal would at the next launch. The savepoint is for when none is open.
        this.sqlite?.exec('SAVEPOINT killed; ROLLBACK');
        resolve();
        return new Promise(() => undefined);
      };
    });
  }

  private atLastWrite = (): Promise<void> => Promise.reject(new Error('database or disk is full'));

  private async spendWrite() {
    if (this.writesLeft <= 0) await this.atLastWrite();
    this.writesLeft -= 1;
  }

  private fileNamed(name: string) {
    const file = this.stored.get(name);
    if (!file) throw new Error(`There is no file ${name}`);
    return file;
  }
}
