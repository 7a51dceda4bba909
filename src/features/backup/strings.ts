import { formatInstant } from '@/lib/dates';
import { countOf } from '@/lib/text';

import type { BackupStatus } from './services/backupStatus';

const FOLDER_NAME = 'Stampfold backups';

export const strings = {
  backUp: 'Back up',
  lastBackup({ lastBackupAt, automatic }: BackupStatus): string {
    if (lastBackupAt === null) return 'No backup yet';
    // Neither platform says whether its share sheet was used or cancelled.
    return `Last ${automatic === 'on' ? 'made' : 'prepared'} on ${formatInstant(lastBackupAt)}`;
  },
  headline: 'Your wallet in one encrypted file',
  intro: 'Documents, photos, visits and plans. Keep the file somewhere other than this phone.',
  recoveryKey: 'Recovery key',
  keySeal: 'Keep safe',
  keyTitle: 'For your next phone',
  keyMessage: 'Your wallet moves there encrypted, and this key opens it. It can’t be reset.',
  keyNote:
    'Write it down, or keep it in a password manager. It opens this wallet and all its backups.',
  copyKey: 'Copy key',
  keptKey: 'I’ve kept this key',
  make: 'Make a backup',
  making: 'Making the backup',
  checkTitle: 'Check that the file arrived',
  checkMessage: 'Stampfold can’t tell whether it was saved or sent. If it wasn’t, make another.',
  leftOut: (count: number): string =>
    `The backup was made without ${countOf(count, 'file')} that this phone can’t open.`,

  automatic: 'Automatic backups',
  folderName: FOLDER_NAME,
  automaticNote: (copies: number): string =>
    `After each change, to a “${FOLDER_NAME}” folder that keeps the last ${copies}. Put it somewhere that outlives this phone, such as a synced folder or a memory card.`,
  keepKeyFirst: 'Keep the recovery key first',
  failingTitle: 'Automatic backups have stopped',
  failingMessage: 'The folder may have been moved or deleted, or its storage may be full.',
  chooseFolder: 'Choose a folder',

  restoreTitle: 'Restore a backup',
  chooseTitle: 'Bring your wallet back',
  chooseMessage: 'You need a Stampfold backup file and its recovery key.',
  choose: 'Choose the file',
  chooseAnother: 'Choose another file',
  keyHint: '32 letters and digits. Spaces don’t matter.',
  open: 'Open the backup',
  madeOn: (moment: string): string => `Backup of ${moment}`,
  holds: 'It holds',
  counts: {
    profiles: 'Profiles',
    documents: 'Documents',
    visits: 'Visits',
    plans: 'Plans',
    files: 'Photos and files',
  },
  notCarried:
    'Its recovery key becomes this wallet’s. Pro and the app lock aren’t part of a backup. Without Pro, anything past the Free limits is read-only.',
  restore: 'Restore',
  restoring: 'Restoring',
  restored: 'Wallet restored',
  replaceTitle: 'Replace this phone’s wallet?',
  replaceMessage: (documents: number): string =>
    documents === 0
      ? 'The backup takes the place of the profiles, plans and settings on this phone.'
      : `The backup takes the place of everything here, including ${countOf(documents, 'document')}. Links that it doesn’t hold are revoked.`,
  replace: 'Replace',

  notABackup: 'This file isn’t a Stampfold backup.',
  newer: 'A newer version of Stampfold made this backup. Update the app to restore it.',
  badKey: 'A recovery key has 32 letters and digits. Check what you typed.',
  wrongKey: 'This key doesn’t open this backup.',
  damaged: 'This backup is cut short or damaged. Nothing was changed.',
};
