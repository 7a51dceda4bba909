import type { IsoDate } from '../dates';

export interface Clock {
  now(): Date;
  /** The date where the phone is now. After a flight, `now()` may still count in the old zone. */
  today(): IsoDate;
  /** For telling how long something took. Nobody can set it, and it runs while the phone sleeps. */
  elapsedMs(): number;
}

/** `inactive`: in view but not in use, as under the app switcher or a system sheet on iOS. */
export type AppPresence = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  /** Gives a function that stops listening. */
  onChange(listener: (presence: AppPresence) => void): () => void;
}

/** Small things that the operating system does for the app. */
export interface System {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  shareFile(uri: string, mime: string): Promise<void>;
  /** Opens a web page in the browser. */
  openUrl(url: string): Promise<void>;
  /** Opens the app's page in the system's settings. */
  openSettings(): Promise<void>;
  hapticTap(): void;
}
