export { syncReminders } from './services/syncReminders';
export { changeOffsets, copyReminderOverride } from './services/timingStorage';
