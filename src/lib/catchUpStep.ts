import type { QueryKey } from '@tanstack/react-query';

import type { Services } from './services';

export type CatchUpTrigger = 'launch' | 'foreground' | 'reconnect' | 'change';

/** One part of the pass that brings the outside in line with the database. It never overlaps itself. */
export interface CatchUpStep {
  run(services: Services, trigger: CatchUpTrigger): Promise<void>;
  /** The queries to read again after each run, whether it failed or not. */
  refreshes?: QueryKey;
}
