export { parseRecoveryKey } from './format/recoveryKey';
export { type BackupStatus, readBackupStatus } from './services/backupStatus';
export { hasChangedSinceBackup } from './services/lastBackup';
export { makeBackup } from './services/makeBackup';
export { pickBackup, unlockBackup } from './services/openBackup';
export {
  loadRecoveryKey,
  recoveryKeyStep,
  setRecoveryKeyKept,
} from './services/recoveryKeyStorage';
export { restoreBackup } from './services/restoreBackup';
