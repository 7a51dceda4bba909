import type { Services } from '@/lib/services';

/** A group of buttons in the dev panel. The panel shows any text that an action gives back. */
export interface DevSection {
  title: string;
  actions: Record<string, (services: Services) => unknown>;
}
