export { BackupRow, RestoreRow } from './components/SettingsRows';
export { RecoveryKeyField } from './components/RecoveryKeyField';
export {
  type BackupStatus,
  hasChangedSinceBackup,
  parseRecoveryKey,
  recoveryKeyStep,
} from './headless';
export { useAutomaticBackups } from './hooks/useAutomaticBackups';
export { useBackupStatus } from './hooks/useBackupStatus';
export { BackupScreen } from './screens/BackupScreen';
export { RecoveryKeyScreen } from './screens/RecoveryKeyScreen';
export { RestoreScreen } from './screens/RestoreScreen';
