import type { Network } from '@/lib/services/network';

/** A connection with an airplane-mode switch. */
export class FakeNetwork implements Network {
  apiUrl: string | null;
  private online = true;
  private listeners = new Set<() => void>();

  constructor(apiUrl: string | null) {
    this.apiUrl = apiUrl;
  }

  async isOnline(): Promise<boolean> {
    return this.online;
  }

  onReconnect(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  goOffline(): void {
    this.online = false;
  }

  goOnline(): void {
    this.online = true;
    this.listeners.forEach((listener) => listener());
  }
}
