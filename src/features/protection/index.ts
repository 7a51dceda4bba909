export { BackupRequest } from './components/BackupRequest';
export { FirstStep } from './components/FirstStep';
export { ProtectionRow } from './components/ProtectionRow';
export { useBackupRequest } from './hooks/useBackupRequest';
export { ProtectionScreen } from './screens/ProtectionScreen';
