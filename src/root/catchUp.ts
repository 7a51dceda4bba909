import { Mutex } from 'async-mutex';

import type { CatchUp, CatchUpStep, CatchUpTrigger } from '@/lib/catchUpStep';
import type { Watch } from '@/lib/database';
import type { Services } from '@/lib/services';

/**
 * The pass that brings the outside in line with the database. Each step has a queue of its own, so
 * that one that fails, or waits for the network, never holds up the reminders.
 */
export function createCatchUp(
  steps: CatchUpStep[],
  services: Services,
  afterStep: () => void,
): CatchUp {
  function queued(step: CatchUpStep): CatchUp {
    const queue = new Mutex();
    const waiting = new Set<CatchUpTrigger>();
    let lastSuccess: Watch | null = null;

    async function run(trigger: CatchUpTrigger): Promise<void> {
      waiting.delete(trigger);
      if (trigger === 'write' && lastSuccess && !lastSuccess.isOutdated()) return;

      lastSuccess = null;
      const watch = services.database.watch();
      await step.run({ ...services, database: watch.database }, trigger);
      lastSuccess = watch;
    }

    return async (trigger) => {
      // A run that has yet to start will see this change too.
      if (waiting.has(trigger)) return;
      waiting.add(trigger);
      try {
        await queue.runExclusive(() => run(trigger));
      } catch (error) {
        console.warn('A catch-up step failed. The next pass tries it again.', error);
      }
      afterStep();
    };
  }

  const queuedSteps = steps.map(queued);
  return async (trigger) => {
    await Promise.all(queuedSteps.map((run) => run(trigger)));
  };
}
