import { type File, FileMode } from 'expo-file-system';

/**
 * Adds to a file that exists, and throws on a full disk. There `File.write` would stop short
 * without an error on Android, and on iOS append by a call whose failure Swift cannot catch.
 */
export function appendBytes(file: File, bytes: Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}
