/** Folders outside the app that it may keep writing to, each by its address. */
export interface BackupFolders {
  /** False on iOS, where access to a folder ends with the app's run. */
  isAvailable: boolean;
  /** Opens the system's folder picker. Null on cancel. */
  pick(): Promise<string | null>;
  /** Always a new folder: if the name is taken, the system changes it. */
  create(parentUri: string, name: string): Promise<string>;
  /** Copies a temporary file in. A failure can leave a part of it there. */
  copyInto(folderUri: string, fileUri: string): Promise<void>;
  hasFiles(folderUri: string): Promise<boolean>;
  /** With its files. Does nothing when it is gone already. */
  remove(folderUri: string): Promise<void>;
}
