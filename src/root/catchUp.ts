import type { QueryKey } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';

import type { CatchUpStep, CatchUpTrigger } from '@/lib/catchUpStep';
import type { Services } from '@/lib/services';

export type CatchUp = (trigger: CatchUpTrigger) => Promise<void>;

/**
 * The pass that brings the outside in line with the database. Each step has a queue of its own, so
 * that one that fails, or waits for the network, never holds up the reminders.
 */
export function createCatchUp(
  steps: CatchUpStep[],
  services: Services,
  refresh: (key: QueryKey) => void,
): CatchUp {
  function queued(step: CatchUpStep): CatchUp {
    const queue = new Mutex();
    const waiting = new Set<CatchUpTrigger>();

    return async (trigger) => {
      // A run that has yet to start will see this change too.
      if (waiting.has(trigger)) return;
      waiting.add(trigger);
      try {
        await queue.runExclusive(() => {
          waiting.delete(trigger);
          return step.run(services, trigger);
        });
      } catch (error) {
        console.warn('A catch-up step failed. The next pass tries it again.', error);
      }
      if (step.refreshes) refresh(step.refreshes);
    };
  }

  const queuedSteps = steps.map(queued);
  return async (trigger) => {
    await Promise.all(queuedSteps.map((run) => run(trigger)));
  };
}
