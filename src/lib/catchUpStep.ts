import type { Services } from './services';

/** `write`: the database changed. `change`: something outside it did, or the user asked. */
export type CatchUpTrigger = 'launch' | 'foreground' | 'reconnect' | 'change' | 'write';

export type CatchUp = (trigger: CatchUpTrigger) => Promise<void>;

/**
 * One part of the pass that brings the outside in line with the database. It never overlaps itself,
 * and after a write it runs only if a table that it last read has changed.
 */
export interface CatchUpStep {
  run(services: Services, trigger: CatchUpTrigger): Promise<void>;
}
