import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { createDatabase, migrate, type SqlConnection } from './database';
import { createSealedFiles, type Folder } from './files/sealedFiles';
import type { Services } from './services';

/** Where a wallet is kept. */
export interface Disk {
  folder: Folder;
  hasDatabase(): Promise<boolean>;
  /** Opens the database, or makes it, under a key of 64 hexadecimal digits. */
  connect(key: string): Promise<SqlConnection>;
  connectInMemory(): Promise<SqlConnection>;
  /** Moves the database and its files out of the way, deleting nothing. */
  setAside(): Promise<void>;
}

/** There is a wallet on this phone, and no key that opens it. */
export class LostKeyError extends Error {
  readonly setAside: () => Promise<void>;

  constructor(disk: Disk) {
    super('No key opens the database');
    this.setAside = () => disk.setAside();
  }
}

type Security = Pick<Services, 'secrets' | 'cipher' | 'random'>;

const KEY_BYTES = 32;
const WRONG_KEY = /file is not a database/i;

async function loadKey(disk: Disk, { secrets, random }: Security): Promise<string> {
  const storedKey = await secrets.get('walletKey');
  if (await disk.hasDatabase()) {
    if (storedKey === null) throw new LostKeyError(disk);
    return storedKey;
  }

  // The iOS keychain outlives an uninstall, and an old PIN or consent must not bind a new wallet.
  await secrets.remove('appLock');
  await secrets.remove('pinAttempts');
  await secrets.remove('phoneSettings');
  if (storedKey !== null) return storedKey;

  const key = bytesToHex(await random.bytes(KEY_BYTES));
  await secrets.set('walletKey', key);
  return key;
}

export async function openStorage(
  disk: Disk,
  security: Security,
): Promise<Pick<Services, 'database' | 'connectInMemory' | 'files'>> {
  const key = await loadKey(disk, security);
  const connection = await disk.connect(key);
  try {
    await migrate(connection);
  } catch (error) {
    await connection.close();
    // SQLCipher finds out that a key is wrong only at the first read.
    throw WRONG_KEY.test(String(error)) ? new LostKeyError(disk) : error;
  }

  const purpose = utf8ToBytes('stampfold sealed files');
  const filesKey = hkdf(sha256, hexToBytes(key), undefined, purpose, KEY_BYTES);
  return {
    database: await createDatabase(connection),
    connectInMemory: () => disk.connectInMemory(),
    files: createSealedFiles(filesKey, { ...security, folder: disk.folder }),
  };
}
