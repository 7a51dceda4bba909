import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { BackupFolders } from '@/lib/services/backupFolders';

export const phoneBackupFolders: BackupFolders = {
  isAvailable: Platform.OS === 'android',
  async create(name) {
    try {
      return (await Directory.pickDirectoryAsync()).createDirectory(name).uri;
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
      throw error;
    }
  },
  async copyInto(folderUri, fileUri) {
    const folder = new Directory(folderUri);
    // The library does not give the copy's address, which need not hold its name.
    const earlier = folder.list().map(({ uri }) => uri);
    const findCopy = (): File | Directory | undefined =>
      folder.list().find(({ uri }) => !earlier.includes(uri));

    await new File(fileUri).copy(folder).catch((error: unknown) => {
      findCopy()?.delete();
      throw error;
    });
    const copy = findCopy();
    if (!copy) throw new Error('The folder does not list the copy');
    return copy.uri;
  },
  exists: async (copyUri) => new File(copyUri).exists,
  async remove(copyUri) {
    const copy = new File(copyUri);
    if (copy.exists) copy.delete();
  },
};
