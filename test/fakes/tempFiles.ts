import { concatBytes } from '@noble/hashes/utils.js';

import type { PhotoEdits, Photos } from '@/lib/services/photos';
import type { PickedFile, TempFiles } from '@/lib/services/tempFiles';

export class FakeTempFiles implements TempFiles {
  stored = new Map<string, Uint8Array>();
  private picked: PickedFile | null = null;
  private written = 0;

  /** Sets what the file picker gives next. */
  async willPick(name: string, bytes: Uint8Array, mime = 'application/octet-stream') {
    this.picked = { uri: await this.write(name, bytes), name, mime, sizeBytes: bytes.length };
  }

  async pick() {
    const { picked } = this;
    this.picked = null;
    return picked;
  }

  async read(uri: string) {
    const bytes = this.stored.get(uri);
    if (!bytes) throw new Error(`There is no file at ${uri}`);
    return bytes;
  }

  async readRange(uri: string, offset: number, length: number) {
    return (await this.read(uri)).slice(offset, offset + length);
  }

  async write(name: string, bytes: Uint8Array) {
    this.written += 1;
    const uri = `file:///cache/${this.written}/${name}`;
    this.stored.set(uri, new Uint8Array(bytes));
    return uri;
  }

  async append(uri: string, bytes: Uint8Array) {
    this.stored.set(uri, concatBytes(await this.read(uri), bytes));
  }

  async remove(uri: string) {
    this.stored.delete(uri);
  }
}

/** An edit copies the bytes as they are, and is recorded. */
export class FakePhotos implements Photos {
  edits: PhotoEdits[] = [];
  private picks: Uint8Array[] = [];
  private tempFiles: FakeTempFiles;

  constructor(tempFiles: FakeTempFiles) {
    this.tempFiles = tempFiles;
  }

  /** Queues a photo for the photo picker to give. */
  willPick(bytes: Uint8Array) {
    this.picks.push(bytes);
  }

  async pick() {
    const bytes = this.picks.shift();
    return bytes ? this.tempFiles.write('picked.jpg', bytes) : null;
  }

  async edit(uri: string, edits: PhotoEdits) {
    this.edits.push(edits);
    const copy = await this.tempFiles.write('edited.jpg', await this.tempFiles.read(uri));
    return { uri: copy, width: 1250, height: 880 };
  }
}
