export type NotificationScheduler = object;
