export { copyReminderOverride } from './services/timingStorage';
