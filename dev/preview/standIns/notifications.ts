import type { DevSection } from '../../panel/devSection';

export const previewNotifications = {};

export const notificationsSection: DevSection = { title: 'notifications', actions: {} };
