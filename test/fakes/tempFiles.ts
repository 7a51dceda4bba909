import { concatBytes } from '@noble/hashes/utils.js';

import type { PhotoEdits, Photos } from '@/lib/services/photos';
import type { PickedFile, TempFiles } from '@/lib/services/tempFiles';

import { sceneIn } from './capture';
import { FakeClock } from './system';
import { drawZone } from '../mrz/drawZone';

export class FakeTempFiles implements TempFiles {
  stored = new Map<string, Uint8Array>();
  private picked: PickedFile | null = null;
  private writtenAt = new Map<string, number>();
  private clock: FakeClock;

  constructor(clock = new FakeClock()) {
    this.clock = clock;
  }

  /** Sets what the file picker gives next. */
  async willPick(name: string, bytes: Uint8Array, mime = 'application/octet-stream') {
    this.picked = { uri: await this.write(name, bytes), name, mime, sizeBytes: bytes.length };
    // A picked file never grows old.
    this.writtenAt.set(this.picked.uri, Infinity);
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
    const uri = `file:///cache/${this.writtenAt.size + 1}/${name}`;
    this.writtenAt.set(uri, this.clock.elapsedMs());
    this.stored.set(uri, new Uint8Array(bytes));
    return uri;
  }

  async append(uri: string, bytes: Uint8Array) {
    this.stored.set(uri, concatBytes(await this.read(uri), bytes));
  }

  async remove(uri: string) {
    this.stored.delete(uri);
  }

  async removeOlderThan(milliseconds: number) {
    for (const [uri, writtenAt] of this.writtenAt) {
      if (this.clock.elapsedMs() - writtenAt > milliseconds) this.stored.delete(uri);
    }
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

  /** Draws the machine-readable rows of the photo's scene, for the real reader to read. */
  async readPixels(uri: string) {
    const { rows } = sceneIn(await this.tempFiles.read(uri));
    return drawZone(rows.filter((row) => /^[A-Z0-9<]{30,44}$/.test(row)));
  }
}
