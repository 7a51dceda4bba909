import { getDocumentAsync } from 'expo-document-picker';

import { File, storage } from '@test/fakes/expoFileSystem';

import { phoneTempFiles } from './tempFiles';

jest.mock('expo-file-system', () => require('@test/fakes/expoFileSystem'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);

beforeEach(() => storage.reset());

describe('picking', () => {
  const COPY = '/app/Caches/DocumentPicker/1.csv';

  beforeEach(() => {
    const assets = [{ uri: storage.put(COPY, BYTES), name: 'Family.csv' }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  });

  it('fills in the size and type that a provider left out', async () => {
    expect(await phoneTempFiles.pick()).toEqual({
      uri: `file://${COPY}`,
      name: 'Family.csv',
      mime: 'application/octet-stream',
      sizeBytes: 3,
    });
  });

  it('gives null on cancel', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await phoneTempFiles.pick()).toBeNull();
  });

  it('removes the second copy that iOS makes', async () => {
    storage.put('/app/tmp/app.stampfold-Inbox/Family.csv', BYTES);

    await phoneTempFiles.pick();

    expect([...storage.files.keys()]).toEqual([COPY]);
  });
});

describe('writing', () => {
  it.each([
    ['Zoë’s visa (2).pdf', 'Zoë’s visa (2).pdf'],
    ['签证.pdf', '签证.pdf'],
    ['scan [1]|^.pdf', 'scan _1___.pdf'],
    ['../100%?.pdf', '.._100__.pdf'],
  ])('names %s as %s', async (name, expected) => {
    expect(new File(await phoneTempFiles.write(name, BYTES)).name).toBe(expected);
  });

  it('shortens a long name to 63 characters, and keeps its extension', async () => {
    const uri = await phoneTempFiles.write(`${'签'.repeat(100)}.pdf`, BYTES);

    expect(new File(uri).name).toBe(`${'签'.repeat(59)}.pdf`);
  });

  it('keeps two files of one name apart', async () => {
    const first = await phoneTempFiles.write('card.png', BYTES);

    await phoneTempFiles.write('card.png', Uint8Array.of(9));

    expect(await phoneTempFiles.read(first)).toEqual(BYTES);
  });

  it('appends at the end', async () => {
    const uri = await phoneTempFiles.write('backup', BYTES);

    await phoneTempFiles.append(uri, Uint8Array.of(4));

    expect(await phoneTempFiles.read(uri)).toEqual(Uint8Array.of(1, 2, 3, 4));
  });

  it('leaves nothing behind or open when the disk fills up', async () => {
    storage.freeBytes = 2;

    await expect(phoneTempFiles.write('card.png', BYTES)).rejects.toThrow('No space left');
    expect(storage.files.size).toBe(0);
    expect(storage.openHandles).toBe(0);
  });
});

it('reads a range as far as the file goes', async () => {
  const uri = storage.put('/app/Caches/backup', BYTES);

  expect(await phoneTempFiles.readRange(uri, 1, 10)).toEqual(Uint8Array.of(2, 3));
});

it('removes a file, and does not mind being asked twice', async () => {
  const uri = storage.put('/app/Caches/backup', BYTES);

  await phoneTempFiles.remove(uri);
  await phoneTempFiles.remove(uri);

  expect(storage.files.size).toBe(0);
});
