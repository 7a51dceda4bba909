export { calendarStartedAt } from './services/calendarSettings';
export { copyReminderOverride } from './services/timingStorage';
