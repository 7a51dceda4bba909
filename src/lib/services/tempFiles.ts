export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

/** Plain files in the app's cache, on their way in or out. The next launch removes any left over. */
export interface TempFiles {
  /** Opens the system's file picker. Gives a copy of the file, or null on cancel. */
  pick(): Promise<PickedFile | null>;
  read(uri: string): Promise<Uint8Array>;
  /** Gives fewer bytes than asked for when the file ends first. */
  readRange(uri: string, offset: number, length: number): Promise<Uint8Array>;
  /** Makes a file that other apps will see under this name, and gives its address. */
  write(name: string, bytes: Uint8Array): Promise<string>;
  append(uri: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file is gone already. */
  remove(uri: string): Promise<void>;
  /** Of the files that `write` made. A picked one may belong to a form that is still open. */
  removeOlderThan(milliseconds: number): Promise<void>;
}
