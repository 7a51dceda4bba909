import { Directory, File, Paths } from 'expo-file-system';

export const EXPORTS = 'Exports';

// Where the app and Expo's modules put plain copies, inside the cache.
const PLAIN_FOLDERS = [EXPORTS, 'Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

// A copy that will not go must keep neither the others, nor the user from their wallet.
function attempt(removal: () => void): void {
  try {
    removal();
  } catch (error) {
    console.warn('A temporary copy could not be removed.', error);
  }
}

/** The iOS file picker makes a copy of its own, in tmp/<bundle id>-Inbox. Android has no tmp. */
export function emptyPickerInbox(): void {
  attempt(() => {
    const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
    if (!temporary.exists) return;

    const inbox = temporary.list().find(({ name }) => name.endsWith('-Inbox'));
    if (inbox instanceof Directory) inbox.list().forEach((copy) => copy.delete());
  });
}

/** Each export has a folder of its own. One dated ahead, as after setting the clock, is old too. */
export function removeOldExports(milliseconds: number): void {
  const directory = new Directory(Paths.cache, EXPORTS);
  const isRecent = (entry: File | Directory): boolean =>
    entry instanceof File && Math.abs(Date.now() - (entry.lastModified ?? 0)) <= milliseconds;

  for (const folder of directory.exists ? directory.list() : []) {
    if (folder instanceof Directory && !folder.list().some(isRecent))
      attempt(() => folder.delete());
  }
}

/** For a launch, when no form can be holding one. */
export function sweepPlainCopies(): void {
  emptyPickerInbox();
  for (const name of PLAIN_FOLDERS) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) attempt(() => directory.delete());
  }
}
