import type {
  NotificationPermission,
  NotificationScheduler,
  ScheduleOptions,
} from '@/lib/services/notifications';
import type { Clock } from '@/lib/services/system';

interface FakeNotification {
  id: string;
  at: Date;
  title: string;
  body: string;
  link?: string;
}

/** Records its calls, and like iOS drops a notification past its limit without a word. */
export class FakeNotifications implements NotificationScheduler {
  pendingLimit = 64;
  losesAlarmsWhenStopped = false;
  pausesUnusedApps = false;

  permission: NotificationPermission = 'granted';
  /** What the user says when the system asks. */
  answer: NotificationPermission = 'granted';
  /** How long after its time a notification is shown, as with Android's inexact alarms. */
  delayMs = 0;
  calls: ('schedule' | 'cancel')[] = [];
  channelSettingsOpened = 0;

  private clock: Clock;
  private stored = new Map<string, FakeNotification>();
  private disarmedIds = new Set<string>();
  private failure: { fromCall: number; takesEffect: boolean } | null = null;
  private tapListener: ((link: string) => void) | null = null;
  private unheardLink: string | null = null;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** What will really be shown, soonest first. */
  get pending() {
    return this.listed()
      .filter(({ id }) => !this.disarmedIds.has(id))
      .sort((a, b) => a.at.getTime() - b.at.getTime());
  }

  /** Lets some more calls through and fails the rest, before or after they take effect. */
  failAfter(calls: number, { takesEffect = false } = {}) {
    this.failure = { fromCall: this.calls.length + calls, takesEffect };
  }

  recover() {
    this.failure = null;
  }

  forceStop() {
    this.disarmedIds = new Set(this.stored.keys());
  }

  tap({ link }: FakeNotification) {
    if (!link) return;
    if (this.tapListener) this.tapListener(link);
    else this.unheardLink = link;
  }

  async schedule(at: Date, title: string, body: string, { link, replaces }: ScheduleOptions = {}) {
    const id = replaces ?? `notification-${this.calls.length}`;
    this.record('schedule', () => {
      this.stored.delete(id);
      this.disarmedIds.delete(id);
      if (this.listed().length >= this.pendingLimit) return;
      this.stored.set(id, { id, at, title, body, link });
    });
    return id;
  }

  async cancel(id: string) {
    this.record('cancel', () => this.stored.delete(id));
  }

  async listPending() {
    return this.listed().map(({ id }) => id);
  }

  willPauseIfUnused() {
    return this.pausesUnusedApps;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undecided') this.permission = this.answer;
  }

  async openChannelSettings() {
    this.channelSettingsOpened += 1;
  }

  onTap(listener: (link: string) => void) {
    this.tapListener = listener;
    if (this.unheardLink) listener(this.unheardLink);
    this.unheardLink = null;
    return () => {
      this.tapListener = null;
    };
  }

  private listed() {
    const shownUpTo = this.clock.now().getTime() - this.delayMs;
    for (const { id, at } of this.stored.values()) {
      if (at.getTime() <= shownUpTo) this.stored.delete(id);
    }
    return [...this.stored.values()];
  }

  private record(call: 'schedule' | 'cancel', effect: () => void) {
    const fails = this.failure !== null && this.calls.length >= this.failure.fromCall;
    this.calls.push(call);
    if (!fails || this.failure?.takesEffect) effect();
    if (fails) throw new Error(`The system failed to ${call}`);
  }
}

export function createNotificationFakes(clock: Clock) {
  return { notifications: new FakeNotifications(clock) };
}
