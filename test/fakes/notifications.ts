export function createNotificationFakes(_clock: unknown) {
  return { notifications: {} };
}
