export * from './components/BackupSettingsRows';
export * from './screens/BackupScreen';
export * from './screens/RestoreScreen';
