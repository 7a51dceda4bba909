import { Mutex } from 'async-mutex';

import { Refusal } from '../refusal';

type Enqueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs one job at a time, and refuses a job while `capacity` are running or waiting. */
export function createBoundedQueue(capacity: number): Enqueue {
  const turns = new Mutex();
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
