import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';

import type { TempFiles } from '@/lib/services/tempFiles';

import { appendBytes } from './appendBytes';
import { pickFile } from './pickFile';
import { emptyPickerInbox, EXPORTS, removeOldExports } from './plainCopies';

// Android reads a file's address with java.net.URI, which throws on signs such as [ and |.
const UNSAFE_IN_NAME = /[^\p{L}\p{M}\p{N} .,()'’&+_-]/gu;
// A name may take 255 bytes, and a character up to four.
const LONGEST_NAME = 63;
// Enough for any extension, by which other apps tell the file's type.
const KEPT_ENDING = 16;

function safeName(name: string): string {
  const characters = [...name.replace(UNSAFE_IN_NAME, '_')];
  const excess = Math.max(0, characters.length - LONGEST_NAME);
  characters.splice(LONGEST_NAME - KEPT_ENDING, excess);
  return characters.join('');
}

export const phoneTempFiles: TempFiles = {
  async pick() {
    const picked = await pickFile().finally(emptyPickerInbox);
    // Some providers report no size, and the limits depend on it.
    return picked && { ...picked, sizeBytes: new File(picked.uri).size };
  },
  read: (uri) => new File(uri).bytes(),
  async readRange(uri, offset, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  async write(name, bytes) {
    const file = new File(Paths.cache, EXPORTS, randomUUID(), safeName(name));
    file.create({ intermediates: true });
    try {
      appendBytes(file, bytes);
    } catch (error) {
      file.parentDirectory.delete();
      throw error;
    }
    return file.uri;
  },
  append: async (uri, bytes) => appendBytes(new File(uri), bytes),
  async remove(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  removeOlderThan: async (milliseconds) => removeOldExports(milliseconds),
};
