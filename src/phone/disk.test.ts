import { openDatabaseAsync } from 'expo-sqlite';

import { storage } from '@test/fakes/expoFileSystem';

import { phoneDisk } from './disk';

jest.mock('expo-file-system', () => require('@test/fakes/expoFileSystem'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const KEY = 'ab'.repeat(32);
const WALLET = '/app/Documents/wallet';
const { folder } = phoneDisk;
let database;

beforeEach(() => {
  storage.reset();
  database = {
    execAsync: jest.fn(),
    runAsync: jest.fn(),
    getAllAsync: jest.fn(async () => [{ name: 'Anna' }]),
    getFirstAsync: jest.fn(async () => ({ cipher_version: '4.7.0 community' })),
    closeAsync: jest.fn(),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database);
});

describe('the database', () => {
  it('opens in the wallet’s folder, on a connection of its own', async () => {
    await phoneDisk.connect(KEY);

    expect(openDatabaseAsync).toHaveBeenLastCalledWith(
      'wallet.db',
      { useNewConnection: true },
      `file://${WALLET}`,
    );
  });

  it('gets its key raw, as the first statement', async () => {
    await phoneDisk.connect(KEY);

    expect(database.execAsync).toHaveBeenNthCalledWith(1, `PRAGMA key = "x'${KEY}'"`);
  });

  it('is refused and closed in a build without SQLCipher', async () => {
    database.getFirstAsync.mockResolvedValue(null);

    await expect(phoneDisk.connect(KEY)).rejects.toThrow('can’t encrypt your wallet');
    expect(database.closeAsync).toHaveBeenCalledTimes(1);
  });

  it('binds the parameters of a write', async () => {
    const connection = await phoneDisk.connect(KEY);

    await connection.run('UPDATE profiles SET name = ?', ['Anna']);

    expect(database.runAsync).toHaveBeenCalledWith('UPDATE profiles SET name = ?', ['Anna']);
  });

  it('gives the rows of a read', async () => {
    const connection = await phoneDisk.connect(KEY);

    expect(await connection.all('SELECT name FROM profiles')).toEqual([{ name: 'Anna' }]);
  });

  it('is not there on a first launch', async () => {
    expect(await phoneDisk.hasDatabase()).toBe(false);
  });

  it('is found on a later launch', async () => {
    storage.put(`${WALLET}/wallet.db`);

    expect(await phoneDisk.hasDatabase()).toBe(true);
  });

  it('is set aside together with its files', async () => {
    storage.put(`${WALLET}/wallet.db`);
    storage.put(`${WALLET}/sealed/photo`);

    await phoneDisk.setAside();

    expect([...storage.files.keys()]).toEqual([
      expect.stringMatching(/wallet-set-aside-\d+\/wallet.db$/),
      expect.stringMatching(/wallet-set-aside-\d+\/sealed\/photo$/),
    ]);
  });
});

describe('the folder of sealed files', () => {
  beforeEach(async () => {
    await phoneDisk.connect(KEY);
    await folder.write('photo', Uint8Array.of(1, 2));
  });

  it('lists names and no paths, which change when iOS updates the app', async () => {
    expect(await folder.list()).toEqual(['photo']);
  });

  it('replaces a file of the same name', async () => {
    await folder.write('photo', Uint8Array.of(3));

    expect(await folder.read('photo')).toEqual(Uint8Array.of(3));
  });

  it('keeps the old file, and no part of the new, when the disk fills up', async () => {
    storage.freeBytes = 1;

    await expect(folder.write('photo', Uint8Array.of(3, 4))).rejects.toThrow('No space left');
    expect([...storage.files]).toEqual([[`${WALLET}/sealed/photo`, Uint8Array.of(1, 2)]]);
  });

  it('removes a file, and does not mind being asked twice', async () => {
    await folder.remove('photo');
    await folder.remove('photo');

    expect(await folder.list()).toEqual([]);
  });
});

it('keeps the wrapped key in the folder that goes to a new phone', async () => {
  await phoneDisk.connect(KEY);

  await phoneDisk.writeWrappedKey(Uint8Array.of(1));

  expect([...storage.files]).toEqual([[`${WALLET}/wallet.key`, await phoneDisk.readWrappedKey()]]);
});
