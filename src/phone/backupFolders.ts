import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { BackupFolders } from '@/lib/services/backupFolders';

export const phoneBackupFolders: BackupFolders = {
  isAvailable: Platform.OS === 'android',
  async pick() {
    try {
      return (await Directory.pickDirectoryAsync()).uri;
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
      throw error;
    }
  },
  create: async (parentUri, name) => new Directory(parentUri).createDirectory(name).uri,
  copyInto: (folderUri, fileUri) => new File(fileUri).copy(new Directory(folderUri)),
  async hasFiles(folderUri) {
    const folder = new Directory(folderUri);
    return folder.exists && folder.list().length > 0;
  },
  async remove(folderUri) {
    const folder = new Directory(folderUri);
    if (folder.exists) folder.delete();
  },
};
