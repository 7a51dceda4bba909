import { Semaphore } from 'async-mutex';

import { Refusal } from '../refusal';

type Enqueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs `atOnce` jobs at a time, and refuses a job while `capacity` are running or waiting. */
export function createBoundedQueue(capacity: number, atOnce: number = 1): Enqueue {
  const turns = new Semaphore(atOnce);
  let length = 0;

  return async (job) => {
    if (length >= capacity) throw new Refusal(503, 'Smart fill is busy. Try again shortly.');
    length += 1;
    try {
      return await turns.runExclusive(job);
    } finally {
      length -= 1;
    }
  };
}
