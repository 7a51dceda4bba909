import { utf8ToBytes } from '@noble/hashes/utils.js';
import { Mutex } from 'async-mutex';

import type { Cipher, Random } from '../services/security';

/** The app's private folder of sealed files. */
export interface Folder {
  /** Whole or not at all. It takes parts, since joining them would copy a large file in memory. */
  write(name: string, ...parts: Uint8Array[]): Promise<void>;
  read(name: string): Promise<Uint8Array>;
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
}

/**
 * Images and attachments, encrypted at rest. Records hold only a file's name, because the
 * folder's path changes when iOS updates the app. Save the file first, then commit its row.
 */
export interface SealedFiles extends Omit<Folder, 'write'> {
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Writes under a new name, and gives that name. */
  save(bytes: Uint8Array): Promise<string>;
  readBase64(name: string): Promise<string>;
  /** Written since launch, and not yet seen in a record by the sweep. */
  awaitingRecord: Set<string>;
  /** Backups, restores and sweeps take turns, so that none removes a file that another needs. */
  inTurn<Result>(work: () => Promise<Result>): Promise<Result>;
}

const FORMAT_VERSION = 1;

function checked(name: string): string {
  if (!/^\w[\w.-]*$/.test(name)) throw new Error(`"${name}" is not a file's name`);
  return name;
}

export function createSealedFiles(
  key: Uint8Array,
  { folder, cipher, random }: { folder: Folder; cipher: Cipher; random: Random },
): SealedFiles {
  const awaitingRecord = new Set<string>();
  const turns = new Mutex();

  // Sealing the name in too means that one file cannot pass for another.
  async function write(name: string, bytes: Uint8Array): Promise<void> {
    awaitingRecord.add(name);
    const sealed = await cipher.seal(key, bytes, utf8ToBytes(name));
    await folder.write(checked(name), Uint8Array.of(FORMAT_VERSION), sealed);
  }

  async function readSealed(name: string): Promise<Uint8Array> {
    const file = await folder.read(checked(name));
    if (file[0] !== FORMAT_VERSION) throw new Error(`"${name}" is in an unknown format`);
    return file.subarray(1);
  }

  return {
    ...folder,
    awaitingRecord,
    inTurn: (work) => turns.runExclusive(work),
    write,
    async save(bytes) {
      const name = random.id();
      await write(name, bytes);
      return name;
    },
    read: async (name) => cipher.open(key, await readSealed(name), utf8ToBytes(name)),
    readBase64: async (name) => cipher.openAsBase64(key, await readSealed(name), utf8ToBytes(name)),
  };
}
