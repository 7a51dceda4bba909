import { posix } from 'node:path';

/** The part of expo-file-system that the phone adapters use, in memory, with its refusals. */
export const storage = {
  files: new Map<string, Uint8Array>(),
  writtenAt: new Map<string, number>(),
  folders: new Set<string>(),
  undeletable: new Set<string>(),
  freeBytes: Infinity,
  openHandles: 0,

  reset() {
    this.files.clear();
    this.undeletable.clear();
    this.folders = new Set(['/app', '/app/Documents', '/app/Caches']);
    this.freeBytes = Infinity;
    this.openHandles = 0;
  },

  /** Puts a file there with its folders, and gives its address. */
  put(path: string, bytes: Uint8Array = new Uint8Array()) {
    makeFolders(posix.dirname(path));
    this.files.set(path, bytes);
    this.writtenAt.set(path, Date.now());
    return new File(path).uri;
  },
};

function makeFolders(path: string) {
  for (let folder = path; folder !== '/'; folder = posix.dirname(folder)) {
    storage.folders.add(folder);
  }
}

export const FileMode = { ReadOnly: 'r', Append: 'wa' };

class Entry {
  path: string;

  constructor(start: Entry | string, ...names: string[]) {
    const startPath = start instanceof Entry ? start.path : decodeURI(start.replace('file://', ''));
    this.path = posix.join(startPath, ...names);
  }

  get uri() {
    return `file://${encodeURI(this.path)}`;
  }

  get name() {
    return posix.basename(this.path);
  }

  get parentDirectory(): Directory {
    return new Directory(this, '..');
  }

  get exists() {
    return storage.files.has(this.path) || storage.folders.has(this.path);
  }

  delete() {
    if (!this.exists || storage.undeletable.has(this.path)) throw new Error('Unable to delete');
    for (const path of this.within(storage.files.keys())) storage.files.delete(path);
    for (const path of this.within(storage.folders)) storage.folders.delete(path);
  }

  rename(name: string) {
    this.relocate(posix.join(this.path, '..', name));
  }

  /** As in the library, the object follows what it stands for to the new place. */
  protected relocate(destination: string) {
    for (const path of this.within(storage.files.keys())) {
      storage.put(path.replace(this.path, destination), storage.files.get(path));
    }
    this.delete();
    this.path = destination;
  }

  private within(paths: Iterable<string>) {
    return [...paths].filter((path) => `${path}/`.startsWith(`${this.path}/`));
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('It already exists');
    makeFolders(this.path);
  }

  createDirectory(name: string) {
    const directory = new Directory(this, name);
    directory.create();
    return directory;
  }

  list() {
    const isChild = (path: string) => posix.dirname(path) === this.path;
    return [
      ...[...storage.folders].filter(isChild).map((path) => new Directory(path)),
      ...[...storage.files.keys()].filter(isChild).map((path) => new File(path)),
    ];
  }
}

export class File extends Entry {
  get size() {
    return this.content().length;
  }

  get lastModified() {
    return storage.writtenAt.get(this.path) ?? null;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error('It already exists');
    if (!intermediates && !this.parentDirectory.exists) throw new Error('No such directory');
    storage.put(this.path);
  }

  async bytes() {
    return this.content();
  }

  async copy(folder: Directory) {
    const copy = new File(folder, this.name);
    copy.create();
    const handle = copy.open(FileMode.Append);
    handle.writeBytes(this.content());
    handle.close();
  }

  async move(destination: File, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error('It already exists');
    if (!destination.parentDirectory.exists) throw new Error('No such directory');
    this.relocate(destination.path);
  }

  open(mode: string) {
    const { path } = this;
    const content = this.content();
    storage.openHandles += 1;
    return {
      offset: 0,
      readBytes(length: number) {
        return content.slice(this.offset, this.offset + length);
      },
      writeBytes(bytes: Uint8Array) {
        if (mode !== FileMode.Append) throw new Error('File opened read-only');
        storage.files.set(path, Uint8Array.of(...content, ...bytes.slice(0, storage.freeBytes)));
        if (bytes.length > storage.freeBytes) throw new Error('No space left on device');
      },
      close() {
        storage.openHandles -= 1;
      },
    };
  }

  private content() {
    const content = storage.files.get(this.path);
    if (!content) throw new Error('No such file');
    return content;
  }
}

export const Paths = {
  document: new Directory('/app/Documents'),
  cache: new Directory('/app/Caches'),
};
