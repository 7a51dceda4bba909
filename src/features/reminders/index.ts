export * from './components/DocumentRemindersSection';
export * from './components/RemindersSettingsRow';
export * from './components/WalletReminderNotices';
export * from './hooks/useReminderTaps';
export * from './headless';
export * from './screens/DocumentRemindersScreen';
export * from './screens/RemindersScreen';
export { remindersStep } from './services/remindersStep';
