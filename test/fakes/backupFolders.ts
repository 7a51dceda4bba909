import type { BackupFolders } from '@/lib/services/backupFolders';

import type { FakeTempFiles } from './tempFiles';

/** An iPhone's, which has none, until `isAvailable` makes it Android's. */
export class FakeBackupFolders implements BackupFolders {
  isAvailable = false;
  copies = new Map<string, Uint8Array>();
  /** As when the folder is deleted, or its memory card is taken out. */
  isUnreachable = false;
  isFull = false;
  private tempFiles: FakeTempFiles;

  constructor(tempFiles: FakeTempFiles) {
    this.tempFiles = tempFiles;
  }

  async pick(): Promise<string | null> {
    this.isUnreachable = false;
    return 'content://card';
  }

  async create(parentUri: string, name: string) {
    if (this.isUnreachable) throw new Error('The directory could not be created');
    return `${parentUri}/${name}`;
  }

  async copyInto(folderUri: string, fileUri: string) {
    const bytes = await this.tempFiles.read(fileUri);
    const uri = `${folderUri}/${fileUri.split('/').at(-1)}`;
    this.copies.set(uri, this.isFull ? bytes.slice(0, 100) : bytes);
    if (this.isFull) throw new Error('No space left on device');
  }

  async hasFiles(folderUri: string) {
    return this.filesIn(folderUri).length > 0;
  }

  async remove(folderUri: string) {
    for (const uri of this.filesIn(folderUri)) this.copies.delete(uri);
  }

  private filesIn(folderUri: string) {
    if (this.isUnreachable) return [];
    return [...this.copies.keys()].filter((uri) => uri.startsWith(`${folderUri}/`));
  }
}
