export { RecoveryKeyField } from './components/RecoveryKeyField';
export { BackupRow, RestoreRow } from './components/SettingsRows';
export { parseRecoveryKey, recoveryKeyStep } from './headless';
export { useAutomaticBackups } from './hooks/useAutomaticBackups';
export { BackupScreen } from './screens/BackupScreen';
export { RecoveryKeyScreen } from './screens/RecoveryKeyScreen';
export { RestoreScreen } from './screens/RestoreScreen';
