export * from './services/backupSettings';
export * from './services/makeBackup';
export * from './services/openBackup';
export * from './services/restoreBackup';
