import { formatInstant, type IsoInstant } from '@/lib/dates';
import type { NotificationPermission, NotificationScheduler } from '@/lib/services/notifications';

import { previewSystem } from './system';
import { devClock } from '../../panel/clockSection';
import type { DevSection } from '../../panel/devSection';

interface Pending {
  id: string;
  at: IsoInstant;
  title: string;
  body: string;
  link?: string;
}

const PENDING_KEY = 'notifications.pending';
const PERMISSION_KEY = 'notifications.permission';

let tapListener: ((link: string) => void) | null = null;
let isFailing = false;
let pausesUnusedApps = false;

/** Soonest first. One whose time has come counts as shown. */
function readPending(): Pending[] {
  const stored: Pending[] = JSON.parse(localStorage.getItem(PENDING_KEY) ?? '[]');
  const now = devClock.now().toISOString();
  return stored.filter(({ at }) => at > now).sort((a, b) => a.at.localeCompare(b.at));
}

function replacePending(id: string, replacements: Pending[]): void {
  if (isFailing) throw new Error('The dev panel has set scheduling to fail');
  const others = readPending().filter((pending) => pending.id !== id);
  localStorage.setItem(PENDING_KEY, JSON.stringify([...others, ...replacements]));
}

function setPermission(permission: NotificationPermission): void {
  localStorage.setItem(PERMISSION_KEY, permission);
}

/** An iPhone's list of pending notifications, kept across reloads. It never shows one. */
export const previewNotifications: NotificationScheduler = {
  pendingLimit: 64,
  losesAlarmsWhenStopped: false,
  willPauseIfUnused: () => pausesUnusedApps,
  async schedule(at, title, body, { link, replaces } = {}) {
    const id = replaces ?? crypto.randomUUID();
    replacePending(id, [{ id, at: at.toISOString(), title, body, link }]);
    return id;
  },
  cancel: async (id) => replacePending(id, []),
  listPending: async () => readPending().map(({ id }) => id),
  getPermission: async () =>
    (localStorage.getItem(PERMISSION_KEY) ?? 'undecided') as NotificationPermission,
  requestPermission: async () => setPermission('granted'),
  openChannelSettings: previewSystem.openSettings,
  onTap(listener) {
    tapListener = listener;
    return () => {
      tapListener = null;
    };
  },
};

function describePending(): string {
  const lines = readPending().map(
    ({ at, title, body }) => `${formatInstant(at)} · ${title}\n${body}`,
  );
  return [`${lines.length} pending`, ...lines].join('\n\n');
}

function tapNext(): string | void {
  const link = readPending().at(0)?.link;
  if (!link) return 'No notification is pending.';
  tapListener?.(link);
}

export const notificationsSection: DevSection = {
  title: 'Notifications',
  actions: {
    'List pending notifications': describePending,
    'Tap the next notification': tapNext,
    'Grant notifications': () => setPermission('granted'),
    'Deny notifications': () => setPermission('denied'),
    'Mute the channel': () => setPermission('muted'),
    'Pause unused apps': () => (pausesUnusedApps = true),
    'Never pause this app': () => (pausesUnusedApps = false),
    'Scheduling fails': () => (isFailing = true),
    'Scheduling works': () => (isFailing = false),
  },
};
