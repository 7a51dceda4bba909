import type { BackupFolders } from '@/lib/services/backupFolders';

import { browserFolder } from './disk';
import { previewSystem } from './system';
import { previewTempFiles, writtenFiles } from './tempFiles';
import type { DevSection } from '../../panel/devSection';

const folder = browserFolder('backups');
let isUnreachable = false;

/** Android's, with one folder that is picked without asking. */
export const previewBackupFolders: BackupFolders = {
  isAvailable: true,
  async create(name) {
    isUnreachable = false;
    return name;
  },
  async copyInto(_, fileUri) {
    const file = writtenFiles.get(fileUri);
    if (!file || isUnreachable) throw new Error('The folder cannot be reached');
    await folder.write(file.name, await previewTempFiles.read(fileUri));
    return file.name;
  },
  exists: async (name) => !isUnreachable && (await folder.list()).includes(name),
  remove: folder.remove,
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
