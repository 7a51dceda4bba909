import type { BackupFolders } from '@/lib/services/backupFolders';

import { browserFolder } from './disk';
import { previewSystem } from './system';
import { previewTempFiles } from './tempFiles';
import type { DevSection } from '../../panel/devSection';

const folder = browserFolder('backups');
let isUnreachable = false;

/** The browser keeps every copy side by side, and a copy's name begins with its folder's. */
async function filesIn(folderName: string): Promise<string[]> {
  return isUnreachable ? [] : (await folder.list()).filter((name) => name.startsWith(folderName));
}

/** Android's, with one place that is picked without asking. */
export const previewBackupFolders: BackupFolders = {
  isAvailable: true,
  async pick() {
    isUnreachable = false;
    return 'backups';
  },
  async create(_, name) {
    if (isUnreachable) throw new Error('The folder cannot be reached');
    return name;
  },
  async copyInto(folderName, fileUri) {
    await folder.write(`${folderName}.stampfold`, await previewTempFiles.read(fileUri));
  },
  hasFiles: async (folderName) => (await filesIn(folderName)).length > 0,
  async remove(folderName) {
    for (const name of await filesIn(folderName)) await folder.remove(name);
  },
};

async function downloadBackups(): Promise<string> {
  const names = await folder.list();
  for (const name of names) {
    await previewSystem.shareFile(await previewTempFiles.write(name, await folder.read(name)), '');
  }
  return names.join('\n') || 'The folder is empty.';
}

export const backupFolderSection: DevSection = {
  title: 'Backup folder',
  actions: {
    'Download its backups': downloadBackups,
    'Folder goes missing': () => (isUnreachable = true),
  },
};
