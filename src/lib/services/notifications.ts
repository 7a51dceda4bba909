/** `undecided`: the system can still ask. `muted`: allowed, but Android's channel is turned off. */
export type NotificationPermission = 'granted' | 'undecided' | 'denied' | 'muted';

export interface ScheduleOptions {
  /** The route that a tap opens. */
  link?: string;
  /** The id of a pending notification to overwrite, so that there is no moment without one. */
  replaces?: string;
}

/** Local notifications. Nothing is pushed from a server. */
export interface NotificationScheduler {
  /** How many can safely be pending at once. */
  pendingLimit: number;
  /** Whether a force stop disarms notifications that are still listed as pending. */
  losesAlarmsWhenStopped: boolean;
  /** Whether the system is set to silence this app once it goes unopened for some months. */
  willPauseIfUnused(): boolean;

  /** Gives the notification's id. On iOS it keeps its time of day when the phone changes zone. */
  schedule(at: Date, title: string, body: string, options?: ScheduleOptions): Promise<string>;
  cancel(id: string): Promise<void>;
  /** The ids of the notifications that have yet to be shown. */
  listPending(): Promise<string[]>;

  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  /** Opens the setting that undoes `muted`. */
  openChannelSettings(): Promise<void>;

  /** Tells of each tap once, even one from before listening began. Gives a function that stops. */
  onTap(listener: (link: string) => void): () => void;
}
