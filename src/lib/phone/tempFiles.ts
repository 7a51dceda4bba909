import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { TempFiles } from '../services/tempFiles';
import { pickFile } from './pickFile';

const EXPORTS = 'Exports';

// Where the app and Expo's modules put plain copies, inside the cache.
const PLAIN_FOLDERS = [EXPORTS, 'Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

/** Another app may still be reading an export when the share sheet closes, so this waits for a launch. */
export function sweepTempFiles(): void {
  for (const name of PLAIN_FOLDERS) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export const phoneTempFiles: TempFiles = {
  async pick() {
    const picked = await pickFile();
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
    const file = new File(Paths.cache, EXPORTS, randomUUID(), name.replace(/[/\\:#?%]/g, '_'));
    file.create({ intermediates: true });
    file.write(bytes);
    return file.uri;
  },
  append: async (uri, bytes) => new File(uri).write(bytes, { append: true }),
  async remove(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
