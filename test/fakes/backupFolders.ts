import type { BackupFolders } from '@/lib/services/backupFolders';

import type { FakeTempFiles } from './tempFiles';

/** An iPhone's, which has none, until `isAvailable` makes it Android's. */
export class FakeBackupFolders implements BackupFolders {
  isAvailable = false;
  copies = new Map<string, Uint8Array>();
  /** As when the folder is deleted, or its memory card is taken out. */
  isUnreachable = false;
  private tempFiles: FakeTempFiles;

  constructor(tempFiles: FakeTempFiles) {
    this.tempFiles = tempFiles;
  }

  async create(name: string): Promise<string | null> {
    this.isUnreachable = false;
    return `content://card/${name}`;
  }

  async copyInto(folderUri: string, fileUri: string) {
    if (this.isUnreachable) throw new Error('Destination does not exist');
    const uri = `${folderUri}/${fileUri.split('/').at(-1)}`;
    if (this.copies.has(uri)) throw new Error('Destination already exists');
    this.copies.set(uri, await this.tempFiles.read(fileUri));
    return uri;
  }

  async exists(copyUri: string) {
    return !this.isUnreachable && this.copies.has(copyUri);
  }

  async remove(copyUri: string) {
    this.copies.delete(copyUri);
  }
}
