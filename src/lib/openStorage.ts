import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { createDatabase, migrate, type SqlConnection } from './database';
import { createSealedFiles, type Folder } from './files/sealedFiles';
import type { Services } from './services';
import type { Secrets } from './services/security';
import { unwrapKey, wrapKey } from './wrappedKey';

/** Where a wallet is kept. The system's transfer takes all of it to a new phone. */
export interface Disk {
  folder: Folder;
  hasDatabase(): Promise<boolean>;
  /** Opens the database, or makes it, under a key of 64 hexadecimal digits. */
  connect(key: string): Promise<SqlConnection>;
  connectInMemory(): Promise<SqlConnection>;
  /** The wallet's key, wrapped under its recovery key. Null until it has one. */
  readWrappedKey(): Promise<Uint8Array | null>;
  writeWrappedKey(bytes: Uint8Array): Promise<void>;
  /** Moves the database and its files out of the way, deleting nothing. */
  setAside(): Promise<void>;
}

type Security = Pick<Services, 'secrets' | 'cipher' | 'random'>;
type Storage = Pick<Services, 'database' | 'connectInMemory' | 'files' | 'allowRecoveryWith'>;

const KEY_BYTES = 32;
const WRONG_KEY = /file is not a database/i;

/** The iOS keychain outlives an uninstall, and an old PIN or consent must not bind another wallet. */
async function forgetEarlierInstall(secrets: Secrets): Promise<void> {
  await secrets.remove('appLock');
  await secrets.remove('pinAttempts');
  await secrets.remove('phoneSettings');
}

/** Puts the wallet's key in this phone's keystore. False when the recovery key is wrong. */
export type Recover = (recoveryKey: Uint8Array) => Promise<boolean>;

async function findRecovery(disk: Disk, { cipher, secrets }: Security): Promise<Recover | null> {
  const wrapped = await disk.readWrappedKey();
  if (!wrapped) return null;

  return async (recoveryKey) => {
    const key = await unwrapKey(cipher, wrapped, recoveryKey);
    if (key === null) return false;
    await forgetEarlierInstall(secrets);
    await secrets.set('walletKey', key);
    return true;
  };
}

/** There is a wallet on this phone, and no key in the keystore that opens it. */
export class LostKeyError extends Error {
  readonly setAside: () => Promise<void>;
  /** Null for a wallet that never had a recovery key. */
  readonly recover: Recover | null;

  constructor(disk: Disk, recover: Recover | null) {
    super('No key opens the database');
    this.setAside = () => disk.setAside();
    this.recover = recover;
  }
}

async function loadKey(disk: Disk, { secrets, random }: Security): Promise<string | null> {
  const storedKey = await secrets.get('walletKey');
  if (await disk.hasDatabase()) return storedKey;

  await forgetEarlierInstall(secrets);
  if (storedKey !== null) return storedKey;

  const key = bytesToHex(await random.bytes(KEY_BYTES));
  await secrets.set('walletKey', key);
  return key;
}

/** Null when the key is wrong, which SQLCipher finds out only at the first read. */
async function connectAndMigrate(disk: Disk, key: string): Promise<SqlConnection | null> {
  const connection = await disk.connect(key);
  try {
    await migrate(connection);
    return connection;
  } catch (error) {
    await connection.close();
    if (WRONG_KEY.test(String(error))) return null;
    throw error;
  }
}

export async function openStorage(disk: Disk, security: Security): Promise<Storage> {
  const key = await loadKey(disk, security);
  const connection = key && (await connectAndMigrate(disk, key));
  if (!key || !connection) throw new LostKeyError(disk, await findRecovery(disk, security));

  const purpose = utf8ToBytes('stampfold sealed files');
  const filesKey = hkdf(sha256, hexToBytes(key), undefined, purpose, KEY_BYTES);
  return {
    database: await createDatabase(connection),
    connectInMemory: () => disk.connectInMemory(),
    files: createSealedFiles(filesKey, { ...security, folder: disk.folder }),
    async allowRecoveryWith(recoveryKey) {
      const wrapped = await disk.readWrappedKey();
      if (wrapped && (await unwrapKey(security.cipher, wrapped, recoveryKey)) === key) return;
      await disk.writeWrappedKey(await wrapKey(security.cipher, key, recoveryKey));
    },
  };
}
