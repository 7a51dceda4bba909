import { concatBytes, createView, utf8ToBytes } from '@noble/hashes/utils.js';

import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';
import type { PickedFile } from '@/lib/services/tempFiles';

import { entrySchema } from '../schema';
import { strings } from '../strings';
import type { BackupEntry } from '../types';
import { HEADER_BYTES, type Sealing } from './header';

type Io = Pick<Services, 'tempFiles' | 'cipher'>;

const LENGTH_BYTES = 4;

function fourBytes(value: number): Uint8Array {
  const bytes = new Uint8Array(LENGTH_BYTES);
  createView(bytes).setUint32(0, value);
  return bytes;
}

// Sealed with the header and its place, a frame cannot be moved, dropped or lent to another backup.
function contextOf(header: Uint8Array, index: number): Uint8Array {
  return concatBytes(header, fourBytes(index));
}

export interface FrameWriter {
  uri: string;
  writeBytes(bytes: Uint8Array): Promise<void>;
  writeEntry(entry: BackupEntry): Promise<void>;
}

export async function createFrameWriter(
  { tempFiles, cipher }: Io,
  fileName: string,
  { header, key }: Sealing,
): Promise<FrameWriter> {
  const uri = await tempFiles.write(fileName, header);
  let index = 0;

  async function writeBytes(bytes: Uint8Array): Promise<void> {
    const sealed = await cipher.seal(key, bytes, contextOf(header, index));
    await tempFiles.append(uri, fourBytes(sealed.length));
    await tempFiles.append(uri, sealed);
    index += 1;
  }

  return { uri, writeBytes, writeEntry: (entry) => writeBytes(utf8ToBytes(JSON.stringify(entry))) };
}

export interface FrameReader {
  readBytes(): Promise<Uint8Array>;
  /** Null at the end mark. */
  readEntry(): Promise<BackupEntry | null>;
  fractionRead(): number;
}

export function createFrameReader(
  { tempFiles, cipher }: Io,
  { uri, sizeBytes }: PickedFile,
  { header, key }: Sealing,
): FrameReader {
  let offset = HEADER_BYTES;
  let index = 0;

  async function take(length: number): Promise<Uint8Array> {
    if (offset + length > sizeBytes) throw new UserError(strings.damaged);
    const bytes = await tempFiles.readRange(uri, offset, length);
    offset += length;
    return bytes;
  }

  async function readBytes(): Promise<Uint8Array> {
    const sealed = await take(createView(await take(LENGTH_BYTES)).getUint32(0));
    const bytes = await cipher.open(key, sealed, contextOf(header, index)).catch(() => null);
    if (!bytes) throw new UserError(strings.damaged);
    index += 1;
    return bytes;
  }

  async function readEntry(): Promise<BackupEntry | null> {
    const entry = entrySchema.parse(JSON.parse(new TextDecoder().decode(await readBytes())));
    if (entry.kind !== 'end') return entry;
    if (offset < sizeBytes) throw new UserError(strings.damaged);
    return null;
  }

  return { readBytes, readEntry, fractionRead: () => offset / sizeBytes };
}
