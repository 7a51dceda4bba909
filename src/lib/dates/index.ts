export * from './calendar';
export * from './centuries';
export * from './format';
export * from './monthNames';
export { firstReminderDay, REMINDER_HOUR } from './reminderHour';
export { clockReading, deviceTimeZone, momentAt, toIsoDate, utcOffsetMs } from './zones';
export { findDates, maskDates, type PrintedDate } from './printedDates';
