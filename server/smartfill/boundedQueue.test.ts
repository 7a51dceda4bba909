import { setImmediate } from 'node:timers/promises';

import { createBoundedQueue } from './boundedQueue';

it('starts a job only when the one before has ended', async () => {
  const enqueue = createBoundedQueue(2);
  const events = [];
  const job = async () => {
    events.push('start');
    await setImmediate();
    events.push('end');
  };

  await Promise.all([enqueue(job), enqueue(job)]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

it('refuses a third job when it has room for two', async () => {
  const enqueue = createBoundedQueue(2);
  enqueue(() => setImmediate());
  enqueue(() => setImmediate());

  await expect(enqueue(() => setImmediate())).rejects.toMatchObject({ statusCode: 503 });
});

it('frees the place of a job that fails', async () => {
  const enqueue = createBoundedQueue(1);
  await expect(enqueue(() => Promise.reject(new Error('unreadable')))).rejects.toThrow();

  expect(await enqueue(async () => 'read')).toBe('read');
});
