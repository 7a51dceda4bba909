import { toIsoDate } from '@/lib/dates';
import type { AppPresence, Clock, Lifecycle, System } from '@/lib/services/system';

/** Stands still, at noon on 7 January 2027 unless it is set. */
export class FakeClock implements Clock {
  private moment = new Date(2027, 0, 7, 12);
  private elapsed = 0;

  now() {
    return new Date(this.moment);
  }

  today() {
    return toIsoDate(this.moment);
  }

  elapsedMs() {
    return this.elapsed;
  }

  /** As the user would in the phone's settings: no time passes. */
  set(moment: Date) {
    this.moment = moment;
  }

  advance(milliseconds: number) {
    this.moment = new Date(this.moment.getTime() + milliseconds);
    this.elapsed += milliseconds;
  }
}

export class FakeLifecycle implements Lifecycle {
  private listeners = new Set<(presence: AppPresence) => void>();

  onChange(listener: (presence: AppPresence) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  become(presence: AppPresence) {
    [...this.listeners].forEach((listener) => listener(presence));
  }
}

export class FakeSystem implements System {
  clipboard: string | null = null;
  sharedTexts: string[] = [];
  sharedFiles: { uri: string; mime: string }[] = [];
  openedUrls: string[] = [];
  settingsOpened = 0;
  hapticTaps = 0;

  async copyText(text: string) {
    this.clipboard = text;
  }

  async shareText(text: string) {
    this.sharedTexts.push(text);
  }

  async shareFile(uri: string, mime: string) {
    this.sharedFiles.push({ uri, mime });
  }

  async openUrl(url: string) {
    this.openedUrls.push(url);
  }

  async openSettings() {
    this.settingsOpened += 1;
  }

  hapticTap() {
    this.hapticTaps += 1;
  }
}
