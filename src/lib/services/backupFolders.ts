/** Folders outside the app that it may keep writing to, and their files, each by its address. */
export interface BackupFolders {
  /** False on iOS, where access to a folder ends with the app's run. */
  isAvailable: boolean;
  /** Makes a new folder in a place that the user picks. Null on cancel. */
  create(name: string): Promise<string | null>;
  /** Copies a temporary file in, and gives the copy's address. A failed copy leaves nothing. */
  copyInto(folderUri: string, fileUri: string): Promise<string>;
  exists(copyUri: string): Promise<boolean>;
  /** Does nothing when the copy is gone already. */
  remove(copyUri: string): Promise<void>;
}
